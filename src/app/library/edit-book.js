import { compute_sync_key } from '#app/sync/sync-key.js'

import { patch_history } from './patch-history.js'
import { require_book } from './require-book.js'

/** Stores `details`, the output of the book details schema. `detectedSyncKey` stays, so other devices still match the book. */
export const save_book_details = ({ storage, book_id, details }) => {
  const { durationMs } = require_book({ storage, book_id })
  const syncKey = compute_sync_key({ title: details.title, author: details.author, duration_ms: durationMs })
  patch_history({ storage, book: storage.books.patch(book_id, { ...details, syncKey }) })
}
