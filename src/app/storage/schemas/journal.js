// Records of the listening journal. Removing a book sets `bookId` to null in
// its ratings and completions; `originalBookId` still groups them.

import { z } from 'zod'

import { id_schema, milliseconds_schema, timestamp_schema } from './fields.js'

const note_fields = { id: id_schema, bookId: id_schema, positionMs: milliseconds_schema, createdAt: timestamp_schema }
const history_fields = {
  id: id_schema,
  bookId: id_schema.nullable(),
  originalBookId: id_schema,
  bookTitle: z.string(),
  bookAuthor: z.string()
}

export const bookmark_schema = z.object({ ...note_fields, note: z.string().nullable() })

export const quote_schema = z.object({ ...note_fields, text: z.string() })

export const rating_schema = z.object({
  ...history_fields,
  stars: z.number().min(0.5).max(5).multipleOf(0.5),
  review: z.string().nullable(),
  ratedAt: timestamp_schema,
  removed: z.boolean()
})

export const completion_schema = z.object({ ...history_fields, finishedAt: timestamp_schema })

export const session_schema = z.object({
  id: id_schema,
  bookId: id_schema,
  startedAt: timestamp_schema,
  endedAt: timestamp_schema,
  listenedMs: milliseconds_schema,
  speed: z.number().positive()
})

export const JOURNAL_TABLES = {
  /** Keyed by book id. */
  bookmarks: { schema: z.array(bookmark_schema), default_value: [], is_removed_with_book: true },
  quotes: { schema: z.array(quote_schema), default_value: [], is_removed_with_book: true },
  /** Keyed by `originalBookId`, oldest entry first. */
  ratings: { schema: z.array(rating_schema), default_value: [] },
  completions: { schema: z.array(completion_schema), default_value: [] },
  /** Keyed by the UTC month of `startedAt`, as `YYYY-MM`. */
  sessions: { schema: z.array(session_schema), default_value: [] },
  /** Derived from `sessions`: the listening time per book in `months`. Deleting it loses nothing. */
  session_summary: {
    schema: z.object({ months: z.array(z.string()), listenedMsByBook: z.array(z.tuple([z.string(), z.number()])) }),
    is_singleton: true,
    default_value: { months: [], listenedMsByBook: [] }
  }
}
