import { AppRegistry, DeviceEventEmitter } from 'react-native'
import { Capability, Event } from 'react-native-track-player'

import { create_playback } from '#app/playback/create-playback.js'
import { open_storage } from '#app/storage/open-storage.js'
import { get_audio_directory } from '#app/storage/paths.js'
import { app_lifecycle } from '#native/app-lifecycle.js'
import { create_audio_player } from '#native/audio-player.js'
import { create_file_system } from '#native/file-system.js'
import { key_value_store } from '#native/key-value-store.js'
import { contract } from '#test/contracts/audio-player.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { set_foreground } from '#test/fakes/libraries/react-native.js'
import {
  advance_audio, is_audible, player, press_remote_control, set_in_call, unplug_headphones
} from '#test/fakes/libraries/track-player.js'
import { store_book } from '#test/support/records.js'
import { build_silent_mp3 } from '#test/support/silent-mp3.js'

const TRACK_DURATION_MS = 180_000
const REMOTE_EVENTS = { toggle: Event.RemotePlayPause, skip_back: Event.RemoteJumpBackward, skip_forward: Event.RemoteJumpForward }

// Each test creates an adapter, and React Native warns about a repeated registration.
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {})

afterEach(() => {
  jest.useRealTimers()
  for (const name of Object.values(Event)) DeviceEventEmitter.removeAllListeners(name)
})

declare_contract_tests({
  test,
  contract,
  create_subject: () => {
    const file_system = create_file_system()
    return {
      file_system,
      unplug_headphones,
      audio_player: create_audio_player({ file_system }),
      advance_time: () => advance_audio(100),
      send_remote_command: (command) => press_remote_control(REMOTE_EVENTS[command] ?? `remote-${command}`),
      read_now_playing: () => {
        const track = player.tracks[player.index]
        return track && { title: track.title, artist: track.artist, album: track.album, has_artwork: track.artwork !== undefined }
      }
    }
  }
})

/** Plays a book through the native adapters on a locked phone: no screen is mounted, and JavaScript timers never fire. */
const play_on_locked_phone = async ({ track_fields = [] } = {}) => {
  jest.useFakeTimers()
  const file_system = create_file_system()
  const storage = await open_storage({ key_value_store })
  const clock = create_fake_clock()
  const { id: book_id } = store_book({ storage, track_durations_ms: Array(3).fill(TRACK_DURATION_MS) })
  storage.tracks.set(book_id, storage.tracks.get(book_id).map((track, index) => ({ ...track, ...track_fields[index] })))
  await file_system.create_directory({ path: get_audio_directory(book_id) })
  const content = build_silent_mp3(TRACK_DURATION_MS)
  for (const track of storage.tracks.get(book_id)) await file_system.write_file({ path: track.filePath, content })

  const audio_player = create_audio_player({ file_system })
  const on_error = (error) => { throw error }
  const playback = create_playback({ storage, clock, audio_player, app_lifecycle, device_id: 'phone', on_error })
  playback.play_book({ book_id, position_ms: 170_000 })
  set_foreground(false)

  return {
    playback,
    storage,
    file_system,
    book_id,
    advance_time: (elapsed_ms) => advance_audio(elapsed_ms, clock.advance_time),
    read_saved_position: async () => (await open_storage({ key_value_store })).positions.get(book_id).positionMs
  }
}

test('acceptance check 6: a pause from the lock screen stops the audio and saves the position', async () => {
  const { advance_time, read_saved_position } = await play_on_locked_phone()
  await advance_time(12_500)
  expect(is_audible()).toBe(true)
  expect(await read_saved_position()).toBe(182_000)
  expect(player.tracks[player.index]).toMatchObject({ title: 'Chapter 2', artist: 'The Salt Road · Ada Winterbourne' })

  press_remote_control(Event.RemotePause)
  await advance_time(5000)
  expect(is_audible()).toBe(false)
  expect(await read_saved_position()).toBe(182_500)
})

