// Translates the events of react-native-track-player into `AudioEvent`s.
// `queue` is the adapter's record of what it last asked the library to do.

import TrackPlayer, { Event, State } from 'react-native-track-player'

const REMOTE_COMMANDS = {
  [Event.RemotePlay]: 'play',
  [Event.RemotePause]: 'pause',
  [Event.RemotePlayPause]: 'toggle',
  [Event.RemoteStop]: 'stop',
  [Event.RemoteJumpBackward]: 'skip_back',
  [Event.RemoteJumpForward]: 'skip_forward',
  [Event.RemotePrevious]: 'previous',
  [Event.RemoteNext]: 'next'
}

export const subscribe_audio_events = ({ file_system, queue, emit_event }) => {
  const emit_track_event = ({ type, track, position }) => {
    if (queue.id !== null && track in queue.paths) {
      emit_event({ type, queue_id: queue.id, track_index: track, offset_ms: Math.round(position * 1000) })
    }
  }

  // Asks for the state again, because an error of the first track can arrive after a skip past it.
  const report_error_state = async (failed_states) => {
    const { id: queue_id, paths, track_index } = queue
    if (queue_id === null || !failed_states.includes((await TrackPlayer.getPlaybackState()).state)) return
    emit_event({ type: 'error', queue_id, code: await file_system.has_path({ path: paths[track_index] }) ? 'unplayable' : 'not_found' })
  }

  // Asks again, because the event can be the late echo of the app's own pause.
  const report_system_pause = async () => {
    if (!queue.is_play_requested || await TrackPlayer.getPlayWhenReady() || !queue.is_play_requested) return
    queue.is_play_requested = false
    emit_event({ type: 'system_pause' })
  }

  // `lastIndex` cannot tell a skip from a track's end: Android always reports the preceding index.
  const handle_track_change = ({ index, lastPosition }) => {
    const skip_count = queue.skip_targets.indexOf(index) + 1
    queue.skip_targets.splice(0, skip_count)
    if (skip_count > 0 || index !== queue.track_index + 1) return
    queue.track_index = index
    emit_track_event({ type: 'track_ended', track: index - 1, position: lastPosition })
  }

  const listeners = {
    [Event.PlaybackProgressUpdated]: (event) => emit_track_event({ ...event, type: 'progress' }),
    [Event.PlaybackQueueEnded]: (event) => emit_track_event({ ...event, type: 'track_ended' }),
    [Event.PlaybackActiveTrackChanged]: handle_track_change,
    // When playback runs into a track that fails, Android replaces the error state with `None` at once.
    [Event.PlaybackState]: ({ state }) => state === State.Error && report_error_state([State.Error, State.None]),
    [Event.PlaybackPlayWhenReadyChanged]: ({ playWhenReady }) => playWhenReady || report_system_pause(),
    [Event.RemoteDuck]: ({ paused, permanent }) => {
      emit_event(paused && !permanent ? { type: 'interruption_began' } : { type: 'interruption_ended', should_resume: !paused })
    }
  }
  for (const [name, command] of Object.entries(REMOTE_COMMANDS)) listeners[name] = () => emit_event({ type: 'remote_command', command })
  for (const [name, listener] of Object.entries(listeners)) TrackPlayer.addEventListener(name, listener)

  return { report_error_state }
}
