// Commands that change a book's progress without playing it: finishing, history, offers, sync and restore.

import { is_same_finish_time } from '#app/journal/completions.js'
import { require_book } from '#app/library/require-book.js'

import { finish_book, get_return_position, revoke_finish, store_end_position, store_position } from './book-progress.js'
import { find_offer, record_position_history, remove_offer, store_offer } from './position-history.js'
import { clamp_position, is_end_position } from './timeline.js'

export const create_progress_commands = ({ storage, clock, mover }) => {
  const mark_unfinished = ({ book_id, keep_completion }) => {
    if (require_book({ storage, book_id }).status !== 'finished') return
    const position_ms = keep_completion ? 0 : get_return_position({ storage, book_id })
    const write_move = ({ position }) => keep_completion
      ? store_position({ storage, position })
      : revoke_finish({ storage, position, status: position_ms > 0 ? 'inProgress' : 'notStarted' })
    mover.move_book({ book_id, position_ms, write_move })
  }

  /** Returning to the origin of a jump to the end undoes that jump. */
  const return_to_position = ({ book_id, position_ms, reason = 'history' }) => {
    const is_undo = storage.books.get(book_id).status === 'finished' && storage.finishes.get(book_id)?.returnPositionMs === position_ms
    if (is_undo) mark_unfinished({ book_id, keep_completion: false })
    else mover.jump_book({ book_id, position_ms: mover.resolve_target({ book_id, position_ms }), reason })
  }

  /** A removed book that is imported again receives its own last position, whose Completion can have any date. */
  const has_completion_at = ({ book_id, timestamp }) => {
    const is_first_position = (storage.positions.get(book_id)?.updatedAt ?? timestamp) === timestamp
    return storage.completions.get(book_id).some(({ finishedAt }) => is_first_position || is_same_finish_time(finishedAt, timestamp))
  }

  /** Stores a position from sync or a restore, with `reason` as its `deviceId`. A restore brings its own completions. */
  const apply_external_position = ({ book_id, position_ms, updated_at, reason }) => {
    const book = require_book({ storage, book_id })
    const is_at_end = is_end_position({ book, position_ms })
    const position = { bookId: book_id, positionMs: clamp_position({ book, position_ms }), updatedAt: updated_at, deviceId: reason }
    const write_move = ({ origin_ms }) => {
      if (!is_at_end) store_position({ storage, position })
      else if (reason === 'restore' || has_completion_at({ book_id, timestamp: updated_at })) store_end_position({ storage, position })
      else finish_book({ storage, position, return_position_ms: origin_ms })
      remove_offer({ storage, book_id, reason: 'sync' })
      // Listening on another device also counts for the "Recent" order of Shelf.
      if (reason === 'sync' && updated_at > (book.lastPlayedAt ?? '')) storage.books.patch(book_id, { lastPlayedAt: updated_at })
    }
    const move = { book_id, position_ms: is_at_end ? book.durationMs : position.positionMs, write_move, is_explicit: false }
    if (storage.positions.has(book_id)) mover.jump_book({ ...move, reason, is_announced: reason === 'sync' && mover.is_loaded(book_id) })
    else mover.move_book(move)
  }

  return {
    apply_external_position,
    mark_unfinished,
    return_to_position,

    mark_finished: ({ book_id, finished_at }) => {
      const book = require_book({ storage, book_id })
      if (book.status === 'finished') return
      const write_move = ({ position, origin_ms }) => {
        const finish = storage.finishes.get(book_id)
        const is_retry = finish !== null && [finish.returnPositionMs, book.durationMs].includes(origin_ms)
        // An explicit finish adds a Completion also while the ending is being replayed, but not when it repeats a failed one.
        if (!is_retry) storage.finishes.remove(book_id)
        finish_book({ storage, position, finished_at, return_position_ms: is_retry ? finish.returnPositionMs : origin_ms })
      }
      mover.jump_book({ book_id, position_ms: book.durationMs, reason: 'finish', write_move })
    },

    /** Returns a book that has a Completion to its end, without adding another. */
    return_to_finish: ({ book_id }) => {
      const write_move = ({ position }) => store_end_position({ storage, position })
      mover.jump_book({ book_id, position_ms: require_book({ storage, book_id }).durationMs, reason: 'finish', write_move })
    },

    /** Records a position from sync or a restore that lost to the local one. */
    record_position_history: ({ book_id, position_ms, reason }) =>
      record_position_history({ storage, clock, book_id, position_ms, reason }),

    offer_position: ({ book_id, position_ms }) => {
      const book = storage.books.get(book_id)
      store_offer({ storage, clock, book_id, position_ms: clamp_position({ book, position_ms }), reason: 'sync' })
    },

    answer_offer: ({ book_id, reason, is_accepted }) => {
      const offer = find_offer({ storage, book_id, reason })
      if (offer === undefined) return
      const position_ms = offer.positionMs
      if (is_accepted) return_to_position({ book_id, position_ms, reason: reason === 'sync' ? reason : 'history' })
      else if (reason === 'sync') record_position_history({ storage, clock, book_id, position_ms, reason })
      remove_offer({ storage, book_id, reason })
    }
  }
}
