// Subject: `audio_player`, `file_system`, `send_remote_command(command)`, `unplug_headphones()`, `read_now_playing()`,
// and `advance_time()` where audio does not play by itself.

import { assert } from 'chai'

import { build_silent_mp3 } from '#test/support/silent-mp3.js'

import { wait_until } from './run-contract.js'

const TRACK_DURATION_MS = 72_000
const NOW_PLAYING = { track_index: 0, title: 'Chapter 1', artist: 'Author', album: 'Book', artwork_path: null }
const PATHS = ['audio/first track.mp3', 'audio/second.mp3', 'audio/third.mp3']

const prepare_player = async ({ audio_player, file_system, advance_time }) => {
  await file_system.create_directory({ path: 'audio' })
  for (const path of PATHS) await file_system.write_file({ path, content: build_silent_mp3(TRACK_DURATION_MS) })
  const events = []
  audio_player.subscribe_events((event) => events.push(event))

  return {
    list_event_types: () => events.map((event) => event.type),
    start_queue: async (params) => {
      const queue = { queue_id: 'queue', paths: PATHS, durations_ms: PATHS.map(() => TRACK_DURATION_MS), estimated_paths: [] }
      await audio_player.load_queue({ ...queue, track_index: 0, offset_ms: 0, now_playing: NOW_PLAYING, ...params })
      await audio_player.start_playback()
    },
    wait_for_event: async (type, is_match = () => true) => {
      const find_event = () => events.find((event) => event.type === type && is_match(event))
      await wait_until(async () => {
        await advance_time?.()
        return find_event()
      })
      return find_event()
    }
  }
}

export const contract = {
  'a queue plays from the given location, and its events carry the id of that queue': async (subject) => {
    const { start_queue, wait_for_event } = await prepare_player(subject)
    await start_queue({ queue_id: 'previous' })
    await start_queue({ track_index: 1, offset_ms: 40_000 })
    assert.include(await wait_for_event('progress', (event) => event.offset_ms >= 40_000), { queue_id: 'queue', track_index: 1 })
  },

  'each track reports its end with its duration, and the next one follows': async (subject) => {
    const { start_queue, wait_for_event } = await prepare_player(subject)
    await start_queue({ track_index: 1, offset_ms: TRACK_DURATION_MS - 300 })
    assert.approximately((await wait_for_event('track_ended', (event) => event.track_index === 1)).offset_ms, TRACK_DURATION_MS, 200)
    await wait_for_event('progress', (event) => event.track_index === 2)
    await subject.audio_player.seek_to({ track_index: 2, offset_ms: TRACK_DURATION_MS - 300 })
    assert.approximately((await wait_for_event('track_ended', (event) => event.track_index === 2)).offset_ms, TRACK_DURATION_MS, 200)
  },

  'seeks and pauses by the app are reported neither as a track end nor as a system pause': async (subject) => {
    const { audio_player } = subject
    const { start_queue, wait_for_event, list_event_types } = await prepare_player(subject)
    await start_queue()
    await audio_player.pause_playback()
    await audio_player.start_playback()
    for (const track_index of [1, 0, 1]) await audio_player.seek_to({ track_index, offset_ms: 40_900 })
    await wait_for_event('progress', (event) => event.track_index === 1 && event.offset_ms >= 41_000)
    assert.deepEqual([...new Set(list_event_types())], ['progress'])
  },

  'a missing file and an unplayable file are reported as events': async (subject) => {
    const { start_queue, wait_for_event } = await prepare_player(subject)
    await subject.file_system.write_file({ path: 'audio/unplayable.mp3', content: 'text' })
    for (const code of ['not_found', 'unplayable']) {
      await start_queue({ queue_id: code, paths: [`audio/${code}.mp3`] })
      assert.equal((await wait_for_event('error', (event) => event.queue_id === code)).code, code)
    }
  },

  'a remote command is only reported, and disconnected headphones pause': async (subject) => {
    const { start_queue, wait_for_event } = await prepare_player(subject)
    await start_queue({ offset_ms: 700 })
    for (const command of ['play', 'skip_back', 'skip_forward', 'previous', 'next', 'toggle', 'stop', 'pause']) {
      subject.send_remote_command(command)
      await wait_for_event('remote_command', (event) => event.command === command)
    }
    await wait_for_event('progress', (event) => event.offset_ms >= 1000)
    subject.unplug_headphones()
    await wait_for_event('system_pause')
  },

  'the lock screen shows the latest metadata until the queue is cleared': async (subject) => {
    const { audio_player, read_now_playing } = subject
    await (await prepare_player(subject)).start_queue()
    assert.deepEqual(read_now_playing(), { title: 'Chapter 1', artist: 'Author', album: 'Book', has_artwork: false })
    await audio_player.set_now_playing({ ...NOW_PLAYING, title: 'Chapter 2', artwork_path: PATHS[1] })
    assert.deepEqual(read_now_playing(), { title: 'Chapter 2', artist: 'Author', album: 'Book', has_artwork: true })
    await audio_player.clear_queue()
    assert.notExists(read_now_playing())
  }
}
