// Records that playback writes.

import { z } from 'zod'

import { id_schema, milliseconds_schema, timestamp_schema } from './fields.js'
import { session_schema } from './journal.js'

export const position_schema = z.object({
  bookId: id_schema,
  positionMs: milliseconds_schema,
  updatedAt: timestamp_schema,
  deviceId: z.string()
})

const history_entry_schema = z.object({ positionMs: milliseconds_schema, reason: z.string(), createdAt: timestamp_schema })

const offer_schema = z.object({ positionMs: milliseconds_schema, reason: z.enum(['sync', 'sleepTimer']), createdAt: timestamp_schema })

const finish_schema = z.object({ completionId: id_schema, returnPositionMs: milliseconds_schema.nullable() })

const player_schema = z.object({ bookId: id_schema.nullable(), sleepChoice: z.int().positive().or(z.literal('endOfChapter')) })

const resized_table_schema = z.enum([
  'tracks', 'chapters', 'books', 'positions', 'bookmarks', 'quotes', 'position_history', 'position_offers', 'finishes'
])

const track_resize_schema = z.object({
  bookId: id_schema,
  changes: z.array(z.object({ tableName: resized_table_schema, previousRecord: z.unknown(), nextRecord: z.unknown() }))
})

export const PLAYBACK_TABLES = {
  /** Keyed by book id. A book has no position until the listener, a sync or a restore moves it. */
  positions: { schema: position_schema, instance_name: 'checkpoints', is_removed_with_book: true },
  /** Keyed by book id, newest entry first. */
  position_history: { schema: z.array(history_entry_schema), default_value: [], is_removed_with_book: true },
  /** Keyed by book id: the jumps that await the listener's answer, at most one per reason. */
  position_offers: { schema: z.array(offer_schema), default_value: [], is_removed_with_book: true },
  /** Keyed by book id: the Completion of the current listen, and the position before it (null when the book played out). */
  finishes: { schema: finish_schema, is_removed_with_book: true },
  player: { schema: player_schema, is_singleton: true, default_value: { bookId: null, sleepChoice: 30 } },
  /** The listening session in progress, which is not in `sessions` yet. */
  open_session: { schema: session_schema, is_singleton: true, instance_name: 'checkpoints' },
  /** The write-ahead record of a track duration correction. */
  pending_track_resize: { schema: track_resize_schema, is_singleton: true }
}
