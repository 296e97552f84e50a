// Follows the engine from one seek target. A reported location is accepted only if playback can have
// reached it in the elapsed time, which rejects stale reports after a seek and the 0 of a load or reset.

import { get_book_position } from './timeline.js'

// Covers the rounding of engines, and is less than the resume rewind and the shortest skip.
const TOLERANCE_MS = 1000
const PROGRESS_INTERVAL_MS = 1000
// Without a report for this long, audio is not playing. iOS reports every 2 s at speed 0.5.
const STALL_TIMEOUT_MS = 2500

export const create_playhead = ({ clock, get_tracks, get_speed, start_location }) => {
  let location = start_location
  // The monotonic time up to which listening has been counted.
  let counted_until_ms = clock.get_monotonic_ms()
  let peak_speed = get_speed()
  let accepted_at_ms = null
  let extrapolated_ms = 0
  let rejected_since_ms = null

  const get_position = (target = location) => get_book_position({ tracks: get_tracks(), ...target })
  const get_distance = (target) => get_position(target) - get_position()
  const get_uncounted_time = () => Math.max(0, clock.get_monotonic_ms() - counted_until_ms)

  const is_too_far = (target) => {
    peak_speed = Math.max(peak_speed, get_speed())
    return get_distance(target) > get_uncounted_time() * peak_speed + TOLERANCE_MS
  }

  const is_reachable = (target) => get_distance(target) >= -TOLERANCE_MS && !is_too_far(target)

  const advance_location = (target) => {
    const distance_ms = get_distance(target)
    if (distance_ms < 0) return 0
    const listened_ms = Math.round(Math.min(distance_ms / get_speed(), get_uncounted_time()))
    counted_until_ms += listened_ms
    location = target
    return listened_ms
  }

  /** Returns the listening time up to `target`, or null when `target` is rejected. */
  const accept_progress = (target) => {
    if (!is_reachable(target)) {
      rejected_since_ms ??= clock.get_monotonic_ms()
      return null
    }
    rejected_since_ms = null
    if (get_distance(target) < 0) return 0
    accepted_at_ms = clock.get_monotonic_ms()
    extrapolated_ms = 0
    return advance_location(target)
  }

  /**
   * Returns null for a stale event. `is_measured` means that playback ran up to `offset_ms`, which is then the track's
   * duration, and `is_exact` that it ran from the track's start, so that no inexact seek is part of the measurement.
   */
  const accept_track_end = ({ track_index, offset_ms }) => {
    if (track_index !== location.track_index) return null
    const has_played = accepted_at_ms !== null
    if (!has_played && is_too_far({ track_index, offset_ms: Math.min(offset_ms, get_tracks()[track_index].durationMs) })) return null
    const listened_ms = accept_progress({ track_index, offset_ms })
    rejected_since_ms = null
    if (track_index + 1 < get_tracks().length) location = { track_index: track_index + 1, offset_ms: 0 }
    const is_exact = track_index > start_location.track_index || start_location.offset_ms === 0
    return { listened_ms: listened_ms ?? 0, is_measured: has_played && listened_ms !== null && offset_ms > 0, is_exact }
  }

  /** Advances by the audio played since the last report, within the same track, and returns its listening time. */
  const extrapolate_progress = () => {
    const elapsed_ms = clock.get_monotonic_ms() - accepted_at_ms
    if (accepted_at_ms === null || rejected_since_ms !== null || elapsed_ms > STALL_TIMEOUT_MS) return 0
    const step_ms = Math.min(elapsed_ms, PROGRESS_INTERVAL_MS) - extrapolated_ms
    extrapolated_ms += step_ms
    const last_offset_ms = get_tracks()[location.track_index].durationMs - 1
    return advance_location({ ...location, offset_ms: Math.min(last_offset_ms, location.offset_ms + Math.round(step_ms * get_speed())) })
  }

  return {
    accept_progress,
    accept_track_end,
    extrapolate_progress,
    get_position: () => get_position(),
    /** True when the engine keeps playing at another location. */
    is_desynchronized: () => rejected_since_ms !== null && clock.get_monotonic_ms() - rejected_since_ms > STALL_TIMEOUT_MS
  }
}
