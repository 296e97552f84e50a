import assert from 'node:assert/strict'
import { readdir, symlink } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'

import { SPACE_MARGIN_BYTES } from '#app/importer/limits.js'
import { ServiceError } from '#app/services.js'
import { import_paths } from '#dev/node/import-paths.js'
import { build_audio, build_zip, write_inputs } from '#test/support/import-inputs.js'
import { import_inputs, open_library } from '#test/support/import-library.js'

const AUDIO = build_audio()

const build_list = (length, build_item) => Array.from({ length }, (_, index) => build_item(index))

test('each kind of unusable pick has its own message', async (test_context) => {
  const { error_rows } = await import_inputs(test_context, {
    'cut.zip': (await build_zip({ '1.mp3': AUDIO })).subarray(0, 5000),
    'documents/a.pdf': 'text',
    'locked.zip': await build_zip({ '1.mp3': AUDIO }, { password: 'secret', zipCrypto: true }),
    'store.aax': 'audio',
    'text.zip': await build_zip({ 'a.txt': 'text' })
  })
  assert.deepEqual(Object.fromEntries(error_rows.map(({ file_name, message }) => [file_name, message])), {
    'cut.zip': 'This file appears damaged or unsupported',
    documents: 'No audio tracks found',
    'locked.zip': 'This ZIP needs a password. Unzip it first, then import the folder.',
    'store.aax': 'This file is copy-protected and unsupported. Flyleaf plays only DRM-free files.',
    'text.zip': 'No audio tracks found'
  })
  assert.deepEqual((await import_inputs(test_context, { 'notes.txt': 'text' })).errors, [['notes.txt', 'no_audio']])
})

test('a ZIP entry with a wrong checksum fails its own book, and its row names it', async (test_context) => {
  const archive = await build_zip({ 'A/1.mp3': AUDIO, 'A/2.mp3': build_audio({ title: 'MARKER' }), 'A/3.mp3': AUDIO, 'B/1.mp3': AUDIO })
  archive[archive.indexOf('MARKER')] ^= 1
  const { outline, errors } = await import_inputs(test_context, { 'Z.zip': archive })
  assert.deepEqual({ outline, errors }, { outline: [['B', '1.mp3']], errors: [['2.mp3', 'corrupt_file']] })
})

test('a ZIP entry with a parent segment is never written', async (test_context) => {
  const archive = await build_zip({ 'XX/XX/XX/escape.mp3': AUDIO, 'XX\\XX\\XX\\escape.jpg': 'image', 'A/1.mp3': AUDIO })
  const unsafe_archive = Buffer.from(archive.toString('latin1').replace(/XX(?=[\\/])/g, '..'), 'latin1')
  const { outline, errors, library } = await import_inputs(test_context, { 'Z.zip': unsafe_archive })
  assert.deepEqual({ outline, errors }, { outline: [['A', '1.mp3']], errors: [['escape.mp3', 'corrupt_file']] })
  assert.deepEqual((await readdir(library.root_directory, { recursive: true })).filter((path) => path.includes('escape')), [])
})

test('an entry that is listed but never written fails its book', async (test_context) => {
  const library = await open_library(test_context, ({ archive_extractor }) => ({
    archive_extractor: { extract_entries: (params) => archive_extractor.extract_entries({ ...params, entry_names: ['1.mp3'] }) }
  }))
  const { errors } = await import_inputs(test_context, { 'Z.zip': await build_zip({ '1.mp3': AUDIO, '2.mp3': AUDIO }) }, library)
  assert.deepEqual(errors, [['2.mp3', 'corrupt_file']])
})

test('a book that does not fit is refused by its unpacked size before extraction, and a smaller one imports', async (test_context) => {
  const extract_entries = test_context.mock.fn()
  const library = await open_library(test_context, () => ({
    file_system: { get_free_bytes: async () => SPACE_MARGIN_BYTES + 1_000_000 },
    archive_extractor: { extract_entries }
  }))
  const files = { 'Large.zip': await build_zip({ '1.mp3': Buffer.alloc(4_000_000) }, { level: 1 }), 'Small.m4b': AUDIO }
  const { outline, errors, error_rows } = await import_inputs(test_context, files, library)
  assert.deepEqual({ outline, errors }, { outline: [['Small', 'Small.m4b']], errors: [['Large.zip', 'insufficient_space']] })
  assert.equal(error_rows[0].message, 'Not enough space. This needs 14 MB, and 11 MB is free.')
  assert.equal(extract_entries.mock.callCount(), 0)
})

test('a disk that fills during a copy gives the space error', async (test_context) => {
  const copy_source = () => Promise.reject(new ServiceError({ code: 'no_space', message: 'Injected failure' }))
  const library = await open_library(test_context, () => ({ file_system: { copy_source } }))
  assert.deepEqual((await import_inputs(test_context, { 'a.mp3': AUDIO }, library)).errors, [['a.mp3', 'insufficient_space']])
})

test('a track that is listed but cannot be copied fails its book, and a link cycle adds nothing', async (test_context) => {
  const paths = await write_inputs(test_context, { 'L/A/1.mp3': AUDIO, 'L/B/1.mp3': AUDIO })
  await symlink('missing.mp3', join(paths[0], 'A/2.mp3'))
  await symlink('..', join(paths[0], 'B/parent'))
  const { commits, error_rows } = await import_paths({ ...await open_library(test_context), paths })
  assert.deepEqual(commits.map(({ book }) => book.title), ['B'])
  assert.deepEqual(error_rows.map(({ file_name, directory, code }) => [file_name, directory, code]), [['2.mp3', ['L', 'A'], 'transfer_failed']])
})

test('16 directory levels import, and a 17th is refused', async (test_context) => {
  const { outline, errors, error_rows } = await import_inputs(test_context, {
    [`${'a/'.repeat(16)}1.mp3`]: AUDIO,
    [`${'b/'.repeat(17)}1.mp3`]: AUDIO,
    'c.zip': await build_zip({ [`${'d/'.repeat(17)}1.mp3`]: AUDIO })
  })
  assert.deepEqual({ outline, errors }, { outline: [['a', '1.mp3']], errors: [['b', 'limit_exceeded'], ['c.zip', 'limit_exceeded']] })
  assert.match(error_rows[0].message, /16 levels/)
})

const build_file = (index) => ({ uri: `file-${index}`, name: `${index}.mp3`, size_bytes: 1, is_directory: false, is_encrypted: false })

for (const [name, entry_count, message] of [['Pick.zip', 20_001, /20,000 files/], ['Pick', 200_001, /200,000 files/], ['Pick', 5001, /5,000 tracks/]]) {
  test(`${entry_count} entries in ${name} are refused before anything is copied`, async (test_context) => {
    const list_files = async () => build_list(entry_count, build_file)
    const transfer_files = test_context.mock.fn()
    const { importer } = await open_library(test_context, () => ({
      file_system: { list_source_directory: list_files, copy_source: transfer_files },
      archive_extractor: { list_entries: list_files, extract_entries: transfer_files }
    }))
    await importer.add_sources({ sources: [{ uri: 'pick', name, size_bytes: null, is_directory: name === 'Pick' }] })
    const [row, ...other_rows] = importer.get_state().error_rows
    assert.deepEqual([row.file_name, row.code, other_rows, transfer_files.mock.callCount()], [name, 'limit_exceeded', [], 0])
    assert.match(row.message, message)
  })
}
