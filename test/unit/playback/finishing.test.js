import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '#app/common/clock.js'
import { start_player } from '#test/support/playback.js'

const DURATION_MS = 30 * MINUTE_MS

const get_progress = ({ storage, book_id, get_stored_position }) =>
  [storage.books.get(book_id).status, get_stored_position(), storage.completions.get(book_id).length]

const play_to_end = async ({ playback, book_id, advance_playback }) => {
  playback.play_book({ book_id, position_ms: DURATION_MS - 5000 })
  await advance_playback(6000)
}

const collect_jumps = ({ playback }) => {
  const jumps = []
  playback.subscribe_jumps((jump) => jumps.push(jump))
  return jumps
}

test('a book finishes 1 s before its end, plays that second, and starts again at 0', async () => {
  const player = await start_player()
  const { playback, storage, book_id, advance_playback } = player
  playback.play_book({ book_id, position_ms: DURATION_MS - 5000 })
  await advance_playback(3000)
  assert.equal(storage.books.get(book_id).status, 'inProgress')
  await advance_playback(1000)
  assert.deepEqual([...get_progress(player), player.engine.is_playing], ['finished', DURATION_MS, 1, true])
  await advance_playback(1000)
  assert.equal(playback.get_state().is_playing, false)

  playback.play_book({ book_id })
  await advance_playback(0)
  assert.deepEqual([...get_progress(player), player.get_engine_position()], ['inProgress', 0, 1, 0])
  assert.equal(storage.books.get(book_id).finishedAt, '2026-03-02T10:00:04.000Z')
  await play_to_end(player)
  assert.deepEqual(get_progress(player), ['finished', DURATION_MS, 2])
})

test('replaying the ending adds no second Completion', async () => {
  const player = await start_player()
  await play_to_end(player)
  player.playback.skip_back()
  player.playback.play_book()
  await player.advance_playback(16_000)
  assert.deepEqual(get_progress(player), ['finished', DURATION_MS, 1])
})

test('a kill between any two writes of a finish leads to exactly one Completion', async () => {
  for (let write_count = 0; write_count <= 6; write_count += 1) {
    const killed_player = await start_player()
    killed_player.playback.play_book({ book_id: killed_player.book_id, position_ms: DURATION_MS - 2000 })
    killed_player.write_budget.count = write_count
    await killed_player.advance_playback(2000)

    const player = await killed_player.force_quit()
    player.playback.play_book()
    await player.advance_playback(5000)
    assert.equal(player.storage.completions.get(player.book_id).length, 1, `write_count ${write_count}`)
  }
})

test('"I didn’t finish it" returns to the position before a mark, or to the last chapter of a book that played out', async () => {
  const player = await start_player()
  const { playback, storage, book_id } = player
  playback.play_book({ book_id, position_ms: 70_000 })
  playback.mark_finished({ book_id, finished_at: '2025-12-24T12:00:00.000Z' })
  assert.deepEqual([...get_progress(player), playback.get_state().is_playing], ['finished', DURATION_MS, 1, false])
  assert.equal(storage.books.get(book_id).finishedAt, '2025-12-24T12:00:00.000Z')
  playback.mark_unfinished({ book_id, keep_completion: false })
  assert.deepEqual([...get_progress(player), storage.books.get(book_id).finishedAt], ['inProgress', 70_000, 0, null])

  await play_to_end(player)
  playback.mark_unfinished({ book_id, keep_completion: false })
  assert.deepEqual(get_progress(player), ['inProgress', 20 * MINUTE_MS, 0])
})

test('"Listen again" keeps the Completion, and a later backdated one is the one that is revoked', async () => {
  const player = await start_player({ hasAudio: false })
  const { playback, storage, book_id } = player
  playback.mark_finished({ book_id })
  playback.mark_unfinished({ book_id, keep_completion: true })
  assert.deepEqual(get_progress(player), ['inProgress', 0, 1])
  playback.mark_finished({ book_id, finished_at: '2020-01-01T00:00:00.000Z' })
  playback.mark_unfinished({ book_id, keep_completion: false })
  assert.deepEqual(storage.completions.get(book_id).map((completion) => completion.finishedAt), ['2026-03-02T10:00:00.000Z'])
})

test('undoing a jump to the end deletes the Completion, by "Undo" or from position history', async () => {
  const player = await start_player()
  const { playback, storage, book_id } = player
  const jumps = collect_jumps(player)
  playback.play_book({ book_id, position_ms: 70_000 })
  playback.jump_to_position({ position_ms: DURATION_MS - 1, reason: 'scrub' })
  assert.deepEqual(get_progress(player), ['finished', DURATION_MS, 1])
  jumps.at(-1).undo_jump()
  assert.deepEqual([...get_progress(player), playback.get_state().is_playing], ['inProgress', 70_000, 0, true])

  playback.jump_to_position({ position_ms: DURATION_MS, reason: 'scrub' })
  playback.return_to_position({ book_id, position_ms: storage.position_history.get(book_id)[0].positionMs })
  assert.deepEqual(get_progress(player), ['inProgress', 70_000, 0])
})

