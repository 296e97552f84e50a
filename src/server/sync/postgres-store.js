// The sync store on PostgreSQL. A function that takes the `token_hash` of an existing device rejects with
// a 401 error when it is unknown. Transactions lock devices, then positions, then the group, in that order.

import { run_transaction } from '#server/database/pool.js'

import { create_unauthorized_error, create_unknown_code_error } from './errors.js'
import { delete_expired_counters, increment_counters } from './postgres-counters.js'
import { copy_positions, create_position_writer, get_positions } from './postgres-positions.js'

const delete_group_if_empty = async ({ client, group_id }) => {
  // Without the lock, two devices that leave together would each see the other one remain.
  await client.query('SELECT pg_advisory_xact_lock($1)', [group_id])
  await client.query('DELETE FROM sync_groups WHERE id = $1 AND NOT EXISTS (SELECT FROM devices WHERE group_id = $1)', [group_id])
}

const create_device = async ({ client, token_hash }) => {
  await client.query(`
    WITH new_group AS (INSERT INTO sync_groups DEFAULT VALUES RETURNING id)
    INSERT INTO devices (token_hash, group_id) SELECT $1, id FROM new_group`, [token_hash])
}

const count_devices = async ({ client, token_hash }) => {
  const { rows: [{ device_count }] } = await client.query(`
    SELECT count(*)::integer AS device_count FROM devices
    WHERE group_id = (SELECT group_id FROM devices WHERE token_hash = $1)`, [token_hash])
  if (device_count === 0) throw create_unauthorized_error()
  return device_count
}

const delete_device = async ({ client, token_hash }) => {
  const { rows: [device] } = await client.query('DELETE FROM devices WHERE token_hash = $1 RETURNING group_id', [token_hash])
  if (device === undefined) throw create_unauthorized_error()
  await delete_group_if_empty({ client, group_id: device.group_id })
}

const create_pairing_code = async ({ client, token_hash, code_hash, time_ms, expiry_ms }) => {
  const { rowCount: row_count } = await client.query(`
    WITH expired AS (
      DELETE FROM pairing_codes WHERE code_hash IN (SELECT code_hash FROM pairing_codes WHERE expires_at <= $3 FOR UPDATE SKIP LOCKED)
    )
    INSERT INTO pairing_codes (code_hash, token_hash, expires_at)
    SELECT $2, token_hash, $4 FROM devices WHERE token_hash = $1 FOR KEY SHARE`,
  [token_hash, code_hash, new Date(time_ms), new Date(expiry_ms)])
  if (row_count === 0) throw create_unauthorized_error()
}

const redeem_pairing_code = async ({ client, token_hash, code_hash, time_ms }) => {
  const { rows: devices } = await client.query(`
    SELECT token_hash, group_id FROM devices WHERE token_hash IN ($1, (SELECT token_hash FROM pairing_codes WHERE code_hash = $2))
    ORDER BY token_hash FOR UPDATE`, [token_hash, code_hash])
  const group_ids = new Map(devices.map((device) => [device.token_hash, device.group_id]))
  if (!group_ids.has(token_hash)) throw create_unauthorized_error()

  const { rows: [issuer] } = await client.query(
    'DELETE FROM pairing_codes WHERE code_hash = $1 AND expires_at > $2 RETURNING token_hash', [code_hash, new Date(time_ms)])
  if (!group_ids.has(issuer?.token_hash)) throw create_unknown_code_error()

  const source_group_id = group_ids.get(token_hash)
  const target_group_id = group_ids.get(issuer.token_hash)
  if (source_group_id === target_group_id) return
  await client.query('UPDATE devices SET group_id = $2 WHERE token_hash = $1', [token_hash, target_group_id])
  await copy_positions({ client, token_hash, source_group_id })
  await delete_group_if_empty({ client, group_id: source_group_id })
}

export const create_postgres_sync_store = ({ pool }) => {
  const bind_pool = (run_query) => (params) => run_query({ client: pool, ...params })
  const bind_transaction = (run_queries) => (params) =>
    run_transaction({ pool, run_queries: (client) => run_queries({ client, ...params }) })
  return {
    check_health: async () => { await pool.query('SELECT') },
    increment_counters: bind_pool(increment_counters),
    delete_expired_counters: bind_pool(delete_expired_counters),
    create_device: bind_pool(create_device),
    count_devices: bind_pool(count_devices),
    delete_device: bind_transaction(delete_device),
    create_pairing_code: bind_pool(create_pairing_code),
    redeem_pairing_code: bind_transaction(redeem_pairing_code),
    get_positions: bind_pool(get_positions),
    put_positions: create_position_writer({ pool })
  }
}
