// The marker of a commit in progress, from which start-up finishes or undoes it.

import { z } from 'zod'

import { chapter_schema, track_schema } from './library.js'

const pending_import_schema = z.object({
  /** What attaching audio to an existing book replaces; null for a new book. */
  previousRecords: z.object({ tracks: z.array(track_schema), chapters: z.array(chapter_schema) }).nullable()
})

export const IMPORTER_TABLES = {
  /** Keyed by book id. */
  pending_imports: { schema: pending_import_schema }
}
