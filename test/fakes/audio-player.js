import { create_emitter } from '#app/common/emitter.js'

const PROGRESS_INTERVAL_MS = 1000

/**
 * An in-memory `AudioPlayer` that plays when `advance_playback` moves the fake `clock`. `engine` exposes its state.
 * `get_track_duration(path)` returns a file's real duration, or null for a missing file.
 */
export const create_fake_audio_player = ({ clock, get_track_duration = () => Infinity } = {}) => {
  const emitter = create_emitter()
  const engine = { queue_id: null, paths: [], track_index: 0, offset_ms: 0, is_playing: false, speed: 1, volume: 1, audible_ms: 0 }
  let held_events = null
  let unreported_ms = 0

  const emit_event = (event) => held_events === null ? emitter.emit(event) : held_events.push(event)
  const emit_track_event = (type) =>
    emit_event({ type, queue_id: engine.queue_id, track_index: engine.track_index, offset_ms: Math.round(engine.offset_ms) })
  const get_duration = () => engine.queue_id === null ? null : get_track_duration(engine.paths[engine.track_index])
  const is_audible = () => engine.is_playing && engine.offset_ms < get_duration()

  const report_progress = () => {
    unreported_ms = 0
    emit_track_event('progress')
  }

  const end_track = () => {
    engine.offset_ms = get_duration()
    emit_track_event('track_ended')
    if (engine.track_index + 1 < engine.paths.length) update_engine({ track_index: engine.track_index + 1, offset_ms: 0 })
  }

  const update_engine = (fields) => {
    Object.assign(engine, fields)
    if (get_duration() === null) emit_event({ type: 'error', queue_id: engine.queue_id, code: 'not_found' })
    else if (is_audible()) report_progress()
    else if (engine.is_playing) end_track()
  }

  const flush_commands = () => new Promise((resolve) => setImmediate(resolve))

  const advance_playback = async (elapsed_ms) => {
    await flush_commands()
    for (let remaining_ms = elapsed_ms; remaining_ms > 0;) {
      const until_event_ms = Math.min(PROGRESS_INTERVAL_MS - unreported_ms, Math.ceil((get_duration() - engine.offset_ms) / engine.speed))
      const step_ms = is_audible() ? Math.min(remaining_ms, until_event_ms) : remaining_ms
      remaining_ms -= step_ms
      clock.advance_time(step_ms)
      if (!is_audible()) return
      engine.offset_ms += step_ms * engine.speed
      engine.audible_ms += step_ms
      unreported_ms += step_ms
      if (!is_audible()) end_track()
      else if (unreported_ms >= PROGRESS_INTERVAL_MS) report_progress()
      await flush_commands()
    }
  }

  return {
    load_queue: async (params) => update_engine({ ...params, is_playing: false, speed: 1 }),
    clear_queue: async () => { Object.assign(engine, { queue_id: null, paths: [], is_playing: false, now_playing: null }) },
    seek_to: async (location) => update_engine(location),
    start_playback: async () => update_engine({ is_playing: true }),
    pause_playback: async () => { engine.is_playing = false },
    set_speed: async ({ speed }) => { engine.speed = speed },
    set_volume: async ({ volume }) => { engine.volume = volume },
    set_now_playing: async (now_playing) => { engine.now_playing = now_playing },
    set_skip_intervals: async (skip_intervals) => { engine.skip_intervals = skip_intervals },
    subscribe_events: emitter.subscribe,

    engine,
    emit_event,
    advance_playback,
    /** Delays every event until `release_events`. */
    hold_events: () => { held_events ??= [] },
    release_events: () => {
      const events = held_events ?? []
      held_events = null
      events.forEach(emitter.emit)
    }
  }
}
