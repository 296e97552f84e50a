// `AudioPlayer` for browsers: one audio element that plays the queue track by track.

import { create_emitter } from '#app/common/emitter.js'

import { create_media_session } from './media-session.js'
import { is_duration_misjudged, slice_track } from './track-source.js'

// `timeupdate` fires every 250 ms; this allows for the highest speed on a busy machine.
const MAX_TIME_UPDATE_STEP_MS = 3000

export const create_audio_player = ({ file_system }) => {
  const emitter = create_emitter()
  const audio = document.body.appendChild(new Audio())
  const send_remote_command = (command) => emitter.emit({ type: 'remote_command', command })
  const media_session = create_media_session({ file_system, on_command: send_remote_command })
  let queue = null
  // The track in the element, as `{ queue_id, track_index }`; null while one is being opened.
  let source = null
  // Where in its track the element's source starts; null for a whole file.
  let slice_start_ms = null
  let played_offset_ms = 0
  let open_count = 0
  let is_play_requested = false
  let reported_second = null

  const get_offset = () => Math.round((slice_start_ms ?? 0) + audio.currentTime * 1000)
  const get_second = () => Math.floor(get_offset() / 1000 / audio.playbackRate)
  const emit_track_event = (fields) => source && emitter.emit({ ...source, offset_ms: get_offset(), ...fields })

  const report_progress = () => {
    reported_second = get_second()
    emit_track_event({ type: 'progress' })
  }

  const pause_element = () => {
    is_play_requested = false
    audio.pause()
  }

  const pause_by_system = (type) => {
    pause_element()
    emitter.emit({ type })
  }

  // Any other rejection means a newer command, or a failure that the `error` event reports.
  const play_element = () => audio.play().catch((error) => { if (error.name === 'NotAllowedError') pause_by_system('system_pause') })

  const close_track = () => {
    source = null
    URL.revokeObjectURL(audio.src)
    audio.removeAttribute('src')
    audio.load()
    return (open_count += 1)
  }

  const load_metadata = (url) => new Promise((resolve) => {
    audio.src = url
    audio.onloadedmetadata = audio.onerror = resolve
  })

  const open_track = async ({ track_index, offset_ms, is_sliced = false }) => {
    const open_id = close_track()
    const { queue_id, paths: { [track_index]: path }, durations_ms: { [track_index]: duration_ms } } = queue
    const opening = is_sliced ? slice_track({ file_system, path, offset_ms }) : file_system.get_file_url({ path }).then((url) => ({ url }))
    const { url, start_ms = null } = await opening.catch(() => ({}))
    if (open_id === open_count && url) await load_metadata(url)
    if (open_id !== open_count) return URL.revokeObjectURL(url)
    if (!url || audio.error) return emitter.emit({ type: 'error', queue_id, code: url ? 'unplayable' : 'not_found' })
    if (!is_sliced && is_duration_misjudged({ path, duration_ms, element_duration_ms: audio.duration * 1000 })) {
      return open_track({ track_index, offset_ms, is_sliced: true })
    }
    source = { queue_id, track_index }
    slice_start_ms = start_ms
    played_offset_ms = start_ms
    if (!is_sliced) audio.currentTime = offset_ms / 1000
    if (is_play_requested) play_element()
  }

  audio.addEventListener('playing', report_progress)
  audio.addEventListener('timeupdate', () => {
    if (audio.paused || audio.seeking || audio.ended) return
    played_offset_ms = get_offset()
    if (get_second() !== reported_second) report_progress()
  })
  audio.addEventListener('error', () => emit_track_event({ type: 'error', code: 'unplayable' }))
  audio.addEventListener('pause', () => {
    const is_system_pause = is_play_requested && source && audio.paused && !audio.ended && !audio.error
    if (is_system_pause) pause_by_system('system_pause')
  })
  audio.addEventListener('ended', () => {
    if (source === null || !audio.ended) return
    const track_index = source.track_index + 1
    // At its end the element reports its guessed duration, if that is longer than the audio.
    const is_guess = slice_start_ms !== null && get_offset() - played_offset_ms > MAX_TIME_UPDATE_STEP_MS
    emit_track_event({ type: 'track_ended', offset_ms: is_guess ? Math.round(played_offset_ms) : get_offset() })
    if (track_index < queue.paths.length) open_track({ track_index, offset_ms: 0 })
  })

  return {
    audio_player: {
      load_queue: async ({ queue_id, paths, durations_ms, now_playing, ...location }) => {
        pause_element()
        queue = { queue_id, paths, durations_ms }
        await Promise.all([open_track(location), media_session.set_now_playing(now_playing)])
      },
      clear_queue: async () => {
        pause_element()
        close_track()
        await media_session.set_now_playing(null)
      },
      seek_to: async ({ track_index, offset_ms }) => {
        if (track_index !== source?.track_index || slice_start_ms !== null) return open_track({ track_index, offset_ms })
        reported_second = null
        audio.currentTime = offset_ms / 1000
        if (is_play_requested && audio.paused) play_element()
      },
      start_playback: async () => {
        is_play_requested = true
        if (source !== null && !audio.ended) play_element()
      },
      pause_playback: async () => pause_element(),
      // A new source resets `playbackRate` to `defaultPlaybackRate`.
      set_speed: async ({ speed }) => { audio.playbackRate = audio.defaultPlaybackRate = speed },
      set_volume: async ({ volume }) => { audio.volume = volume },
      set_now_playing: media_session.set_now_playing,
      set_skip_intervals: media_session.set_skip_intervals,
      subscribe_events: emitter.subscribe
    },
    send_remote_command,
    get_lock_screen: () => ({ ...media_session.get_lock_screen(), is_playing: is_play_requested }),
    begin_call: () => pause_by_system('interruption_began'),
    end_call: () => emitter.emit({ type: 'interruption_ended', should_resume: true }),
    unplug_headphones: () => pause_by_system('system_pause')
  }
}
