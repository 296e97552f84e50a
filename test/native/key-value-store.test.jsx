import { open_storage } from '#app/storage/open-storage.js'
import { key_value_store } from '#native/key-value-store.js'
import { contract } from '#test/contracts/key-value-store.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { mmkv } from '#test/fakes/libraries/mmkv-storage.js'

declare_contract_tests({ test, contract, create_subject: () => ({ key_value_store }) })

test('storage detects a write that the library lost, and keeps the previous record', async () => {
  const storage = await open_storage({ key_value_store })
  storage.settings.patch({ skipBackSec: 45 })
  mmkv.remaining_write_count = 0
  expect(() => storage.settings.patch({ skipBackSec: 60 })).toThrow('could not save')
  expect((await open_storage({ key_value_store })).settings.get().skipBackSec).toBe(45)
})

test('a write reaches the native store once', async () => {
  const instance = await key_value_store.open_instance({ name: 'positions' })
  mmkv.remaining_write_count = 10
  instance.set_item('key', 'value')
  expect(mmkv.remaining_write_count).toBe(9)
})
