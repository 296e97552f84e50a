// Fails an import at every file and storage operation in turn, as an error and as a kill of the process.

import assert from 'node:assert/strict'
import { cpSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { test } from 'node:test'

import { get_audio_directory, get_thumbnail_path } from '#app/storage/paths.js'
import { create_node_services, import_paths, stage_paths, start_import_context } from '#dev/node/import-paths.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'
import { inject_fault } from '#test/support/import-faults.js'
import { build_audio, build_image, build_zip, write_inputs } from '#test/support/import-inputs.js'
import { import_inputs, list_temporary_files } from '#test/support/import-library.js'
import { create_scratch_directory } from '#test/support/scratch-file-system.js'

const IMAGE = await build_image(10)
const FREED_FILES = { 'Freed/1.mp3': build_audio({ title: 'One' }), 'Freed/2.mp3': build_audio({ title: 'Two' }) }
const PICKED_FILES = {
  ...FREED_FILES,
  'Freed/cover.jpg': IMAGE,
  'Single.m4b': build_audio({ cover: IMAGE }),
  'Zipped.zip': await build_zip({ '1.mp3': build_audio({ title: 'First' }), '2.mp3': build_audio({ title: 'Second' }), 'art.jpg': IMAGE })
}

const read_tree = (directory) => Object.fromEntries(readdirSync(directory, { recursive: true })
  .filter((path) => statSync(join(directory, path)).isFile())
  .map((path) => [path, readFileSync(join(directory, path), 'base64')]))

/** Returns the content of each book by title, and asserts that no file or record belongs to anything else. */
const read_books = ({ storage, root_directory }) => {
  const files = read_tree(root_directory)
  const take_file = (path) => {
    const content = files[path]
    delete files[path]
    return content
  }
  const books = Object.fromEntries(storage.books.list_records().map(({ id, title, hasAudio, durationMs, coverPath }) => [title, {
    hasAudio,
    durationMs,
    cover: coverPath && [take_file(coverPath), take_file(get_thumbnail_path(coverPath))],
    tracks: storage.tracks.get(id).map(({ fileName, filePath }) => [fileName, filePath && take_file(filePath)]),
    chapters: storage.chapters.get(id).map(({ title, startMs }) => [title, startMs])
  }]))
  const directory_names = ['books', 'covers'].flatMap((name) => readdirSync(join(root_directory, name)))
  const orphan_ids = [...storage.tracks.list_ids(), ...storage.chapters.list_ids(), ...directory_names]
    .filter((id) => !storage.books.has(id))
  assert.deepEqual([Object.keys(files), orphan_ids], [[], []])
  return books
}

/** Returns a function that opens a copy of a library with one complete book and one whose audio was freed. */
const prepare_library = async (test_context) => {
  const { library, books: [freed_book] } = await import_inputs(test_context, { ...FREED_FILES, 'Other.m4b': build_audio({ cover: IMAGE }) })
  await library.file_system.remove_path({ path: get_audio_directory(freed_book.id) })
  library.storage.tracks.update(freed_book.id, (tracks) => tracks.map((track) => ({ ...track, filePath: null })))
  library.storage.books.patch(freed_book.id, { hasAudio: false })
  const root_directory = join(await create_scratch_directory(test_context), 'copy')

  return () => {
    rmSync(root_directory, { recursive: true, force: true })
    cpSync(library.root_directory, root_directory, { recursive: true })
    const services = create_node_services({ root_directory })
    return {
      ...services,
      root_directory,
      key_value_store: create_memory_key_value_store(structuredClone(library.key_value_store.items_by_instance)),
      image_resizer: { resize_image: async ({ bytes }) => [bytes, bytes] },
      // As on Android, where the archive is copied first.
      archive_extractor: { ...services.archive_extractor, can_read_source: async () => false }
    }
  }
}

for (const mode of ['error', 'kill']) {
  test(`each book is complete or absent after the fault "${mode}" at any operation`, async (test_context) => {
    const copy_library = await prepare_library(test_context)
    const paths = await write_inputs(test_context, PICKED_FILES)
    const originals = read_tree(dirname(paths[0]))
    const initial_books = read_books(await start_import_context(copy_library()))

    const run_import = async (operation_index) => {
      const services = copy_library()
      const fault = inject_fault({ services, mode, operation_index })
      const context = await start_import_context(fault.services)
      const result = await fault.run_task(() => import_paths({ ...context, paths }))
      const final_context = mode === 'kill' ? await start_import_context(services) : context
      assert.deepEqual(await list_temporary_files(final_context), [])
      if (mode === 'kill') assert.deepEqual(final_context.storage.pending_imports.list_ids(), [])
      return { books: read_books(final_context), error_rows: result?.error_rows, operation_names: fault.operation_names }
    }

    const { books: complete_books, operation_names } = await run_import(Infinity)
    assert.deepEqual(Object.keys(complete_books).sort(), ['Freed', 'Other', 'Single', 'Zipped'])
    assert.ok(Object.values(complete_books).every(({ hasAudio, cover }) => hasAudio && cover !== null))
    test_context.diagnostic(`${operation_names.length} operations`)

    for (const [operation_index, operation_name] of operation_names.entries()) {
      const { books, error_rows } = await run_import(operation_index)
      const message = `${mode} at operation ${operation_index}, ${operation_name}`
      const failed_titles = Object.keys(complete_books).filter((title) => !books[title]?.hasAudio)
      for (const title of Object.keys(complete_books)) {
        assert.deepEqual(books[title], (failed_titles.includes(title) ? initial_books : complete_books)[title], message)
      }
      if (mode === 'error') assert.equal(error_rows.length > 0, failed_titles.length > 0, message)
      if (mode === 'error' && operation_name !== 'get_free_bytes') assert.ok(failed_titles.length <= 1, message)
    }
    assert.deepEqual(read_tree(dirname(paths[0])), originals)
  })
}

test('a commit that fails at any operation keeps its edited draft, and a retry adds the complete book', async (test_context) => {
  const copy_library = await prepare_library(test_context)
  const paths = await write_inputs(test_context, PICKED_FILES)

  const run_import = async (operation_index) => {
    const fault = inject_fault({ services: copy_library(), mode: 'error', operation_index })
    const context = await start_import_context(fault.services)
    const { importer } = context
    const { id, tracks } = (await stage_paths({ importer, paths })).drafts.at(-1)
    importer.edit_book({ draft_id: id, title: 'Edited', tracks: tracks.toReversed() })
    await fault.run_task(importer.confirm_import)
    await importer.confirm_import()
    assert.deepEqual([importer.get_state().phase, await list_temporary_files(context)], ['idle', []])
    return { books: read_books(context), operation_names: fault.operation_names }
  }

  const { books: expected_books, operation_names } = await run_import(Infinity)
  assert.deepEqual(expected_books.Edited.tracks.map(([file_name]) => file_name), ['2.mp3', '1.mp3'])
  for (const [operation_index, operation_name] of operation_names.entries()) {
    assert.deepEqual((await run_import(operation_index)).books, expected_books, `operation ${operation_index}, ${operation_name}`)
  }
})
