// The real and the fake metadata reader behind the import pipeline.

import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { sort_by, sum_by } from '#app/common/collections.js'
import { create_node_services, describe_paths, import_paths, start_import_context } from '#dev/node/import-paths.js'
import { create_fake_metadata_reader, encode_fake_audio } from '#test/fakes/metadata-reader.js'
import { import_inputs, open_library } from '#test/support/import-library.js'
import { create_scratch_directory } from '#test/support/scratch-file-system.js'

const SAMPLES_DIRECTORY = fileURLToPath(new URL('../../dev/samples/books', import.meta.url))

test('the sample books are under 3 MB and import with their details, chapters and covers', async (test_context) => {
  const paths = (await readdir(SAMPLES_DIRECTORY)).map((name) => join(SAMPLES_DIRECTORY, name))
  assert.ok(sum_by(await describe_paths(paths), (source) => source.size_bytes) < 3_000_000)
  const { importer, storage } = await open_library(test_context)
  const { commits, error_rows } = await import_paths({ importer, paths })
  const books = sort_by(commits.map(({ book }) => book), (book) => book.title)
  assert.deepEqual(error_rows, [])
  const count_chapters = (book) => storage.chapters.get(book.id).length
  assert.deepEqual(books.map((book) => [book.title, book.author, book.series, book.seriesIndex, book.year, count_chapters(book)]), [
    ['Alice’s Adventures in Wonderland', 'Lewis Carroll', 'Alice', 1, 1865, 4],
    ['The Hound of the Baskervilles', 'Arthur Conan Doyle', 'Sherlock Holmes', 5, 1902, 6],
    ['Walden', 'Henry David Thoreau', null, null, 1854, 5]
  ])
  assert.ok(books.every((book) => book.coverPath && book.narrator && book.description))
})

test('the importer depends only on the metadata reader interface', async (test_context) => {
  const root_directory = await create_scratch_directory(test_context)
  const services = create_node_services({ root_directory })
  const library = await start_import_context({ ...services, root_directory, metadata_reader: create_fake_metadata_reader(services) })
  const { books, errors } = await import_inputs(test_context, {
    'long.m4b': encode_fake_audio({ format: 'mp4', duration_ms: 360_000_000, tags: { album: 'A Hundred Hours' } }),
    'protected.m4b': encode_fake_audio({ error_code: 'drm_protected' })
  }, library)
  assert.deepEqual(books.map(({ title, durationMs }) => [title, durationMs]), [['A Hundred Hours', 360_000_000]])
  assert.deepEqual(errors, [['protected.m4b', 'drm_protected']])
})
