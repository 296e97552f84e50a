// The native module of react-native-track-player. Audio plays only inside `advance_audio`, which uses no JavaScript timer.
// A file is playable when music-metadata finds its duration with the parser for its extension.

import { existsSync, readFileSync } from 'node:fs'
import { setImmediate as wait_for_next_task } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'

import { DeviceEventEmitter, NativeModules } from 'react-native'

import { create_native_error, IS_IOS } from './phone-storage.js'

const STEP_MS = 100

/** The native player's state. `position` is in seconds. */
export const player = {}

const emit_event = (name, body) => player.pending_events.push([name, body])

const emit_progress = () => {
  if (player.options.progressUpdateEventInterval && player.tracks.length > 0) {
    emit_event('playback-progress-updated', {
      position: player.position, duration: player.duration, buffered: player.duration, track: player.index
    })
  }
}

const set_state = (state, error) => {
  Object.assign(player, { state, error })
  emit_event('playback-state', { state, error })
}

const set_play_when_ready = (playWhenReady) => {
  player.is_paused_by_system = false
  if (playWhenReady === player.playWhenReady) return
  player.playWhenReady = playWhenReady
  emit_event('playback-play-when-ready-changed', { playWhenReady })
  if (['playing', 'paused', 'ready'].includes(player.state)) set_state(playWhenReady ? 'playing' : 'paused')
  if (IS_IOS) emit_progress()
}

// A seek completes in the next step. Until then, iOS reports the previous position.
const start_seek = (seconds) => {
  player.seek_target = IS_IOS ? seconds : Math.fround(seconds)
  if (IS_IOS) emit_progress()
}

const activate_track = (index) => {
  const lastIndex = IS_IOS ? player.index : index - 1
  emit_event('playback-active-track-changed', { index, lastPosition: player.position, ...(lastIndex >= 0 && { lastIndex }) })
  Object.assign(player, { index, position: 0 })
  set_state('loading')
  start_seek(0)
}

const read_duration = async (path) => {
  const { parseBuffer } = await import('music-metadata')
  return parseBuffer(readFileSync(path), { path }, { duration: true }).then(({ format }) => format.duration ?? 0, () => 0)
}

const complete_seek = async () => {
  const path = fileURLToPath(player.tracks[player.index].url)
  Object.assign(player, { position: player.seek_target, seek_target: null })
  player.duration = existsSync(path) ? await read_duration(path) : 0
  if (!existsSync(path)) set_state('error', { code: IS_IOS ? 'ios_failed_to_load_resource' : 'android-io-file-not-found' })
  else if (player.duration === 0) set_state('error', { code: IS_IOS ? 'ios_track_unplayable' : 'android-parsing-container-unsupported' })
  else set_state(player.playWhenReady ? 'playing' : 'ready')
}

export const is_audible = () => player.state === 'playing' && !player.is_in_call

// Android learns of a transition and of the next track's error together, and its transition handler overwrites the error.
const enter_next_track = async () => {
  activate_track(player.index + 1)
  if (IS_IOS) return
  await complete_seek()
  if (player.state === 'error') set_state('none')
}

const play_step = () => {
  player.position = Math.min(player.duration, Math.round(player.position * 1000 + player.rate * STEP_MS) / 1000)
  // Android reports per interval of wall-clock time, and iOS per interval of media time.
  player.unreported_ms += IS_IOS ? player.rate * STEP_MS : STEP_MS
  if (player.unreported_ms >= 1000 * player.options.progressUpdateEventInterval) {
    player.unreported_ms = 0
    emit_progress()
  }
  if (player.position < player.duration) return
  if (player.index + 1 < player.tracks.length) return enter_next_track()
  set_state('ended')
  emit_event('playback-queue-ended', { track: player.index, position: player.position })
}

const deliver_events = async () => {
  do {
    for (const [name, body] of player.pending_events.splice(0)) DeviceEventEmitter.emit(name, body)
    await wait_for_next_task()
  } while (player.pending_events.length > 0)
}

