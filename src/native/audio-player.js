// `AudioPlayer` on react-native-track-player.

import TrackPlayer, { AppKilledPlaybackBehavior, Capability, PitchAlgorithm, State } from 'react-native-track-player'

import { create_emitter } from '#app/common/emitter.js'

import { subscribe_audio_events } from './audio-events.js'

// As speech, playback pauses for an interruption instead of ducking.
const PLAYER_OPTIONS = {
  autoHandleInterruptions: true,
  androidAudioContentType: 'speech',
  androidWakeMode: 1,
  iosCategory: 'playback',
  iosCategoryMode: 'spokenAudio',
  iosCategoryPolicy: 'longFormAudio'
}

// `updateOptions` switches off whatever it omits. There is no `SeekTo`, whose scrubber would span the file and not the chapter.
const CONTROL_OPTIONS = {
  capabilities: [Capability.Play, Capability.Pause, Capability.JumpBackward, Capability.JumpForward],
  progressUpdateEventInterval: 1,
  android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback }
}

// Android's own MP3 seek misses by seconds at a variable bitrate, and by minutes without a seek table. The track type
// `indexed` is exact but scans the file up to the target, so a track longer than this uses it only if it has no table.
const MAX_INDEXED_DURATION_MS = 2 * 3_600_000

// The setup waits for the first load, because it starts Android's service. A repeat changes nothing.
const prepare_player = async () => {
  await TrackPlayer.setupPlayer(PLAYER_OPTIONS).catch((error) => { if (error.code !== 'player_already_initialized') throw error })
  await TrackPlayer.updateOptions(CONTROL_OPTIONS)
}

/** Registers the playback service and process-wide listeners, so it is called once, at module scope. */
export const create_audio_player = ({ file_system }) => {
  const emitter = create_emitter()
  const queue = { id: null, paths: [], track_index: 0, skip_targets: [], is_play_requested: false }
  const { report_error_state } = subscribe_audio_events({ file_system, queue, emit_event: emitter.emit })
  // The listeners are already attached, so Android's headless task has nothing to do.
  TrackPlayer.registerPlaybackService(() => async () => {})

  const build_metadata = async ({ title, artist, album, artwork_path }) => (
    { title, artist, album, ...(artwork_path !== null && { artwork: await file_system.get_file_url({ path: artwork_path }) }) }
  )

  const clear_queue = async () => {
    Object.assign(queue, { id: null, skip_targets: [], is_play_requested: false })
    await TrackPlayer.reset()
  }

  const start_playback = async () => {
    await TrackPlayer.play()
    queue.is_play_requested = true
  }

  const seek_to = async ({ track_index, offset_ms }) => {
    const is_same_track = track_index === await TrackPlayer.getActiveTrackIndex()
    // iOS pauses on a skip while it buffers, and stays stopped after a seek from the end.
    const should_play = queue.is_play_requested && await TrackPlayer.getPlayWhenReady()
    if (should_play) queue.is_play_requested = false
    queue.track_index = track_index
    if (!is_same_track) queue.skip_targets.push(track_index)
    await (is_same_track ? TrackPlayer.seekTo(offset_ms / 1000) : TrackPlayer.skip(track_index, offset_ms / 1000))
    if (should_play) await start_playback()
  }

  return {
    clear_queue,
    seek_to,
    start_playback,
    load_queue: async ({ queue_id, paths, durations_ms, estimated_paths, now_playing, ...location }) => {
      await prepare_player()
      await clear_queue()
      const metadata = await build_metadata(now_playing)
      await TrackPlayer.add(await Promise.all(paths.map(async (path, index) => ({
        ...metadata,
        url: await file_system.get_file_url({ path }),
        type: durations_ms[index] <= MAX_INDEXED_DURATION_MS || estimated_paths.includes(path) ? 'indexed' : 'default',
        pitchAlgorithm: PitchAlgorithm.Voice
      }))))
      await seek_to(location)
      Object.assign(queue, { id: queue_id, paths })
      await report_error_state([State.Error])
    },
    pause_playback: async () => {
      queue.is_play_requested = false
      await TrackPlayer.pause()
    },
    set_speed: ({ speed }) => TrackPlayer.setRate(speed),
    set_volume: ({ volume }) => TrackPlayer.setVolume(volume),
    set_now_playing: async (now_playing) => TrackPlayer.updateMetadataForTrack(now_playing.track_index, await build_metadata(now_playing)),
    set_skip_intervals: ({ back_sec, forward_sec }) => (
      TrackPlayer.updateOptions({ ...CONTROL_OPTIONS, backwardJumpInterval: back_sec, forwardJumpInterval: forward_sec })
    ),
    subscribe_events: emitter.subscribe
  }
}
