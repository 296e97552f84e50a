// The position queries of the PostgreSQL sync store. `client` is a pool or a transaction's connection.

import { create_group_full_error, create_unauthorized_error } from './errors.js'

// One statement authenticates $1, merges the rows of `source_sql` newest-wins, and counts the new keys.
// The share lock keeps the device in its group meanwhile; the key order prevents deadlocks.
const build_merge_query = ({ name, source_sql }) => ({
  name,
  text: `
    WITH device AS (
      SELECT group_id FROM devices WHERE token_hash = $1 FOR SHARE
    ), merged AS (
      INSERT INTO positions AS stored (group_id, sync_key, position_ms, updated_at)
      SELECT device.group_id, source.* FROM device, ${source_sql} AS source (sync_key, position_ms, updated_at) ORDER BY sync_key COLLATE "C"
      ON CONFLICT (group_id, sync_key) DO UPDATE SET position_ms = excluded.position_ms, updated_at = excluded.updated_at
      WHERE (excluded.updated_at, excluded.position_ms) > (stored.updated_at, stored.position_ms)
      RETURNING xmax = 0 AS is_inserted
    ), counted AS (
      UPDATE sync_groups SET position_count = position_count + (SELECT count(*) FROM merged WHERE is_inserted)
      WHERE id = (SELECT group_id FROM device) AND EXISTS (SELECT FROM merged WHERE is_inserted)
    )
    SELECT FROM device`
})

const PUT_QUERY = build_merge_query({ name: 'put_positions', source_sql: 'unnest($2::text[], $3::bigint[], $4::timestamptz[])' })
const COPY_QUERY = build_merge_query({
  name: 'copy_positions',
  source_sql: '(SELECT sync_key, position_ms, updated_at FROM positions WHERE group_id = $2)'
})

const run_merge_query = async ({ client, query, values }) => {
  const { rowCount: row_count } = await client.query({ ...query, values }).catch((error) => {
    throw error.constraint === 'position_count_limit' ? create_group_full_error() : error
  })
  if (row_count === 0) throw create_unauthorized_error()
}

export const put_positions = ({ client, token_hash, positions }) => {
  const entries = Object.values(positions)
  const values = [token_hash, Object.keys(positions), entries.map((entry) => entry.positionMs), entries.map((entry) => entry.updatedAt)]
  return run_merge_query({ client, query: PUT_QUERY, values })
}

/** Merges the positions of `source_group_id` into the group of `token_hash`. */
export const copy_positions = ({ client, token_hash, source_group_id }) =>
  run_merge_query({ client, query: COPY_QUERY, values: [token_hash, source_group_id] })

export const get_positions = async ({ client, token_hash, sync_keys = null }) => {
  const { rows } = await client.query(`
    SELECT sync_key, position_ms, to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS updated_at
    FROM devices LEFT JOIN positions ON positions.group_id = devices.group_id AND ($2::text[] IS NULL OR sync_key = ANY ($2))
    WHERE token_hash = $1`, [token_hash, sync_keys])
  if (rows.length === 0) throw create_unauthorized_error()
  return Object.fromEntries(rows
    .filter((row) => row.sync_key !== null)
    .map((row) => [row.sync_key, { positionMs: Number(row.position_ms), updatedAt: row.updated_at }]))
}
