import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { build_library_export } from '#app/journal/export-json.js'
import { open_storage } from '#app/storage/open-storage.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'
import { create_node_device } from '#test/support/node-device.js'
import { build_fixture_items, FIXTURE_RECORDS, LIBRARY_PATHS, list_fixture_keys, TABLE_NAMES } from '#test/support/storage-fixture.js'

mock.timers.enable({ apis: ['setTimeout'] })

test('the version-1 fixture holds a record of every table', () => {
  assert.deepEqual(TABLE_NAMES.filter((name) => list_fixture_keys(name).length === 0), [])
})

test('every version-1 record reads with all of its fields', async () => {
  const storage = await open_storage({ key_value_store: create_memory_key_value_store(build_fixture_items()) })
  for (const [key, expected_record] of Object.entries(FIXTURE_RECORDS)) {
    const [table_name, id] = key.split('/')
    if (id !== undefined && table_name !== 'quarantine') assert.deepEqual(storage[table_name].get(id), expected_record, key)
  }
  assert.deepEqual(storage.list_corrupt_keys(), [])
})

test('the app starts on version-1 storage and completes its interrupted operations', async (test_context) => {
  const device = await create_node_device(test_context)
  const app = await device.launch_app()
  assert.deepEqual([app.playback.get_state().book_id, app.playback.get_state().position_ms], ['emma', 70_000])
  assert.deepEqual(build_library_export(app).sessions.map(({ id }) => id), ['session-1', 'session-2', 'session-3'])
  assert.equal(app.storage.tracks.get('candide')[0].isDurationEstimated, false)
  assert.deepEqual(Object.keys(device.read_items()).filter((key) => /^(pending_|open_session|sync_queue)/.test(key)), [])
  assert.deepEqual(await device.list_media_paths(), LIBRARY_PATHS)
  assert.deepEqual(device.errors, [])
})
