// The position queries of the PostgreSQL sync store. `client` is a pool or a transaction's connection.

import { create_group_full_error, create_unauthorized_error } from './errors.js'

// One statement authenticates $1 and merges the rows of `source_sql` newest-wins. The share lock keeps the
// device in its group meanwhile, and the key order prevents deadlocks. `xmax` is 0 in an inserted row.
const build_merge_sql = (source_sql) => `
  INSERT INTO positions AS stored (group_id, sync_key, position_ms, updated_at)
  SELECT device.group_id, source.*
  FROM (SELECT group_id FROM devices WHERE token_hash = $1 FOR SHARE) AS device, ${source_sql} AS source (sync_key, position_ms, updated_at)
  ORDER BY sync_key COLLATE "C"
  ON CONFLICT (group_id, sync_key) DO UPDATE SET position_ms = excluded.position_ms, updated_at = excluded.updated_at
  WHERE (excluded.updated_at, excluded.position_ms) > (stored.updated_at, stored.position_ms)`

const build_batch_sql = (source_sql) => `
  WITH merged AS (${build_merge_sql(source_sql)} RETURNING group_id, xmax = 0 AS is_inserted)
  SELECT add_position_count(group_id, count(*) FILTER (WHERE is_inserted)) FROM merged GROUP BY group_id`

/** Nearly every request has one key, for which this plan takes about 60% of the time of the batch plan. */
const PUT_ONE_QUERY = {
  name: 'put_position',
  text: `${build_merge_sql('(SELECT $2::text, $3::bigint, $4::timestamptz)')} RETURNING CASE WHEN xmax = 0 THEN add_position_count(group_id, 1) END`
}
const PUT_BATCH_QUERY = { name: 'put_positions', text: build_batch_sql('unnest($2::text[], $3::bigint[], $4::timestamptz[])') }
const COPY_QUERY = { text: build_batch_sql('(SELECT sync_key, position_ms, updated_at FROM positions WHERE group_id = $2)') }

const has_device = async ({ client, token_hash }) =>
  (await client.query({ name: 'has_device', text: 'SELECT FROM devices WHERE token_hash = $1', values: [token_hash] })).rowCount > 0

const run_merge_query = async ({ client, token_hash, query, values }) => {
  const { rowCount: row_count } = await client.query({ ...query, values: [token_hash, ...values] }).catch((error) => {
    throw error.constraint === 'position_count_limit' ? create_group_full_error() : error
  })
  if (row_count === 0 && !await has_device({ client, token_hash })) throw create_unauthorized_error()
}

export const put_positions = ({ client, token_hash, positions }) => {
  const entries = Object.values(positions)
  const columns = [Object.keys(positions), entries.map((entry) => entry.positionMs), entries.map((entry) => entry.updatedAt)]
  return entries.length === 1
    ? run_merge_query({ client, token_hash, query: PUT_ONE_QUERY, values: columns.map(([value]) => value) })
    : run_merge_query({ client, token_hash, query: PUT_BATCH_QUERY, values: columns })
}

/** Merges the positions of `source_group_id` into the group of `token_hash`. */
export const copy_positions = ({ client, token_hash, source_group_id }) =>
  run_merge_query({ client, token_hash, query: COPY_QUERY, values: [source_group_id] })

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
