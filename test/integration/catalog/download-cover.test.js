import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { after, test } from 'node:test'

import { create_api_client, REQUEST_TIMEOUT_MS } from '#app/api/create-api-client.js'
import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { download_cover, search_covers } from '#app/discover/covers.js'
import { start_backend } from '#dev/backend/start-backend.js'
import { image_resizer } from '#dev/node/image-resizer.js'
import { start_contract_server } from '#test/support/contract-server.js'
import { open_memory_storage, store_book } from '#test/support/records.js'
import { create_scratch_file_system } from '#test/support/scratch-file-system.js'

const [backend, file_server] = await Promise.all([start_backend(), start_contract_server()])

after(() => Promise.all([backend.close(), file_server.close()]))

/** Gives a new book the first cover that the stand-in finds for `text`. */
const create_covered_book = async (test_context, text = 'The Salt Road Ada Winterbourne') => {
  const { file_system, root_directory } = await create_scratch_file_system(test_context)
  const storage = await open_memory_storage()
  const network_monitor = { is_online: async () => true }
  const context = { storage, file_system, image_resizer, network_monitor, book_id: store_book({ storage }).id }
  const api_client = create_api_client({ ...context, config: { server_url: backend.url } })
  const [{ imageUrl: url }] = await search_covers({ api_client, text })
  await download_cover({ ...context, url })

  const read_state = async () =>
    ({ cover_path: storage.books.get(context.book_id).coverPath, paths: await readdir(root_directory, { recursive: true }) })
  const initial_state = await read_state()

  const assert_download_fails = async (params, expected_message) => {
    await assert.rejects(download_cover({ ...context, url, ...params }), { name: 'UserError', message: expected_message })
    assert.deepEqual(await read_state(), initial_state)
  }
  return { file_system, initial_state, assert_download_fails }
}

test('a downloaded cover is stored and leaves no temporary file, also after a search for markup or overlong text', async (test_context) => {
  for (const text of ['Emma', '<Tides> & "Harbours"', `x${'📚'.repeat(600)}`]) {
    const { initial_state: { cover_path, paths } } = await create_covered_book(test_context, text)
    assert.ok(paths.includes(cover_path))
    assert.deepEqual(paths.filter((path) => path.startsWith('tmp/')), [])
  }
})

for (const [description, path, expected_message] of [
  ['is missing', '/absent', /could not be downloaded/],
  ['breaks off', '/truncated', /could not be downloaded/],
  ['is too large', `/bytes?count=${MAX_COVER_BYTES + 1}`, /too large/],
  ['is a web page', '/', /not a picture/],
  ['is empty', '/bytes?count=0', /not a picture/]
]) {
  test(`a download that ${description} keeps the old cover and leaves no file`, async (test_context) => {
    const { assert_download_fails } = await create_covered_book(test_context)
    await assert_download_fails({ url: file_server.url + path }, expected_message)
  })
}

test('a download is not attempted offline', async (test_context) => {
  const { assert_download_fails } = await create_covered_book(test_context)
  await assert_download_fails({ network_monitor: { is_online: async () => false } }, 'Internet connection needed')
})

test('a stalled download is aborted after 10 s', async (test_context) => {
  const { file_system, assert_download_fails } = await create_covered_book(test_context)
  const { timers } = test_context.mock
  const download_file = (params) => {
    timers.tick(REQUEST_TIMEOUT_MS - 1)
    assert.equal(params.signal.aborted, false)
    const download = file_system.download_file(params)
    timers.tick(1)
    return download
  }
  timers.enable({ apis: ['setTimeout'] })
  await assert_download_fails({ file_system: { ...file_system, download_file }, url: `${file_server.url}/stalled` }, /took too long/)
})
