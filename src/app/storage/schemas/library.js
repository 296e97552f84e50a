// Records that describe a book and its audio.

import { z } from 'zod'

import { id_schema, milliseconds_schema, timestamp_schema } from './fields.js'

export const book_schema = z.object({
  id: id_schema,
  title: z.string(),
  author: z.string(),
  narrator: z.string().nullable(),
  series: z.string().nullable(),
  seriesIndex: z.number().nullable(),
  year: z.int().nullable(),
  description: z.string().nullable(),
  coverPath: z.string().nullable(),
  durationMs: milliseconds_schema,
  sizeBytes: z.int().nonnegative(),
  hasAudio: z.boolean(),
  speed: z.number().positive().nullable(),
  syncKey: z.string(),
  detectedSyncKey: z.string(),
  createdAt: timestamp_schema,
  lastPlayedAt: timestamp_schema.nullable(),
  status: z.enum(['notStarted', 'inProgress', 'finished']),
  finishedAt: timestamp_schema.nullable()
})

export const track_schema = z.object({
  id: id_schema,
  bookId: id_schema,
  filePath: z.string().nullable(),
  fileName: z.string(),
  order: z.int().nonnegative(),
  durationMs: milliseconds_schema,
  isDurationEstimated: z.boolean(),
  format: z.enum(['m4b', 'm4a', 'mp3', 'aac', 'flac']),
  sizeBytes: z.int().nonnegative()
})

export const chapter_schema = z.object({
  id: id_schema,
  bookId: id_schema,
  title: z.string(),
  startMs: milliseconds_schema,
  endMs: milliseconds_schema,
  source: z.enum(['embedded', 'track'])
})

/** The details that the journal shows of a removed book, and the keys by which a later import or restore matches it. */
export const removed_book_schema = book_schema
  .pick({ id: true, title: true, author: true, syncKey: true, detectedSyncKey: true })
  .extend({ removedAt: timestamp_schema })

/** The marker of a removal in progress, with the next step: clearing `records`, or deleting the `files` that no record needs. */
const pending_removal_schema = z.object({ step: z.enum(['records', 'files']) })

const shelf_view_schema = z.object({
  sort: z.enum(['recent', 'title', 'author', 'progress']),
  filter: z.enum(['all', ...book_schema.shape.status.options]),
  layout: z.enum(['grid', 'list'])
})

/** Keyed by book id, except the singleton. */
export const LIBRARY_TABLES = {
  books: { schema: book_schema, is_removed_with_book: true },
  tracks: { schema: z.array(track_schema), default_value: [], is_removed_with_book: true },
  chapters: { schema: z.array(chapter_schema), default_value: [], is_removed_with_book: true },
  removed_books: { schema: removed_book_schema },
  pending_removals: { schema: pending_removal_schema },
  shelf_view: { schema: shelf_view_schema, is_singleton: true, default_value: { sort: 'recent', filter: 'all', layout: 'grid' } }
}
