// One contract for the sync endpoints, on the in-memory store and on PostgreSQL.

import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'

import fc from 'fast-check'

import { create_memory_sync_store } from '#dev/backend/memory-sync-store.js'
import { create_server } from '#server/create-server.js'
import { create_postgres_stores } from '#server/postgres-stores.js'
import { create_test_database, query_database } from '#test/support/database.js'
import { assert_property } from '#test/support/property.js'
import { assert_error, build_entry, build_positions, build_sync_key, create_sync_client } from '#test/support/sync-client.js'

const [KEY_A, KEY_B, KEY_C] = ['a', 'b', 'c'].map(build_sync_key)

const database = await create_test_database()
const postgres = create_postgres_stores(database)
after(() => postgres.close_stores().then(database.drop_database))
await postgres.prepare_database()

let client_count = 0

/** Each call has its own client address, so that tests share no rate limit. */
const start_api = async ({ sync_store, device_count }) => {
  const address = `10.0.0.${client_count += 1}`
  const api = create_sync_client({ server: create_server({ sync_store }), address })
  const redeem_code = (token, code) => api.send_request('POST /pairings', { token, body: { code } })
  return { ...api, redeem_code, address, tokens: await Promise.all(Array.from({ length: device_count }, api.create_device)) }
}

const declare_position_tests = (sync_store) => {
  test('the later updatedAt wins, then the larger positionMs, in any order of concurrent requests', async () => {
    const { tokens: [token], put_positions, get_positions } = await start_api({ sync_store, device_count: 1 })
    const writes_arbitrary = fc.array(fc.record({ position_ms: fc.nat(3), time_ms: fc.nat(2) }), { minLength: 1, maxLength: 6 })
    let run_index = 0
    await assert_property(fc.asyncProperty(writes_arbitrary, async (writes) => {
      const key = build_sync_key(run_index += 1)
      const build_body = ({ position_ms, time_ms }) => ({ [key]: build_entry(position_ms, time_ms / 1000) })
      await Promise.all(writes.map((write) => put_positions(token, build_body(write))))
      const [winner] = writes.toSorted((left, right) => right.time_ms - left.time_ms || right.position_ms - left.position_ms)
      assert.deepEqual(await get_positions(token, `?keys=${key}`), build_body(winner))
    }), { run_count: 30 })
  })

  test('updatedAt is compared as an instant, and extreme values are returned unchanged', async () => {
    const { tokens: [token], put_positions, get_positions } = await start_api({ sync_store, device_count: 1 })
    const extremes = {
      [KEY_B]: { positionMs: Number.MAX_SAFE_INTEGER, updatedAt: '9999-12-31T23:59:59.999Z' },
      [KEY_C]: { positionMs: 0, updatedAt: '1970-01-01T00:00:00.000Z' }
    }
    await put_positions(token, { [KEY_A]: { positionMs: 1, updatedAt: '2026-01-01T11:00:00Z' }, ...extremes })
    await put_positions(token, { [KEY_A]: { positionMs: 2, updatedAt: '2026-01-01T12:00:00.123456+02:00' } })
    assert.deepEqual(await get_positions(token), { [KEY_A]: { positionMs: 1, updatedAt: '2026-01-01T11:00:00.000Z' }, ...extremes })
  })

  test('no token reads or writes the positions of another group', async () => {
    const { tokens: [first, second], put_positions, get_positions } = await start_api({ sync_store, device_count: 2 })
    await put_positions(first, { [KEY_A]: build_entry(1) })
    assert.deepEqual(await get_positions(second), {})
    assert.deepEqual(await get_positions(second, `?keys=${KEY_A}`), {})
    await put_positions(second, { [KEY_A]: build_entry(2, 60) })
    assert.deepEqual(await get_positions(first), { [KEY_A]: build_entry(1) })
  })

  test('simultaneous one-key pushes each get their own outcome, in their own group', async () => {
    const { tokens: [first, second, deleted], ...api } = await start_api({ sync_store, device_count: 3 })
    for (const token of [first, second, deleted]) await api.put_positions(token, { [KEY_A]: build_entry(1, 5) })
    await api.delete_device(deleted)
    const pushes = [[first, KEY_A, 7], [deleted, KEY_A, 30], [first, KEY_A, 9], [second, KEY_A, 2], [second, KEY_B, 3], [first, KEY_A, 8]]
    const responses = await Promise.all(pushes.map(([token, key, time_sec]) =>
      api.send_request('PUT /positions', { token, body: { [key]: build_entry(1, time_sec) } })))
    assert.deepEqual(responses.map(({ status }) => status), [204, 401, 204, 204, 204, 204])
    assert.deepEqual(await api.get_positions(first), { [KEY_A]: build_entry(1, 9) })
    assert.deepEqual(await api.get_positions(second), { [KEY_A]: build_entry(1, 5), [KEY_B]: build_entry(1, 3) })
  })

  test('no one-key push is lost while its device joins another group', async () => {
    const { tokens: [token, issuer_token], ...api } = await start_api({ sync_store, device_count: 2 })
    await api.put_positions(token, build_positions({ key_count: 200 }))
    const expected_positions = build_positions({ key_count: 200, entry: build_entry(2, 1) })
    const pairs = Object.entries(expected_positions)
    const push_pairs = async () => {
      while (pairs.length > 0) await api.put_positions(token, Object.fromEntries([pairs.pop()]))
    }
    await Promise.all([push_pairs(), push_pairs(), push_pairs(), api.join_group(token, issuer_token)])
    assert.deepEqual(await api.get_positions(issuer_token), expected_positions)
  })

  test('overlapping batches in opposite key order all succeed', async () => {
    const { tokens, put_positions, get_positions, join_group } = await start_api({ sync_store, device_count: 2 })
    await join_group(...tokens)
    await Promise.all([0, 1, 2, 3, 4, 5].map((index) => {
      const pairs = Object.entries(build_positions({ key_count: 300, entry: build_entry(1, index) }))
      return put_positions(tokens[index % 2], Object.fromEntries(index % 2 ? pairs.reverse() : pairs))
    }))
    assert.deepEqual(await get_positions(tokens[0]), build_positions({ key_count: 300, entry: build_entry(1, 5) }))
  })

  test('a group of 50,000 keys takes updates, and refuses a new key and a merge whole', async () => {
    const { tokens: [token, other_token], ...api } = await start_api({ sync_store, device_count: 2 })
    for (let first_index = 0; first_index < 50_000; first_index += 1000) {
      await api.put_positions(token, build_positions({ key_count: 1000, first_index }))
    }
    const update = { [build_sync_key(0)]: build_entry(5, 5) }
    await api.put_positions(token, update)
    const body = { [build_sync_key(0)]: build_entry(6, 6), [KEY_A]: build_entry(1) }
    assert_error(await api.send_request('PUT /positions', { token, body }), 413, 'group_full')
    assert_error(await api.send_request('PUT /positions', { token, body: { [KEY_A]: build_entry(1) } }), 413, 'group_full')
    await api.put_positions(other_token, body)
    assert_error(await api.redeem_code(other_token, await api.create_code(token)), 413, 'group_full')
    assert.deepEqual(await api.get_positions(token, `?keys=${Object.keys(body)}`), update)
    assert.deepEqual(await api.get_positions(other_token), body)
  })
}

