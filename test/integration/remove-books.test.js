import assert from 'node:assert/strict'
import { test } from 'node:test'

import { detect_missing_audio } from '#app/library/missing-audio.js'
import { complete_removals, delete_book_audio, remove_books } from '#app/library/remove-books.js'
import { store_note, store_rating } from '#test/support/journal.js'
import { start_player } from '#test/support/playback.js'
import { create_scratch_file_system } from '#test/support/scratch-file-system.js'

const BOOK_IDS = ['first', 'second', 'kept']

/** Three books, each with files, notes, a rating, a completion and a listening session. */
const start_device = async (test_context) => {
  const { file_system } = await create_scratch_file_system(test_context)
  const player = await start_player()
  const { storage, playback } = player
  for (const book_id of BOOK_IDS) {
    const book = storage.books.get(player.add_book({ id: book_id, title: book_id }))
    for (const path of [`books/${book_id}`, `covers/${book_id}`]) {
      await file_system.create_directory({ path })
      await file_system.write_file({ path: `${path}/file`, content: 'content' })
    }
    store_note({ storage, book, text: 'A quote' })
    store_note({ storage, book, note: null })
    store_rating({ storage, book })
    playback.play_book({ book_id })
    await player.advance_playback(10_000)
    playback.pause_playback()
    playback.mark_finished({ book_id })
  }
  return { ...player, file_system }
}

/** Returns `device` with every record write and file deletion failing after `step_count` of them. */
const limit_steps = ({ device, step_count }) => {
  device.write_budget.count = step_count
  const remove_path = (params) =>
    (device.write_budget.count -= 1) < 0 ? Promise.reject(new Error('Killed')) : device.file_system.remove_path(params)
  return { ...device, file_system: { remove_path } }
}

const restart_device = async (device) => {
  const next_device = { ...await device.force_quit(), file_system: device.file_system }
  await complete_removals(next_device)
  return next_device
}

const list_names = async ({ file_system }, path) => (await file_system.list_directory({ path })).map((entry) => entry.name).sort()

const list_table_names = ({ key_value_store }, book_id) => Object.values(key_value_store.items_by_instance)
  .flatMap((items) => [...items.keys()])
  .filter((key) => key.endsWith(`/${book_id}`))
  .map((key) => key.split('/')[0])
  .sort()

test('a removal that is killed at any step completes at the next start and keeps the history', async (test_context) => {
  for (let step_count = 0, is_complete = false; !is_complete; step_count += 1) {
    const device = await start_device(test_context)
    const initial_table_names = list_table_names(device, 'kept')
    const initial_sessions = device.list_sessions()
    const [initial_rating] = device.storage.ratings.get('first')
    const removal = remove_books({ ...limit_steps({ device, step_count }), book_ids: ['first', 'second'] })
    is_complete = await removal.then(() => true, () => false)
    assert.equal(is_complete, device.write_budget.count >= 0)

    const next_device = await restart_device(device)
    const { storage } = next_device
    // The first two steps write the markers.
    const removed_ids = BOOK_IDS.slice(0, Math.min(2, step_count))
    const kept_ids = BOOK_IDS.slice(removed_ids.length).sort()
    for (const path of ['books', 'covers']) assert.deepEqual(await list_names(next_device, path), kept_ids)
    for (const book_id of kept_ids) assert.deepEqual(list_table_names(device, book_id), initial_table_names)
    for (const book_id of removed_ids) {
      assert.deepEqual(list_table_names(device, book_id), ['completions', 'ratings', 'removed_books'])
      assert.deepEqual(storage.completions.get(book_id).map((completion) => completion.bookId), [null])
    }
    assert.deepEqual(storage.ratings.get('first'), [{ ...initial_rating, ...step_count > 0 && { bookId: null, removed: true } }])
    assert.equal(initial_sessions.length, 3)
    assert.deepEqual(next_device.list_sessions(), initial_sessions)
  }
})

test('freeing space that is killed at any step keeps every record, and hasAudio consistent with the files', async (test_context) => {
  for (let step_count = 0; step_count <= 4; step_count += 1) {
    const device = await start_device(test_context)
    const is_complete = await delete_book_audio({ ...limit_steps({ device, step_count }), book_id: 'first' }).then(() => true, () => false)
    assert.equal(is_complete, step_count === 4)

    const { storage, file_system } = await restart_device(device)
    assert.equal(storage.books.get('first').hasAudio, step_count < 2)
    assert.equal(await file_system.has_path({ path: 'books/first' }), step_count < 2)
    assert.equal(await file_system.has_path({ path: 'covers/first/file' }), true)
    assert.deepEqual(list_table_names(device, 'first'), list_table_names(device, 'kept'))
  }
})

test('removing the playing book stops it and keeps its listening time', async (test_context) => {
  const device = await start_device(test_context)
  device.playback.play_book({ book_id: 'first' })
  await device.advance_playback(20_000)
  await remove_books({ ...device, book_ids: ['first'] })
  await device.advance_playback(5000)

  assert.equal(device.playback.get_state().book_id, null)
  assert.equal(device.list_sessions().at(-1).listenedMs, 20_000)
  assert.deepEqual(list_table_names(device, 'first'), ['completions', 'ratings', 'removed_books'])
})

test('a marker left by a failed deletion does not remove a book that was added again', async (test_context) => {
  const device = await start_device(test_context)
  const file_system = { remove_path: () => Promise.reject(new Error('Busy')) }
  await assert.rejects(remove_books({ ...device, file_system, book_ids: ['first', 'second'] }), { code: 'deletion_failed' })
  device.add_book({ id: 'first' })

  const { storage } = await restart_device(device)
  assert.equal(storage.books.has('first'), true)
  assert.deepEqual(await list_names(device, 'books'), ['first', 'kept'])
})

test('corrupt records cause no deletion of audio or rating text', async (test_context) => {
  const device = await start_device(test_context)
  const items = device.key_value_store.items_by_instance.library
  for (const key of ['books/second', 'pending_removals/second', 'ratings/first']) items.set(key, '{"cut')
  await remove_books({ ...await restart_device(device), book_ids: ['first'] })

  assert.deepEqual(await list_names(device, 'books'), ['kept', 'second'])
  assert.equal(items.get('ratings/first'), '{"cut')
})

test('a book without its directory loses hasAudio, unless it was imported during the listing', async (test_context) => {
  const device = await start_device(test_context)
  await device.file_system.remove_path({ path: 'books/kept' })
  const detection = detect_missing_audio(device)
  device.add_book({ id: 'imported' })
  await detection

  assert.deepEqual(device.storage.books.list_records().filter((book) => !book.hasAudio).map((book) => book.id), ['kept'])
  assert.equal(device.playback.get_state().book_id, null)
})
