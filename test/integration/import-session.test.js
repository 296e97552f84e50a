import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'

import { create_emitter } from '#app/common/emitter.js'
import { INCOMING_DEBOUNCE_MS, subscribe_incoming_imports } from '#app/importer/incoming-files.js'
import { get_audio_directory } from '#app/storage/paths.js'
import { compute_sync_key } from '#app/sync/sync-key.js'
import { describe_paths, stage_paths } from '#dev/node/import-paths.js'
import { create_fake_metadata_reader, encode_fake_audio } from '#test/fakes/metadata-reader.js'
import { build_audio, build_image, build_zip, write_inputs } from '#test/support/import-inputs.js'
import { import_inputs, list_temporary_files, open_library, wait_for_phase } from '#test/support/import-library.js'

const AUDIO = build_audio()
const TWO_BOOKS = { 'Library/A/1.mp3': AUDIO, 'Library/A/2.mp3': AUDIO, 'Library/B/1.mp3': AUDIO }

const create_sources = async (test_context, files) => describe_paths(await write_inputs(test_context, files))

const list_titles = (books) => books.map(({ title }) => title)

test('several books in a directory or ZIP are listed with sizes before anything is copied', async (test_context) => {
  for (const files of [TWO_BOOKS, { 'Z.zip': await build_zip(TWO_BOOKS) }]) {
    const library = await open_library(test_context)
    const { importer } = library
    const import_promise = importer.add_sources({ sources: await create_sources(test_context, files) })
    await wait_for_phase(library, 'choosing')
    const rows = importer.get_state().checklist.candidates.map(({ title, size_bytes }) => [title, size_bytes])
    assert.deepEqual(rows, [['A', 2 * AUDIO.length], ['B', AUDIO.length]])
    assert.deepEqual(await list_temporary_files(library), [])
    importer.choose_books({ indexes: [1] })
    await import_promise
    assert.deepEqual(list_titles(importer.get_state().drafts), ['B'])
  }
})

for (const phase of ['scanning', 'choosing', 'copying', 'review', 'saving']) {
  test(`cancelling while ${phase} leaves nothing, releases the sources and allows another import`, async (test_context) => {
    const release_sources = test_context.mock.fn(async () => {})
    const library = await open_library(test_context, () => ({ document_picker: { release_sources } }))
    const { importer, storage } = library
    if (phase !== 'choosing') wait_for_phase(library, 'choosing').then(() => importer.choose_books({ indexes: [0, 1] }))
    const cancel_promise = wait_for_phase(library, phase).then(importer.cancel_import)
    await importer.add_sources({ sources: await create_sources(test_context, TWO_BOOKS) })
    await importer.confirm_import()
    await cancel_promise
    assert.deepEqual([importer.get_state().phase, storage.books.list_ids(), await list_temporary_files(library)], ['idle', [], []])
    assert.equal(release_sources.mock.callCount(), 1)
    assert.deepEqual((await import_inputs(test_context, { 'Next.mp3': AUDIO }, library)).outline, [['Next', 'Next.mp3']])
  })
}

test('sources that arrive during a copy, a review or a commit are all kept, also without sizes', async (test_context) => {
  const { importer, storage } = await open_library(test_context)
  const sources = await create_sources(test_context, Object.fromEntries([...'ABCD'].map((title) => [`${title}.m4b`, AUDIO])))
  const add_source = (index) => importer.add_sources({ sources: [{ ...sources[index], size_bytes: null }] })
  await Promise.all([add_source(0), add_source(1)])
  importer.edit_book({ draft_id: importer.get_state().drafts[0].id, title: 'Edited' })
  await add_source(2)
  await Promise.all([importer.confirm_import(), importer.confirm_import(), add_source(3)])
  assert.deepEqual(list_titles(storage.books.list_records()), ['Edited', 'B', 'C'])
  assert.equal(storage.books.list_records()[0].sizeBytes, AUDIO.length)
  assert.deepEqual([importer.get_state().phase, list_titles(importer.get_state().drafts)], ['review', ['D']])
})

test('a book keeps its detected sync key, by which a second import starts excluded', async (test_context) => {
  const { importer } = await open_library(test_context)
  const paths = await write_inputs(test_context, { 'Detected.mp3': AUDIO })
  const { drafts: [draft] } = await stage_paths({ importer, paths })
  assert.deepEqual((await stage_paths({ importer, paths })).drafts.map(({ is_included }) => is_included), [true, false])
  importer.edit_book({ draft_id: draft.id, title: ' Edited ' })
  const { commits: [{ book }] } = await importer.confirm_import()
  const get_key = (title) => compute_sync_key({ title, author: '', duration_ms: 3000 })
  assert.deepEqual([book.title, book.syncKey, book.detectedSyncKey], ['Edited', get_key('Edited'), get_key('Detected')])
  assert.equal((await stage_paths({ importer, paths })).drafts[0].is_included, false)
})

