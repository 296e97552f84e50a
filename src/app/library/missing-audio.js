// Detects books whose audio is missing, because a phone backup restores records but not audio.

import { BOOKS_DIRECTORY } from '#app/storage/paths.js'

/** Sets `hasAudio` to false on each book whose audio directory is absent. Safe to run while the app is in use. */
export const detect_missing_audio = async ({ storage, file_system, playback }) => {
  // Read before the listing, so that a book whose import commits meanwhile is not a candidate.
  const books = storage.books.list_records().filter((book) => book.hasAudio)
  const directory_names = new Set((await file_system.list_directory({ path: BOOKS_DIRECTORY })).map((entry) => entry.name))
  for (const { id: book_id } of books.filter((book) => !directory_names.has(book.id))) {
    await playback.unload_book({ book_id })
    if (storage.books.get(book_id) !== null) storage.books.patch(book_id, { hasAudio: false })
  }
}
