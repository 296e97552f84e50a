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

/** Untagged files take their title from their directory, so picking them singly gives another sync key. */
const has_same_files = ({ storage, book, draft }) => {
  if (book.sizeBytes !== draft.size_bytes) return false
  const stored_keys = new Set(storage.tracks.get(book.id).map(({ fileName, sizeBytes }) => `${fileName}/${sizeBytes}`))
  return draft.tracks.every(({ name, size_bytes }) => stored_keys.has(`${name}/${size_bytes}`))
}

/** Returns the book that shares a sync key with `draft`, preferring one without audio; else one that lacks exactly its files; else null. */
export const find_shelf_match = ({ storage, draft }) => {
  const books = storage.books.list_records()
  const matches = list_matches({ books, draft })
  return matches.find((book) => !book.hasAudio) ?? matches[0] ??
    books.find((book) => !book.hasAudio && has_same_files({ storage, book, draft })) ?? null
}

/** Returns the record of a removed book that shares a sync key with `draft`, or null. */
export const find_removed_match = ({ storage, draft }) =>
  list_matches({ books: storage.removed_books.list_records(), draft }).find(({ id }) => !storage.books.has(id)) ?? null
