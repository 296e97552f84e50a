import { closeSync, openSync, readFileSync, writeSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { prepare_directories } from '#app/storage/paths.js'
import { create_file_system } from '#native/file-system.js'
import { contract } from '#test/contracts/file-system.js'
import { assert_service_error, declare_contract_tests, wait_until } from '#test/contracts/run-contract.js'
import { content_provider } from '#test/fakes/libraries/file-access.js'
import { active_requests } from '#test/fakes/libraries/fs-downloader.js'
import { disk, DOCUMENTS_DIRECTORY, IS_IOS } from '#test/fakes/libraries/phone-storage.js'
import { start_contract_server } from '#test/support/contract-server.js'
import { create_source_directory } from '#test/support/jest/pick-directory.js'

const file_system = create_file_system()
let server

beforeAll(async () => { server = await start_contract_server() })
afterEach(() => expect(active_requests.size).toBe(0))
afterAll(() => server.close())

const list_picked_directory = async (content_by_path) => file_system.list_source_directory(await create_source_directory(content_by_path))

declare_contract_tests({ test, contract, create_subject: () => ({ file_system, create_source_directory, server_url: server.url }) })

test('read_range reads past 4 GiB', async () => {
  const offset = 2 ** 32 + 5
  const descriptor = openSync(join(DOCUMENTS_DIRECTORY, 'sparse.m4b'), 'w')
  writeSync(descriptor, 'moov', offset)
  closeSync(descriptor)
  expect(Buffer.from(await file_system.read_range({ path: 'sparse.m4b', offset, length: 4 })).toString()).toBe('moov')
})

test('a full disk rejects with no_space, and get_free_bytes reports what is usable', async () => {
  const [source] = await list_picked_directory({ 'Book/1.mp3': 'ten bytes.' })
  disk.free_bytes = 8
  expect(await file_system.get_free_bytes()).toBe(8)
  await assert_service_error(file_system.copy_source({ uri: source.uri, path: '1.mp3' }), 'no_space')
  await assert_service_error(file_system.write_file({ path: 'cover.jpg', content: 'ten bytes.' }), 'no_space')
})

test('get_file_url is a percent-encoded file URL', async () => {
  await file_system.write_file({ path: '100% #1?.mp3', content: 'audio' })
  expect(readFileSync(fileURLToPath(await file_system.get_file_url({ path: '100% #1?.mp3' })), 'utf8')).toBe('audio')
})

if (IS_IOS) {
  test('audio, temporary files and credentials are excluded from backups', async () => {
    await prepare_directories({ file_system })
    expect(disk.backup_exclusions).toEqual(new Set(['books', 'tmp', 'credentials'].map((name) => join(DOCUMENTS_DIRECTORY, name))))
  })

  test('a track that iCloud has not downloaded is listed by name, and its copy fails', async () => {
    const [source] = await list_picked_directory({ 'Book/.2.mp3.icloud': 'placeholder' })
    expect(source).toMatchObject({ name: '2.mp3', size_bytes: null })
    await assert_service_error(file_system.copy_source({ uri: source.uri, path: '2.mp3' }), 'not_found')
  })
} else {
  test('copy_source reports progress, also for a source that cannot be described', async () => {
    const [source] = await list_picked_directory({ 'Book/1.mp3': 'ten bytes.' })
    const on_progress = jest.fn()
    Object.assign(content_provider, { has_document_columns: false, copy_gate: wait_until(() => on_progress.mock.calls.length > 0) })
    await file_system.copy_source({ uri: source.uri, path: '1.mp3', on_progress })
    expect(on_progress).toHaveBeenCalledWith(5)
  })
}
