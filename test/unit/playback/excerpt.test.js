import assert from 'node:assert/strict'
import { test } from 'node:test'

import { start_player } from '#test/support/playback.js'

test('a replay plays 15 s of any book without moving it, and the suspended book resumes afterwards', async () => {
  const { playback, storage, engine, book_id, add_book, advance_playback, get_stored_position, get_engine_position } = await start_player()
  const second_id = add_book({ title: 'Second' })
  playback.play_book({ book_id, position_ms: 100_000 })
  await advance_playback(0)
  const restore_playback = playback.suspend_playback()

  for (const excerpt of [{ book_id, position_ms: 605_000 }, { book_id: second_id, position_ms: 1_800_000 }]) {
    playback.replay_excerpt(excerpt)
    await advance_playback(0)
    assert.equal(get_engine_position(), excerpt.position_ms - 15_000)
    await advance_playback(20_000)
    assert.deepEqual([engine.is_playing, get_engine_position()], [false, excerpt.position_ms])
  }
  assert.deepEqual(
    [get_stored_position(), get_stored_position(second_id), storage.books.get(second_id).status],
    [100_000, undefined, 'notStarted']
  )

  restore_playback()
  await advance_playback(0)
  assert.deepEqual([playback.get_state().book_id, engine.is_playing, get_engine_position()], [book_id, true, 98_000])
})
