// Brings `audio_player` to a desired state, one command at a time. Changes made while a
// command runs are coalesced, so ten quick skips cost at most two seeks.

const is_shallow_equal = (left, right) => left === right ||
  (left instanceof Object && right instanceof Object && Object.keys(left).every((key) => left[key] === right[key]))

export const create_engine_driver = ({ audio_player, on_idle, on_failure }) => {
  const desired = { queue: null, seek_target: null, speed: 1, volume: 1, skip_intervals: null, now_playing: null, is_playing: false }
  let applied = { queue: null }
  let drain_promise = null
  let seek_count = 0

  // In order of priority: playback starts only when everything else is applied.
  const commands = {
    seek_target: ({ track_index, offset_ms }) => audio_player.seek_to({ track_index, offset_ms }),
    speed: (speed) => audio_player.set_speed({ speed }),
    volume: (volume) => audio_player.set_volume({ volume }),
    skip_intervals: (skip_intervals) => audio_player.set_skip_intervals(skip_intervals),
    now_playing: (now_playing) => audio_player.set_now_playing(now_playing),
    is_playing: (is_playing) => is_playing ? audio_player.start_playback() : audio_player.pause_playback()
  }

  const is_pending = (key) => !is_shallow_equal(desired[key], applied[key])

  const start_next_command = () => {
    const { queue, seek_target, now_playing } = desired
    if (is_pending('queue')) {
      applied = { queue, seek_target, now_playing, is_playing: false }
      if (queue === null) return audio_player.clear_queue()
      return audio_player.load_queue({ ...queue, track_index: seek_target.track_index, offset_ms: seek_target.offset_ms, now_playing })
    }
    const key = !desired.is_playing && is_pending('is_playing') ? 'is_playing' : Object.keys(commands).find(is_pending)
    if (queue === null || key === undefined) return null
    applied[key] = desired[key]
    return commands[key](desired[key])
  }

  const drain_commands = async () => {
    for (let command = start_next_command(); command !== null; command = start_next_command()) {
      const { queue } = applied
      await command.catch((error) => { if (queue !== null && queue === desired.queue) on_failure(error) })
    }
    drain_promise = null
    on_idle()
  }

  /** Merges `fields` into the desired state, and resolves when the engine has reached it. */
  const update_engine = (fields) => {
    Object.assign(desired, fields)
    return (drain_promise ??= Promise.resolve().then(drain_commands))
  }

  return {
    update_engine,
    get_queue_id: () => desired.queue?.queue_id ?? null,
    /** Seeks also when `location` equals the previous target, because playback has advanced since that seek. */
    request_seek: (location) => update_engine({ seek_target: { ...location, seek_id: (seek_count += 1) } }),
    /** Sends the play or pause command again, after the system has changed the engine's state by itself. */
    resend_play_state: () => {
      applied.is_playing = null
      update_engine({})
    }
  }
}
