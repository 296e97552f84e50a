// Subject: an empty `file_system`; `create_source_directory(content_by_path)`, which resolves with the
// `Source` of the one top-level directory; and `server_url`, the address of test/support/contract-server.js.

import { assert } from 'chai'

import { assert_service_error } from './run-contract.js'

const ALL_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index)
const AWKWARD_NAME = 'Émile 100% #1 [a+b]?.mp3'

const download = ({ file_system, server_url }, route, options) =>
  file_system.download_file({
    url: server_url + route,
    path: 'cover.jpg',
    max_bytes: 1000,
    signal: new AbortController().signal,
    ...options
  })

export const contract = {
  'read_range returns the written bytes': async ({ file_system }) => {
    await file_system.write_file({ path: 'a.bin', content: ALL_BYTES })
    assert.equal(await file_system.get_file_size({ path: 'a.bin' }), 256)
    for (const [offset, length] of [[0, 256], [0, 1], [3, 200], [255, 1]]) {
      const bytes = await file_system.read_range({ path: 'a.bin', offset, length })
      assert.deepEqual([...bytes], [...ALL_BYTES.subarray(offset, offset + length)])
    }
  },

  'write_file replaces a longer file, and writes only the bounds of a subarray': async ({ file_system }) => {
    await file_system.write_file({ path: 'a.bin', content: ALL_BYTES })
    await file_system.write_file({ path: 'a.bin', content: ALL_BYTES.subarray(65, 68) })
    assert.equal(await file_system.read_text({ path: 'a.bin' }), 'ABC')
  },

  'text is UTF-8, and read_text drops a byte-order mark': async ({ file_system }) => {
    await file_system.write_file({ path: 'a.txt', content: '\uFEFFé本📚' })
    assert.equal(await file_system.get_file_size({ path: 'a.txt' }), 12)
    assert.equal(await file_system.read_text({ path: 'a.txt' }), 'é本📚')
  },

  'create_directory and remove_path are recursive and idempotent': async ({ file_system }) => {
    await file_system.create_directory({ path: 'a/b/c' })
    await file_system.write_file({ path: `a/${AWKWARD_NAME}`, content: 'audio' })
    await file_system.create_directory({ path: 'a', exclude_from_backup: true })
    assert.sameDeepMembers(await file_system.list_directory({ path: 'a' }), [
      { name: 'b', size_bytes: 0, is_directory: true },
      { name: AWKWARD_NAME, size_bytes: 5, is_directory: false }
    ])
    assert.isTrue(await file_system.has_path({ path: 'a/b/c' }))
    for (const path of ['a', 'a', 'a/b']) await file_system.remove_path({ path })
    assert.isFalse(await file_system.has_path({ path: 'a' }))
  },

  'move_path renames a file into another directory': async ({ file_system }) => {
    for (const path of ['tmp', 'book']) await file_system.create_directory({ path })
    await file_system.write_file({ path: `tmp/${AWKWARD_NAME}`, content: 'audio' })
    await file_system.move_path({ source_path: `tmp/${AWKWARD_NAME}`, target_path: 'book/1.mp3' })
    assert.equal(await file_system.read_text({ path: 'book/1.mp3' }), 'audio')
    assert.isEmpty(await file_system.list_directory({ path: 'tmp' }))
  },

  'a path that was moved or removed is absent, and can be created again': async ({ file_system }) => {
    for (const content of ['first', 'second']) {
      await file_system.create_directory({ path: 'a/b' })
      await file_system.write_file({ path: 'a/b/1.txt', content })
      await file_system.move_path({ source_path: 'a/b/1.txt', target_path: 'a/b/2.txt' })
      assert.isFalse(await file_system.has_path({ path: 'a/b/1.txt' }))
      assert.equal(await file_system.read_text({ path: 'a/b/2.txt' }), content)
      await file_system.remove_path({ path: 'a' })
      assert.isFalse(await file_system.has_path({ path: 'a/b/2.txt' }))
    }
  },

  'a missing path or parent rejects with not_found': async ({ file_system }) => {
    const params = { path: 'missing/a', source_path: 'missing/a', target_path: 'b', offset: 0, length: 1, content: 'text' }
    for (const name of ['list_directory', 'get_file_size', 'read_range', 'read_text', 'write_file', 'move_path']) {
      await assert_service_error(file_system[name](params), 'not_found')
    }
  },

  'a source directory is listed level by level, and copying leaves the source in place': async ({
    file_system, create_source_directory
  }) => {
    const directory = await create_source_directory({ [`My Book/Disc %31/${AWKWARD_NAME}`]: 'audio' })
    const [disc] = await file_system.list_source_directory(directory)
    assert.include(disc, { name: 'Disc %31', is_directory: true })
    const [track] = await file_system.list_source_directory(disc)
    assert.include(track, { name: AWKWARD_NAME, size_bytes: 5, is_directory: false })
    await file_system.copy_source({ uri: track.uri, path: '1.mp3' })
    assert.equal(await file_system.read_text({ path: '1.mp3' }), 'audio')
    assert.lengthOf(await file_system.list_source_directory(disc), 1)
  },

  'get_free_bytes is positive': async ({ file_system }) => assert.isAbove(await file_system.get_free_bytes(), 0),

  'download_file stores a body of max_bytes': async (subject) => {
    await download(subject, '/bytes?count=1000')
    assert.equal(await subject.file_system.get_file_size({ path: 'cover.jpg' }), 1000)
  },

  'download_file rejects a larger body without waiting for its end': async (subject) => {
    for (const route of ['/bytes?count=1001', '/stalled?count=5000']) await assert_service_error(download(subject, route), 'too_large')
  },

  'download_file rejects an HTTP error and a broken connection': async (subject) => {
    for (const route of ['/missing', '/truncated']) await assert_service_error(download(subject, route), 'download_failed')
  },

  'download_file can be aborted during and before a transfer': async (subject) => {
    const controller = new AbortController()
    setTimeout(() => controller.abort(), 50)
    for (const route of ['/stalled', '/bytes?count=1']) {
      await assert_service_error(download(subject, route, { signal: controller.signal }), 'aborted')
    }
  }
}
