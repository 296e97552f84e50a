import assert from 'node:assert/strict'
import { test } from 'node:test'

import { open_storage } from '#app/storage/open-storage.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'
import { build_book } from '#test/support/records.js'

const create_device = async () => {
  const key_value_store = create_memory_key_value_store()
  const reopen_storage = () => open_storage({ key_value_store })
  return { storage: await reopen_storage(), items: key_value_store.items_by_instance.library, reopen_storage }
}

test('writes and removals persist across a restart', async () => {
  const { storage, reopen_storage } = await create_device()
  const kept_book = storage.books.set('a', build_book({ id: 'a' }))
  storage.books.set('b', build_book({ id: 'b' }))
  storage.books.remove('b')
  storage.settings.patch({ skipBackSec: 45 })

  const reopened_storage = await reopen_storage()
  assert.deepEqual(reopened_storage.books.list_records(), [kept_book])
  assert.equal(reopened_storage.books.get('b'), null)
  assert.equal(reopened_storage.settings.get().skipBackSec, 45)
  assert.equal(reopened_storage.settings.get().skipForwardSec, 30)
})

test('an invalid record is refused and the stored one is unchanged', async () => {
  const { storage } = await create_device()
  const book = storage.books.set('a', build_book({ id: 'a' }))
  assert.throws(() => storage.books.patch('a', { durationMs: -1 }))
  assert.deepEqual(storage.books.get('a'), book)
})

test('a write that fails silently throws, and notifies no subscriber', async () => {
  const { storage, items } = await create_device()
  storage.books.set('a', build_book({ id: 'a', title: 'Before' }))
  const changed_ids = []
  storage.books.subscribe((id) => changed_ids.push(id))
  items.set = () => {}

  assert.throws(() => storage.books.patch('a', { title: 'After' }), { code: 'storage_write_failed' })
  assert.equal(storage.books.get('a').title, 'Before')
  assert.deepEqual(changed_ids, [])
})

for (const [description, corrupt_text] of [['truncated JSON', '{"id":"a","tit'], ['a wrong shape', '{"id":7}']]) {
  test(`a record with ${description} is reported, and its text survives a later write`, async () => {
    const { storage, items, reopen_storage } = await create_device()
    const intact_book = storage.books.set('b', build_book({ id: 'b' }))
    items.set('books/a', corrupt_text)

    const reopened_storage = await reopen_storage()
    assert.deepEqual(reopened_storage.books.list_records(), [intact_book])
    assert.equal(reopened_storage.books.has('a'), true)
    assert.deepEqual(reopened_storage.list_corrupt_keys(), ['books/a'])
    assert.equal(items.get('books/a'), corrupt_text)

    reopened_storage.books.set('a', build_book({ id: 'a' }))
    assert.equal(items.get('quarantine/books/a/0'), corrupt_text)
  })
}
