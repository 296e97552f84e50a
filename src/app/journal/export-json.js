// The JSON export: its schema, and the document for the stored library. See docs/data-formats.md.

import { parseISO } from 'date-fns/parseISO'
import { z } from 'zod'

import { get_timestamp } from '#app/common/clock.js'
import { timestamp_schema } from '#app/storage/schemas/fields.js'
import { bookmark_schema, completion_schema, quote_schema, rating_schema, session_schema } from '#app/storage/schemas/journal.js'
import { book_schema, chapter_schema, removed_book_schema, track_schema } from '#app/storage/schemas/library.js'
import { position_schema } from '#app/storage/schemas/playback.js'

import { list_books_by_creation } from './journal-books.js'
import { list_sessions } from './session-log.js'

export const EXPORT_FORMAT = 'flyleaf-library'
export const EXPORT_SCHEMA_VERSION = 1

/** Tools that save JSON again can rewrite its timestamps. One without a UTC offset is ambiguous, and is left to fail validation. */
const normalize_timestamp = (value) => {
  const is_rewritten = typeof value === 'string' && !/T.{8}\.\d{3}Z$/.test(value) && /(Z|[+-]\d\d:?\d\d)$/.test(value)
  return is_rewritten ? parseISO(value).toJSON() ?? value : value
}

const create_collection_schema = ({ shape }) => z.array(z.object(Object.fromEntries(Object.entries(shape).map(([field, schema]) => (
  [field, field.endsWith('At') ? z.preprocess(normalize_timestamp, schema) : schema]
)))))

/** Stored records, without the fields that describe this device. */
export const export_schema = z.object({
  format: z.literal(EXPORT_FORMAT),
  schemaVersion: z.literal(EXPORT_SCHEMA_VERSION),
  exportedAt: z.preprocess(normalize_timestamp, timestamp_schema),
  books: create_collection_schema(book_schema.omit({ coverPath: true, hasAudio: true })),
  tracks: create_collection_schema(track_schema.omit({ filePath: true })),
  chapters: create_collection_schema(chapter_schema),
  positions: create_collection_schema(position_schema.pick({ bookId: true, positionMs: true, updatedAt: true })),
  bookmarks: create_collection_schema(bookmark_schema),
  quotes: create_collection_schema(quote_schema),
  ratings: create_collection_schema(rating_schema),
  completions: create_collection_schema(completion_schema),
  sessions: create_collection_schema(session_schema),
  removedBooks: create_collection_schema(removed_book_schema)
})

/** Returns the document, in an order that does not depend on the order of storage keys. */
export const build_library_export = ({ storage, clock }) => {
  const books = list_books_by_creation({ storage })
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
    sessions: list_sessions({ storage }),
    removedBooks: list_all_records(storage.removed_books)
  }
  // Parsing drops every field that the schema omits.
  return export_schema.parse({ format: EXPORT_FORMAT, schemaVersion: EXPORT_SCHEMA_VERSION, exportedAt: get_timestamp(clock), ...records })
}
