// The one path for moving any book, loaded or not: it stores the move, has the transport
// follow it, and for a jump records the origin and announces how to undo it.

import { build_position, finish_book, revoke_finish, store_end_position, store_position } from './book-progress.js'
import { record_position_history } from './position-history.js'
import { clamp_position, get_last_unfinished_position, is_end_position } from './timeline.js'

export const create_book_mover = ({
  storage, clock, device_id, get_state, try_write, try_position_write, get_latest_position, transport, on_jump
}) => {
  // Only the latest announced jump is offered for undoing.
  let undo_origin = null

  const is_loaded = (book_id) => book_id === get_state().book_id

  const get_position = (book_id) => {
    if (!is_loaded(book_id)) return get_latest_position(book_id)
    transport.engine.flush_progress()
    return transport.get_resume_position()
  }

  const store_move = ({ position, origin_ms }) => {
    const book = storage.books.get(position.bookId)
    // A new `updatedAt` on an unchanged position would override real progress from another device.
    if (position.positionMs === origin_ms && book.status !== 'finished') return
    try_position_write(position, () => {
      if (position.positionMs < book.durationMs) store_position({ storage, position })
      else finish_book({ storage, position, return_position_ms: origin_ms })
    })
  }

  /** Returns `durationMs` for a target that finishes the book. An estimated end is not known to be the end, so it has to be played. */
  const resolve_target = ({ book_id, position_ms }) => {
    const book = storage.books.get(book_id)
    if (!is_end_position({ book, position_ms })) return clamp_position({ book, position_ms })
    return storage.tracks.get(book_id).at(-1)?.isDurationEstimated ? get_last_unfinished_position(book) : book.durationMs
  }

  /** `write_move({ position, origin_ms })` replaces the usual write. If it throws, nothing moves. */
  const move_book = ({ book_id, position_ms, write_move = store_move, is_explicit = true }) => {
    const origin_ms = get_position(book_id)
    write_move({ position: build_position({ clock, device_id, book_id, position_ms }), origin_ms })
    if (is_loaded(book_id)) transport.seek_to({ position_ms, is_explicit })
  }

  const undo_jump = ({ book_id, origin_ms, status, finish, was_playing }) => {
    const book = storage.books.get(book_id)
    if (book === null) return
    const write_move = ({ position }) => {
      const completion_id = storage.finishes.get(book_id)?.completionId
      if (completion_id !== undefined && completion_id !== finish?.completionId) revoke_finish({ storage, position })
      if (finish !== null) storage.finishes.set(book_id, finish)
      if (status === 'finished') store_end_position({ storage, position })
      else store_position({ storage, position, status })
    }
    const position_ms = status === 'finished' ? book.durationMs : clamp_position({ book, position_ms: origin_ms })
    move_book({ book_id, position_ms, write_move })
    if (was_playing && book.status === 'finished' && status !== 'finished' && is_loaded(book_id)) transport.resume_playback()
  }

  /** A move whose origin goes into position history under `reason`. */
  const jump_book = ({ book_id, position_ms, reason, is_announced = true, ...move_options }) => {
    const origin_ms = get_position(book_id)
    const { status } = storage.books.get(book_id)
    const was_playing = is_loaded(book_id) && get_state().is_playing
    const origin = { book_id, origin_ms, status, finish: storage.finishes.get(book_id), was_playing }
    const has_moved = origin_ms !== position_ms
    const record_origin = () => record_position_history({ storage, clock, book_id, position_ms: origin_ms, reason })
    if (has_moved && status !== 'finished') try_write(record_origin, { retry_key: `jump/${book_id}/${origin_ms}` })
    move_book({ book_id, position_ms, ...move_options })
    if (!has_moved || !is_announced) return
    undo_origin = origin
    const is_finished = storage.books.get(book_id).status === 'finished'
    on_jump({ book_id, position_ms, reason, is_finished, undo_jump: () => undo_jump(origin) })
  }

  transport.subscribe_resizes((shift_position) => {
    if (is_loaded(undo_origin?.book_id)) undo_origin.origin_ms = shift_position(undo_origin.origin_ms)
  })

  return { is_loaded, resolve_target, move_book, jump_book }
}
