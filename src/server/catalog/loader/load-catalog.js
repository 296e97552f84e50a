// Loads catalog files in one transaction, so a failure or a kill at any point leaves the previous catalog in use.

import { access } from 'node:fs/promises'

import { connect_client } from '#server/database/pool.js'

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
 * Replaces each kind of record that `paths` hold, and resolves with `[{ source_name, book_count, authorless_count }]`.
 * `on_progress` and `on_file` receive the progress and the report of `stage_file`; `on_step` receives the name of each later step.
 */
export const load_catalog = async ({ database_url, paths, on_progress = ignore_event, on_file = ignore_event, on_step = ignore_event }) => {
  for (const path of paths) await access(path).catch(create_file_error_handler(path))

  const client = await connect_client({ database_url })
  try {
    await client.query(BEGIN_SQL)
    const { rows: [{ is_locked }] } = await client.query("SELECT pg_try_advisory_xact_lock(hashtext('load_catalog')) AS is_locked")
    if (!is_locked) throw new Error('Another catalog load is running on this database')

    await create_staging_table(client)
    const staged_kinds = new Set()
    for (const path of paths) {
      const report = await stage_file({ client, path, on_progress }).catch(create_file_error_handler(path))
      for (const kind of Object.keys(report.row_counts)) staged_kinds.add(kind)
      on_file(report)
    }
    const sources = SOURCES.filter(({ kinds }) => kinds.some((kind) => staged_kinds.has(kind)))
    if (sources.length === 0) throw new Error('Every record was skipped')

    await client.query('ANALYZE staged_records (kind, id)')
    const results = []
    for (const source of sources) {
      on_step(`Indexing ${source.name}`)
      results.push({ source_name: source.name, ...await build_partition({ client, source, staged_kinds }) })
    }
    const on_blocked = () => on_step('Waiting for a long-running reader of the catalog, such as a backup')
    await swap_partitions({ client, source_names: sources.map(({ name }) => name), on_blocked })
    await client.query('COMMIT')
    return results
  } finally {
    await client.end()
  }
}