/** Lets `elapsed_ms` pass on the phone, calling `on_step(step_ms)` so that a fake clock can follow. */
export const advance_audio = async (elapsed_ms, on_step) => {
  await deliver_events()
  for (let remaining_ms = elapsed_ms; remaining_ms > 0; remaining_ms -= STEP_MS) {
    on_step?.(STEP_MS)
    if (player.seek_target !== null) await complete_seek()
    if (is_audible()) await play_step()
    await deliver_events()
  }
}

/** Native code only reports a remote control, and Android's keys send jumps without an interval. */
export const press_remote_control = (event_name) =>
  emit_event(event_name, IS_IOS && event_name.includes('jump') ? { interval: 10 } : undefined)

export const unplug_headphones = () => {
  set_play_when_ready(false)
  player.is_paused_by_system = true
}

/** On Android a call leaves `playWhenReady` as it is. iOS resumes afterwards without checking for a pause by the user. */
export const set_in_call = (is_in_call) => {
  player.is_in_call = is_in_call
  if (IS_IOS) set_play_when_ready(!is_in_call && player.setup_options.autoHandleInterruptions)
  const permanent = !IS_IOS && !is_in_call && player.is_paused_by_system
  emit_event('remote-duck', { paused: is_in_call || permanent, permanent })
}

const check_index = (index) => {
  if (!(index in player.tracks)) throw create_native_error('index_out_of_bounds', 'The track index is out of bounds')
}

const check_track = (track) => {
  if (!IS_IOS && track.artwork === '') throw create_native_error('runtime_exception', 'The URL cannot be empty')
  return track
}

const operations = {
  updateOptions: (options) => { player.options = options },
  reset: () => {
    set_play_when_ready(false)
    Object.assign(player, { tracks: [], index: -1, position: 0, seek_target: null })
    set_state('none')
  },
  add: (tracks) => {
    player.tracks.push(...tracks.map(check_track))
    if (player.index === -1) activate_track(0)
  },
  skip: (index, seconds) => {
    if (IS_IOS) check_index(index)
    if (IS_IOS) set_play_when_ready(player.state === 'playing')
    if (!(index in player.tracks)) return
    if (index !== player.index) activate_track(index)
    start_seek(Math.max(0, seconds))
  },
  seekTo: start_seek,
  play: () => set_play_when_ready(true),
  pause: () => set_play_when_ready(false),
  setRate: (rate) => { player.rate = rate },
  setVolume: (volume) => { player.volume = volume },
  updateMetadataForTrack: (index, metadata) => {
    check_index(index)
    const { url, type } = player.tracks[index]
    player.tracks[index] = { ...check_track(metadata), url, type }
  },
  getActiveTrackIndex: () => player.index === -1 ? null : player.index,
  getPlayWhenReady: () => player.playWhenReady,
  getPlaybackState: () => ({ state: player.state, error: player.error })
}

NativeModules.TrackPlayer = {
  getConstants: () => ({}),
  addListener: () => {},
  removeListeners: () => {},
  setupPlayer: async (options) => {
    if (player.setup_options !== null) {
      throw create_native_error('player_already_initialized', 'The player has already been initialized via setupPlayer.')
    }
    player.setup_options = options
  },
  ...Object.fromEntries(Object.entries(operations).map(([name, run_operation]) => [name, async (...args) => {
    if (player.setup_options === null) {
      throw create_native_error('player_not_initialized', 'The player is not initialized. Call setupPlayer first.')
    }
    return run_operation(...args)
  }]))
}

beforeEach(() => {
  Object.assign(player, {
    setup_options: null, options: {}, tracks: [], index: -1, position: 0, duration: 0, seek_target: null, unreported_ms: 0
  })
  Object.assign(player, { state: 'none', playWhenReady: false, rate: 1, volume: 1, is_in_call: false, pending_events: [] })
})
