// Loads catalog files in one transaction, so a failure or a kill at any point leaves the previous catalog in use.

import { access } from 'node:fs/promises'

import pg from 'pg'

import { get_connection_options } from '#server/database/pool.js'

import { build_partition, SOURCES } from './build-partition.js'
import { create_staging_table, stage_file } from './stage-file.js'
import { swap_partitions } from './swap-partitions.js'

// Bounded memory for sorts, joins and index builds; beyond it PostgreSQL uses temporary files.
const BEGIN_SQL = `
  BEGIN;
  SET LOCAL work_mem = '64MB';
  SET LOCAL maintenance_work_mem = '256MB';
  SET LOCAL statement_timeout = 0;
  SET LOCAL jit = off`

const ERROR_DESCRIPTIONS = {
  ENOENT: 'no such file',
  EISDIR: 'expected a file, found a directory',
  Z_BUF_ERROR: 'the gzip data is truncated',
  Z_DATA_ERROR: 'the gzip data is corrupt'
}

const create_file_error_handler = (path) => (cause) => {
  throw new Error(`${path}: ${ERROR_DESCRIPTIONS[cause.code] ?? cause.message}`, { cause })
}

const ignore_event = () => {}

/**
 * Replaces each source of which `paths` hold books, and resolves with `[{ source_name, book_count, authorless_count }]`.
 * `on_progress` and `on_file` receive the progress and the report of `stage_file`; `on_step` receives the name of each later step.
 */
export const load_catalog = async ({ database_url, paths, on_progress = ignore_event, on_file = ignore_event, on_step = ignore_event }) => {
  for (const path of paths) await access(path).catch(create_file_error_handler(path))

  // A lost connection also rejects the running query.
  const client = new pg.Client(get_connection_options(database_url)).on('error', ignore_event)
  await client.connect()
  try {
    await client.query(BEGIN_SQL)
    const { rows: [{ is_locked }] } = await client.query("SELECT pg_try_advisory_xact_lock(hashtext('load_catalog')) AS is_locked")
    if (!is_locked) throw new Error('Another catalog load is running on this database')

    await create_staging_table(client)
    const reports = []
    for (const path of paths) {
      reports.push(await stage_file({ client, path, on_progress }).catch(create_file_error_handler(path)))
      on_file(reports.at(-1))
    }
    const sources = SOURCES.filter(({ kind }) => reports.some(({ row_counts }) => row_counts[kind] > 0))
    if (sources.length === 0) throw new Error('The files hold no work with a cover and no recording with a link and a cover')

    await client.query('ANALYZE staged_records (kind, id)')
    const results = []
    for (const source of sources) {
      on_step(`Indexing ${source.name}`)
      results.push({ source_name: source.name, ...await build_partition({ client, source }) })
    }
    const on_blocked = () => on_step('Waiting for a long-running reader of the catalog, such as a backup')
    await swap_partitions({ client, source_names: sources.map(({ name }) => name), on_blocked })
    await client.query('COMMIT')
    return results
  } finally {
    await client.end()
  }
}
