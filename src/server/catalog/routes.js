// Discover and cover search. Neither takes a token.

import { parse_input } from '#server/http-error.js'
import { covers_query_schema, discover_query_schema } from '#shared/catalog-api.js'

/**
 * @typedef {object} CatalogStore
 * @property {(params: { mood: string, page: number }) => Promise<{ title, author, coverUrl, link }[]>} list_suggestions
 *   Pages start at 1, are stable and share no book. A page past the last is empty.
 * @property {(params: { text: string }) => Promise<{ thumbUrl, imageUrl }[]>} search_covers Best match first.
 */

/** A Fastify plugin. */
export const register_catalog_routes = async (server, { catalog_store }) => {
  server.get('/discover', async ({ query }) => (
    { items: await catalog_store.list_suggestions(parse_input({ schema: discover_query_schema, value: query })) }
  ))

  server.get('/covers', async ({ query }) => (
    { results: await catalog_store.search_covers({ text: parse_input({ schema: covers_query_schema, value: query }).q }) }
  ))
}
