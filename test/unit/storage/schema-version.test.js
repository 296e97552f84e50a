import assert from 'node:assert/strict'
import { test } from 'node:test'

import { open_storage } from '#app/storage/open-storage.js'
import { open_migrated_instances, SCHEMA_VERSION_KEY, STORAGE_SCHEMA_VERSION } from '#app/storage/schema-version.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'
import { store_book } from '#test/support/records.js'

const create_device = async (version_text) => {
  const key_value_store = create_memory_key_value_store()
  const book = store_book({ storage: await open_storage({ key_value_store }) })
  return { key_value_store, book, items: key_value_store.items_by_instance.library.set(SCHEMA_VERSION_KEY, version_text) }
}

test('storage of a newer schema version is rejected without a write', async () => {
  const device = await create_device(String(STORAGE_SCHEMA_VERSION + 1))
  const expected_items = new Map(device.items)
  await assert.rejects(open_storage(device), { code: 'storage_too_new' })
  assert.deepEqual(device.items, expected_items)
})

test('a corrupt schema version is reported and quarantined, and the records open', async () => {
  for (const version_text of ['', '0', '-1', '1.5', '9e9', 'Infinity', '{"cut']) {
    const { key_value_store, book, items } = await create_device(version_text)
    const storage = await open_storage({ key_value_store })
    assert.deepEqual(storage.books.list_records(), [book])
    assert.deepEqual(storage.list_corrupt_keys(), [SCHEMA_VERSION_KEY])
    assert.equal(items.get(`quarantine/${SCHEMA_VERSION_KEY}/0`), version_text)
    assert.equal(items.get(SCHEMA_VERSION_KEY), String(STORAGE_SCHEMA_VERSION))
  }
})

test('migrations run in order on current keys, resume after a failure, and skip new storage', async ({ mock }) => {
  const { key_value_store, items } = await create_device('1')
  const migrations = [
    mock.fn(({ library }) => library.set_item('added/a', '1')),
    mock.fn(({ library }) => assert.ok(library.initial_keys.includes('added/a')))
  ]
  migrations[1].mock.mockImplementationOnce(() => { throw new Error('Injected failure') })
  await assert.rejects(open_migrated_instances({ key_value_store, migrations }), /Injected failure/)
  assert.equal(items.get(SCHEMA_VERSION_KEY), '2')

  for (const store of [key_value_store, key_value_store, create_memory_key_value_store()]) {
    const { library } = await open_migrated_instances({ key_value_store: store, migrations })
    assert.equal(library.get_item(SCHEMA_VERSION_KEY), '3')
  }
  assert.deepEqual(migrations.map((migration) => migration.mock.callCount()), [1, 2])
})
