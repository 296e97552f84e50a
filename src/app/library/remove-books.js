// Removing books, or only their audio. A marker is written first and every later
// step is idempotent, so start-up completes whatever a kill interrupted.

import { get_timestamp } from '#app/common/clock.js'
import { UserError } from '#app/common/user-error.js'
import { get_audio_directory, get_cover_directory } from '#app/storage/paths.js'
import { TABLE_DEFINITIONS } from '#app/storage/tables.js'

import { patch_history } from './patch-history.js'
import { require_book } from './require-book.js'

const PER_BOOK_TABLE_NAMES = Object.keys(TABLE_DEFINITIONS).filter((name) => TABLE_DEFINITIONS[name].is_removed_with_book)

const remove_records = ({ storage, clock, book_id }) => {
  const book = storage.books.get(book_id)
  if (book !== null) {
    patch_history({ storage, book, fields: { bookId: null, removed: true } })
    storage.removed_books.set(book_id, { ...book, removedAt: get_timestamp(clock) })
  }
  // The Book record goes first, so that no listener sees a book that lacks its other records.
  storage.books.remove(book_id)
  for (const name of PER_BOOK_TABLE_NAMES) storage[name].remove(book_id)
  storage.pending_removals.set(book_id, { step: 'files' })
}

// The current records decide, because a restore or an import can bring the book back while its marker remains.
const list_unused_directories = ({ storage, book_id }) => {
  if (!storage.books.has(book_id)) return [get_audio_directory(book_id), get_cover_directory(book_id)]
  return storage.books.get(book_id)?.hasAudio === false ? [get_audio_directory(book_id)] : []
}

const delete_unused_files = async ({ storage, file_system, book_ids }) => {
  const completed_ids = []
  let cause = null
  for (const book_id of book_ids) {
    try {
      for (const path of list_unused_directories({ storage, book_id })) await file_system.remove_path({ path })
      completed_ids.push(book_id)
    } catch (error) {
      cause = error
    }
  }
  for (const book_id of completed_ids) storage.pending_removals.remove(book_id)
  if (cause === null) return
  const message = 'Some files could not be deleted. Flyleaf will try again when it next opens.'
  throw new UserError({ code: 'deletion_failed', message, cause })
}

/** Full storage refuses `write_markers`, and a removal is how the listener frees it. In that case the audio is deleted first. */
const begin_removal = async ({ file_system, book_ids, write_markers }) => {
  try {
    write_markers()
  } catch (error) {
    if (error.code !== 'storage_write_failed') throw error
    for (const book_id of book_ids) await file_system.remove_path({ path: get_audio_directory(book_id) })
    write_markers()
  }
}

/** Completes every removal that has a marker. Runs at start-up. */
export const complete_removals = async ({ storage, file_system, clock }) => {
  const book_ids = storage.pending_removals.list_ids()
  for (const book_id of book_ids) {
    if (storage.pending_removals.get(book_id)?.step === 'records') remove_records({ storage, clock, book_id })
  }
  await delete_unused_files({ storage, file_system, book_ids })
}

/** Deletes the files and records of `book_ids`. Their ratings, completions and listening sessions stay. */
export const remove_books = async ({ storage, file_system, clock, playback, book_ids }) => {
  for (const book_id of book_ids) await playback.unload_book({ book_id })
  const write_markers = () => book_ids.forEach((book_id) => storage.pending_removals.set(book_id, { step: 'records' }))
  await begin_removal({ file_system, book_ids, write_markers })
  await complete_removals({ storage, file_system, clock })
}

/** Deletes the audio of `book_id`. Its Track records stay, so that a later import attaches audio in the same order. */
export const delete_book_audio = async ({ storage, file_system, playback, book_id }) => {
  await playback.unload_book({ book_id })
  require_book({ storage, book_id })
  const write_markers = () => {
    storage.pending_removals.set(book_id, { step: 'files' })
    storage.books.patch(book_id, { hasAudio: false })
  }
  await begin_removal({ file_system, book_ids: [book_id], write_markers })
  await delete_unused_files({ storage, file_system, book_ids: [book_id] })
}
