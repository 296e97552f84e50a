// Records that playback writes.

import { z } from 'zod'

import { id_schema, milliseconds_schema, timestamp_schema } from './fields.js'

export const position_schema = z.object({
  bookId: id_schema,
  positionMs: milliseconds_schema,
  updatedAt: timestamp_schema,
  deviceId: z.string()
})

export const PLAYBACK_TABLES = {
  /** Keyed by book id. A book has no position until the listener, a sync or a restore moves it. */
  positions: { schema: position_schema, instance_name: 'checkpoints' }
}
