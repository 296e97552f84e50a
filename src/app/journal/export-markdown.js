// The journal as a Markdown document: one section per book.

import { sort_by } from '#app/common/collections.js'
import { format_author, format_count, format_date, format_duration } from '#app/common/format.js'
import { STATUS_LABELS } from '#app/library/progress-display.js'

import { format_note_location } from './note-text.js'

/** Escapes whatever CommonMark and its usual extensions would read as markup. */
const escape_line = (line) => line.trim()
  .replace(/[\\`*_[\]<>#|~$]|&(?=#?\w+;)/g, '\\$&')
  .replace(/^[-+=]/, '\\$&')
  .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2')

const format_inline = (text) => escape_line(text.replace(/\s+/g, ' '))

/** Two trailing spaces keep a line break inside a paragraph. */
const format_paragraphs = (text) => text.trim().split(/\r\n?|\n/).map(escape_line).join('\n').replace(/(?<=[^\n])\n(?=[^\n])/g, '  \n')

const prefix_lines = (text, prefix) => text.split('\n').map((line) => line === '' ? prefix.trimEnd() : prefix + line).join('\n')

const format_details = ({ book, completions }) => Object.entries({
  Author: format_author(book.author),
  Narrator: book.narrator,
  Series: book.series && (book.seriesIndex === null ? book.series : `${book.series}, book ${book.seriesIndex}`),
  Year: book.year,
  Length: book.durationMs && format_duration(book.durationMs),
  Status: book.is_removed ? 'Removed' : STATUS_LABELS[book.status],
  Finished: completions.map((completion) => completion.finishedAt).sort().map(format_date).join(', ')
}).filter(([, value]) => value).map(([label, value]) => `- **${label}:** ${format_inline(String(value))}`).join('\n')

const list_book_blocks = ({ storage, book, heading_marker }) => {
  const list_notes = (table) => sort_by(table.get(book.id), (note) => note.positionMs)
  const format_location = (note) => format_inline(format_note_location({ chapters: storage.chapters.get(book.id), note }))
  const sections = {
    Ratings: storage.ratings.get(book.id).toReversed().flatMap(({ stars, review, ratedAt }) => (
      [`**${format_count(stars, 'star')}** · ${format_date(ratedAt)}`, review && format_paragraphs(review)]
    )),
    Quotes: list_notes(storage.quotes).map((quote) => (
      prefix_lines(`${format_paragraphs(quote.text)}\n\n— ${format_location(quote)}`, '> ')
    )),
    Bookmarks: list_notes(storage.bookmarks).map((bookmark) => (
      `- ${format_location(bookmark)}${bookmark.note ? `  \n${prefix_lines(format_paragraphs(bookmark.note), '  ')}` : ''}`
    ))
  }
  return [
    `${heading_marker} ${format_inline(book.title)}`,
    format_details({ book, completions: storage.completions.get(book.id) }),
    book.description && format_paragraphs(book.description),
    ...Object.entries(sections).flatMap(([label, blocks]) => blocks.length > 0 ? [`${heading_marker}# ${label}`, ...blocks] : [])
  ].filter(Boolean)
}

/** `books` are `get_journal_book` results. The document of a single book has that book's title. */
export const format_journal_markdown = ({ storage, books }) => {
  const blocks = books.length === 1
    ? list_book_blocks({ storage, book: books[0], heading_marker: '#' })
    : ['# Listening journal', ...books.flatMap((book) => list_book_blocks({ storage, book, heading_marker: '##' }))]
  return `${blocks.join('\n\n')}\n`
}
