// Schemas and limits of `GET /discover` and `GET /covers`.

import { z } from 'zod'

export const MOODS = ['Classic', 'Adventure', 'Mystery', 'Romance', 'Thoughtful', 'Funny']

export const SUGGESTION_PAGE_SIZE = 16

/** Holds a title and an author of the greatest length that Edit Book accepts. */
export const MAX_COVER_QUERY_LENGTH = 1000

const MAX_PAGE = 1_000_000

// A pattern, because React Native's URL class validates nothing.
export const web_url_schema = z.string().max(2000).regex(/^https?:\/\/[^\s/]\S*$/i, 'Expected an http or https URL')

export const mood_schema = z.enum(MOODS)

export const suggestion_schema = z.object({ title: z.string(), author: z.string(), coverUrl: web_url_schema, link: web_url_schema })

const find_mood = (value) => MOODS.find((mood) => mood.toLowerCase() === String(value).trim().toLowerCase())

export const discover_query_schema = z.object({
  mood: z.preprocess(find_mood, z.enum(MOODS, `Expected one of ${MOODS.join(', ')}`)),
  page: z.preprocess((text) => text || 1, z.coerce.number(`Expected an integer from 1 to ${MAX_PAGE}`).int().min(1).max(MAX_PAGE))
})

export const discover_response_schema = z.object({ items: z.array(suggestion_schema) })

export const covers_query_schema = z.object({
  q: z.string(`Expected 1 to ${MAX_COVER_QUERY_LENGTH} characters`).trim().min(1).max(MAX_COVER_QUERY_LENGTH)
})

export const covers_response_schema = z.object({ results: z.array(z.object({ thumbUrl: web_url_schema, imageUrl: web_url_schema })) })
