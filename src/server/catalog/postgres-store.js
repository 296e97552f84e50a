// `CatalogStore` on PostgreSQL. A search reads a bounded set of candidates from the indexes and ranks them in Node.

import { run_transaction } from '#server/database/pool.js'
import { SUGGESTION_PAGE_SIZE } from '#shared/catalog-api.js'

import { parse_query } from './parse-query.js'
import { rank_covers } from './rank-covers.js'
import { read_starter_books } from './starter-catalog.js'

const PROBE_ROW_LIMIT = 20

// A GIN probe reads every entry of its rarest word, whatever its LIMIT.
const MAX_RAREST_WORD_BOOK_COUNT = 20_000
// Any word can be a typing error or a series name that the catalog lacks, so the rarest are also probed in pairs and alone.
const PAIRED_WORD_COUNT = 5
const SINGLE_WORD_COUNT = 2

const SUGGESTIONS_SQL = `
  SELECT title, author, thumbnail_url AS "coverUrl", link
  FROM catalog_suggestions WHERE mood = $1 AND ordinal > $2 ORDER BY ordinal LIMIT ${SUGGESTION_PAGE_SIZE}`

const RAREST_WORDS_SQL = `
  SELECT word, (SELECT coalesce(sum(book_count), 0)::integer FROM catalog_words WHERE word = query.word) AS book_count
  FROM unnest($1::text[]) AS query (word) ORDER BY book_count, length(word) DESC, word`

const CANDIDATES_SQL = `
  SELECT DISTINCT priority, title_key, title_text, author_key, author_text, cover_ids, image_url, thumbnail_url
  FROM find_cover_candidates($1, $2, $3, ${PROBE_ROW_LIMIT}) ORDER BY cover_ids, image_url`

/** Returns `tsquery` texts for `entries`, which are sorted rarest first. A word holds only letters, marks and digits. */
const build_word_queries = (entries) => {
  const paired_entries = entries.slice(0, PAIRED_WORD_COUNT)
  const conjunctions = [
    entries,
    ...paired_entries.flatMap((entry, index) => paired_entries.slice(index + 1).map((other_entry) => [entry, other_entry])),
    ...entries.slice(0, SINGLE_WORD_COUNT).map((entry) => [entry])
  ]
  return conjunctions
    .filter(([rarest_entry]) => rarest_entry.book_count <= MAX_RAREST_WORD_BOOK_COUNT)
    .map((conjunction) => conjunction.map(({ word }) => `'${word}'`).join(' & '))
}

export const create_postgres_catalog_store = ({ pool }) => ({
  list_suggestions: async ({ mood, page }) => (await pool.query(SUGGESTIONS_SQL, [mood, (page - 1) * SUGGESTION_PAGE_SIZE])).rows,

  search_covers: async ({ text }) => {
    const query = parse_query(text)
    if (query.words.size === 0) return []
    const { rows: entries } = await pool.query(RAREST_WORDS_SQL, [[...query.core_words]])
    const { rows: books } = await pool.query(CANDIDATES_SQL, [[...query.title_keys], [...query.words], build_word_queries(entries)])
    return rank_covers({ books, query })
  }
})

/** Replaces the starter titles with those of this release; loaded books stay. An advisory lock serializes concurrent calls. */
export const install_starter_catalog = async ({ pool }) => {
  const books_json = JSON.stringify(await read_starter_books())
  await run_transaction({
    pool,
    run_queries: async (client) => {
      await client.query("SELECT pg_advisory_xact_lock(hashtext('install_starter_catalog'))")
      await client.query("DELETE FROM catalog_books WHERE source = 'starter'")
      await client.query('INSERT INTO catalog_books SELECT * FROM json_populate_recordset(NULL::catalog_books, $1)', [books_json])
      // Unlike a plain refresh, this does not wait for readers such as a running backup.
      await client.query('REFRESH MATERIALIZED VIEW CONCURRENTLY catalog_suggestions')
    }
  })
}
