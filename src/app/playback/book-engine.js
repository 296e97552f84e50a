// Plays one book on `audio_player`, in book positions. It turns the engine's events into
// verified progress, and corrects estimated track durations as it learns the real ones.

import { create_engine_driver } from './engine-driver.js'
import { create_playhead } from './playhead.js'
import { resize_track } from './resize-track.js'
import { locate_position } from './timeline.js'

// A track that outlasts its estimate grows in steps, so that every moment of it has a position.
const ESTIMATE_EXTENSION_MS = 30_000

const describe_files = (tracks) => ({
  paths: tracks.map((track) => track.filePath),
  durations_ms: tracks.map((track) => track.durationMs),
  estimated_paths: tracks.filter((track) => track.isDurationEstimated).map((track) => track.filePath)
})

/**
 * `on_progress` receives `{ position_ms, listened_ms, has_ended }`, `on_resize` the result
 * of `resize_track`, and `on_failure` an object with a `code`.
 */
export const create_book_engine = ({ storage, clock, audio_player, get_state, try_write, on_progress, on_resize, on_idle, on_failure }) => {
  let playhead = null
  let queue_count = 0
  let is_recovering = false

  const get_tracks = () => storage.tracks.get(get_state().book_id)

  const release_queue = () => {
    playhead = null
    return driver.update_engine({ queue: null, is_playing: false })
  }

  const handle_failure = (error) => {
    is_recovering = false
    release_queue()
    on_failure(error)
  }

  const driver = create_engine_driver({ audio_player, on_idle, on_failure: handle_failure })

  const play_from = (position_ms) => {
    const tracks = get_tracks()
    const start_location = locate_position({ tracks, position_ms })
    if (driver.get_queue_id() === null) {
      queue_count += 1
      const queue_id = `${get_state().book_id}/${queue_count}`
      driver.update_engine({ queue: { queue_id, ...describe_files(tracks) } })
    }
    playhead = create_playhead({ clock, get_tracks, get_speed: () => get_state().speed, start_location })
    driver.request_seek(start_location)
    driver.update_engine({ is_playing: true })
  }

  const report_progress = ({ listened_ms, has_ended = false }) =>
    on_progress({ position_ms: playhead.get_position(), listened_ms, has_ended })

  const resize_estimated_track = (params) => {
    if (!get_tracks()[params.track_index].isDurationEstimated) return
    try_write(() => on_resize(resize_track({ storage, book_id: get_state().book_id, ...params })))
  }

  // An engine that was reset is loaded again at the last verified position, once.
  const recover_engine = () => {
    if (is_recovering) return handle_failure({ code: 'unplayable' })
    is_recovering = true
    const position_ms = playhead.get_position()
    release_queue()
    play_from(position_ms)
  }

  const handle_progress = ({ track_index, offset_ms }) => {
    const listened_ms = playhead.accept_progress({ track_index, offset_ms })
    if (listened_ms === null) {
      if (playhead.is_desynchronized()) recover_engine()
      return
    }
    if (listened_ms > 0) is_recovering = false
    if (offset_ms >= get_tracks()[track_index].durationMs) {
      resize_estimated_track({ track_index, duration_ms: offset_ms + ESTIMATE_EXTENSION_MS, is_estimated: true })
    }
    report_progress({ listened_ms })
  }

  const handle_track_end = ({ track_index, offset_ms }) => {
    const result = playhead.accept_track_end({ track_index, offset_ms })
    if (result === null) return
    if (result.is_measured) resize_estimated_track({ track_index, duration_ms: offset_ms, is_estimated: !result.is_exact })
    report_progress({ listened_ms: result.listened_ms, has_ended: track_index === get_tracks().length - 1 })
  }

  audio_player.subscribe_events((event) => {
    if (event.queue_id !== driver.get_queue_id()) return
    if (event.type === 'error') handle_failure(event)
    else if (event.type === 'progress' && playhead !== null) handle_progress(event)
    else if (event.type === 'track_ended' && playhead !== null) handle_track_end(event)
  })

  return {
    play_from,
    release_queue,
    /** Takes any of `speed`, `volume`, `skip_intervals` and `now_playing`. */
    set_options: driver.update_engine,
    resend_play_state: driver.resend_play_state,
    has_queue: () => driver.get_queue_id() !== null,
    pause_audio: () => {
      playhead = null
      driver.update_engine({ is_playing: false })
    },
    seek_paused: (position_ms) => {
      if (driver.get_queue_id() !== null) driver.request_seek(locate_position({ tracks: get_tracks(), position_ms }))
    },
    /** Reports the progress since the engine's last event. */
    flush_progress: () => { if (playhead !== null) report_progress({ listened_ms: playhead.extrapolate_progress() }) }
  }
}
