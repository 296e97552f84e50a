// Streams one input file into the staging table with COPY.

import { stat } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'

import { from as copy_from } from 'pg-copy-streams'

import { read_librivox_batches } from './librivox.js'
import { read_dump_batches } from './open-library.js'
import { open_input } from './read-input.js'

const TEXT_TYPE = 'text COLLATE "C"'
const STAGING_COLUMN_TYPES = {
  kind: TEXT_TYPE,
  id: 'integer',
  revision: 'integer',
  title_key: TEXT_TYPE,
  title_text: TEXT_TYPE,
  author_key: TEXT_TYPE,
  author_text: TEXT_TYPE,
  author_ids: 'integer[]',
  cover_ids: 'integer[]',
  image_url: TEXT_TYPE,
  thumbnail_url: TEXT_TYPE,
  title: TEXT_TYPE,
  author: TEXT_TYPE,
  link: TEXT_TYPE,
  moods: 'text[]'
}
const STAGING_COLUMNS = Object.keys(STAGING_COLUMN_TYPES)

// Published dumps have next to no malformed lines, so a greater fraction indicates another format or a damaged file.
const MAX_MALFORMED_FRACTION = 0.5
// A file of another format is refused after this many lines, and not at its end.
const FORMAT_CHECK_RECORD_COUNT = 10_000

/** A temporary table is not written to the WAL, and disappears with the transaction. */
export const create_staging_table = (client) => {
  const columns = Object.entries(STAGING_COLUMN_TYPES).map(([name, type]) => `${name} ${type}`)
  return client.query(`CREATE TEMPORARY TABLE staged_records (${columns}) ON COMMIT DROP`)
}

/** The parsers remove control characters, and their arrays hold only integers and mood names. */
const encode_copy_value = (value) => {
  if (value === undefined) return '\\N'
  return Array.isArray(value) ? `{${value}}` : value.replaceAll('\\', '\\\\')
}

const encode_copy_row = (row) => `${STAGING_COLUMNS.map((column) => encode_copy_value(row[column])).join('\t')}\n`

const check_format = ({ record_count, skips }) => {
  if (record_count === 0) throw new Error('the file holds no records')
  const malformed_skips = [...skips.values()].filter((skip) => skip.is_malformed)
  const malformed_count = malformed_skips.reduce((sum, { count }) => sum + count, 0)
  if (malformed_count <= MAX_MALFORMED_FRACTION * record_count) return
  const [{ reason, first_position }] = malformed_skips
  throw new Error(
    `${malformed_count} of ${record_count} records are malformed (record ${first_position}: ${reason}); ` +
    'expected an Open Library dump or a LibriVox API response in UTF-8'
  )
}

/**
 * Resolves with `{ path, record_count, row_counts, skips }`. `row_counts` is keyed by kind, and each
 * skip is `{ reason, count, first_position }`. `on_progress` receives `{ path, record_count, read_bytes, size_bytes }`.
 */
export const stage_file = async ({ client, path, on_progress }) => {
  const progress = { path, record_count: 0, read_bytes: 0, size_bytes: (await stat(path)).size }
  const row_counts = {}
  const skips = new Map()

  async function * encode_batches () {
    const { is_json, text_chunks } = await open_input({ path, on_read: (byte_count) => { progress.read_bytes += byte_count } })
    for await (const results of is_json ? read_librivox_batches(text_chunks) : read_dump_batches(text_chunks)) {
      let copy_text = ''
      for (const { row, skip_reason: reason, is_malformed = false, position } of results) {
        if (row) {
          row_counts[row.kind] = (row_counts[row.kind] ?? 0) + 1
          copy_text += encode_copy_row(row)
        } else {
          if (!skips.has(reason)) skips.set(reason, { reason, is_malformed, count: 0, first_position: position })
          skips.get(reason).count += 1
        }
      }
      progress.record_count += results.length
      if (progress.record_count >= FORMAT_CHECK_RECORD_COUNT) check_format({ ...progress, skips })
      on_progress(progress)
      if (copy_text !== '') yield copy_text
    }
    check_format({ ...progress, skips })
  }

  await pipeline(encode_batches, client.query(copy_from('COPY staged_records FROM STDIN')))
  return { path, record_count: progress.record_count, row_counts, skips: [...skips.values()] }
}
