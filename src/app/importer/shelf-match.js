// Finds the book on the shelf that a draft is a copy of.

import { group_by } from '#app/common/collections.js'
import { compute_sync_key, list_sync_keys } from '#app/sync/sync-key.js'

const index_cache = new WeakMap()

const index_books = (books) => {
  if (!index_cache.has(books)) {
    index_cache.set(books, group_by(books.flatMap((book) => list_sync_keys(book).map((key) => ({ key, book }))), ({ key }) => key))
  }
  return index_cache.get(books)
}

/** Returns the one of `books` that shares a sync key with `draft`, preferring one without audio, or null. */
export const find_shelf_match = ({ books, draft }) => {
  const matches = [compute_sync_key(draft), draft.detected_sync_key].flatMap((key) => index_books(books).get(key) ?? [])
  return (matches.find(({ book }) => !book.hasAudio) ?? matches[0])?.book ?? null
}
