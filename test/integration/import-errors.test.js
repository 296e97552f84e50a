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

test('each kind of invalid source has its own message', async (test_context) => {
  const { error_rows } = await import_inputs(test_context, {
    'truncated.zip': (await build_zip({ '1.mp3': AUDIO })).subarray(0, 2000),
    'documents/a.pdf': 'text',
    'encrypted.zip': await build_zip({ '1.mp3': AUDIO }, { password: 'secret', zipCrypto: true }),
    'store.aax': 'audio',
    'text.zip': await build_zip({ 'a.txt': 'text' })
  })
  assert.deepEqual(Object.fromEntries(error_rows.map(({ file_name, message }) => [file_name, message])), {
    'truncated.zip': 'This file appears damaged or unsupported',
    documents: 'No audio tracks found',
    'encrypted.zip': 'This ZIP needs a password. Unzip it first, then import the folder.',
    'store.aax': 'This file is copy-protected and unsupported. Flyleaf plays only DRM-free files.',
    'text.zip': 'No audio tracks found'
  })
  assert.deepEqual((await import_inputs(test_context, { 'notes.txt': 'text' })).errors, [['notes.txt', 'no_audio']])
})

test('a protected file in a directory or a ZIP is reported, and the audio beside it imports', async (test_context) => {
  const files = { 'A/a.AAX': 'audio', 'B/b.aaxc': 'audio', 'B/b.m4b': AUDIO, 'C.zip': await build_zip({ 'c.m4p': 'audio' }) }
  const { outline, errors } = await import_inputs(test_context, files)
  assert.deepEqual(outline, [['B', 'b.m4b']])
  assert.deepEqual(errors, [['a.AAX', 'drm_protected'], ['b.aaxc', 'drm_protected'], ['c.m4p', 'drm_protected']])
})

test('an uncompressed ZIP with an audio extension is not imported as one track', async (test_context) => {
  const { outline, errors } = await import_inputs(test_context, { 'Z.mp3': await build_zip({ '1.mp3': AUDIO, '2.mp3': AUDIO }) })
  assert.deepEqual({ outline, errors }, { outline: [], errors: [['Z.mp3', 'corrupt_file']] })
})

test('a ZIP entry whose name is too long for the file system is named in the error row', async (test_context) => {
  const name = `${'я'.repeat(300)}.mp3`
  const { errors } = await import_inputs(test_context, { 'Z.zip': await build_zip({ '1.mp3': AUDIO, [name]: AUDIO }) })
  assert.deepEqual(errors, [[name, 'corrupt_file']])
})

// Offsets in a ZIP's local file header; the same fields are 2 bytes later in its central directory header.
for (const [field_name, offset] of [['checksum', 14], ['uncompressed size', 22]]) {
  test(`a deflated ZIP entry with a wrong ${field_name} is corrupt_file`, async (test_context) => {
    const archive = await build_zip({ '1.mp3': build_audio({ duration_ms: 9_000_000 }) }, { level: 1, dataDescriptor: false })
    for (const field_offset of [offset, archive.lastIndexOf('PK\x01\x02') + offset + 2]) archive.writeUInt32LE(3000, field_offset)
    assert.deepEqual((await import_inputs(test_context, { 'Z.zip': archive })).errors, [['1.mp3', 'corrupt_file']])
  })
}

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

test('a ZIP that exceeds the free space is rejected before extraction, and a smaller book imports', async (test_context) => {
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
  const errors = error_rows.map(({ file_name, directory, code }) => [file_name, directory, code])
  assert.deepEqual(errors, [['2.mp3', ['L', 'A'], 'transfer_failed']])
})

test('16 directory levels import, and a 17th is rejected', async (test_context) => {
  const { outline, errors, error_rows } = await import_inputs(test_context, {
    [`${'a/'.repeat(16)}1.mp3`]: AUDIO,
    [`${'b/'.repeat(17)}1.mp3`]: AUDIO,
    'c.zip': await build_zip({ [`${'d/'.repeat(17)}1.mp3`]: AUDIO })
  })
  assert.deepEqual({ outline, errors }, { outline: [['a', '1.mp3']], errors: [['b', 'limit_exceeded'], ['c.zip', 'limit_exceeded']] })
  assert.match(error_rows[0].message, /16 levels/)
})

const build_file = (index) => ({ uri: `file-${index}`, name: `${index}.mp3`, size_bytes: 1, is_directory: false, is_encrypted: false })

const LIMIT_CASES = [['Source.zip', 20_001, /20,000 files/], ['Source', 200_001, /200,000 files/], ['Source', 5001, /5,000 tracks/]]

for (const [name, entry_count, message] of LIMIT_CASES) {
  test(`${entry_count} entries in ${name} are rejected before anything is copied`, async (test_context) => {
    const list_files = async () => Array.from({ length: entry_count }, (_value, index) => build_file(index))
    const transfer_files = test_context.mock.fn()
    const { importer } = await open_library(test_context, () => ({
      file_system: { list_source_directory: list_files, copy_source: transfer_files },
      archive_extractor: { list_entries: list_files, extract_entries: transfer_files }
    }))
    await importer.add_sources({ sources: [{ uri: 'source', name, size_bytes: null, is_directory: name === 'Source' }] })
    const [row, ...other_rows] = importer.get_state().error_rows
    assert.deepEqual([row.file_name, row.code, other_rows, transfer_files.mock.callCount()], [name, 'limit_exceeded', [], 0])
    assert.match(row.message, message)
  })
}
