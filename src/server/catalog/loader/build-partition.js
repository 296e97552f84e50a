// Builds the next partition of `catalog_books` for one source from the staging table. Indexes come last.

import { MAX_AUTHOR_COUNT } from './open-library.js'

// Among equal matches a recording precedes a work, because its cover is square like an audiobook's.
const LIBRIVOX_PRIORITY = 1_000_000

// Word frequencies are estimated from a sample; fewer occurrences in it are indistinguishable from noise.
const SAMPLE_ROW_COUNT = 50_000
const MIN_SAMPLE_OCCURRENCE_COUNT = 3

const AUTHOR_ALIASES = Array.from({ length: MAX_AUTHOR_COUNT }, (_, index) => `author_${index + 1}`)

// An absent author gets a distinct key that matches nothing: null keys would share one hash bucket, which cannot spill to disk.
const AUTHOR_JOINS_SQL = AUTHOR_ALIASES
  .map((alias, index) => `LEFT JOIN resolved_authors AS ${alias} ON ${alias}.id = coalesce(author_ids[${index + 1}], -works.id)`)
  .join('\n')

// Redirects are followed backward from each author. An id has one record, so a loop is never entered.
const RESOLVE_AUTHORS_SQL = `
  CREATE TEMPORARY TABLE latest_authors ON COMMIT DROP AS
    SELECT DISTINCT ON (id) id, author_ids[1] AS target_id, author_key, author_text
    FROM staged_records WHERE kind IN ('author', 'redirect') ORDER BY id, revision DESC;
  ANALYZE latest_authors (id, target_id);
  CREATE TEMPORARY TABLE resolved_authors ON COMMIT DROP AS
    WITH RECURSIVE redirects AS MATERIALIZED (
      SELECT id, target_id FROM latest_authors WHERE target_id IS NOT NULL
    ), resolved AS (
      SELECT id, author_key, author_text FROM latest_authors WHERE target_id IS NULL
      UNION ALL
      SELECT redirects.id, author_key, author_text FROM redirects JOIN resolved ON resolved.id = redirects.target_id
    )
    SELECT * FROM resolved;
  ANALYZE resolved_authors (id)`

const insert_works = async ({ client, table }) => {
  await client.query(RESOLVE_AUTHORS_SQL)
  // Well-known works are edited most, so the revision serves as the priority.
  return client.query(`
    INSERT INTO ${table} (source, priority, title_key, title_text, author_key, author_text, cover_ids)
    SELECT 'openlibrary', revision, title_key, title_text,
      coalesce(${AUTHOR_ALIASES.map((alias) => `${alias}.author_key`)}, ''),
      concat_ws(' ', ${AUTHOR_ALIASES.map((alias) => `${alias}.author_text`)}),
      cover_ids
    FROM (
      SELECT DISTINCT ON (id) id, revision, title_key, title_text, author_ids, cover_ids
      FROM staged_records WHERE kind = 'work' ORDER BY id, revision DESC
    ) AS works
    ${AUTHOR_JOINS_SQL}`)
}

const insert_recordings = ({ client, table }) => {
  const columns = 'title_key, title_text, author_key, author_text, image_url, thumbnail_url, title, author, link, moods'
  return client.query(`
    INSERT INTO ${table} (source, priority, ${columns})
    SELECT DISTINCT ON (link) 'librivox', ${LIBRIVOX_PRIORITY}, ${columns} FROM staged_records WHERE kind = 'recording' ORDER BY link, title`)
}

/** A load replaces each source for which it staged at least one row of `kind`. */
export const SOURCES = [
  { name: 'openlibrary', kind: 'work', insert_books: insert_works },
  { name: 'librivox', kind: 'recording', insert_books: insert_recordings }
]

/** Creates a table that `swap_partitions` can attach without a scan, replaces the source's word counts, and resolves with its row counts. */
export const build_partition = async ({ client, source: { name, insert_books } }) => {
  const table = `catalog_books_${name}_next`
  await client.query(`CREATE TABLE ${table} (LIKE catalog_books, CHECK (source = '${name}'))`)
  await insert_books({ client, table })
  const { rows: [counts] } = await client.query(
    `SELECT count(*)::integer AS book_count, count(*) FILTER (WHERE author_key = '')::integer AS authorless_count FROM ${table}`
  )
  const sample_fraction = Math.min(1, SAMPLE_ROW_COUNT / counts.book_count)
  await client.query(`
    CREATE INDEX ON ${table} (title_key, priority DESC);
    CREATE INDEX ON ${table} (title_key, author_key);
    CREATE INDEX ON ${table} USING gin (build_search_vector(title_text, author_text));
    ANALYZE ${table};
    DELETE FROM catalog_words WHERE source = '${name}';
    INSERT INTO catalog_words (word, source, book_count)
    SELECT word, '${name}', count(*) / ${sample_fraction}
    FROM ${table} TABLESAMPLE BERNOULLI (${100 * sample_fraction}) REPEATABLE (0),
      unnest(tsvector_to_array(build_search_vector(title_text, author_text))) AS word
    GROUP BY word HAVING count(*) >= ${MIN_SAMPLE_OCCURRENCE_COUNT}`)
  return counts
}
