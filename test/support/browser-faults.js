// The version-1 device in Chromium, and the probes that the fault tests share.

import { dirname } from 'node:path'

import { copy_to_device } from './seed-device.js'
import { build_fixture_items, FIXTURE_FILES } from './storage-fixture.js'

/** `texts_by_key` replaces stored text. */
export const seed_fixture = (page, texts_by_key) => copy_to_device({
  page,
  items_by_instance: build_fixture_items(texts_by_key),
  directories: FIXTURE_FILES.map(([path]) => dirname(path)),
  files: FIXTURE_FILES
})

/**
 * Resolves with the stored text by key as `items`, and the sorted `paths` of all files.
 * It also works when the app has refused to start.
 */
export const read_device_data = (page) => page.evaluate(async () => {
  const { key_value_store, file_system } = window.flyleaf.services
  const instances = await Promise.all(['library', 'checkpoints'].map((name) => key_value_store.open_instance({ name })))
  const list_paths = async (path) => Promise.all((await file_system.list_directory({ path }))
    .map(({ name, is_directory }) => is_directory ? list_paths(`${path}/${name}`) : `${path}/${name}`))
  return {
    items: Object.fromEntries(instances.flatMap(({ initial_keys, get_item }) => initial_keys.map((key) => [key, get_item(key)]))),
    paths: (await Promise.all(['books', 'covers', 'tmp'].map(list_paths))).flat(Infinity).sort()
  }
})
