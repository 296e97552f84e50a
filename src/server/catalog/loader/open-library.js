// Reads Open Library dumps: tab-separated type, key, revision, last_modified and JSON.
// Any field of the JSON can be absent or have another type.

import { normalize_author, normalize_title } from '#server/catalog/search-text.js'

import { split_line_batches } from './read-input.js'

export const MAX_AUTHOR_COUNT = 3
const MAX_COVER_COUNT = 12

// Nine digits fit a PostgreSQL integer.
const MAX_ID = 999_999_999
const COLUMNS_PATTERN = /^\s*\/type\/(\w+) *\t *(\S+) *\t *(\d{1,9}) *\t[^\t]*\t/
const WORK_KEY_PATTERN = /^\/works\/OL(\d{1,9})W$/
const AUTHOR_KEY_PATTERN = /^(?:\/authors\/|\/a\/)?OL(\d{1,9})A$/

const get_text = (value) => typeof value === 'string' ? value : ''
const get_array = (value) => Array.isArray(value) ? value : []
const parse_id = (key, pattern) => pattern.exec(get_text(key))?.[1]

const parse_work = ({ key, revision, record }) => {
  const id = parse_id(key, WORK_KEY_PATTERN)
  if (id === undefined) return { skip_reason: 'work with an invalid key' }
  const cover_ids = get_array(record.covers).filter((cover_id) => Number.isInteger(cover_id) && cover_id >= 1 && cover_id <= MAX_ID)
  if (cover_ids.length === 0) return { skip_reason: 'work without a cover' }
  const { title_key, title_text } = normalize_title({ title: get_text(record.title), subtitle: get_text(record.subtitle) })
  if (title_key === '') return { skip_reason: 'work without a title' }
  const author_ids = get_array(record.authors)
    .map((role) => parse_id(role?.author?.key ?? role?.author ?? role?.key, AUTHOR_KEY_PATTERN))
    .filter(Boolean)
    .slice(0, MAX_AUTHOR_COUNT)
  return { row: { kind: 'work', id, revision, title_key, title_text, author_ids, cover_ids: cover_ids.slice(0, MAX_COVER_COUNT) } }
}

const parse_author = ({ key, revision, record }) => {
  const id = parse_id(key, AUTHOR_KEY_PATTERN)
  if (id === undefined) return { skip_reason: 'author with an invalid key' }
  const { author_key, author_text } = normalize_author(get_text(record.name) || get_text(record.personal_name))
  return author_key === '' ? { skip_reason: 'author without a name' } : { row: { kind: 'author', id, revision, author_key, author_text } }
}

const parse_redirect = ({ key, revision, record }) => {
  const id = parse_id(key, AUTHOR_KEY_PATTERN)
  const target_id = parse_id(record.location, AUTHOR_KEY_PATTERN)
  if (id === undefined || target_id === undefined) return { skip_reason: 'redirect that is not between authors' }
  return { row: { kind: 'redirect', id, revision, author_ids: [target_id] } }
}

const RECORD_PARSERS = new Map([['work', parse_work], ['author', parse_author], ['redirect', parse_redirect]])

/** Returns `{ row }` for the staging table, or `{ skip_reason, is_malformed? }`. */
export const parse_dump_line = (line) => {
  const columns = COLUMNS_PATTERN.exec(line)
  if (columns === null) return { skip_reason: 'not a dump line of five tab-separated columns', is_malformed: true }
  const [prefix, type, key, revision] = columns
  if (!RECORD_PARSERS.has(type)) return { skip_reason: 'record that is not a work, an author or a redirect' }
  let record
  try {
    record = JSON.parse(line.slice(prefix.length))
  } catch {
    return { skip_reason: 'invalid JSON', is_malformed: true }
  }
  return RECORD_PARSERS.get(type)({ key, revision, record: record ?? {} })
}

/** Yields arrays of `parse_dump_line` results, each with its line number as `position`. Blank lines are ignored. */
export async function * read_dump_batches (text_chunks) {
  let line_number = 0
  for await (const lines of split_line_batches(text_chunks)) {
    const results = []
    for (const line of lines) {
      line_number += 1
      if (/\S/.test(line)) results.push(Object.assign(parse_dump_line(line), { position: line_number }))
    }
    yield results
  }
}
