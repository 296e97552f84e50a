import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '#app/common/clock.js'
import { start_player } from '#test/support/playback.js'

const emit_progress = ({ audio_player, engine }, fields) =>
  audio_player.emit_event({ type: 'progress', queue_id: engine.queue_id, ...fields })

test('after a force-quit the last book is loaded and paused, and resumes 2 s earlier', async () => {
  const { playback, book_id, advance_playback, force_quit } = await start_player()
  playback.play_book({ book_id, position_ms: 595_000 })
  await advance_playback(5000)

  const player = await force_quit()
  const { book_id: loaded_book_id, position_ms, is_playing } = player.playback.get_state()
  assert.deepEqual([loaded_book_id, position_ms, is_playing], [book_id, 600_000, false])
  player.playback.play_book({ book_id })
  await player.advance_playback(0)
  assert.equal(player.get_engine_position(), 598_000)
})

test('an explicit seek is not followed by a rewind', async () => {
  const { playback, book_id, advance_playback, get_engine_position } = await start_player()
  playback.play_book({ book_id })
  await advance_playback(3000)
  playback.pause_playback()
  playback.step_chapter({ direction: 1 })
  playback.play_book({ book_id })
  await advance_playback(0)
  assert.equal(get_engine_position(), 10 * MINUTE_MS)
})

test('opening and closing a book neither decreases nor writes its position', async () => {
  let player = await start_player()
  const { book_id } = player
  player.playback.play_book({ book_id, position_ms: 100_000 })
  await player.advance_playback(3000)
  const expected_position = player.storage.positions.get(book_id)
  for (let index = 0; index < 10; index += 1) {
    player = await player.force_quit()
    player.playback.play_book({ book_id })
    await player.advance_playback(1500)
    player.set_foreground(false)
    player.playback.pause_playback()
    assert.equal(player.playback.get_state().position_ms, 103_000)
  }
  assert.deepEqual(player.storage.positions.get(book_id), expected_position)
})

test('pausing and going to the background store the position between two progress events', async () => {
  const { playback, book_id, advance_playback, set_foreground, get_stored_position } = await start_player()
  playback.play_book({ book_id })
  await advance_playback(3400)
  assert.equal(get_stored_position(), 3000)
  set_foreground(false)
  assert.equal(get_stored_position(), 3400)
  await advance_playback(300)
  playback.pause_playback()
  assert.equal(get_stored_position(), 3700)
})

test('position 0 from a loading engine is neither stored nor shown', async () => {
  const player = await start_player()
  player.audio_player.hold_events()
  player.playback.play_book({ book_id: player.book_id, position_ms: 15 * MINUTE_MS })
  await Promise.resolve()
  emit_progress(player, { track_index: 0, offset_ms: 0 })
  emit_progress(player, { track_index: 1, offset_ms: 0 })
  player.audio_player.release_events()
  assert.notEqual(player.engine.queue_id, null)
  assert.equal(player.get_stored_position(), 15 * MINUTE_MS)
  assert.equal(player.playback.get_state().position_ms, 15 * MINUTE_MS)
})

test('an engine that resets to 0 writes nothing, and is reloaded at the last position', async () => {
  const { playback, storage, book_id, engine, advance_playback, get_stored_position, get_engine_position } = await start_player()
  playback.play_book({ book_id, position_ms: 15 * MINUTE_MS })
  await advance_playback(2000)
  const stored_positions_ms = []
  storage.positions.subscribe(() => stored_positions_ms.push(get_stored_position()))
  Object.assign(engine, { track_index: 0, offset_ms: 0 })
  await advance_playback(6000)
  assert.deepEqual(stored_positions_ms, [903_000, 904_000])
  assert.equal(get_engine_position(), 904_000)
})

test('late events of the previous book change neither book', async () => {
  const { playback, audio_player, engine, book_id, add_book, advance_playback, get_stored_position } = await start_player()
  const second_id = add_book({ title: 'Second' })
  playback.play_book({ book_id })
  await advance_playback(5000)
  const { queue_id } = engine
  playback.play_book({ book_id: second_id, position_ms: 5000 })
  await advance_playback(0)
  for (const type of ['progress', 'track_ended', 'error']) audio_player.emit_event({ type, queue_id, track_index: 0, offset_ms: 5900 })
  assert.deepEqual([get_stored_position(), get_stored_position(second_id)], [5000, 5000])
  assert.equal(playback.get_state().is_playing, true)
})

