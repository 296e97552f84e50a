import assert from 'node:assert/strict'
import { test } from 'node:test'

import { save_note } from '#app/journal/notes.js'
import { resize_track } from '#app/playback/resize-track.js'
import { start_player } from '#test/support/playback.js'

/** Three tracks stored as 60 s each; the one at `track_index` is an estimate and really lasts `real_duration_ms`. */
const start_with_estimate = async ({ track_index, real_duration_ms }) => {
  const player = await start_player({ track_durations_ms: [60_000, 60_000, 60_000] })
  const tracks = player.storage.tracks.get(player.book_id)
  player.storage.tracks.set(player.book_id, tracks.with(track_index, { ...tracks[track_index], isDurationEstimated: true }))
  player.file_durations_ms.set(tracks[track_index].filePath, real_duration_ms)
  for (const position_ms of [10_000, 130_000]) save_note({ ...player, kind: 'bookmark', position_ms, text: '' })
  return player
}

const get_timeline = ({ storage, book_id }) => ({
  duration_ms: storage.books.get(book_id).durationMs,
  first_track_ms: storage.tracks.get(book_id)[0].durationMs,
  chapter_starts_ms: storage.chapters.get(book_id).map((chapter) => chapter.startMs),
  bookmarks_ms: storage.bookmarks.get(book_id).map((bookmark) => bookmark.positionMs)
})

const build_timeline = (first_track_ms) => ({
  duration_ms: first_track_ms + 120_000,
  first_track_ms,
  chapter_starts_ms: [0, first_track_ms, first_track_ms + 60_000],
  bookmarks_ms: [10_000, first_track_ms + 70_000]
})

for (const real_duration_ms of [52_500, 97_500]) {
  test(`a track estimated at 60 s that lasts ${real_duration_ms} ms is corrected at its end, and notes follow their audio`, async () => {
    const player = await start_with_estimate({ track_index: 0, real_duration_ms })
    player.playback.play_book({ book_id: player.book_id })
    await player.advance_playback(real_duration_ms + 2000)
    assert.deepEqual(get_timeline(player), build_timeline(real_duration_ms))
    assert.equal(player.get_stored_position(), real_duration_ms + 2000)
    assert.equal(player.storage.tracks.get(player.book_id)[0].isDurationEstimated, false)
  })

  test(`an estimated last track that lasts ${real_duration_ms} ms finishes the book only on its end event`, async () => {
    const { playback, storage, book_id, advance_playback } = await start_with_estimate({ track_index: 2, real_duration_ms })
    playback.play_book({ book_id, position_ms: 120_000 })
    await advance_playback(real_duration_ms - 100)
    assert.equal(storage.books.get(book_id).status, 'inProgress')
    await advance_playback(100)
    const { status, durationMs } = storage.books.get(book_id)
    assert.deepEqual([status, durationMs], ['finished', 120_000 + real_duration_ms])
  })
}

test('a force-quit beyond the estimated end resumes in the same track', async () => {
  const { playback, book_id, advance_playback, force_quit } = await start_with_estimate({ track_index: 0, real_duration_ms: 200_000 })
  playback.play_book({ book_id })
  await advance_playback(150_000)
  const player = await force_quit()
  player.playback.play_book()
  await player.advance_playback(0)
  assert.deepEqual([player.engine.track_index, player.engine.offset_ms], [0, 148_000])
})

test('a kill between any two writes of a correction is completed at the next start', async () => {
  for (let write_count = 1; write_count <= 5; write_count += 1) {
    const player = await start_with_estimate({ track_index: 0, real_duration_ms: 70_000 })
    player.write_budget.count = write_count
    assert.throws(() => resize_track({ ...player, track_index: 0, duration_ms: 70_000, is_estimated: false }))
    assert.deepEqual(get_timeline(await player.force_quit()), build_timeline(70_000))
  }
})

for (const real_duration_ms of [57_500, 97_500]) {
  test(`a correction to ${real_duration_ms} ms during a replay keeps the resume position at the same audio`, async () => {
    const { playback, engine, book_id, advance_playback } = await start_with_estimate({ track_index: 0, real_duration_ms })
    playback.play_book({ book_id, position_ms: 130_000 })
    playback.replay_excerpt({ book_id, position_ms: 65_000 })
    await advance_playback(20_000)
    playback.play_book()
    await advance_playback(0)
    assert.deepEqual([engine.track_index, engine.offset_ms], [2, 10_000])
  })
}

test('Undo of a jump returns to the same audio after a correction', async () => {
  const { playback, engine, book_id, advance_playback } = await start_with_estimate({ track_index: 0, real_duration_ms: 57_500 })
  playback.play_book({ book_id, position_ms: 130_000 })
  const jumps = []
  playback.subscribe_jumps((jump) => jumps.push(jump))
  playback.jump_to_position({ position_ms: 54_000, reason: 'scrub' })
  await advance_playback(6000)
  jumps[0].undo_jump()
  await advance_playback(0)
  assert.deepEqual([engine.track_index, engine.offset_ms], [2, 10_000])
})

test('the origin of a sleep timer points at the same audio after a correction', async () => {
  const { playback, storage, book_id, advance_playback } = await start_with_estimate({ track_index: 0, real_duration_ms: 57_500 })
  playback.play_book({ book_id, position_ms: 130_000 })
  playback.start_sleep_timer({ choice: 5 })
  playback.jump_to_position({ position_ms: 54_000, reason: 'scrub' })
  await advance_playback(130_000)
  assert.deepEqual(storage.position_offers.get(book_id).map((offer) => offer.positionMs), [127_500])
})

test('the position before a finish points at the same audio after a correction', async () => {
  const player = await start_with_estimate({ track_index: 0, real_duration_ms: 57_500 })
  const { playback, book_id } = player
  playback.jump_to_position({ book_id, position_ms: 130_000, reason: 'scrub' })
  playback.mark_finished({ book_id })
  playback.replay_excerpt({ book_id, position_ms: 65_000 })
  await player.advance_playback(20_000)
  playback.mark_unfinished({ book_id, keep_completion: false })
  assert.equal(player.get_stored_position(), 127_500)
})
