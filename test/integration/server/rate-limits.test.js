// Two servers on one store share every rate limit.

import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'

import { create_memory_sync_store } from '#dev/backend/memory-sync-store.js'
import { create_server } from '#server/create-server.js'
import { create_postgres_stores } from '#server/postgres-stores.js'
import { DEFAULT_RATE_LIMIT_PER_MINUTE } from '#server/rate-limits.js'
import { PAIRING_LIMIT_PER_MINUTE, REGISTRATION_LIMIT_PER_MINUTE } from '#server/sync/routes.js'
import { create_test_database, query_database } from '#test/support/database.js'
import { assert_error, create_sync_client } from '#test/support/sync-client.js'

const WINDOW_MS = 60_000
const LIMITS_BY_ROUTE = {
  'POST /devices': REGISTRATION_LIMIT_PER_MINUTE,
  'POST /pairings': PAIRING_LIMIT_PER_MINUTE,
  'GET /devices/me': DEFAULT_RATE_LIMIT_PER_MINUTE,
  'GET /discover': DEFAULT_RATE_LIMIT_PER_MINUTE
}

const database = await create_test_database()
const postgres = create_postgres_stores(database)
after(() => postgres.close_stores().then(database.drop_database))
await postgres.prepare_database()

/** Freezes the clock, and returns a function that sends a route with one token to the server at `server_index`. */
const start_servers = async ({ test_context, sync_store }) => {
  test_context.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  const token = await create_sync_client({ server: create_server({ sync_store }), address: '10.0.0.2' }).create_device()
  const clients = [0, 1].map(() => create_sync_client({ server: create_server({ sync_store }), address: '10.0.0.1' }))
  return (route, server_index = 0) => clients[server_index].send_request(route, { token })
}

for (const [store_name, sync_store] of Object.entries({ memory: create_memory_sync_store(), postgres: postgres.stores.sync_store })) {
  describe(`the ${store_name} store`, () => {
    for (const [route, limit] of Object.entries(LIMITS_BY_ROUTE)) {
      test(`two servers together accept ${route} ${limit} times a minute`, async (test_context) => {
        const send_request = await start_servers({ test_context, sync_store })
        const responses = []
        while (responses.length < limit + 2) responses.push(...await Promise.all([send_request(route, 0), send_request(route, 1)]))
        assert.deepEqual(responses.filter(({ status }) => status === 429).map(({ headers }) => headers['retry-after']), ['60', '60'])
        test_context.mock.timers.tick(WINDOW_MS)
        assert.notEqual((await send_request(route)).status, 429)
      })
    }

    test('a limit reached on one server applies on the other, and takes few writes', async (test_context) => {
      const send_request = await start_servers({ test_context, sync_store })
      const { mock } = test_context.mock.method(sync_store, 'increment_counters')
      const count_refusals = async (length) => (await Promise.all(Array.from({ length }, () => send_request('GET /devices/me'))))
        .filter(({ status }) => status === 429).length
      assert.deepEqual([await count_refusals(DEFAULT_RATE_LIMIT_PER_MINUTE + 1), await count_refusals(30), mock.callCount()], [1, 30, 21])
      assert_error(await send_request('GET /positions', 1), 429, 'rate_limited')
    })
  })
}

test('PostgreSQL keeps no expired counter', async (test_context) => {
  const send_request = await start_servers({ test_context, ...postgres.stores })
  await send_request('GET /devices/me')
  test_context.mock.timers.tick(10 * WINDOW_MS)
  await send_request('GET /discover')
  assert.equal((await query_database({ ...database, text: 'SELECT FROM request_counters' })).length, 1)
})
