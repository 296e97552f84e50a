// `CatalogStore` over an array of `catalog_books` rows, with the production ranking.

import { hash } from 'node:crypto'

import { sort_by } from '#app/common/collections.js'
import { parse_query } from '#server/catalog/parse-query.js'
import { rank_covers } from '#server/catalog/rank-covers.js'
import { SUGGESTION_PAGE_SIZE } from '#shared/catalog-api.js'

export const create_memory_catalog_store = ({ books }) => {
  const ordered_books = sort_by(books, ({ link }) => hash('sha256', link))
  return {
    list_suggestions: async ({ mood, page }) => ordered_books
      .filter(({ moods }) => moods.includes(mood))
      .slice((page - 1) * SUGGESTION_PAGE_SIZE, page * SUGGESTION_PAGE_SIZE)
      .map(({ title, author, thumbnail_url, link }) => ({ title, author, coverUrl: thumbnail_url, link })),

    search_covers: async ({ text }) => rank_covers({ books, query: parse_query(text) })
  }
}
