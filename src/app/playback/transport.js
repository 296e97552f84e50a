// The loaded book: whether it plays, and where. `state.position_ms` is what is audible, and `resume_position_ms`
// is the listener's position, which a resume rewind or an excerpt never changes.

import { create_emitter } from '#app/common/emitter.js'

import { create_book_engine } from './book-engine.js'
import { build_position, finish_book, store_position } from './book-progress.js'
import { create_session_recorder } from './session-recorder.js'
import { clamp_position, is_end_position, locate_position } from './timeline.js'

const RESUME_REWIND_MS = 2000

const describe_failure = ({ code, file_name }) => code === 'not_found'
  ? `“${file_name}” is missing from this device. Your position is saved. Skip this part, or use “Free up space” and import the book again.`
  : `“${file_name}” could not be played. Your position is saved. Try again, or skip past this part.`

export const create_transport = ({
  storage, clock, device_id, audio_player, get_state, set_state, try_write, try_position_write, get_latest_position
}) => {
  const session_recorder = create_session_recorder({ storage, clock, try_write })
  const emitter = create_emitter()
  const resize_emitter = create_emitter()
  let resume_position_ms = 0
  let is_rewind_due = true
  let excerpt_end_ms = null

  const get_book = () => storage.books.get(get_state().book_id)
  const get_tracks = () => storage.tracks.get(get_state().book_id)

  const stop_audio = (fields) => {
    excerpt_end_ms = null
    engine.pause_audio()
    session_recorder.close_session()
    set_state({ is_playing: false, is_loading: false, position_ms: resume_position_ms, ...fields })
  }

  const checkpoint_position = ({ book, position_ms, has_ended }) => {
    const is_finished = has_ended || (is_end_position({ book, position_ms }) && !get_tracks().at(-1).isDurationEstimated)
    resume_position_ms = is_finished ? book.durationMs : position_ms
    is_rewind_due = true
    const position = build_position({ clock, device_id, book_id: book.id, position_ms: resume_position_ms })
    try_position_write(position, () => is_finished ? finish_book({ storage, position }) : store_position({ storage, position }))
    if (is_finished) set_state({ has_played_out: true })
  }

  const handle_progress = ({ listened_ms, has_ended, ...progress }) => {
    const book = get_book()
    const position_ms = clamp_position({ book, position_ms: progress.position_ms })
    session_recorder.add_listening_time({ book_id: book.id, speed: get_state().speed, listened_ms })
    if (excerpt_end_ms !== null) return has_ended || position_ms >= excerpt_end_ms ? stop_audio() : set_state({ position_ms })

    if (has_ended || position_ms > resume_position_ms) checkpoint_position({ book, position_ms, has_ended })
    // A finished book plays on to its end event, so that its last second is heard.
    if (has_ended) stop_audio()
    else set_state({ position_ms })
    emitter.emit({ type: 'progress', listened_ms })
  }

  const handle_failure = ({ code }) => {
    const tracks = get_tracks()
    const { track_index } = locate_position({ tracks, position_ms: get_state().position_ms })
    // The rewind must not lead back into the track that failed.
    is_rewind_due = false
    stop_audio({ error_message: describe_failure({ code, file_name: tracks[track_index].fileName }) })
  }

  const engine = create_book_engine({
    storage,
    clock,
    audio_player,
    get_state,
    try_write,
    on_progress: handle_progress,
    on_resize: (shift_position) => {
      resume_position_ms = shift_position(resume_position_ms)
      resize_emitter.emit(shift_position)
    },
    on_failure: handle_failure,
    on_idle: () => set_state({ is_loading: false })
  })

  const start_audio = (position_ms) => {
    const is_loading = get_state().is_loading || !engine.has_queue()
    engine.play_from(position_ms)
    set_state({ position_ms, is_playing: true, is_loading, error_message: null })
  }

  const pause_playback = () => {
    engine.flush_progress()
    if (get_state().is_playing) stop_audio()
  }

  /** Makes `book_id`, which can be null, the loaded book, paused. Its audio is opened by the first play. */
  const load_book = (book_id) => {
    if (book_id === get_state().book_id) return
    pause_playback()
    engine.release_queue()
    const position_ms = get_latest_position(book_id)
    resume_position_ms = book_id === null ? 0 : clamp_position({ book: storage.books.get(book_id), position_ms })
    is_rewind_due = true
    try_write(() => { if (storage.player.get().bookId !== book_id) storage.player.patch({ bookId: book_id }) }, { retry_key: 'player' })
    set_state({ book_id, position_ms: resume_position_ms, error_message: null, has_played_out: false })
    emitter.emit({ type: 'seek' })
  }

  const resume_playback = () => {
    excerpt_end_ms = null
    start_audio(is_rewind_due ? Math.max(0, resume_position_ms - RESUME_REWIND_MS) : resume_position_ms)
    emitter.emit({ type: 'resume' })
  }

  /** Follows a move that the caller has stored. Only a move that is not the listener's own is rewound on resume. */
  const seek_to = ({ position_ms, is_explicit }) => {
    resume_position_ms = position_ms
    is_rewind_due = !is_explicit
    const is_at_end = position_ms >= get_book().durationMs
    if (is_at_end || excerpt_end_ms !== null) stop_audio()
    if (get_state().is_playing) start_audio(position_ms)
    else if (!is_at_end) engine.seek_paused(position_ms)
    set_state({ position_ms, error_message: null, has_played_out: false })
    emitter.emit({ type: 'seek' })
  }

  return {
    engine,
    load_book,
    pause_playback,
    resume_playback,
    seek_to,
    play_excerpt: ({ start_ms, end_ms }) => {
      pause_playback()
      excerpt_end_ms = end_ms
      start_audio(start_ms)
    },
    get_resume_position: () => resume_position_ms,
    /** The listener receives `{ type: 'progress', listened_ms }`, `{ type: 'seek' }` or `{ type: 'resume' }`. */
    subscribe: emitter.subscribe,
    /** After a duration correction of the loaded book, the listener receives the function that updates a position held in memory. */
    subscribe_resizes: resize_emitter.subscribe
  }
}
