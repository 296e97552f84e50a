import assert from 'node:assert/strict'

import { sum_by } from '#app/common/collections.js'
import { open_storage } from '#app/storage/open-storage.js'
import { TABLE_DEFINITIONS } from '#app/storage/tables.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'

const assert_book = ({ storage, paths, book: { id, durationMs, status, finishedAt, coverPath } }) => {
  const position = storage.positions.get(id)
  assert.equal(sum_by(storage.tracks.get(id), (track) => track.durationMs), durationMs, `Track durations of ${id}`)
  assert.equal(storage.chapters.get(id).at(-1)?.endMs ?? durationMs, durationMs, `Last chapter of ${id}`)
  assert.equal(status === 'finished', position?.positionMs === durationMs, `Status ${status} of ${id} at ${position?.positionMs}`)
  assert.equal(finishedAt, storage.completions.get(id).at(-1)?.finishedAt ?? null, `finishedAt of ${id}`)
  assert.ok(coverPath === null || paths.includes(coverPath), `Cover ${coverPath} is missing`)
  assert.ok(!storage.removed_books.has(id), `Book ${id} is also removed`)
  for (const record of [position, ...storage.bookmarks.get(id), ...storage.quotes.get(id)]) {
    assert.ok(record === null || record.positionMs <= durationMs, `A position of ${id} is past its end`)
  }
}

/** Asserts what holds after every launch. Takes the result of `read_device_data`. */
export const assert_storage_invariants = async ({ items, paths }) => {
  const item_map = new Map(Object.entries(items))
  const storage = await open_storage({ key_value_store: create_memory_key_value_store({ library: item_map, checkpoints: item_map }) })
  for (const [name, { is_singleton, is_removed_with_book }] of Object.entries(TABLE_DEFINITIONS)) {
    const records = (is_singleton ? [storage[name].get()] : storage[name].list_records()).flat().filter(Boolean)
    const ids = records.flatMap((record) => record.id ?? [])
    assert.equal(new Set(ids).size, ids.length, `Repeated id in ${name}`)
    if (name.startsWith('pending_')) assert.deepEqual(records, [])
    if (is_removed_with_book) assert.deepEqual(storage[name].list_ids().filter((id) => !storage.books.has(id)), [], `Orphans in ${name}`)
  }
  assert.deepEqual(storage.list_corrupt_keys(), [])

  const books = storage.books.list_records()
  for (const book of books) assert_book({ storage, paths, book })
  for (const { bookId, originalBookId } of [...storage.ratings.list_records(), ...storage.completions.list_records()].flat()) {
    assert.equal(bookId, storage.books.has(originalBookId) ? originalBookId : null)
  }
  const expected_paths = books.flatMap((book) => book.hasAudio ? storage.tracks.get(book.id) : []).map((track) => track.filePath)
  assert.deepEqual(paths.filter((path) => !path.startsWith('covers/')), expected_paths.sort())
}
