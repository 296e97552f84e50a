// Completes or rolls back a commit. The Book record decides: it is written last, so a book with audio is complete.

import { relink_history } from '#app/library/patch-history.js'
import { get_audio_directory, get_cover_directory } from '#app/storage/paths.js'

const roll_back_new_book = async ({ storage, file_system, book_id }) => {
  storage.tracks.remove(book_id)
  storage.chapters.remove(book_id)
  await file_system.remove_path({ path: get_cover_directory(book_id) })
  await file_system.remove_path({ path: get_audio_directory(book_id) })
}

const roll_back_attachment = async ({ storage, file_system, book }) => {
  const previous_records = storage.pending_imports.get(book.id)?.previousRecords
  if (previous_records) {
    storage.tracks.set(book.id, previous_records.tracks)
    storage.chapters.set(book.id, previous_records.chapters)
  }
  if (book.coverPath === null) await file_system.remove_path({ path: get_cover_directory(book.id) })
  await file_system.remove_path({ path: get_audio_directory(book.id) })
}

/** Resolves the pending import of `book_id`. It is idempotent, and leaves the files of a book whose record is corrupt. */
export const resolve_pending_import = async ({ storage, file_system, book_id }) => {
  const book = storage.books.get(book_id)
  if (!storage.books.has(book_id)) await roll_back_new_book({ storage, file_system, book_id })
  else if (book?.hasAudio === false) await roll_back_attachment({ storage, file_system, book })
  else if (book !== null) relink_history({ storage, book })
  storage.pending_imports.remove(book_id)
}

/** Runs at start-up. */
export const recover_imports = async ({ storage, file_system }) => {
  for (const book_id of storage.pending_imports.list_ids()) await resolve_pending_import({ storage, file_system, book_id })
}