const declare_pairing_tests = (sync_store) => {
  test('pairing merges positions newest-wins, and ignores case, spaces and hyphens', async () => {
    const { tokens: [first, second], ...api } = await start_api({ sync_store, device_count: 2 })
    await api.put_positions(first, { [KEY_A]: build_entry(1, 9), [KEY_B]: build_entry(2, 1) })
    await api.put_positions(second, { [KEY_A]: build_entry(3, 1), [KEY_B]: build_entry(1, 9), [KEY_C]: build_entry(5) })
    const code = await api.create_code(first)
    assert.match(code, /^[0-9A-HJKMNP-TV-Z]{10}$/)
    assert.equal((await api.redeem_code(second, ` ${code.slice(0, 5).toLowerCase()} - ${code.slice(5)} `)).status, 204)
    for (const token of [first, second]) {
      assert.equal(await api.count_devices(token), 2)
      assert.deepEqual(await api.get_positions(token), { [KEY_A]: build_entry(1, 9), [KEY_B]: build_entry(1, 9), [KEY_C]: build_entry(5) })
    }
  })

  test('a wrong, used, expired or orphaned code gives 404', async (test_context) => {
    test_context.mock.timers.enable({ apis: ['Date'], now: Date.now() })
    const { tokens: [issuer, second, third], ...api } = await start_api({ sync_store, device_count: 3 })
    const assert_refusal = async (code) => assert_error(await api.redeem_code(third, code), 404, 'unknown_pairing_code')
    const { body: { code, expiresAt } } = await api.send_request('POST /pairing-codes', { token: issuer })
    const expiring_code = await api.create_code(issuer)
    assert.equal(Date.parse(expiresAt) - Date.now(), 600_000)

    test_context.mock.timers.tick(599_999)
    assert.equal((await api.redeem_code(second, code)).status, 204)
    await assert_refusal(code)
    test_context.mock.timers.tick(1)
    await assert_refusal(expiring_code)
    const orphaned_code = await api.create_code(issuer)
    await api.delete_device(issuer)
    for (const wrong_code of [orphaned_code, '0000000000', "' OR true --"]) await assert_refusal(wrong_code)
    assert.equal(await api.count_devices(third), 1)
  })

  test('of the devices that race for one code, exactly one joins', async () => {
    const { tokens: [issuer, ...tokens], ...api } = await start_api({ sync_store, device_count: 7 })
    const code = await api.create_code(issuer)
    const responses = await Promise.all(tokens.map((token) => api.redeem_code(token, code)))
    assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 404, 404, 404, 404, 404])
    assert.equal(await api.count_devices(issuer), 2)
  })

  test('two devices that enter each other’s code while they push end in one group with every write', async () => {
    const { tokens, ...api } = await start_api({ sync_store, device_count: 2 })
    const codes = await Promise.all(tokens.map(api.create_code))
    const push_keys = (first_index) => Array.from({ length: 8 }, (_, index) =>
      api.put_positions(tokens[index % 2], build_positions({ key_count: 50, first_index: first_index + 50 * index })))
    const redeem_code = async (token, index) => assert.equal((await api.redeem_code(token, codes[1 - index])).status, 204)
    await Promise.all([...push_keys(0), ...tokens.map(redeem_code), ...push_keys(400)])
    for (const token of tokens) assert.deepEqual(await api.get_positions(token), build_positions({ key_count: 800 }))
  })

  test('a device that joins another group leaves its former group intact', async () => {
    const { tokens: [first, second, third], ...api } = await start_api({ sync_store, device_count: 3 })
    await api.join_group(second, first)
    await api.put_positions(first, { [KEY_A]: build_entry(1) })
    await api.join_group(second, third)
    await api.put_positions(second, { [KEY_A]: build_entry(2, 1) })
    assert.deepEqual([await api.count_devices(first), await api.get_positions(first)], [1, { [KEY_A]: build_entry(1) }])
  })
}

