// Bookmarks and quotes as text.

import { format_position } from '#app/common/format.js'
import { find_chapter } from '#app/playback/timeline.js'

import { get_journal_book } from './journal-books.js'

/** Returns the chapter, where the book has chapters, and the time of `note`. */
export const format_note_location = ({ chapters, note }) =>
  [find_chapter({ chapters, position_ms: note.positionMs })?.title, format_position(note.positionMs)].filter(Boolean).join(' · ')

const ENCLOSED_TEXT_PATTERN = /^["“„«「][^"“”„«»「」]*["”“»」]$/

const enclose_quote = (text) => ENCLOSED_TEXT_PATTERN.test(text) ? text : `“${text}”`

/** Returns null for a bookmark without a note. */
export const format_note_text = ({ kind, note }) => kind === 'quote' ? enclose_quote(note.text) : note.note

export const share_note = ({ storage, share_sheet, kind, note }) => {
  const { title, author } = get_journal_book({ storage, book_id: note.bookId })
  const location = format_note_location({ chapters: storage.chapters.get(note.bookId), note })
  const source = `${[title, author].filter(Boolean).join(', ')} (${location})`
  return share_sheet.share_text({ text: [format_note_text({ kind, note }), source].filter(Boolean).join('\n— ') })
}