test('the lock screen has play, pause and the configured skips, and next and previous also skip', async () => {
  const { storage, advance_time, read_saved_position } = await play_on_locked_phone()
  await advance_time(1000)
  storage.settings.patch({ skipForwardSec: 45 })
  for (const name of [Event.RemoteJumpForward, Event.RemoteNext, Event.RemotePrevious]) press_remote_control(name)
  await advance_time(1000)
  expect(await read_saved_position()).toBe(172_000 + 45_000 + 45_000 - 15_000)
  const capabilities = [Capability.Play, Capability.Pause, Capability.JumpBackward, Capability.JumpForward]
  expect(player.options).toMatchObject({ capabilities, backwardJumpInterval: 15, forwardJumpInterval: 45 })
})

test.each([0.5, 1.1])('at speed %d the sleep timer fades and fires after five minutes of listening', async (speed) => {
  const { playback, storage, advance_time } = await play_on_locked_phone()
  playback.set_speed({ speed })
  playback.start_sleep_timer({ choice: 5 })
  await advance_time(296_000)
  expect([is_audible(), player.rate]).toEqual([true, speed])
  expect(player.volume).toBeCloseTo(0.4, 1)
  await advance_time(10_000)
  expect([is_audible(), player.volume]).toEqual([false, 1])
  expect(storage.sessions.list_records().flat().map((session) => Math.round(session.listenedMs / 5000) * 5)).toEqual([300])
})

test('playback resumes after a call only if it was playing and was not paused meanwhile', async () => {
  const { playback, advance_time } = await play_on_locked_phone()
  const take_call = async (run_during_call) => {
    await advance_time(3000)
    set_in_call(true)
    await advance_time(5000)
    expect([is_audible(), playback.get_state().is_playing]).toEqual([false, false])
    run_during_call?.()
    await advance_time(1000)
    set_in_call(false)
    await advance_time(1000)
    return [is_audible(), playback.get_state().is_playing]
  }
  expect(await take_call()).toEqual([true, true])
  expect(await take_call(() => press_remote_control(Event.RemotePause))).toEqual([false, false])

  press_remote_control(Event.RemotePlay)
  await advance_time(1000)
  unplug_headphones()
  expect(await take_call()).toEqual([false, false])
})

test('a book that ends is finished, and the lock screen plays it again from 0', async () => {
  const { playback, storage, book_id, advance_time, read_saved_position } = await play_on_locked_phone()
  playback.set_speed({ speed: 3 })
  playback.jump_to_position({ position_ms: 3 * TRACK_DURATION_MS - 5000, reason: 'scrub' })
  await advance_time(3000)
  expect([storage.books.get(book_id).status, player.playWhenReady]).toEqual(['finished', false])

  press_remote_control(Event.RemotePlayPause)
  await advance_time(2000)
  expect([is_audible(), player.index]).toEqual([true, 0])
  expect(await read_saved_position()).toBeLessThanOrEqual(6000)
})

test('playback that runs into a missing track stops there with a message', async () => {
  const { playback, storage, file_system, book_id, advance_time, read_saved_position } = await play_on_locked_phone()
  await file_system.remove_path({ path: storage.tracks.get(book_id)[1].filePath })
  await advance_time(12_000)
  expect(playback.get_state()).toMatchObject({ is_playing: false, error_message: expect.stringContaining('is missing') })
  expect(await read_saved_position()).toBe(TRACK_DURATION_MS)
})

test('seeks scan the frames, except in a long track that has a seek table', async () => {
  const durationMs = 10 * 3_600_000
  const { advance_time } = await play_on_locked_phone({ track_fields: [{}, { durationMs }, { durationMs, isDurationEstimated: true }] })
  await advance_time(100)
  expect(player.tracks.map((track) => track.type)).toEqual(['indexed', 'default', 'indexed'])
})
