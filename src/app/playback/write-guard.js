// Writes whose failure must not stop playback. A failed write is held in memory and retried.

import { MINUTE_MS } from '#app/common/clock.js'
import { UserError } from '#app/common/user-error.js'

// Checkpoints fail every second while storage is full.
const REPORT_INTERVAL_MS = 10 * MINUTE_MS
const WRITE_FAILURE_MESSAGE = 'Flyleaf cannot save your position. Free up some storage space.'

const get_position_key = (book_id) => `positions/${book_id}`

export const create_write_guard = ({ storage, clock, app_lifecycle, on_error }) => {
  const failed_writes = new Map()
  let reported_at_ms = -Infinity

  const report_failure = (error) => {
    if (clock.get_monotonic_ms() - reported_at_ms < REPORT_INTERVAL_MS) return
    reported_at_ms = clock.get_monotonic_ms()
    on_error(error instanceof UserError ? new UserError({ code: error.code, message: WRITE_FAILURE_MESSAGE, cause: error }) : error)
  }

  const attempt_write = (write) => {
    failed_writes.delete(write.retry_key)
    try {
      write.run_write()
      return true
    } catch (error) {
      if (write.retry_key !== undefined) failed_writes.set(write.retry_key, write)
      report_failure(error)
      return false
    }
  }

  const retry_writes = () => {
    if (failed_writes.size > 0 && [...failed_writes.values()].map(attempt_write).every(Boolean)) reported_at_ms = -Infinity
  }

  /**
   * With a `retry_key`, a failed write is repeated until it succeeds or a later write has the same key.
   * The key of a book's write has the book's id as its second segment, and is dropped when that book is removed.
   */
  const try_write = (run_write, options) => { if (attempt_write({ run_write, ...options })) retry_writes() }

  storage.positions.subscribe((book_id) => failed_writes.delete(get_position_key(book_id)))
  storage.books.subscribe((book_id) => {
    for (const key of failed_writes.keys()) if (key.split('/')[1] === book_id && !storage.books.has(book_id)) failed_writes.delete(key)
  })
  // Space is freed in another app, or by a removal.
  app_lifecycle.subscribe_foreground(retry_writes)
  storage.pending_removals.subscribe(retry_writes)

  return {
    try_write,
    /** `run_write` stores the Position record `position`. */
    try_position_write: (position, run_write) => try_write(run_write, { retry_key: get_position_key(position.bookId), position }),
    /** Returns the position of `book_id` in ms: the unsaved one, else the stored one. */
    get_latest_position: (book_id) =>
      (failed_writes.get(get_position_key(book_id))?.position ?? storage.positions.get(book_id))?.positionMs ?? 0
  }
}
