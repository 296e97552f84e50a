// Validation, headers and rate limits, which do not depend on the store.

import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { test } from 'node:test'

import { create_memory_sync_store } from '#dev/backend/memory-sync-store.js'
import { create_server } from '#server/create-server.js'
import { read_config } from '#server/read-config.js'
import { REGISTRATION_LIMIT_PER_MINUTE } from '#server/sync/routes.js'
import { assert_error, build_entry, build_positions, build_sync_key, create_sync_client } from '#test/support/sync-client.js'

const KEY = build_sync_key('book')

const start_api = async (options) => {
  const server = create_server({ sync_store: create_memory_sync_store(), ...options })
  const token = await create_sync_client({ server, address: '10.0.0.2' }).create_device()
  return { ...create_sync_client({ server, address: '10.0.0.1' }), token }
}

test('a token has 256 bits, and a missing or malformed one gives 401', async () => {
  const { token, send_request } = await start_api()
  assert.equal(Buffer.from(token, 'base64url').length, 32)
  for (const authorization of ['', 'Bearer', `Basic ${token}`, `Bearer ${token}x`, token]) {
    assert_error(await send_request('GET /positions', { headers: { authorization } }), 401, 'unauthorized')
  }
  assert.equal((await send_request('GET /positions', { headers: { authorization: `bearer ${token}` } })).status, 200)
})

test('one invalid entry gives 400, names its field and stores nothing', async () => {
  const { token, send_request, get_positions } = await start_api()
  const invalid_values = {
    positionMs: [-1, 1.5, '1', null, undefined, 2 ** 53],
    updatedAt: [
      0, 'yesterday', '2026-01-01', '2026-01-01T10:00:00', '2026-01-01T10:00:00+2', '2026-01-01T10:00:00+99:00', '2026-02-30T10:00:00Z',
      '1969-12-31T23:59:59Z', '9999-12-31T23:59:59-01:00'
    ]
  }
  for (const [field, values] of Object.entries(invalid_values)) {
    for (const value of values) {
      const body = { ...build_positions({ key_count: 1 }), [KEY]: { ...build_entry(1), [field]: value } }
      const response = await send_request('PUT /positions', { token, body })
      assert_error(response, 400, 'invalid_request')
      assert.ok(response.body.message.startsWith(`${KEY}.${field}: `), response.body.message)
    }
  }
  assert.deepEqual(await get_positions(token), {})
})

test('every ISO 8601 notation of an instant is stored as that instant, and surplus slashes in a path are ignored', async () => {
  const { token, send_request, put_positions } = await start_api()
  const notations = [
    '2026-01-01T00:00Z', '2026-01-01t00:00:00z', '2026-01-01T02:00:00+0200', '2025-12-31 19:00:00-05', '20260101T000000Z',
    '2026-01-01T05:30:00,000+05:30', '2026-01-01T00:00:00.000400Z'
  ]
  await put_positions(token, Object.fromEntries(notations.map((updatedAt, index) => [build_sync_key(index), { positionMs: 1, updatedAt }])))
  assert.deepEqual((await send_request('GET /positions//', { token })).body, build_positions({ key_count: notations.length }))
})

test('a malformed body, query or path gives 400, and an unknown route 404', async () => {
  const { token, send_request } = await start_api()
  const assert_invalid = async (route, options) => assert_error(await send_request(route, { token, ...options }), 400, 'invalid_request')
  for (const body of ['', '{', 'null', '[]', '"text"', '{"__proto__":{}}', { short: build_entry(1) }]) {
    await assert_invalid('PUT /positions', { body })
  }
  for (const body of ['', {}, { code: 1 }, { code: 'A'.repeat(101) }]) await assert_invalid('POST /pairings', { body })
  for (const keys of ['', 'short', Array(21).fill(KEY), `${KEY}&keys=${KEY}`]) await assert_invalid(`GET /positions?keys=${keys}`)
  await assert_invalid('PUT /positions', { body: '{}', headers: { 'content-type': 'text/plain' } })
  await assert_invalid('GET /%zz')
  assert_error(await send_request('POST /positions', { token }), 404, 'not_found')
})

