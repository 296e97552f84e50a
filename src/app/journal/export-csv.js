// The two CSV exports: every rating, and the library in the layout of a Goodreads export.

import { format } from 'date-fns/format'
import Papa from 'papaparse'

import { sort_by } from '#app/common/collections.js'

import { list_journal_books } from './journal-books.js'

const BYTE_ORDER_MARK = '\ufeff'
// Papa Parse's own pattern misses a cell with a line break, leading spaces or a full-width sign.
const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@＝＋－＠])/

const RATING_COLUMNS = ['title', 'author', 'stars', 'review', 'rated_at', 'removed']
const GOODREADS_COLUMNS = [
  'Book Id', 'Title', 'Author', 'Author l-f', 'Additional Authors', 'ISBN', 'ISBN13', 'My Rating', 'Publisher', 'Binding',
  'Number of Pages', 'Year Published', 'Original Publication Year', 'Date Read', 'Date Added', 'Bookshelves',
  'Bookshelves with positions', 'Exclusive Shelf', 'My Review', 'Spoiler', 'Private Notes', 'Read Count', 'Owned Copies'
]

const format_csv = ({ columns, rows }) => {
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column]))]
  return `${BYTE_ORDER_MARK}${Papa.unparse(lines, { escapeFormulae: FORMULA_PATTERN })}\r\n`
}

export const format_ratings_csv = ({ storage }) => format_csv({
  columns: RATING_COLUMNS,
  rows: sort_by(storage.ratings.list_records().flat(), (rating) => rating.ratedAt).map((rating) => {
    const { title, author } = storage.books.get(rating.bookId) ?? { title: rating.bookTitle, author: rating.bookAuthor }
    return { ...rating, title, author, rated_at: rating.ratedAt }
  })
})

const format_goodreads_date = (timestamp) => timestamp && format(new Date(timestamp), 'yyyy/MM/dd')

const get_goodreads_shelf = ({ book, rating, read_count }) => {
  if (read_count > 0 || book.status === 'finished') return 'read'
  if (book.status === 'inProgress') return 'currently-reading'
  return rating === undefined ? 'to-read' : 'read'
}

const build_goodreads_row = ({ storage, book }) => {
  const ratings = storage.ratings.get(book.id)
  const rating = ratings.at(-1)
  const finish_times = storage.completions.get(book.id).map((completion) => completion.finishedAt).sort()
  const shelf = get_goodreads_shelf({ book, rating, read_count: finish_times.length })
  return {
    Title: book.title,
    Author: book.author,
    'My Rating': Math.ceil(rating?.stars ?? 0),
    Binding: 'Audiobook',
    'Year Published': book.year,
    'Date Read': format_goodreads_date(finish_times.at(-1)),
    'Date Added': format_goodreads_date(book.createdAt ?? finish_times[0] ?? ratings[0].ratedAt),
    Bookshelves: shelf === 'read' ? '' : shelf,
    'Exclusive Shelf': shelf,
    // Goodreads reads a review as HTML.
    'My Review': rating?.review?.replaceAll('<', '&lt;').replace(/\r\n?|\n/g, '<br/>'),
    'Private Notes': rating && !Number.isInteger(rating.stars) ? `Rated ${rating.stars} stars in Flyleaf` : '',
    'Read Count': Math.max(finish_times.length, Number(shelf === 'read')),
    'Owned Copies': 0
  }
}

export const format_goodreads_csv = ({ storage }) =>
  format_csv({ columns: GOODREADS_COLUMNS, rows: list_journal_books({ storage }).map((book) => build_goodreads_row({ storage, book })) })
