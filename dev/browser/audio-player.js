// `AudioPlayer` for browsers: one audio element that plays the queue track by track.

import { create_emitter } from '#app/common/emitter.js'

import { create_media_session } from './media-session.js'

export const create_audio_player = ({ file_system }) => {
  const emitter = create_emitter()
  const audio = document.body.appendChild(new Audio())
  const send_remote_command = (command) => emitter.emit({ type: 'remote_command', command })
  const media_session = create_media_session({ file_system, on_command: send_remote_command })
  let queue = null
  // The track in the element, as `{ queue_id, track_index }`; null while one is being opened.
  let source = null
  let open_count = 0
  let is_play_requested = false
  let reported_second = null

  const get_second = () => Math.floor(audio.currentTime / audio.playbackRate)
  const emit_track_event = (fields) => source && emitter.emit({ ...source, offset_ms: Math.round(audio.currentTime * 1000), ...fields })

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

  const open_track = async ({ track_index, offset_ms }) => {
    const open_id = close_track()
    const url = await file_system.get_file_url({ path: queue.paths[track_index] }).catch(() => null)
    if (open_id !== open_count) return URL.revokeObjectURL(url)
    if (url === null) return emitter.emit({ type: 'error', queue_id: queue.queue_id, code: 'not_found' })
    source = { queue_id: queue.queue_id, track_index }
    audio.src = url
    audio.currentTime = offset_ms / 1000
    if (is_play_requested) play_element()
  }

  audio.addEventListener('playing', report_progress)
  audio.addEventListener('timeupdate', () => { if (!audio.paused && !audio.seeking && !audio.ended && get_second() !== reported_second) report_progress() })
  audio.addEventListener('error', () => emit_track_event({ type: 'error', code: 'unplayable' }))
  audio.addEventListener('pause', () => { if (is_play_requested && source && audio.paused && !audio.ended && !audio.error) pause_by_system('system_pause') })
  audio.addEventListener('ended', () => {
    if (source === null || !audio.ended) return
    const track_index = source.track_index + 1
    emit_track_event({ type: 'track_ended' })
    if (track_index < queue.paths.length) open_track({ track_index, offset_ms: 0 })
  })

  return {
    audio_player: {
      load_queue: async ({ queue_id, paths, now_playing, ...location }) => {
        pause_element()
        queue = { queue_id, paths }
        await Promise.all([open_track(location), media_session.set_now_playing(now_playing)])
      },
      clear_queue: async () => {
        pause_element()
        close_track()
        await media_session.set_now_playing(null)
      },
      seek_to: async ({ track_index, offset_ms }) => {
        if (track_index !== source?.track_index) return open_track({ track_index, offset_ms })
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