test('1,000 keys are accepted, also indented, and more keys or a larger body give 413', async () => {
  const { token, send_request, put_positions } = await start_api()
  await put_positions(token, JSON.stringify(build_positions({ key_count: 1000, entry: build_entry(360_000_000) }), null, 4))
  assert_error(await send_request('PUT /positions', { token, body: build_positions({ key_count: 1001 }) }), 413, 'too_many_keys')
  assert_error(await send_request('PUT /positions', { token, body: ' '.repeat(256 * 1024 + 1) }), 413, 'body_too_large')
})

test('sync responses are not cacheable, and a page of another origin can read them and their Date', async () => {
  const { token, send_request } = await start_api()
  for (const options of [{ token }, {}]) {
    const { headers } = await send_request('GET /positions', options)
    assert.deepEqual([headers['cache-control'], headers['access-control-allow-origin']], ['no-store', '*'])
    assert.match(headers['access-control-expose-headers'], /\bDate\b/)
  }
})

test('the general limit counts each token across routes, and unknown tokens by address', async () => {
  const { token, send_request, create_device, count_devices, get_positions } = await start_api({ rate_limit_per_minute: 2 })
  await count_devices(token)
  await get_positions(token)
  const response = await send_request('PUT /positions', { token, body: {} })
  assert_error(response, 429, 'rate_limited')
  assert.ok(Number(response.headers['retry-after']) > 0)

  const send_unknown_token = () => send_request('GET /positions', { token: randomBytes(32).toString('base64url') })
  for (const expected of [[401, 'unauthorized'], [401, 'unauthorized'], [429, 'rate_limited']]) {
    assert_error(await send_unknown_token(), ...expected)
  }
  assert.deepEqual(await get_positions(await create_device()), {})
})

test('X-Forwarded-For counts only from a configured proxy, and an IPv6 client is its /64', async () => {
  const count_registrations = async ({ trusted_proxies, get_header = (index) => `10.9.0.${index}` }) => {
    const { send_request } = await start_api({ trusted_proxies })
    const responses = await Promise.all(Array.from({ length: REGISTRATION_LIMIT_PER_MINUTE + 1 }, (_, index) =>
      send_request('POST /devices', { headers: { 'x-forwarded-for': get_header(index) } })))
    return responses.filter(({ status }) => status === 201).length
  }
  assert.equal(await count_registrations({ trusted_proxies: '10.0.0.1' }), REGISTRATION_LIMIT_PER_MINUTE + 1)
  for (const options of [
    {},
    { trusted_proxies: '10.5.0.0/16' },
    { trusted_proxies: '10.0.0.1', get_header: (index) => `10.9.0.${index}, 10.8.0.1` },
    { trusted_proxies: '10.0.0.1', get_header: (index) => `fd00::${index}` }
  ]) assert.equal(await count_registrations(options), REGISTRATION_LIMIT_PER_MINUTE)
})

test('a store failure gives 503, and the log holds no token, address or search text', async () => {
  const log_lines = []
  const catalog_store = { search_covers: async ({ text }) => { throw new Error(`Syntax error in "${text}"`) } }
  const { token, send_request } = await start_api({ catalog_store, logger: { stream: { write: (line) => log_lines.push(line) } } })
  assert_error(await send_request('GET /covers?q=moonstone', { token }), 503, 'unavailable')
  for (const route of ['GET /unknown?q=moonstone', 'GET /%zz?q=moonstone']) await send_request(route, { token })
  assert.deepEqual(log_lines.map((line) => JSON.parse(line).route), ['/covers'])
  assert.deepEqual([token, '10.0.0.1', 'moonstone'].filter((text) => log_lines[0].includes(text)), [])
})

test('the configuration defaults to loopback without a proxy, and names an invalid variable', () => {
  const DATABASE_URL = 'postgres://localhost/flyleaf'
  assert.deepEqual(read_config({ DATABASE_URL: ` ${DATABASE_URL}\n`, HOST: '' }),
    { database_url: DATABASE_URL, host: '127.0.0.1', port: 3000, rate_limit_per_minute: undefined, trusted_proxies: undefined })
  const invalid_variables = { DATABASE_URL: 'flyleaf', PORT: 'http', RATE_LIMIT_PER_MINUTE: '0', TRUSTED_PROXIES: 'true' }
  for (const [name, value] of Object.entries(invalid_variables)) {
    assert.throws(() => read_config({ DATABASE_URL, [name]: value }), { message: new RegExp(`^${name} must [^\\n]+$`) })
  }
})
