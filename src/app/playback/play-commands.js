// Commands that start, stop and move playback. Those without a `book_id` act on the loaded book.

import { get_timestamp } from '#app/common/clock.js'
import { UserError } from '#app/common/user-error.js'
import { require_book } from '#app/library/require-book.js'

import { normalize_speed } from './limits.js'
import { record_position_history } from './position-history.js'
import { find_chapter_step } from './timeline.js'

const REPLAY_DURATION_MS = 15_000

const CORRUPT_TRACKS_MESSAGE = 'Flyleaf could not read this book’s track list. ' +
  'Restore an export in Settings, or use “Free up space” and import the book again. Your position and notes stay.'

export const create_play_commands = ({ storage, clock, get_state, try_write, transport, mover }) => {
  const load_playable_book = (book_id) => {
    const { hasAudio } = require_book({ storage, book_id })
    if (hasAudio && storage.tracks.is_corrupt(book_id)) throw new UserError({ code: 'corrupt_tracks', message: CORRUPT_TRACKS_MESSAGE })
    if (!hasAudio || storage.tracks.get(book_id).length === 0) {
      throw new UserError({ code: 'no_audio', message: 'This book’s audio is not on this device. Import it again to listen.' })
    }
    transport.load_book(book_id)
  }

  /** Returns the audible position at this moment, which `state.position_ms` trails by up to a second. */
  const capture_position = () => {
    transport.engine.flush_progress()
    return get_state().position_ms
  }

  const jump_to_position = ({ book_id = get_state().book_id, position_ms, reason }) => {
    if (book_id !== null) mover.jump_book({ book_id, position_ms: mover.resolve_target({ book_id, position_ms }), reason })
  }

  const get_jump_reason = ({ book_id, position_ms }) =>
    storage.chapters.get(book_id).some((chapter) => chapter.startMs === position_ms) ? 'chapter' : 'bookmark'

  const play_book = ({ book_id = get_state().book_id, position_ms, reason } = {}) => {
    load_playable_book(book_id)
    if (position_ms !== undefined) jump_to_position({ position_ms, reason: reason ?? get_jump_reason({ book_id, position_ms }) })
    const book = storage.books.get(book_id)
    const is_at_end = transport.get_resume_position() >= book.durationMs
    if (position_ms === undefined && (is_at_end || book.status === 'finished')) mover.move_book({ book_id, position_ms: 0 })
    else if (is_at_end || get_state().is_playing) return

    const start_ms = transport.get_resume_position()
    const lastPlayedAt = get_timestamp(clock)
    try_write(() => {
      record_position_history({ storage, clock, book_id, position_ms: start_ms, reason: 'play' })
      storage.books.patch(book_id, { lastPlayedAt })
    }, { retry_key: `start/${book_id}` })
    transport.resume_playback()
  }

  const skip_by = (delta_ms) => {
    const { book_id } = get_state()
    if (book_id === null) return
    const position_ms = mover.resolve_target({ book_id, position_ms: capture_position() + delta_ms })
    // A skip that finishes the book can be undone like a jump.
    if (position_ms === storage.books.get(book_id).durationMs) mover.jump_book({ book_id, position_ms, reason: 'skip' })
    else mover.move_book({ book_id, position_ms })
  }

  return {
    capture_position,
    jump_to_position,
    play_book,
    pause_playback: transport.pause_playback,
    toggle_playback: () => get_state().is_playing ? transport.pause_playback() : play_book(),
    skip_back: () => skip_by(-1000 * storage.settings.get().skipBackSec),
    skip_forward: () => skip_by(1000 * storage.settings.get().skipForwardSec),

    step_chapter: ({ direction }) => {
      const chapters = storage.chapters.get(get_state().book_id)
      const position_ms = find_chapter_step({ chapters, position_ms: capture_position(), direction })
      if (position_ms !== null) jump_to_position({ position_ms, reason: 'chapter' })
    },

    /** Also plays the book, if its audio is on the device. */
    restart_book: ({ book_id }) => {
      const run_jump = require_book({ storage, book_id }).hasAudio ? play_book : jump_to_position
      run_jump({ book_id, position_ms: 0, reason: 'restart' })
    },

    /** A `speed` of null returns the book to the default speed. */
    set_speed: ({ book_id = get_state().book_id, speed }) => {
      storage.books.patch(book_id, { speed: speed === null ? null : normalize_speed(speed) })
    },

    /** Resolves when the engine has closed the book's files. */
    unload_book: async ({ book_id }) => {
      if (!mover.is_loaded(book_id)) return
      transport.load_book(null)
      await transport.engine.release_queue()
    },

    /** Plays the 15 s before `position_ms` and pauses, without moving the book. */
    replay_excerpt: ({ book_id, position_ms }) => {
      load_playable_book(book_id)
      transport.play_excerpt({ start_ms: Math.max(0, position_ms - REPLAY_DURATION_MS), end_ms: position_ms })
    },

    /** Pauses, and returns the function that restores the loaded book and resumes it if it was playing. */
    suspend_playback: () => {
      const { book_id, is_playing } = get_state()
      transport.pause_playback()
      return () => {
        const book = storage.books.get(book_id)
        transport.pause_playback()
        transport.load_book(book?.id ?? null)
        if (is_playing && book?.hasAudio && book.status !== 'finished') transport.resume_playback()
      }
    }
  }
}
