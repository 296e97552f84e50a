// Records of position sync. An entry is a position whose `updatedAt` is in the server's time.

import { z } from 'zod'

import { milliseconds_schema, timestamp_schema } from './fields.js'

const entry_schema = z.object({ positionMs: milliseconds_schema, updatedAt: timestamp_schema })

const registration_schema = z.object({
  serverUrl: z.string().nullable(),
  /** Other servers that still hold a registration of this device. */
  previousServerUrls: z.array(z.string()),
  deviceCount: z.int().positive(),
  needsLink: z.boolean(),
  syncedAt: timestamp_schema.nullable()
})

export const EMPTY_REGISTRATION = { serverUrl: null, previousServerUrls: [], deviceCount: 1, needsLink: false, syncedAt: null }

export const SYNC_TABLES = {
  /** Keyed by sync key: the entry that the server has not acknowledged. */
  sync_queue: { schema: entry_schema, instance_name: 'checkpoints' },
  /** Keyed by sync key: the newest entry seen on the server. `isPending` marks another device's entry until a book has taken it in. */
  sync_remote: { schema: z.object({ entry: entry_schema, isPending: z.boolean() }), instance_name: 'checkpoints' },
  /** Keyed by book id: the entry for the book's stored `position`. A stored position that differs is a move that has no entry yet. */
  sync_stamps: {
    schema: z.object({ position: entry_schema, entry: entry_schema }),
    instance_name: 'checkpoints',
    is_removed_with_book: true
  },
  /** What Settings shows about the server that this device last registered with. */
  sync_registration: { schema: registration_schema, is_singleton: true, default_value: EMPTY_REGISTRATION }
}
