// The stand-in catalog: the starter titles, with covers that are drawn and served on loopback.

import sharp from 'sharp'
import { z } from 'zod'

import { draw_cover } from '#dev/draw-cover.js'
import { read_starter_books } from '#server/catalog/starter-catalog.js'
import { parse_input } from '#server/http-error.js'

import { create_memory_catalog_store } from './memory-catalog-store.js'

const COVER_PATH = '/dev/cover.jpg'
const RESULT_COUNT = 8
// Keeps a percent-encoded address within the length that the app accepts.
const MAX_TEXT_LENGTH = 100

const cover_query_schema = z.object({ title: z.string(), author: z.string(), variant: z.coerce.number().int().nonnegative().default(0) })

const get_cover_path = ({ title, author }) =>
  `${COVER_PATH}?${new URLSearchParams({ title: title.slice(0, MAX_TEXT_LENGTH), author: author.slice(0, MAX_TEXT_LENGTH) })}`

/** Takes a trailing name such as "Ada Winterbourne" or "H. G. Wells" for the author. */
const split_query = (text) => {
  const [, title = text, author = ''] = /^(.+?)(?<!\b(?:the|of|an?)) ((?:\S\. )*\S+ (?:\S\. )*\S+)$/i.exec(text) ?? []
  return { title, author }
}

/** Every search finds covers: those of the best starter match, or else of the query itself. */
export const create_sample_catalog_store = async ({ get_base_url }) => {
  const add_cover_paths = (book) => ({ ...book, image_url: get_cover_path(book), thumbnail_url: get_cover_path(book) })
  const store = create_memory_catalog_store({ books: (await read_starter_books()).map(add_cover_paths) })
  return {
    list_suggestions: async (params) => {
      const items = await store.list_suggestions(params)
      return items.map((item) => ({ ...item, coverUrl: get_base_url() + item.coverUrl }))
    },

    search_covers: async ({ text }) => {
      const [best_match] = await store.search_covers({ text })
      const cover_url = get_base_url() + (best_match?.imageUrl ?? get_cover_path(split_query(text)))
      const urls = Array.from({ length: RESULT_COUNT }, (_, variant) => `${cover_url}&variant=${variant}`)
      return urls.map((url) => ({ thumbUrl: url, imageUrl: url }))
    }
  }
}

const send_cover = async ({ query }, reply) => {
  const svg = draw_cover(parse_input({ schema: cover_query_schema, value: query }))
  const image = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer()
  return reply.type('image/jpeg').send(image)
}

export const register_sample_cover_route = (server) => server.get(COVER_PATH, { config: { rateLimit: false } }, send_cover)
