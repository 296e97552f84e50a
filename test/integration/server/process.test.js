// The process of `npm start`, on PostgreSQL.

import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { afterEach, test } from 'node:test'

import { wait_until } from '#test/contracts/run-contract.js'
import { start_database_proxy } from '#test/support/database-proxy.js'
import { create_test_database, query_database } from '#test/support/database.js'
import { SERVER_SCRIPT_PATH, start_server_process } from '#test/support/server-process.js'
import { assert_error, build_entry, build_positions, build_sync_key, create_sync_client } from '#test/support/sync-client.js'

const POSITIONS = build_positions({ key_count: 3 })

const cleanup_tasks = []
afterEach(async () => {
  while (cleanup_tasks.length > 0) await cleanup_tasks.pop()()
})

const create_database = async () => {
  const database = await create_test_database()
  const proxy = await start_database_proxy(database)
  cleanup_tasks.push(database.drop_database, proxy.close_proxy)
  return proxy
}

const start_server = async ({ database_url }, environment) => {
  const server = await start_server_process({ database_url, environment })
  cleanup_tasks.push(() => server.stop_server('SIGKILL'))
  const client = create_sync_client(server)
  return { ...server, ...client, is_healthy: async () => (await client.send_request('GET /health')).status === 200 }
}

test('without a usable DATABASE_URL the server exits with one line that names it', async () => {
  const { database_url, drop_database } = await create_test_database()
  await drop_database()
  for (const DATABASE_URL of [undefined, 'postgres://localhost:port/flyleaf', database_url]) {
    const env = { DATABASE_URL, PORT: '0' }
    const { status, stdout, stderr } = spawnSync(process.execPath, [SERVER_SCRIPT_PATH], { env, encoding: 'utf8', timeout: 30_000 })
    assert.equal(status, 1)
    assert.match(stdout + stderr, /^[^\n]*DATABASE_URL[^\n]*\n$/)
  }
})

test('two processes that start together on an empty database behave as one, RATE_LIMIT_PER_MINUTE included', async () => {
  const database = await create_database()
  const [first, second] = await Promise.all([0, 1].map(() => start_server(database, { RATE_LIMIT_PER_MINUTE: '2' })))
  assert.match(first.url, /^http:\/\/127\.0\.0\.1:/)
  const [issuer_token, token] = [await first.create_device(), await second.create_device()]
  await second.put_positions(issuer_token, POSITIONS)
  const code = await second.create_code(issuer_token)
  assert.equal((await first.send_request('POST /pairings', { token, body: { code } })).status, 204)
  assert.equal((await second.send_request('POST /pairings', { token, body: { code } })).status, 404)
  assert.deepEqual(await first.get_positions(token), POSITIONS)
  assert_error(await first.send_request('GET /positions', { token: issuer_token }), 429, 'rate_limited')
  assert.deepEqual([issuer_token, token, code].filter((text) => (first.get_output() + second.get_output()).includes(text)), [])
})

test('every acknowledged write survives a kill of the server', async () => {
  const database = await create_database()
  const server = await start_server(database)
  const token = await server.create_device()
  const acknowledged_keys = []
  await Promise.allSettled(Object.keys(build_positions({ key_count: 60 })).map(async (key) => {
    await server.put_positions(token, { [key]: build_entry(1) })
    if (acknowledged_keys.push(key) === 10) await server.stop_server('SIGKILL')
  }))

  const next_server = await start_server(database)
  const positions = await next_server.get_positions(token)
  assert.ok(acknowledged_keys.length >= 10)
  assert.deepEqual(acknowledged_keys.filter((key) => !(key in positions)), [])
})

test('the server answers 503 while the database is down, also from its start, and recovers by itself', async () => {
  const database = await create_database()
  database.set_mode('reset')
  const server = await start_server(database)
  for (const route of ['GET /health', 'POST /devices']) assert_error(await server.send_request(route), 503, 'unavailable')
  database.set_mode('forward')
  await wait_until(server.is_healthy)
  const token = await server.create_device()
  await server.put_positions(token, POSITIONS)

  // The connection is lost inside a transaction.
  database.set_mode('stall')
  const interrupted_response = server.send_request('DELETE /devices/me', { token })
  await wait_until(database.has_stalled_query)
  database.set_mode('reset')
  assert_error(await interrupted_response, 503, 'unavailable')
  for (const route of ['GET /health', 'GET /positions']) assert_error(await server.send_request(route, { token }), 503, 'unavailable')
  database.set_mode('stall')
  assert_error(await server.send_request('GET /health'), 503, 'unavailable')

  database.set_mode('forward')
  await wait_until(server.is_healthy)
  assert.deepEqual(await server.get_positions(token), POSITIONS)
})

test('SIGTERM, also when npm repeats it, lets a running request finish and exits with code 0', async () => {
  const database = await create_database()
  const server = await start_server(database)
  const token = await server.create_device()
  database.set_mode('stall')
  const running_request = server.put_positions(token, POSITIONS)
  await wait_until(database.has_stalled_query)
  server.stop_server()
  await wait_until(() => server.get_output().includes('Shutting down'))
  const exit_code = server.stop_server()
  database.set_mode('forward')
  await running_request
  assert.equal(await exit_code, 0)
})

test('the server opens a version 1 database whole', async () => {
  const database = await create_database()
  await query_database({ ...database, text: await readFile(new URL('../../fixtures/formats/database-v1.sql', import.meta.url), 'utf8') })
  const server = await start_server(database)
  const [first_token, linked_token, single_token] = ['A', 'B', 'C'].map((letter) => letter.repeat(43))
  const group_positions = { [build_sync_key(1)]: build_entry(1_200_000, 10.25), [build_sync_key(2)]: build_entry(0, 20) }
  const single_positions = { [build_sync_key(1)]: build_entry(5_000_000_000, 30) }

  for (const token of [first_token, linked_token]) {
    assert.deepEqual([await server.count_devices(token), await server.get_positions(token)], [2, group_positions])
  }
  assert.deepEqual([await server.count_devices(single_token), await server.get_positions(single_token)], [1, single_positions])
  assert.equal((await server.send_request('POST /pairings', { token: single_token, body: { code: '0123456789' } })).status, 204)
  const new_positions = { [build_sync_key(3)]: build_entry(7) }
  await server.put_positions(linked_token, new_positions)
  assert.deepEqual(await server.get_positions(first_token), { ...group_positions, ...single_positions, ...new_positions })
  assert.ok((await server.send_request('GET /discover?mood=Mystery&page=1')).body.items.length > 0)
})
