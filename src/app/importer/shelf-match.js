// Finds the book, on the shelf or removed, that a draft is a copy of.

import { group_by } from '#app/common/collections.js'
import { compute_sync_key, list_sync_keys } from '#app/sync/sync-key.js'

const index_cache = new WeakMap()

const index_books = (books) => {
  if (!index_cache.has(books)) {
    index_cache.set(books, group_by(books.flatMap((book) => list_sync_keys(book).map((key) => ({ key, book }))), ({ key }) => key))
  }
  return index_cache.get(books)
}

const list_matches = ({ books, draft }) => [compute_sync_key(draft), draft.detected_sync_key]
  .flatMap((key) => index_books(books).get(key) ?? [])
  .map(({ book }) => book)

/** Returns the one of `books` that shares a sync key with `draft`, preferring one without audio, or null. */
export const find_shelf_match = ({ books, draft }) => {
  const matches = list_matches({ books, draft })
  return matches.find((book) => !book.hasAudio) ?? matches[0] ?? null
}

/** Returns the record of a removed book that shares a sync key with `draft`, or null. */
export const find_removed_match = ({ storage, draft }) =>
  list_matches({ books: storage.removed_books.list_records(), draft }).find(({ id }) => !storage.books.has(id)) ?? null
