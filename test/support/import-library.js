// A scratch library on Node for importer tests.

import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { join } from 'node:path'

import { TEMPORARY_DIRECTORY } from '#app/storage/paths.js'
import { create_node_services, import_paths, start_import_context } from '#dev/node/import-paths.js'

import { write_inputs } from './import-inputs.js'
import { create_scratch_directory } from './scratch-file-system.js'

/** `get_overrides(services)` returns functions that replace those of the named services. */
export const open_library = async (test_context, get_overrides = () => ({})) => {
  const root_directory = await create_scratch_directory(test_context)
  const services = create_node_services({ root_directory })
  const overrides = Object.entries(get_overrides(services)).map(([name, functions]) => [name, { ...services[name], ...functions }])
  return start_import_context({ ...services, ...Object.fromEntries(overrides), root_directory })
}

export const list_temporary_files = ({ root_directory }) => readdir(join(root_directory, TEMPORARY_DIRECTORY))

export const list_track_names = ({ storage }, book) => storage.tracks.get(book.id).map(({ fileName }) => fileName)

/** Imports `files` (see `write_inputs`). `outline` is `[title, ...track names]` per book; `errors` is `[file name, code]` per row. */
export const import_inputs = async (test_context, files, library) => {
  library ??= await open_library(test_context)
  const { commits, error_rows } = await import_paths({ ...library, paths: await write_inputs(test_context, files) })
  assert.deepEqual(await list_temporary_files(library), [])
  const books = commits.map(({ book }) => book)
  return {
    library,
    books,
    error_rows,
    outline: books.map((book) => [book.title, ...list_track_names(library, book)]),
    errors: error_rows.map(({ file_name, code }) => [file_name, code])
  }
}

export const wait_for_phase = ({ importer }, phase) => new Promise((resolve) => {
  if (importer.get_state().phase === phase) resolve()
  importer.subscribe((state) => { if (state.phase === phase) resolve() })
})
