// The position queries of the PostgreSQL sync store. `client` is a pool or a transaction's connection.

import { batch_calls } from '#server/database/batch-calls.js'

import { create_group_full_error, create_unauthorized_error } from './errors.js'

const NEWEST_WINS_SQL = `
  ON CONFLICT (group_id, sync_key) DO UPDATE SET position_ms = excluded.position_ms, updated_at = excluded.updated_at
  WHERE (excluded.updated_at, excluded.position_ms) > (stored.updated_at, stored.position_ms)`

// One statement authenticates $1, merges the rows of `source_sql` newest-wins, and counts the new keys.
// The share lock keeps the device in its group meanwhile; the key order prevents deadlocks.
const build_merge_query = ({ name, source_sql }) => ({
  name,
  text: `
    WITH device AS (
      SELECT group_id FROM devices WHERE token_hash = $1 FOR SHARE
    ), merged AS (
      INSERT INTO positions AS stored (group_id, sync_key, position_ms, updated_at)
      SELECT device.group_id, source.* FROM device, ${source_sql} AS source (sync_key, position_ms, updated_at)
      ORDER BY sync_key COLLATE "C"
      ${NEWEST_WINS_SQL}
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

// Merges one entry each for many devices, and returns the indexes of those that it handled. It skips a new key,
// an unknown token and a locked row, so one request can neither fail nor block the others.
const UPDATE_QUERY = {
  name: 'update_positions',
  text: `
    WITH matched AS (
      SELECT request.*, device.group_id
      FROM unnest($1::text[], $2::text[], $3::bigint[], $4::timestamptz[])
          WITH ORDINALITY AS request (token_hash, sync_key, position_ms, updated_at, ordinal),
        LATERAL (SELECT group_id FROM devices WHERE token_hash = request.token_hash FOR SHARE SKIP LOCKED) AS device,
        LATERAL (SELECT FROM positions WHERE group_id = device.group_id AND sync_key = request.sync_key FOR UPDATE SKIP LOCKED) AS stored
    ), merged AS (
      INSERT INTO positions AS stored (group_id, sync_key, position_ms, updated_at)
      SELECT DISTINCT ON (group_id, sync_key) group_id, sync_key, position_ms, updated_at FROM matched
      ORDER BY group_id, sync_key, updated_at DESC, position_ms DESC
      ${NEWEST_WINS_SQL}
    )
    SELECT ordinal::integer - 1 AS request_index FROM matched`
}

const update_positions = async ({ client, requests }) => {
  const values = ['token_hash', 'sync_key', 'positionMs', 'updatedAt'].map((field) => requests.map((request) => request[field]))
  const handled_indexes = new Set((await client.query({ ...UPDATE_QUERY, values })).rows.map((row) => row.request_index))
  return requests.map((request, index) => handled_indexes.has(index))
}

const run_merge_query = async ({ client, query, values }) => {
  const { rowCount: row_count } = await client.query({ ...query, values }).catch((error) => {
    throw error.constraint === 'position_count_limit' ? create_group_full_error() : error
  })
  if (row_count === 0) throw create_unauthorized_error()
}

const put_positions = ({ client, token_hash, positions }) => {
  const entries = Object.values(positions)
  const values = [token_hash, Object.keys(positions), entries.map((entry) => entry.positionMs), entries.map((entry) => entry.updatedAt)]
  return run_merge_query({ client, query: PUT_QUERY, values })
}

/** Returns the store's `put_positions`. Nearly every push moves one stored position, and concurrent ones share a statement. */
export const create_position_writer = ({ pool: client }) => {
  const try_update = batch_calls((requests) => update_positions({ client, requests }))
  return async ({ token_hash, positions }) => {
    const sync_keys = Object.keys(positions)
    const is_handled = sync_keys.length === 1 && await try_update({ token_hash, sync_key: sync_keys[0], ...positions[sync_keys[0]] })
    if (!is_handled) await put_positions({ client, token_hash, positions })
  }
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
