// Each record of the version-1 device is corrupted in turn, and then goes through every operation that reads or replaces it.

import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { sort_by } from '#app/common/collections.js'
import { export_journal } from '#app/journal/exports.js'
import { remove_books } from '#app/library/remove-books.js'
import { get_end_position } from '#app/sync/sync-key.js'
import { import_paths } from '#dev/node/import-paths.js'
import { write_inputs } from '#test/support/import-inputs.js'
import { capture_export, export_json_text, restore_json_text } from '#test/support/journal.js'
import { create_node_device } from '#test/support/node-device.js'
import { LIBRARY_PATHS, list_fixture_keys, TABLE_NAMES, truncate_record, WALDEN_INPUTS } from '#test/support/storage-fixture.js'

mock.timers.enable({ apis: ['setTimeout'] })

// Of "Walden" and the finished "Candide".
const OTHER_POSITIONS_MS = [20_000, get_end_position(60_000)]

const list_pushed_positions = ({ network }) => network.requests
  .flatMap(({ method, body }) => method === 'PUT' ? Object.values(body) : [])
  .map((entry) => entry.positionMs)

const take_error_codes = (device) => device.errors.splice(0).map((error) => error.code ?? error)

// A lost duration correction is made again when its track next plays.
const parse_library = (text) => JSON.parse(text, (name, value) => {
  if (name !== 'isDurationEstimated') return name === 'sessions' ? sort_by(value, ({ id }) => id) : value
})

const check_corruption = async ({ test_context, key, corrupt_text, expected_text, input_paths }) => {
  const device = await create_node_device(test_context, { [key]: corrupt_text })
  const app = await device.launch_app()
  const [table_name, id] = key.split('/')
  assert.deepEqual(app.storage.books.list_records().map((book) => book.id), ['emma', 'candide', 'walden'])
  assert.deepEqual(await device.list_media_paths(), LIBRARY_PATHS)

  const is_complete = await export_json_text(app) === expected_text
  const error_codes = take_error_codes(device)
  if (!is_complete || error_codes.length > 0) assert.deepEqual(error_codes, ['incomplete_export'])
  app.storage[table_name].get(id)
  assert.deepEqual(app.storage.list_corrupt_keys(), [key])

  await restore_json_text({ device: app, text: expected_text })
  assert.deepEqual(parse_library(await export_json_text(app)), parse_library(expected_text))
  await app.sync.sync_now()
  assert.equal(app.sync.get_state().status, table_name === 'settings' ? 'off' : 'synced')
  assert.deepEqual(list_pushed_positions(device).filter((position_ms) => ![70_000, ...OTHER_POSITIONS_MS].includes(position_ms)), [])

  const { commits } = await import_paths({ ...app, paths: input_paths })
  assert.deepEqual(commits.map(({ book }) => book.id), ['walden'])
  app.playback.play_book({ book_id: 'emma' })
  await app.audio_player.advance_playback(5000)
  assert.equal(app.storage.positions.get('emma').positionMs, 74_000)
  assert.deepEqual(app.audio_player.engine.paths, LIBRARY_PATHS.filter((path) => path.startsWith('books/emma')))

  await remove_books({ ...app, book_ids: ['walden'] })
  await device.launch_app()
  assert.deepEqual(await device.list_media_paths(), LIBRARY_PATHS)
  assert.equal(device.read_items()[`quarantine/${key}/0`] ?? device.read_items()[key], corrupt_text)
  assert.deepEqual(take_error_codes(device).filter((code) => code !== 'incomplete_export'), [])
}

for (const table_name of TABLE_NAMES) {
  test(`a corrupt record in ${table_name} is kept and reported, and a restore completes the library`, async (test_context) => {
    const expected_text = await export_json_text(await (await create_node_device(test_context)).launch_app())
    const input_paths = await write_inputs(test_context, WALDEN_INPUTS)
    for (const key of list_fixture_keys(table_name)) {
      for (const corrupt_text of [truncate_record(key), '{"id":7}']) {
        await check_corruption({ test_context, key, corrupt_text, expected_text, input_paths })
          .catch((cause) => { throw new Error(`Failed for key ${key} with text ${corrupt_text}`, { cause }) })
      }
    }
  })
}

test('corrupt settings stay in place until the listener changes one', async (test_context) => {
  const corrupt_text = truncate_record('settings/value')
  const device = await create_node_device(test_context, { 'settings/value': corrupt_text })
  const { storage } = await device.launch_app()
  assert.equal(device.read_items()['settings/value'], corrupt_text)
  assert.deepEqual(device.network.requests, [])

  assert.equal(storage.settings.patch({ skipBackSec: 5 }).skipForwardSec, 45)
  assert.equal(device.read_items()['quarantine/settings/value/0'], corrupt_text)
})

test('a corrupt position resumes from position history, which sync does not push', async (test_context) => {
  const keys = ['positions/emma', ...['sync_stamps', 'sync_queue', 'sync_remote'].flatMap(list_fixture_keys)]
  const device = await create_node_device(test_context, Object.fromEntries(keys.map((key) => [key, ''])))
  const { playback } = await device.launch_app()
  assert.equal(playback.get_state().position_ms, 64_000)
  assert.deepEqual(list_pushed_positions(device).sort(), OTHER_POSITIONS_MS)
})

test('a corrupt track list is named as the cause when its book will not play', async (test_context) => {
  const { playback } = await (await create_node_device(test_context, { 'tracks/emma': '' })).launch_app()
  assert.throws(() => playback.play_book({ book_id: 'emma' }), { code: 'corrupt_tracks' })
})

test('the journal of one book warns of its own corrupt notes only, and its removal quarantines them', async (test_context) => {
  const device = await create_node_device(test_context, { 'quotes/emma': truncate_record('quotes/emma') })
  const app = await device.launch_app()
  assert.match((await capture_export(export_journal, { ...app, book_ids: ['emma'] })).text, /Badly done/)
  await capture_export(export_journal, { ...app, book_ids: ['walden'] })
  assert.deepEqual(take_error_codes(device), ['incomplete_export'])
  await remove_books({ ...app, book_ids: ['emma'] })
  assert.equal(device.read_items()['quarantine/quotes/emma/0'], truncate_record('quotes/emma'))
})
