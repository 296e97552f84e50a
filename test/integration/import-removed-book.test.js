// A book that is removed and imported again is one book in the journal.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { format_goodreads_csv } from '#app/journal/export-csv.js'
import { get_average_rating } from '#app/journal/statistics.js'
import { save_book_details } from '#app/library/edit-book.js'
import { rate_book } from '#app/library/rate-book.js'
import { remove_books } from '#app/library/remove-books.js'
import { stage_paths, start_import_context } from '#dev/node/import-paths.js'
import { inject_fault } from '#test/support/import-faults.js'
import { build_audio, write_inputs } from '#test/support/import-inputs.js'
import { import_inputs } from '#test/support/import-library.js'

const FILES = { 'Detected.mp3': build_audio() }

const remove_rated_book = async (test_context, removal_overrides) => {
  const { library, books: [{ id: book_id }] } = await import_inputs(test_context, FILES)
  save_book_details({ ...library, book_id, details: { title: 'Corrected', author: 'Somebody' } })
  rate_book({ ...library, book_id, stars: 2, review: null })
  const playback = { unload_book: () => {} }
  const error = await remove_books({ ...library, playback, book_ids: [book_id], ...removal_overrides }).catch((error) => error)
  return { library, book_id, error }
}

test('re-importing a removed book restores its id, edited title and ratings', async (test_context) => {
  const { library, book_id } = await remove_rated_book(test_context)
  const { storage } = library
  const { books: [book] } = await import_inputs(test_context, FILES, library)
  rate_book({ ...library, book_id: book.id, stars: 5, review: null })

  assert.deepEqual([book.id, book.title, book.author, book.status], [book_id, 'Corrected', 'Somebody', 'notStarted'])
  assert.deepEqual(storage.ratings.get(book_id).map(({ bookId, removed }) => [bookId, removed]), Array(2).fill([book_id, false]))
  assert.equal(get_average_rating(storage.ratings.list_records()), 5)
  assert.equal(format_goodreads_csv(library).trim().split('\r\n').length, 2)
  assert.deepEqual(storage.removed_books.list_ids(), [])
})

test('the audio that a failed deletion left is replaced', async (test_context) => {
  const { library, error } = await remove_rated_book(test_context, { file_system: { remove_path: () => Promise.reject(new Error('EIO')) } })
  assert.equal(error.code, 'deletion_failed')
  assert.deepEqual((await import_inputs(test_context, FILES, library)).outline, [['Corrected', 'Detected.mp3']])
})

test('after a kill at any commit operation, a rating is marked removed only if its book is absent', async (test_context) => {
  for (let operation_index = 0, is_complete = false; !is_complete; operation_index += 1) {
    const { library, book_id } = await remove_rated_book(test_context)
    const fault = inject_fault({ services: library, mode: 'kill', operation_index })
    const { importer } = await start_import_context(fault.services)
    await stage_paths({ importer, paths: await write_inputs(test_context, FILES) })
    is_complete = await fault.run_task(importer.confirm_import) !== undefined

    const { storage } = await start_import_context(library)
    const is_absent = !storage.books.has(book_id)
    const removal_flags = [storage.ratings.get(book_id)[0].removed, storage.removed_books.has(book_id)]
    assert.deepEqual(removal_flags, [is_absent, is_absent], `operation ${operation_index}`)
  }
})
