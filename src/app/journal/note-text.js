// Bookmarks and quotes as text.

import { format_position } from '#app/common/format.js'

/** Returns the chapter, where the book has chapters, and the time of `note`. */
export const format_note_location = ({ chapters, note }) =>
  [chapters.findLast((chapter) => chapter.startMs <= note.positionMs)?.title, format_position(note.positionMs)].filter(Boolean).join(' · ')

/** Returns null for a bookmark without a note. */
export const format_note_text = ({ kind, note }) => kind === 'quote' ? `“${note.text}”` : note.note

export const share_note = ({ storage, share_sheet, kind, note }) => {
  const { title, author } = storage.books.get(note.bookId)
  const source = `${[title, author].filter(Boolean).join(', ')} (${format_note_location({ chapters: storage.chapters.get(note.bookId), note })})`
  return share_sheet.share_text({ text: [format_note_text({ kind, note }), source].filter(Boolean).join('\n— ') })
}
