// Discover's cache, and what it last showed.

import { z } from 'zod'

import { mood_schema, MOODS, suggestion_schema } from '#shared/catalog-api.js'

import { timestamp_schema } from './fields.js'

const page_schema = z.int().positive()

export const DISCOVER_TABLES = {
  // Keyed by `get_cache_id`.
  suggestion_cache: {
    schema: z.object({ mood: mood_schema, page: page_schema, fetchedAt: timestamp_schema, items: z.array(suggestion_schema) })
  },
  discover_view: {
    schema: z.object({ mood: mood_schema, pages: z.partialRecord(mood_schema, page_schema) }),
    is_singleton: true,
    default_value: { mood: MOODS[0], pages: {} }
  }
}
