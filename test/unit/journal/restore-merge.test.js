import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '#app/common/clock.js'
import { plan_restore } from '#app/journal/restore.js'
import { sum_listening_by_book } from '#app/journal/session-log.js'
import { save_book_details } from '#app/library/edit-book.js'
import { remove_books } from '#app/library/remove-books.js'
import {
  export_json_text, parse_json_text, restore_json_text, start_empty_device, store_note, store_rating
} from '#test/support/journal.js'
import { start_player } from '#test/support/playback.js'
import { store_book } from '#test/support/records.js'

const move_book = ({ device, book_id = device.book_id, position_ms, time }) => {
  device.clock.set_time(time)
  device.playback.jump_to_position({ book_id, position_ms, reason: 'scrub' })
}

const remove_book = (device) => remove_books({ ...device, file_system: { remove_path: async () => {} }, book_ids: [device.book_id] })

const list_restore_history = ({ storage, book_id }) =>
  storage.position_history.get(book_id).filter((entry) => entry.reason === 'restore').map((entry) => entry.positionMs)

test('an older export overwrites nothing, and its position goes into position history once', async () => {
  const device = await start_player({ narrator: 'Old narrator', speed: 1.2 })
  const { storage, book_id } = device
  const book = storage.books.get(book_id)
  const quote = store_note({ storage, book, text: 'Old text' })
  move_book({ device, position_ms: MINUTE_MS, time: '2026-03-01' })
  const text = await export_json_text(device)

  save_book_details({ storage, book_id, details: { title: 'New title', author: '', narrator: null, speed: 2 } })
  storage.quotes.set(book_id, [{ ...quote, text: 'New text' }])
  move_book({ device, position_ms: 5 * MINUTE_MS, time: '2026-03-05' })
  storage.position_history.remove(book_id)
  const expected_text = await export_json_text(device)

  await restore_json_text({ device, text })
  device.write_budget.count = 0
  await restore_json_text({ device, text })
  assert.equal(device.write_budget.count, 0)
  assert.equal(await export_json_text(device), expected_text)
  assert.deepEqual(list_restore_history(device), [MINUTE_MS])
  assert.equal(storage.books.get(book_id).hasAudio, true)
})

test('a newer position wins, also when it is earlier in the book, and the local one goes into position history', async () => {
  const [source, device] = [await start_player(), await start_player()]
  move_book({ device, position_ms: 9 * MINUTE_MS, time: '2026-03-01' })
  move_book({ device: source, position_ms: 2 * MINUTE_MS, time: '2026-03-02' })
  await restore_json_text({ device, text: await export_json_text(source) })
  assert.equal(device.get_stored_position(), 2 * MINUTE_MS)
  assert.deepEqual(list_restore_history(device), [9 * MINUTE_MS])
})

test('a book that was imported before the restore keeps its audio and gets its journal and corrected details', async () => {
  const source = await start_player({ speed: 1.5 })
  save_book_details({ ...source, details: { title: 'Corrected', author: 'Somebody', narrator: 'A voice', year: 1990 } })
  const book = source.storage.books.get(source.book_id)
  source.playback.play_book({ book_id: book.id })
  await source.advance_playback(MINUTE_MS)
  source.playback.pause_playback()
  source.playback.mark_finished({ book_id: book.id })
  store_note({ storage: source.storage, book, note: 'Here' })
  store_rating({ storage: source.storage, book, stars: 2, ratedAt: '2026-01-01T00:00:00.000Z' })

  const device = await start_empty_device()
  const { storage } = device
  store_rating({ storage, book: store_book({ storage, id: 'local', year: 2001, track_durations_ms: [30 * MINUTE_MS + 4000] }), stars: 5 })
  await restore_json_text({ device, text: await export_json_text(source) })

  const { title, narrator, year, speed, status, finishedAt, hasAudio } = storage.books.get('local')
  assert.deepEqual(storage.books.list_ids(), ['local'])
  assert.deepEqual([title, narrator, year, speed, status, hasAudio], ['Corrected', 'A voice', 2001, 1.5, 'finished', true])
  assert.equal(storage.positions.get('local').positionMs, 30 * MINUTE_MS + 4000)
  assert.deepEqual(storage.completions.get('local').map((entry) => [entry.bookId, entry.finishedAt]), [['local', finishedAt]])
  assert.deepEqual(storage.ratings.get('local').map((rating) => rating.stars), [2, 5])
  assert.deepEqual(storage.bookmarks.get('local').map((bookmark) => bookmark.bookId), ['local'])
  assert.deepEqual([...sum_listening_by_book(device)], [['local', MINUTE_MS]])
})

