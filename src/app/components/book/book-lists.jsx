// The lists that belong to a book. Book Detail previews each one, and Book List shows all of it.

import { sort_by } from '#app/common/collections.js'
import { NoteRow } from '#app/components/notes/note-row.jsx'
import { useRecord, useTableValue } from '#app/hooks/use-storage.js'
import { find_chapter_index } from '#app/playback/timeline.js'

import { PlayableChapterRow, RatingRow, TrackRow } from './book-rows.jsx'

const define_note_list = ({ label, kind }) => ({
  label,
  preview_count: 5,
  select_items: (notes) => sort_by(notes, (note) => note.positionMs),
  render_row: ({ item }) => <NoteRow kind={kind} note={item} />
})

/** By table name. `select_items` derives the rows from the stored array. */
const BOOK_LISTS = {
  ratings: {
    label: 'Earlier ratings',
    preview_count: 2,
    select_items: (ratings) => ratings.slice(0, -1).reverse(),
    render_row: ({ item }) => <RatingRow rating={item} />
  },
  quotes: define_note_list({ label: 'Quotes', kind: 'quote' }),
  bookmarks: define_note_list({ label: 'Bookmarks', kind: 'bookmark' }),
  chapters: {
    label: 'Chapters',
    preview_count: 12,
    select_items: (chapters) => chapters.length > 1 ? chapters : [],
    render_row: ({ item, items, ...props }) => <PlayableChapterRow {...props} chapter={item} chapters={items} />
  },
  tracks: { label: 'Tracks', preview_count: 5, render_row: ({ item }) => <TrackRow track={item} /> }
}

/** `current_index` is that of the current chapter of a book in progress, and otherwise -1. */
export const useBookList = ({ book, list_name }) => {
  const { label, preview_count, select_items, render_row } = BOOK_LISTS[list_name]
  const records = useRecord(list_name, book.id)
  const items = select_items?.(records) ?? records
  const current_index = useTableValue('positions', (table) => list_name === 'chapters' && book.status === 'inProgress'
    ? find_chapter_index({ chapters: items, position_ms: table.get(book.id)?.positionMs ?? 0 })
    : -1)

  const render_item = ({ item, index, style }) => render_row({ item, index, items, style, is_current: index === current_index })
  return { label, preview_count, items, current_index, render_item }
}
