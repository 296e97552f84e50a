import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { clear_book_cover, set_book_cover } from '#app/library/set-cover.js'
import { get_thumbnail_path } from '#app/storage/paths.js'
import { image_resizer } from '#dev/node/image-resizer.js'
import { build_image } from '#test/support/import-inputs.js'
import { start_player } from '#test/support/playback.js'
import { create_scratch_file_system } from '#test/support/scratch-file-system.js'

const IMAGE = await build_image(60)

const start_device = async (test_context) => {
  const device = { ...await start_player(), ...await create_scratch_file_system(test_context), image_resizer }
  const { storage, file_system, book_id } = device
  const list_paths = async (path) => (await file_system.list_directory({ path })).map(({ name }) => `${path}/${name}`)
  return {
    ...device,
    set_cover: async (content) => {
      await file_system.write_file({ path: 'tmp/image', content })
      await set_book_cover({ ...device, path: 'tmp/image' })
      return storage.books.get(book_id).coverPath
    },
    /** Asserts that `cover_path` is stored, and that no other cover file or temporary file exists. */
    assert_only_cover: async (cover_path) => {
      assert.equal(storage.books.get(book_id).coverPath, cover_path)
      const paths = [...await list_paths(`covers/${book_id}`), ...await list_paths('tmp')]
      assert.deepEqual(paths.sort(), cover_path === null ? [] : [get_thumbnail_path(cover_path), cover_path])
    }
  }
}

test('a new cover replaces the files of the previous one, and clearing deletes them', async (test_context) => {
  const device = await start_device(test_context)
  const first_path = await device.set_cover(IMAGE)
  const second_path = await device.set_cover(IMAGE)
  assert.notEqual(second_path, first_path)
  await device.assert_only_cover(second_path)
  await clear_book_cover(device)
  await device.assert_only_cover(null)
})

test('a non-image, an empty file, an oversized file and a failed save each keep the previous cover', async (test_context) => {
  const device = await start_device(test_context)
  const cover_path = await device.set_cover(IMAGE)
  device.write_budget.count = 0
  const cases = [
    ['<html>', 'invalid_image'],
    ['', 'invalid_image'],
    [new Uint8Array(MAX_COVER_BYTES + 1), 'image_too_large'],
    [IMAGE, 'storage_write_failed']
  ]
  for (const [content, code] of cases) {
    await assert.rejects(device.set_cover(content), { code })
    await device.assert_only_cover(cover_path)
  }
})