test('a finish that already arrived by sync is not added again', async () => {
  const [source, device] = [await start_player(), await start_player()]
  const { book_id } = source
  source.playback.mark_finished({ book_id })
  device.playback.apply_external_position({ book_id, position_ms: 30 * MINUTE_MS, updated_at: '2026-03-02T10:00:01.000Z', reason: 'sync' })
  await restore_json_text({ device, text: await export_json_text(source) })
  assert.deepEqual(device.storage.completions.get(book_id).map((completion) => completion.finishedAt), ['2026-03-02T10:00:01.000Z'])
})

test('a book that was removed after the export returns with its notes, and its ratings lose the removed flag', async () => {
  const device = await start_player()
  const book = device.storage.books.get(device.book_id)
  store_note({ storage: device.storage, book, text: 'Kept' })
  store_rating({ storage: device.storage, book })
  device.playback.mark_finished({ book_id: book.id })
  const text = await export_json_text(device)
  await remove_book(device)
  const { counts } = plan_restore({ ...device, library_export: parse_json_text(text) })
  assert.deepEqual([counts.new_books, counts.returning_books], [0, 1])
  await restore_json_text({ device, text })
  assert.equal(await export_json_text(device), text)
})

test('a book that the export lists as removed stays on the shelf and gets its rating', async () => {
  const [source, device] = [await start_player(), await start_player()]
  const rating = store_rating({ storage: source.storage, book: source.storage.books.get(source.book_id) })
  await remove_book(source)
  await restore_json_text({ device, text: await export_json_text(source) })
  assert.deepEqual(device.storage.ratings.get(device.book_id), [rating])
  assert.deepEqual([device.storage.books.list_ids(), device.storage.removed_books.list_ids()], [[device.book_id], []])
})

test('a restore repairs an unreadable Book record and keeps its audio', async () => {
  const source = await start_player()
  const text = await export_json_text(source)
  source.key_value_store.items_by_instance.library.set(`books/${source.book_id}`, '{"id":')
  const device = await source.force_quit()
  await restore_json_text({ device, text })
  for (const name of ['books', 'tracks']) assert.deepEqual(device.storage[name].list_records(), source.storage[name].list_records())
})

for (const [is_source_removed, is_local_removed] of [[true, false], [false, true], [true, true]]) {
  test(`separate imports share one history (removed in the export: ${is_source_removed}, on the device: ${is_local_removed})`, async () => {
    const source = await start_player()
    const device = { ...await start_empty_device(), book_id: 'local' }
    const { storage } = device
    store_rating({ storage: source.storage, book: source.storage.books.get(source.book_id) })
    store_rating({ storage, book: store_book({ storage, id: 'local', track_durations_ms: [30 * MINUTE_MS] }) })
    if (is_source_removed) await remove_book(source)
    if (is_local_removed) await remove_book(device)
    const text = await export_json_text(source)
    await restore_json_text({ device, text })
    device.write_budget.count = 0
    await restore_json_text({ device, text })

    const is_removed = is_source_removed && is_local_removed
    const { books, removedBooks, ratings } = parse_json_text(await export_json_text(device))
    assert.equal(device.write_budget.count, 0)
    assert.deepEqual([books.length, removedBooks.length], is_removed ? [0, 1] : [1, 0])
    assert.deepEqual(ratings.map(({ originalBookId, removed }) => [originalBookId, removed]), Array(2).fill(['local', is_removed]))
  })
}

test('a session in progress is exported, and a restore neither repeats nor shortens it', async () => {
  const [source, device] = [await start_player(), await start_empty_device()]
  source.playback.play_book({ book_id: source.book_id })
  await source.advance_playback(MINUTE_MS)
  const text = await export_json_text(source)
  for (const target of [source, device]) {
    await restore_json_text({ device: target, text })
    assert.deepEqual([...sum_listening_by_book(target).values()], [MINUTE_MS])
  }

  await source.advance_playback(MINUTE_MS)
  source.playback.pause_playback()
  await restore_json_text({ device, text: await export_json_text(source) })
  await restore_json_text({ device, text })
  for (const target of [source, device]) assert.deepEqual([...sum_listening_by_book(target).values()], [2 * MINUTE_MS])
})

test('a synced finish with a chosen date counts once with that date, whichever device is restored', async () => {
  const [source, device] = [await start_player(), await start_player()]
  const { book_id } = source
  const finished_at = '2025-06-01T12:00:00.000Z'
  source.playback.mark_finished({ book_id, finished_at })
  const { positionMs, updatedAt } = source.storage.positions.get(book_id)
  device.playback.apply_external_position({ book_id, position_ms: positionMs, updated_at: updatedAt, reason: 'sync' })

  for (const [exporter, target] of [[device, source], [source, device]]) {
    await restore_json_text({ device: target, text: await export_json_text(exporter) })
    assert.deepEqual(target.storage.completions.get(book_id).map((completion) => completion.finishedAt), [finished_at])
    assert.equal(target.storage.books.get(book_id).finishedAt, finished_at)
  }
})
