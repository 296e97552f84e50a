// Joins Open Library's works with their authors. Staged works, authors and redirects each replace the stored ones of their kind.

import { MAX_AUTHOR_COUNT } from './open-library.js'

const AUTHOR_KINDS = ['author', 'redirect']
const AUTHOR_ALIASES = Array.from({ length: MAX_AUTHOR_COUNT }, (_, index) => `author_${index + 1}`)

// An absent author gets a distinct key that matches nothing: null keys would share one hash bucket, which cannot spill to disk.
const AUTHOR_JOINS_SQL = AUTHOR_ALIASES
  .map((alias, index) => `LEFT JOIN resolved_authors AS ${alias} ON ${alias}.id = coalesce(author_ids[${index + 1}], -cover_ids[1])`)
  .join('\n')

const INSERT_AUTHORS_SQL = `
  INSERT INTO catalog_authors (id, revision, target_id, kind, author_key, author_text)
  SELECT id, revision, author_ids[1], kind, author_key, author_text FROM staged_records WHERE kind = ANY ($1)`

// Redirects are followed backward from each author. An id has one record, so a loop is never entered.
const RESOLVE_AUTHORS_SQL = `
  CREATE TEMPORARY TABLE latest_authors ON COMMIT DROP AS
    SELECT DISTINCT ON (id) id, target_id, author_key, author_text FROM catalog_authors ORDER BY id, revision DESC;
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

// Well-known works are edited most, so the revision serves as the priority.
const STAGED_WORKS_SQL = `(
  SELECT DISTINCT ON (id) revision AS priority, title_key, title_text, author_ids, cover_ids
  FROM staged_records WHERE kind = 'work' ORDER BY id, revision DESC
)`

export const insert_works = async ({ client, table, staged_kinds }) => {
  const author_kinds = AUTHOR_KINDS.filter((kind) => staged_kinds.has(kind))
  await client.query('DELETE FROM catalog_authors WHERE kind = ANY ($1)', [author_kinds])
  await client.query(INSERT_AUTHORS_SQL, [author_kinds])
  await client.query(RESOLVE_AUTHORS_SQL)
  await client.query(`
    INSERT INTO ${table} (source, priority, title_key, title_text, author_ids, cover_ids, author_key, author_text)
    SELECT 'openlibrary', priority, title_key, title_text, author_ids, cover_ids,
      coalesce(${AUTHOR_ALIASES.map((alias) => `${alias}.author_key`)}, ''),
      concat_ws(' ', ${AUTHOR_ALIASES.map((alias) => `${alias}.author_text`)})
    FROM ${staged_kinds.has('work') ? STAGED_WORKS_SQL : 'catalog_books_openlibrary'} AS works
    ${AUTHOR_JOINS_SQL}`)
}
