import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '#app/common/clock.js'
import { END_OF_CHAPTER } from '#app/playback/limits.js'
import { start_player } from '#test/support/playback.js'

const start_timer = async ({ choice, position_ms = 30_000 }) => {
  const player = await start_player()
  player.playback.play_book({ book_id: player.book_id, position_ms })
  player.playback.start_sleep_timer({ choice })
  return player
}

test('with JavaScript timers stopped, the timer fades for 10 s, pauses, saves and restores the volume', async (test_context) => {
  test_context.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] })
  const { engine, advance_playback, get_stored_position } = await start_timer({ choice: 5 })
  await advance_playback(290_000)
  assert.equal(engine.volume, 1)
  await advance_playback(5000)
  assert.equal(engine.volume, 0.5)
  await advance_playback(MINUTE_MS)
  assert.deepEqual([engine.is_playing, engine.volume, get_stored_position()], [false, 1, 330_000])
})

test('a pause holds the timer, and "+5 min" during the fade restores the volume', async () => {
  const { playback, engine, advance_playback } = await start_timer({ choice: 5 })
  await advance_playback(296_000)
  playback.pause_playback()
  await advance_playback(60 * MINUTE_MS)
  playback.extend_sleep_timer()
  await advance_playback(0)
  assert.deepEqual([playback.get_state().sleep_timer.remaining_ms, engine.volume], [304_000, 1])
})

test('"End of chapter" stops at the boundary, and Play restarts it for the next chapter despite the rewind', async () => {
  const { playback, advance_playback, get_stored_position } = await start_timer({ choice: END_OF_CHAPTER, position_ms: 580_500 })
  playback.set_speed({ speed: 3 })
  await advance_playback(MINUTE_MS)
  assert.deepEqual([playback.get_state().is_playing, get_stored_position()], [false, 10 * MINUTE_MS])
  playback.play_book()
  await advance_playback(4 * MINUTE_MS)
  assert.deepEqual([playback.get_state().is_playing, get_stored_position()], [false, 20 * MINUTE_MS])
})

test('"End of chapter" follows a jump to another chapter', async () => {
  const { playback, advance_playback } = await start_timer({ choice: END_OF_CHAPTER })
  playback.step_chapter({ direction: 1 })
  await advance_playback(1000)
  assert.equal(playback.get_state().sleep_timer.remaining_ms, 599_000)
})

test('8 hours later, after a force-quit, Play starts no timer and the origin of the timer is offered', async () => {
  const { advance_playback, force_quit } = await start_timer({ choice: 10 })
  await advance_playback(8 * 60 * MINUTE_MS)
  const { playback, storage, book_id, get_stored_position } = await force_quit()
  playback.play_book()
  assert.deepEqual([playback.get_state().sleep_timer, storage.player.get().sleepChoice], [null, 10])
  playback.answer_offer({ book_id, reason: 'sleepTimer', is_accepted: true })
  assert.equal(get_stored_position(), 30_000)
})
