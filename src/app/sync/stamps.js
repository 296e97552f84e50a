// Stamping converts a stored position, dated by the device's clock, into an entry in the server's time.
// A move is detected by comparing the position with its stamp, so a checkpoint needs no write for sync.

import { format_timestamp } from '#app/common/clock.js'
import { MAX_TIME_MS } from '#shared/sync-api.js'

/** False for a position that a sync or a restore stored. */
export const is_listener_move = (position) => position.deviceId !== 'sync' && position.deviceId !== 'restore'

/** Returns the entry of the Position record `position`, or null when it has not been stamped. */
export const find_stamped_entry = ({ storage, position }) => {
  const stamp = storage.sync_stamps.get(position.bookId)
  if (stamp?.position.updatedAt !== position.updatedAt) return null
  // A duration correction shifts `positionMs`, which does not turn a received position into a move.
  return stamp.position.positionMs === position.positionMs || !is_listener_move(position) ? stamp.entry : null
}

/**
 * Returns the Position record of `book_id` if it needs the server's time, else null. One that
 * a sync stored never does: without a stamp its application was interrupted, and is repeated.
 */
export const find_unstamped_position = ({ storage, book_id }) => {
  const position = storage.positions.get(book_id)
  return position !== null && position.deviceId !== 'sync' && find_stamped_entry({ storage, position }) === null ? position : null
}

/**
 * A listener's move is dated `server_time_ms` minus its age, and after `newest_entry`, the newest that the device has held.
 * A restored position is not a move: it keeps its date, unless that is in the future.
 */
export const compute_entry = ({ position, newest_entry, server_time_ms, device_time_ms }) => {
  const stored_time_ms = Date.parse(position.updatedAt)
  const earliest_time_ms = newest_entry === null ? 0 : Date.parse(newest_entry.updatedAt) + 1
  const time_ms = is_listener_move(position)
    ? Math.max(server_time_ms - Math.max(0, device_time_ms - stored_time_ms), earliest_time_ms)
    : Math.max(0, Math.min(stored_time_ms, server_time_ms))
  return { positionMs: position.positionMs, updatedAt: format_timestamp(Math.min(time_ms, MAX_TIME_MS)) }
}
