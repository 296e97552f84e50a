// The JSON export: its schema, and the document for the stored library. See docs/data-formats.md.

import { z } from 'zod'

import { get_timestamp } from '#app/common/clock.js'
import { sort_by } from '#app/common/collections.js'
import { timestamp_schema } from '#app/storage/schemas/fields.js'
import { bookmark_schema, completion_schema, quote_schema, rating_schema, session_schema } from '#app/storage/schemas/journal.js'
import { book_schema, chapter_schema, removed_book_schema, track_schema } from '#app/storage/schemas/library.js'
import { position_schema } from '#app/storage/schemas/playback.js'

export const EXPORT_FORMAT = 'flyleaf-library'
export const EXPORT_SCHEMA_VERSION = 1

/** Stored records, without the fields that describe this device. */
export const export_schema = z.object({
  format: z.literal(EXPORT_FORMAT),
  schemaVersion: z.literal(EXPORT_SCHEMA_VERSION),
  exportedAt: timestamp_schema,
  books: z.array(book_schema.omit({ coverPath: true, hasAudio: true })),
  tracks: z.array(track_schema.omit({ filePath: true })),
  chapters: z.array(chapter_schema),
  positions: z.array(position_schema.pick({ bookId: true, positionMs: true, updatedAt: true })),
  bookmarks: z.array(bookmark_schema),
  quotes: z.array(quote_schema),
  ratings: z.array(rating_schema),
  completions: z.array(completion_schema),
  sessions: z.array(session_schema),
  removedBooks: z.array(removed_book_schema)
})

/** Returns the document, in an order that does not depend on the order of storage keys. */
export const build_library_export = ({ storage, clock }) => {
  const books = sort_by(storage.books.list_records(), (book) => book.createdAt + book.id)
  const list_book_records = (table) => books.flatMap((book) => table.get(book.id) ?? [])
  const list_all_records = (table) => table.list_ids().sort().flatMap((id) => table.get(id) ?? [])
  const records = {
    books,
    tracks: list_book_records(storage.tracks),
    chapters: list_book_records(storage.chapters),
    positions: list_book_records(storage.positions),
    bookmarks: list_book_records(storage.bookmarks),
    quotes: list_book_records(storage.quotes),
    ratings: list_all_records(storage.ratings),
    completions: list_all_records(storage.completions),
    sessions: list_all_records(storage.sessions),
    removedBooks: list_all_records(storage.removed_books)
  }
  // Parsing drops every field that the schema omits.
  return export_schema.parse({ format: EXPORT_FORMAT, schemaVersion: EXPORT_SCHEMA_VERSION, exportedAt: get_timestamp(clock), ...records })
}
