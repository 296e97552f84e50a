import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import fc from 'fast-check'

import { plan_restore } from '#app/journal/restore.js'
import { sum_listening_by_book } from '#app/journal/session-log.js'
import { generate_library } from '#dev/large-library.js'
import {
  export_json_text, parse_json_text, restore_json_text, start_empty_device, store_note, VERSION_1_EXPORT_PATH
} from '#test/support/journal.js'
import { start_player } from '#test/support/playback.js'
import { assert_property } from '#test/support/property.js'
import { store_book } from '#test/support/records.js'

const version_1_text = readFileSync(VERSION_1_EXPORT_PATH, 'utf8')

test('the frozen version 1 export restores completely, and matches its preview counts', async () => {
  const device = await start_empty_device()
  device.write_budget.count = 0
  assert.deepEqual(plan_restore({ ...device, library_export: parse_json_text(version_1_text) }).counts, {
    new_books: 3,
    returning_books: 0,
    updated_books: 0,
    older_positions: 0,
    bookmarks: 2,
    quotes: 1,
    ratings: 3,
    completions: 3,
    removed_books: 1,
    listened_ms: 9_000_000
  })
  device.write_budget.count = Infinity
  await restore_json_text({ device, text: version_1_text })

  assert.deepEqual(JSON.parse(await export_json_text(await device.force_quit())), JSON.parse(version_1_text))
  assert.deepEqual(device.storage.books.list_records().map((book) => [book.hasAudio, book.coverPath]), Array(3).fill([false, null]))
})

test('an empty library exports empty arrays', async () => {
  const { format, schemaVersion, exportedAt, ...collections } = parse_json_text(await export_json_text(await start_empty_device()))
  assert.deepEqual([format, schemaVersion, exportedAt], ['flyleaf-library', 1, '2026-03-02T10:00:00.000Z'])
  assert.deepEqual(Object.values(collections), Array(10).fill([]))
})

test('an export holds no path and no device id', async () => {
  const player = await start_player({ coverPath: 'covers/first/1.jpg' })
  player.playback.jump_to_position({ book_id: player.book_id, position_ms: 5000, reason: 'scrub' })
  const text = await export_json_text(player)
  assert.match(text, /"positionMs": 5000/)
  assert.doesNotMatch(text, /path|device|\//i)
})

test('export, restore and export again gives the same file, and a second restore writes nothing', async () => {
  await assert_property(fc.asyncProperty(fc.nat(), fc.nat(24), fc.string({ unit: 'binary' }), async (seed, book_count, note_text) => {
    const [source, target] = [await start_empty_device(), await start_empty_device()]
    const { storage } = source
    generate_library({ storage, seed, book_count, week_count: 8, end_ms: source.clock.get_time_ms() })
    // Two copies of a book share a sync key.
    for (const book of [store_book({ storage }), store_book({ storage })]) store_note({ storage, book, text: note_text })
    const text = await export_json_text(source)

    await restore_json_text({ device: target, text })
    for (const device of [source, await target.force_quit()]) {
      device.write_budget.count = 0
      await restore_json_text({ device, text })
      assert.equal(device.write_budget.count, 0)
      assert.equal(await export_json_text(device), text)
    }
  }), { run_count: 20 })
})

test('a restore that a failed write interrupts at any point is completed by running it again', async () => {
  const start_device = async () => {
    const device = await start_empty_device()
    // This book matches one of the export by its detected sync key.
    store_book({ storage: device.storage, id: 'imported', title: 'salt_road', author: '', track_durations_ms: [3_601_000] })
    return device
  }
  const omit_random_ids = (key, value) => ['tracks', 'chapters'].includes(key) ? value.map(({ id, ...fields }) => fields) : value
  const read_state = async (device) => ({
    ...JSON.parse(await export_json_text(device), omit_random_ids),
    totals: sum_listening_by_book(device)
  })
  const expected_device = await start_device()
  expected_device.write_budget.count = 1000
  await restore_json_text({ device: expected_device, text: version_1_text })
  const expected_state = await read_state(expected_device)
  assert.equal(expected_state.books.length, 3)

  for (let write_count = 0; write_count < 1000 - expected_device.write_budget.count; write_count += 1) {
    const failing_device = await start_device()
    failing_device.write_budget.count = write_count
    await assert.rejects(restore_json_text({ device: failing_device, text: version_1_text }), { code: 'storage_write_failed' })
    const device = await failing_device.force_quit()
    await restore_json_text({ device, text: version_1_text })
    assert.deepEqual(await read_state(device), expected_state, `write_count ${write_count}`)
  }
})
