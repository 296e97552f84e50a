// The sleep timer. It counts listening time from progress events, because JavaScript timers stop in the
// Android background. `state.sleep_timer` is null or `{ remaining_ms, is_end_of_chapter }`.

import { MINUTE_MS } from '#app/common/clock.js'

import { END_OF_CHAPTER } from './limits.js'
import { find_offer, record_position_history, remove_offer, store_offer } from './position-history.js'
import { find_chapter_index } from './timeline.js'

const FADE_DURATION_MS = 10_000
const EXTENSION_MS = 5 * MINUTE_MS
const RESTART_WINDOW_MS = 5 * MINUTE_MS
const REASON = 'sleepTimer'

export const create_sleep_timer = ({ storage, clock, get_state, set_state, try_write, transport, mover }) => {
  let origin = null
  let chapter_index = -1

  const set_timer = (sleep_timer) => {
    transport.engine.set_options({ volume: sleep_timer === null ? 1 : Math.min(1, sleep_timer.remaining_ms / FADE_DURATION_MS) })
    set_state({ sleep_timer })
  }

  const get_chapter_end = () => storage.chapters.get(origin.book_id)[chapter_index]?.endMs ?? storage.books.get(origin.book_id).durationMs

  const get_chapter_remaining_ms = () => Math.max(0, get_chapter_end() - get_state().position_ms) / get_state().speed

  // The resume position decides the chapter, because the resume rewind can reach into the previous one.
  const target_current_chapter = () => {
    chapter_index = find_chapter_index({ chapters: storage.chapters.get(origin.book_id), position_ms: transport.get_resume_position() })
    set_timer({ remaining_ms: get_chapter_remaining_ms(), is_end_of_chapter: true })
  }

  const record_origin = () => {
    origin = { book_id: get_state().book_id, position_ms: transport.get_resume_position() }
    try_write(() => {
      record_position_history({ storage, clock, ...origin, reason: REASON })
      remove_offer({ storage, book_id: origin.book_id, reason: REASON })
    })
  }

  /** `choice` is a number of minutes or `END_OF_CHAPTER`. */
  const start_sleep_timer = ({ choice }) => {
    if (get_state().book_id === null) return
    transport.engine.flush_progress()
    record_origin()
    try_write(() => storage.player.patch({ sleepChoice: choice }))
    if (choice === END_OF_CHAPTER) target_current_chapter()
    else set_timer({ remaining_ms: choice * MINUTE_MS, is_end_of_chapter: false })
  }

  const fire_timer = ({ is_end_of_chapter }) => {
    // Cleared first, because pausing reports progress once more. The volume returns only after the pause.
    set_state({ sleep_timer: null })
    transport.pause_playback()
    set_timer(null)
    // What played beyond the end of the chapter was inaudible.
    if (is_end_of_chapter && transport.get_resume_position() > get_chapter_end()) {
      mover.move_book({ book_id: origin.book_id, position_ms: get_chapter_end(), is_explicit: false })
    }
    try_write(() => store_offer({ storage, clock, ...origin, reason: REASON }))
  }

  // Uses the wall clock, because the monotonic clock stops while the device sleeps.
  const restart_recent_timer = () => {
    const offer = find_offer({ storage, book_id: get_state().book_id, reason: REASON })
    const elapsed_ms = offer === undefined ? Infinity : clock.get_time_ms() - Date.parse(offer.createdAt)
    if (elapsed_ms >= 0 && elapsed_ms <= RESTART_WINDOW_MS) start_sleep_timer({ choice: storage.player.get().sleepChoice })
  }

  const advance_timer = ({ sleep_timer, listened_ms }) => {
    const remaining_ms = sleep_timer.is_end_of_chapter ? get_chapter_remaining_ms() : sleep_timer.remaining_ms - listened_ms
    // A book that ends first also fires the timer: the listener may have slept through the ending.
    if (remaining_ms > 0 && get_state().is_playing) set_timer({ ...sleep_timer, remaining_ms })
    else fire_timer(sleep_timer)
  }

  transport.subscribe(({ type, listened_ms }) => {
    const { sleep_timer, book_id } = get_state()
    if (sleep_timer === null) {
      if (type === 'resume') restart_recent_timer()
      return
    }
    if (book_id === null) return set_timer(null)
    if (book_id !== origin.book_id) record_origin()
    if (type === 'progress') advance_timer({ sleep_timer, listened_ms })
    else if (sleep_timer.is_end_of_chapter) target_current_chapter()
  })

  transport.subscribe_resizes((shift_position) => {
    if (origin?.book_id === get_state().book_id) origin.position_ms = shift_position(origin.position_ms)
  })

  return {
    start_sleep_timer,
    cancel_sleep_timer: () => set_timer(null),
    extend_sleep_timer: () => {
      const { sleep_timer } = get_state()
      if (sleep_timer !== null) set_timer({ remaining_ms: sleep_timer.remaining_ms + EXTENSION_MS, is_end_of_chapter: false })
    }
  }
}