const declare_device_tests = (sync_store) => {
  test('a deleted token gives 401 on every route, and the other device keeps the positions', async () => {
    const { tokens: [token, other_token], ...api } = await start_api({ sync_store, device_count: 2 })
    await api.join_group(token, other_token)
    await api.put_positions(token, { [KEY_A]: build_entry(1) })
    await api.delete_device(token)
    const bodies = { 'PUT /positions': {}, 'POST /pairings': { code: await api.create_code(other_token) } }
    for (const route of ['GET /devices/me', 'DELETE /devices/me', 'POST /pairing-codes', 'GET /positions', ...Object.keys(bodies)]) {
      assert_error(await api.send_request(route, { token, body: bodies[route] }), 401, 'unauthorized')
    }
    assert.deepEqual([await api.count_devices(other_token), await api.get_positions(other_token)], [1, { [KEY_A]: build_entry(1) }])
  })
}

for (const [store_name, sync_store] of Object.entries({ memory: create_memory_sync_store(), postgres: postgres.stores.sync_store })) {
  describe(`the ${store_name} sync store`, () => {
    declare_position_tests(sync_store)
    declare_pairing_tests(sync_store)
    declare_device_tests(sync_store)
  })
}

test('PostgreSQL holds no token, code or address, and nothing of a group whose devices leave together', async () => {
  await query_database({ ...database, text: 'TRUNCATE sync_groups CASCADE' })
  const dump_tables = async (names) => {
    const text = names.map((name) => `SELECT ${name}::text FROM ${name}`).join(' UNION ALL ')
    return JSON.stringify(await query_database({ ...database, text }))
  }
  const group_tables = ['sync_groups', 'devices', 'positions', 'pairing_codes']
  const { tokens, address, ...api } = await start_api({ ...postgres.stores, device_count: 4 })
  for (const token of tokens) await api.join_group(token, tokens[0])
  await api.put_positions(tokens[0], { [KEY_A]: build_entry(1) })
  const code = await api.create_code(tokens[0])

  const dump = await dump_tables([...group_tables, 'request_counters'])
  assert.deepEqual([KEY_A, ...tokens, code, address].filter((text) => dump.includes(text)), [KEY_A])
  await Promise.all(tokens.map(api.delete_device))
  assert.equal(await dump_tables(group_tables), '[]')
})