test('undoing a jump out of a finished book finishes it without a new Completion', async () => {
  const player = await start_player()
  const jumps = collect_jumps(player)
  await play_to_end(player)
  player.playback.restart_book({ book_id: player.book_id })
  await player.advance_playback(3000)
  jumps.at(-1).undo_jump()
  assert.deepEqual(get_progress(player), ['finished', DURATION_MS, 1])
})

test('position history keeps the last 50 starts and jump origins, and no skips', async () => {
  const { playback, storage, book_id } = await start_player()
  playback.play_book({ book_id })
  playback.skip_forward()
  playback.step_chapter({ direction: 1 })
  const history = storage.position_history.get(book_id)
  assert.deepEqual(history.map((entry) => [entry.reason, entry.positionMs]), [['chapter', 30_000], ['play', 0]])
  for (let index = 1; index <= 60; index += 1) playback.jump_to_position({ position_ms: index * 1000, reason: 'scrub' })
  const entries = storage.position_history.get(book_id)
  assert.deepEqual([entries.length, entries[0].positionMs, entries.at(-1).positionMs], [50, 59_000, 10_000])
})

test('an external position moves a paused book, which does not write its stale position back', async () => {
  const { playback, storage, audio_player, book_id, advance_playback, set_foreground, get_engine_position } = await start_player()
  const updated_at = '2026-03-01T08:00:00.000Z'
  playback.play_book({ book_id })
  await advance_playback(4000)
  audio_player.hold_events()
  await advance_playback(1000)
  playback.pause_playback()
  playback.apply_external_position({ book_id, position_ms: 20 * MINUTE_MS, updated_at, reason: 'sync' })
  audio_player.release_events()
  set_foreground(false)
  assert.deepEqual(storage.positions.get(book_id), { bookId: book_id, positionMs: 20 * MINUTE_MS, updatedAt: updated_at, deviceId: 'sync' })
  assert.equal(storage.position_history.get(book_id)[0].positionMs, 5000)
  playback.play_book()
  await advance_playback(0)
  assert.equal(get_engine_position(), 20 * MINUTE_MS - 2000)
})

test('a synced end position finishes the book once, dated by the position; a restored one adds no Completion', async () => {
  for (const [reason, expected_dates] of [['sync', ['2026-03-01T08:00:00.000Z']], ['restore', []]]) {
    const { playback, storage, book_id } = await start_player()
    for (const updated_at of ['2026-03-01T08:00:00.000Z', '2026-03-01T09:00:00.000Z']) {
      playback.apply_external_position({ book_id, position_ms: DURATION_MS + 3000, updated_at, reason })
    }
    assert.equal(storage.books.get(book_id).status, 'finished')
    assert.deepEqual(storage.completions.get(book_id).map((completion) => completion.finishedAt), expected_dates)
  }
})

test('an offer moves nothing until it is accepted, and a declined one goes into history', async () => {
  const { playback, storage, book_id, get_stored_position } = await start_player()
  playback.play_book({ book_id, position_ms: 5000 })
  playback.offer_position({ book_id, position_ms: 80_000 })
  playback.answer_offer({ book_id, reason: 'sync', is_accepted: false })
  assert.deepEqual([get_stored_position(), storage.position_history.get(book_id)[0].positionMs], [5000, 80_000])
  playback.offer_position({ book_id, position_ms: 90_000 })
  playback.answer_offer({ book_id, reason: 'sync', is_accepted: true })
  assert.deepEqual([get_stored_position(), storage.position_offers.get(book_id)], [90_000, []])
})

test('sync returns its own finish to a removed book that is imported again, without a second Completion', async () => {
  const player = await start_player()
  const { playback, storage, book_id } = player
  playback.mark_finished({ book_id, finished_at: '2025-06-01T12:00:00.000Z' })
  const { updatedAt } = storage.positions.get(book_id)
  for (const table of [storage.books, storage.positions, storage.finishes]) table.remove(book_id)
  player.add_book({ id: book_id })
  playback.apply_external_position({ book_id, position_ms: DURATION_MS, updated_at: updatedAt, reason: 'sync' })
  assert.deepEqual([...get_progress(player), storage.books.get(book_id).lastPlayedAt], ['finished', DURATION_MS, 1, updatedAt])
})
