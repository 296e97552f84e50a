// Converts between a book's position and an entry's. They differ near the end, because copies of one book differ in duration.

import { get_last_unfinished_position } from '#app/playback/timeline.js'

import { is_same_entry } from './entry-store.js'
import { compute_sync_key, get_end_position } from './sync-key.js'

export const get_entry_position = ({ book, position_ms }) =>
  position_ms > 0 && position_ms === book?.durationMs ? get_end_position(position_ms) : position_ms

/** The other device also pushes under the key of its own duration, which an end position identifies. */
const is_end_entry = ({ entry_store, book, entry }) => {
  if (entry.positionMs === book.durationMs || entry.positionMs === get_end_position(book.durationMs)) return true
  const sync_key = compute_sync_key({ ...book, duration_ms: entry.positionMs })
  return entry.positionMs === get_end_position(entry.positionMs) && is_same_entry(entry, entry_store.get_newest_entry(sync_key))
}

/** A duration that is estimated here can have been corrected on the other device, so reaching it does not finish the book. */
export const get_local_position = ({ storage, entry_store, book_id, entry }) => {
  const book = storage.books.get(book_id)
  if (!storage.tracks.get(book_id).some((track) => track.isDurationEstimated)) return Math.min(entry.positionMs, book.durationMs)
  if (is_end_entry({ entry_store, book, entry })) return book.durationMs
  return Math.min(entry.positionMs, get_last_unfinished_position(book))
}
