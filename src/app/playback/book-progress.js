// The stored progress of any book: its position, its status and the Completion of its current listen.
// `position` is always a Position record.

import { v4 as create_uuid } from 'uuid'

import { get_timestamp, MINUTE_MS } from '#app/common/clock.js'
import { append_completion, delete_completion } from '#app/journal/completions.js'

// Replaying the ending of a finished book is the same listen, so it adds no second Completion.
const MAX_ENDING_MS = 5 * MINUTE_MS
const MAX_ENDING_FRACTION = 0.1

const get_ending_start = ({ durationMs }) => Math.round(durationMs - Math.min(MAX_ENDING_MS, durationMs * MAX_ENDING_FRACTION))

/** Builds the Position record of a move by the listener. */
export const build_position = ({ clock, device_id, book_id, position_ms }) => (
  { bookId: book_id, positionMs: position_ms, updatedAt: get_timestamp(clock), deviceId: device_id }
)

/** Stores a position before the end. During playback this writes one key. */
export const store_position = ({ storage, position, status }) => {
  const book = storage.books.get(position.bookId)
  const next_status = status ?? (book.status === 'notStarted' && position.positionMs === 0 ? 'notStarted' : 'inProgress')
  if (position.positionMs < get_ending_start(book)) storage.finishes.remove(book.id)
  storage.positions.set(book.id, position)
  if (book.status !== next_status) storage.books.patch(book.id, { status: next_status })
}

/** Stores an end position without adding a Completion. */
export const store_end_position = ({ storage, position }) => {
  storage.positions.set(position.bookId, position)
  if (storage.books.get(position.bookId).status !== 'finished') storage.books.patch(position.bookId, { status: 'finished' })
}

/** Finishes the current listen. The Completion's id is stored first, so a repeat after a kill does not add another. */
export const finish_book = ({ storage, position, finished_at = position.updatedAt, return_position_ms = null }) => {
  const book = storage.books.get(position.bookId)
  if (book.status !== 'finished') {
    const completion_id = storage.finishes.get(book.id)?.completionId ?? create_uuid()
    storage.finishes.set(book.id, { completionId: completion_id, returnPositionMs: return_position_ms })
    append_completion({ storage, book, completion_id, finished_at })
  }
  store_end_position({ storage, position })
}

/** Returns the position before the finish: for a book that played out, the start of its last chapter or else of its ending. */
export const get_return_position = ({ storage, book_id }) => {
  const chapters = storage.chapters.get(book_id)
  const played_out_ms = chapters.length > 1 ? chapters.at(-1).startMs : get_ending_start(storage.books.get(book_id))
  return storage.finishes.get(book_id)?.returnPositionMs ?? played_out_ms
}

/**
 * Stores `position` and deletes the Completion of the current listen, which for a restored book is its latest one.
 * The `finishes` record outlasts the other writes, so a repeat after a failure deletes no earlier Completion.
 */
export const revoke_finish = ({ storage, position, status = 'inProgress' }) => {
  const book_id = position.bookId
  const latest_id = storage.completions.get(book_id).at(-1)?.id
  if (storage.finishes.get(book_id) === null && latest_id !== undefined) {
    storage.finishes.set(book_id, { completionId: latest_id, returnPositionMs: null })
  }
  delete_completion({ storage, book_id, completion_id: storage.finishes.get(book_id)?.completionId })
  storage.positions.set(book_id, position)
  storage.books.patch(book_id, { status })
  storage.finishes.remove(book_id)
}
