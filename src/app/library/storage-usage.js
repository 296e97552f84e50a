import { sum_by } from '#app/common/collections.js'

/** Returns the `audio_books` that have audio on this device, and their `total_bytes`. */
export const summarize_storage = (books) => {
  const audio_books = books.filter((book) => book.hasAudio)
  return { audio_books, total_bytes: sum_by(audio_books, (book) => book.sizeBytes) }
}