test('a late end event does not finish a book after a seek back', async () => {
  const { playback, storage, audio_player, book_id, advance_playback, get_stored_position } = await start_player()
  playback.play_book({ book_id, position_ms: 30 * MINUTE_MS - 1500 })
  await advance_playback(0)
  audio_player.hold_events()
  await advance_playback(1500)
  playback.jump_to_position({ position_ms: 25 * MINUTE_MS, reason: 'scrub' })
  audio_player.release_events()
  assert.equal(get_stored_position(), 25 * MINUTE_MS)
  assert.equal(storage.books.get(book_id).status, 'inProgress')
})

test('ten quick skips move ten intervals across a track boundary, despite stale progress', async () => {
  const player = await start_player()
  player.playback.play_book({ book_id: player.book_id, position_ms: 8 * MINUTE_MS })
  await player.advance_playback(0)
  for (let index = 0; index < 10; index += 1) {
    player.playback.skip_forward()
    emit_progress(player, { track_index: 0, offset_ms: 8 * MINUTE_MS })
  }
  await player.advance_playback(0)
  assert.deepEqual([player.get_stored_position(), player.get_engine_position()], [13 * MINUTE_MS, 13 * MINUTE_MS])

  for (let index = 0; index < 16; index += 1) {
    player.playback.skip_back()
    emit_progress(player, { track_index: 1, offset_ms: 3 * MINUTE_MS })
  }
  await player.advance_playback(0)
  assert.deepEqual([player.engine.track_index, player.engine.offset_ms], [0, 9 * MINUTE_MS])
})

test('speed is per book, follows the default, and survives a track change and a restart', async () => {
  const { playback, storage, engine, book_id, add_book, advance_playback, force_quit } = await start_player()
  playback.play_book({ book_id: add_book({ title: 'Second' }) })
  storage.settings.patch({ defaultSpeed: 1.2 })
  await advance_playback(0)
  assert.equal(engine.speed, 1.2)

  playback.play_book({ book_id, position_ms: 598_000 })
  playback.set_speed({ speed: 1.4 + 0.1 })
  await advance_playback(4000)
  assert.deepEqual([engine.track_index, engine.speed], [1, 1.5])
  assert.equal((await force_quit()).playback.get_state().speed, 1.5)
  playback.set_speed({ speed: 9 })
  assert.equal(playback.get_state().speed, 3)
})

test('a missing track is named, keeps the position, and can be skipped', async () => {
  const { playback, storage, book_id, file_durations_ms, advance_playback, get_stored_position } = await start_player()
  file_durations_ms.delete(storage.tracks.get(book_id)[1].filePath)
  playback.play_book({ book_id, position_ms: 598_000 })
  await advance_playback(5000)
  assert.match(playback.get_state().error_message, /“2\.mp3” is missing/)
  assert.deepEqual([playback.get_state().is_playing, get_stored_position()], [false, 600_000])

  playback.step_chapter({ direction: 1 })
  playback.play_book({ book_id })
  await advance_playback(1000)
  assert.deepEqual([playback.get_state().error_message, get_stored_position()], [null, 1_201_000])
})

test('failing writes do not stop playback, are reported once, and lose nothing once they work again', async () => {
  const { playback, book_id, errors, write_budget, advance_playback, get_stored_position, list_sessions } = await start_player()
  write_budget.count = 0
  playback.play_book({ book_id })
  await advance_playback(20_000)
  playback.pause_playback()
  playback.skip_forward()
  playback.play_book({ book_id })
  assert.deepEqual(errors.map((error) => error.code), ['storage_write_failed'])

  write_budget.count = Infinity
  await advance_playback(1000)
  playback.pause_playback()
  assert.equal(get_stored_position(), 51_000)
  assert.deepEqual(list_sessions().map((session) => session.listenedMs), [20_000, 1000])
})

test('a book without audio is refused, and unloading closes the queue', async () => {
  const { playback, engine, book_id, add_book, advance_playback, force_quit } = await start_player()
  playback.play_book({ book_id })
  await advance_playback(1000)
  assert.throws(() => playback.play_book({ book_id: add_book({ hasAudio: false }) }), { code: 'no_audio' })
  assert.equal(playback.get_state().is_playing, true)
  await playback.unload_book({ book_id })
  assert.deepEqual([engine.queue_id, playback.get_state().book_id], [null, null])
  assert.equal((await force_quit()).playback.get_state().book_id, null)
})

test('a skip back at the start of a new book writes no position', async () => {
  const { playback, storage, book_id } = await start_player()
  playback.play_book({ book_id })
  playback.pause_playback()
  playback.skip_back()
  playback.step_chapter({ direction: -1 })
  assert.equal(storage.positions.has(book_id), false)
})
