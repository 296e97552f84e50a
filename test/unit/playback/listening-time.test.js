import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '#app/common/clock.js'
import { sum_by } from '#app/common/collections.js'
import { start_player } from '#test/support/playback.js'

const sum_listening_time = ({ list_sessions }) => sum_by(list_sessions(), (session) => session.listenedMs)

test('a seek, a pause, a stall and a clock change are not listening time', async () => {
  const player = await start_player()
  const { playback, clock, book_id, advance_playback } = player
  playback.play_book({ book_id })
  const disturbances = [
    () => playback.jump_to_position({ position_ms: 15 * MINUTE_MS, reason: 'scrub' }),
    () => clock.set_time('2027-01-01T00:00:00.000Z'),
    () => clock.set_time('2025-01-01T00:00:00.000Z'),
    () => clock.advance_time(3 * MINUTE_MS),
    async () => {
      playback.pause_playback()
      await advance_playback(MINUTE_MS)
      playback.play_book()
    },
    () => playback.pause_playback()
  ]
  for (const run_disturbance of disturbances) {
    await advance_playback(10_300)
    await run_disturbance()
  }
  assert.equal(sum_listening_time(player), 6 * 10_300)
  for (const session of player.list_sessions()) {
    assert.equal(Date.parse(session.endedAt) - Date.parse(session.startedAt), session.listenedMs)
  }
})

test('listening time is wall-clock time, with one session per speed', async () => {
  const { playback, book_id, advance_playback, list_sessions } = await start_player()
  playback.play_book({ book_id })
  for (const speed of [3, 0.5]) {
    playback.set_speed({ speed })
    await advance_playback(10_500)
  }
  playback.pause_playback()
  assert.deepEqual(list_sessions().map((session) => [session.speed, session.listenedMs]), [[3, 10_500], [0.5, 10_500]])
})

test('a force-quit loses at most 5 s of listening time, and a second one adds none', async () => {
  for (let elapsed_ms = 60_000; elapsed_ms < 66_000; elapsed_ms += 990) {
    const { playback, book_id, advance_playback, force_quit } = await start_player()
    playback.play_book({ book_id })
    await advance_playback(elapsed_ms)
    await force_quit()
    const lost_ms = elapsed_ms - sum_listening_time(await force_quit())
    assert.ok(lost_ms >= 0 && lost_ms <= 5000, `lost_ms ${lost_ms}`)
  }
})
