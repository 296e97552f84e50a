// Pairs the books of an export with those on this device. Removed books take part on both sides, after the others.

import { group_by, sort_by } from '#app/common/collections.js'
import { list_sync_keys } from '#app/sync/sync-key.js'

import { list_books_by_creation } from './journal-books.js'

/**
 * Returns a function from a book id in the export to its id on this device: the same id, unless only a sync key matches.
 * A stored book is paired at most once and in a fixed order, so two copies of a book stay two and a second run pairs alike.
 */
export const match_books = ({ storage, library_export }) => {
  const exported_books = [...library_export.books, ...library_export.removedBooks]
  const paired_ids = new Set(exported_books.map((book) => book.id))
  const stored_books = [
    ...list_books_by_creation({ storage }),
    ...sort_by(storage.removed_books.list_records(), (book) => book.id)
  ]
  const candidates = stored_books.flatMap((book) => list_sync_keys(book).map((sync_key) => ({ sync_key, id: book.id })))
  const candidates_by_key = group_by(candidates, (candidate) => candidate.sync_key)
  const local_ids = new Map()

  for (const book of exported_books.filter(({ id }) => !storage.books.has(id))) {
    const match = list_sync_keys(book).flatMap((sync_key) => candidates_by_key.get(sync_key) ?? []).find(({ id }) => !paired_ids.has(id))
    if (match === undefined || [book.id, match.id].every(storage.removed_books.has)) continue
    paired_ids.add(match.id)
    local_ids.set(book.id, match.id)
  }
  return (book_id) => local_ids.get(book_id) ?? book_id
}