test('audio attaches to a book without it in the stored order, keeping its details and adding a cover', async (test_context) => {
  const library = await open_library(test_context)
  const { importer, storage, file_system, root_directory } = library
  const files = { 'Book/1.mp3': AUDIO, 'Book/2.mp3': build_audio({ duration_ms: 6000 }) }
  const { drafts: [draft] } = await stage_paths({ importer, paths: await write_inputs(test_context, files) })
  importer.edit_book({ draft_id: draft.id, title: 'Edited', tracks: draft.tracks.toReversed() })
  const { commits: [{ book }] } = await importer.confirm_import()
  const chapters = storage.chapters.get(book.id)
  await file_system.remove_path({ path: get_audio_directory(book.id) })
  storage.tracks.update(book.id, (tracks) => tracks.map((track) => ({ ...track, filePath: null })))
  storage.books.patch(book.id, { hasAudio: false, status: 'inProgress' })

  const files_with_cover = { ...files, 'Book/cover.jpg': await build_image(10) }
  const { books: [attached_book], outline } = await import_inputs(test_context, files_with_cover, library)
  assert.deepEqual(outline, [['Edited', '2.mp3', '1.mp3']])
  assert.deepEqual({ ...attached_book, coverPath: null }, { ...book, status: 'inProgress' })
  assert.deepEqual(storage.chapters.get(book.id), chapters)
  assert.deepEqual(await readFile(join(root_directory, storage.tracks.get(book.id)[0].filePath)), files['Book/2.mp3'])
  assert.equal(await file_system.has_path({ path: attached_book.coverPath }), true)

  storage.books.patch(book.id, { hasAudio: false })
  const joined_result = await import_inputs(test_context, { 'Book.m4b': build_audio({ duration_ms: 9600 }) }, library)
  assert.deepEqual(joined_result.outline, [['Edited', 'Book.m4b']])
  assert.deepEqual([joined_result.books[0].durationMs, storage.books.list_ids()], [9600, [book.id]])
})

test('untagged files attach to their book also when they are picked without their directory', async (test_context) => {
  const { library, books: [book] } = await import_inputs(test_context, { 'Stories/Tape 1.mp3': AUDIO, 'Stories/Tape 2.mp3': AUDIO })
  library.storage.books.patch(book.id, { hasAudio: false })
  const { books: [other_book] } = await import_inputs(test_context, { 'Side 1.mp3': AUDIO, 'Side 2.mp3': AUDIO }, library)
  assert.notEqual(other_book.id, book.id)
  assert.deepEqual((await import_inputs(test_context, { 'Tape 1.mp3': AUDIO, 'Tape 2.mp3': AUDIO }, library)).books, [book])
})

test('files that arrive as separate events form one selection', async (test_context) => {
  const library = await open_library(test_context)
  const sources = await create_sources(test_context, { '1.mp3': AUDIO, '2.mp3': AUDIO })
  const { subscribe, emit } = create_emitter()
  test_context.mock.timers.enable({ apis: ['setTimeout'] })
  subscribe_incoming_imports({ ...library, url_handler: { subscribe_incoming_files: subscribe }, on_error: assert.ifError })
  for (const source of sources) {
    emit([source])
    test_context.mock.timers.tick(INCOMING_DEBOUNCE_MS - 1)
  }
  test_context.mock.timers.tick(1)
  await wait_for_phase(library, 'review')
  assert.deepEqual(library.importer.get_state().drafts.map(({ tracks }) => tracks.length), [2])
})

test('a track path is ASCII with the detected extension, and a protected part fails its book', async (test_context) => {
  const library = await open_library(test_context, (services) => ({ metadata_reader: create_fake_metadata_reader(services) }))
  const { books: [book, ...other_books], errors } = await import_inputs(test_context, {
    'A/1 é.M4B': encode_fake_audio({ format: 'mp4' }),
    'A/2 #%.aac': encode_fake_audio({ format: 'mp4' }),
    'A/3.m4b': encode_fake_audio({ format: 'aac', is_duration_estimated: true }),
    'B/1.m4b': encode_fake_audio({ format: 'mp4' }),
    'B/2.m4b': encode_fake_audio({ error_code: 'drm_protected' })
  }, library)
  const tracks = library.storage.tracks.get(book.id)
  assert.deepEqual(tracks.map(({ filePath }) => filePath), ['0001.m4b', '0002.m4a', '0003.aac'].map((name) => `books/${book.id}/${name}`))
  assert.deepEqual(tracks.map(({ isDurationEstimated }) => isDurationEstimated), [false, false, true])
  assert.deepEqual([other_books, errors], [[], [['2.m4b', 'drm_protected']]])
})

test('small files are copied concurrently and keep their order, and a large file is copied alone', async (test_context) => {
  const active_counts = []
  let active_count = 0
  const library = await open_library(test_context, ({ file_system }) => {
    const copy_source = (params) => {
      active_counts.push(active_count += 1)
      return file_system.copy_source(params).finally(() => { active_count -= 1 })
    }
    return { file_system: { copy_source } }
  })
  const names = Array.from({ length: 12 }, (_value, index) => `${index}.mp3`)
  const files = { ...Object.fromEntries(names.map((name) => [`A/${name}`, AUDIO])), 'A/10.mp3': build_audio({ duration_ms: 5_000_000 }) }
  assert.deepEqual((await import_inputs(test_context, files, library)).outline, [['A', ...names]])
  assert.deepEqual(active_counts, [1, 2, 3, 4, 5, 6, 7, 8, 1, 2, 1, 1])
})
