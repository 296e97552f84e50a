// Builds the next partition of `catalog_books` for one source from the staging table. Indexes come last.

import { insert_works } from './insert-works.js'

// Among equal matches a recording precedes a work, because its cover is square like an audiobook's.
const LIBRIVOX_PRIORITY = 1_000_000

// Word frequencies are estimated from a sample; fewer occurrences in it are indistinguishable from noise.
const SAMPLE_ROW_COUNT = 50_000
const MIN_SAMPLE_OCCURRENCE_COUNT = 3

const insert_recordings = ({ client, table }) => {
  const columns = 'title_key, title_text, author_key, author_text, image_url, thumbnail_url, title, author, link, moods'
  return client.query(`
    INSERT INTO ${table} (source, priority, ${columns})
    SELECT DISTINCT ON (link) 'librivox', ${LIBRIVOX_PRIORITY}, ${columns}
    FROM staged_records WHERE kind = 'recording' ORDER BY link, title`)
}

/** A load rebuilds each source for which it staged a row of one of its `kinds`. */
export const SOURCES = [
  { name: 'openlibrary', kinds: ['work', 'author', 'redirect'], insert_books: insert_works },
  { name: 'librivox', kinds: ['recording'], insert_books: insert_recordings }
]

/** Creates a table that `swap_partitions` attaches without a scan, replaces the source's word counts, and resolves with row counts. */
export const build_partition = async ({ client, staged_kinds, source: { name, insert_books } }) => {
  const table = `catalog_books_${name}_next`
  await client.query(`CREATE TABLE ${table} (LIKE catalog_books, CHECK (source = '${name}'))`)
  await insert_books({ client, table, staged_kinds })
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
