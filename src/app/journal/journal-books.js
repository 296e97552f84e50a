// The books of the journal: those on the shelf, and removed ones that ratings or completions still reference.

import { sort_by } from '#app/common/collections.js'

/** Returns the books on the shelf, in an order that does not depend on the order of storage keys. */
export const list_books_by_creation = ({ storage }) => sort_by(storage.books.list_records(), (book) => book.createdAt + book.id)

/** Returns the Book record of `book_id`. For a removed book it returns `{ id, title, author, coverPath, is_removed }`. */
export const get_journal_book = ({ storage, book_id }) => {
  const book = storage.books.get(book_id)
  if (book !== null) return book
  const entry = storage.ratings.get(book_id).at(-1) ?? storage.completions.get(book_id).at(-1)
  const entry_details = { title: entry?.bookTitle ?? 'Unknown book', author: entry?.bookAuthor ?? '' }
  const { title, author } = storage.removed_books.get(book_id) ?? entry_details
  return { id: book_id, title, author, coverPath: null, is_removed: true }
}

/** Returns the books on the shelf and the removed books that were rated or finished, by title. */
export const list_journal_books = ({ storage }) => {
  const history_entries = [...storage.ratings.list_records(), ...storage.completions.list_records()].flat()
  const shelf_ids = storage.books.list_records().map((book) => book.id)
  const book_ids = new Set([...shelf_ids, ...history_entries.map((entry) => entry.originalBookId)])
  const collator = new Intl.Collator(undefined, { numeric: true })
  return [...book_ids]
    .map((book_id) => get_journal_book({ storage, book_id }))
    .sort((left, right) => collator.compare(left.title, right.title))
}

/** A removed book has no status, and counts as finished when it has a completion. */
export const is_book_finished = ({ storage, book_id }) => {
  const book = storage.books.get(book_id)
  return book === null ? storage.completions.get(book_id).length > 0 : book.status === 'finished'
}
