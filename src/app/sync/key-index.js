// Maps sync keys to local books. It is built on first use, so it costs nothing while sync is off.

import { SYNC_KEY_PATTERN } from '#shared/sync-api.js'

import { list_sync_keys } from './sync-key.js'

export const create_key_index = ({ storage }) => {
  const book_ids_by_key = new Map()
  const keys_by_book_id = new Map()
  let is_built = false

  /** Follows a write of the Book record `book_id`, and returns the ids of the books whose usable keys can have changed. */
  const update_book = (book_id) => {
    if (!is_built) return [book_id]
    const book = storage.books.get(book_id)
    const previous_keys = keys_by_book_id.get(book_id) ?? []
    const keys = book === null ? [] : list_sync_keys(book)
    if (keys.join() === previous_keys.join()) return []

    keys_by_book_id.set(book_id, keys)
    for (const key of previous_keys) book_ids_by_key.get(key).delete(book_id)
    for (const key of keys) book_ids_by_key.set(key, (book_ids_by_key.get(key) ?? new Set()).add(book_id))
    return [...previous_keys, ...keys].map(find_book_id).filter((id) => id !== null)
  }

  const build_index = () => {
    if (is_built) return
    is_built = true
    for (const book_id of storage.books.list_ids()) update_book(book_id)
  }

  /** Returns null for a key that no book has, and for one that several share, which does not sync. */
  const find_book_id = (sync_key) => {
    build_index()
    const book_ids = book_ids_by_key.get(sync_key)
    return book_ids?.size === 1 ? [...book_ids][0] : null
  }

  const list_usable_keys = (book_id) => {
    build_index()
    return (keys_by_book_id.get(book_id) ?? []).filter((key) => SYNC_KEY_PATTERN.test(key) && find_book_id(key) === book_id)
  }

  return { update_book, find_book_id, list_usable_keys }
}
