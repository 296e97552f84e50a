// The app's HTTP client over real sockets, against the stand-in backend and its failure modes.

import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { after, test } from 'node:test'

import axios from 'axios'

import { create_api_client } from '#app/api/create-api-client.js'
import { start_backend } from '#dev/backend/start-backend.js'
import { positions_schema, token_response_schema } from '#shared/sync-api.js'
import { open_memory_storage } from '#test/support/records.js'

const REGISTRATION = { method: 'POST', path: '/devices', schema: token_response_schema }

const backend = await start_backend()
after(backend.close)

const create_client = async ({ server_url = backend.url, is_online = true } = {}) => create_api_client({
  storage: await open_memory_storage(),
  config: { server_url },
  network_monitor: { is_online: async () => is_online },
  // On Node, axios would send loopback requests to a proxy named in the environment.
  http_client: axios.create({ proxy: false })
})

test('a response is validated and carries the server’s time', async () => {
  const { send_request } = await create_client()
  const { data: { token }, server_time_ms } = await send_request(REGISTRATION)
  assert.ok(Math.abs(server_time_ms - Date.now()) < 60_000)
  const request = { path: '/positions', schema: positions_schema, server_url: backend.url }
  assert.deepEqual((await send_request({ ...request, token })).data, {})
  await assert.rejects(send_request({ ...request, token, schema: token_response_schema }), { code: 'invalid_response' })
  await assert.rejects(send_request(request), { code: 'unauthorized' })
})

test('no address, no connection and a token without its server each fail before any request', async () => {
  const register_device = async ({ token, ...options }) => (await create_client(options)).send_request({ ...REGISTRATION, token })
  await assert.rejects(register_device({ server_url: null }), { name: 'UserError', code: 'no_server_address' })
  await assert.rejects(register_device({ is_online: false }), { code: 'offline', message: 'Internet connection needed' })
  await assert.rejects(register_device({ token: 'token' }), { code: 'no_server_address' })
})

test('each failure mode has its own code, and a captive portal’s 200 does not acknowledge a write', async (test_context) => {
  test_context.after(() => backend.set_mode('normal'))
  const { send_request } = await create_client()
  for (const [mode, code] of Object.entries({ error: 'server_error', refusal: 'rate_limited', garbage: 'invalid_response' })) {
    backend.set_mode(mode)
    for (const request of [REGISTRATION, { method: 'PUT', path: '/positions', body: {} }]) {
      await assert.rejects(send_request(request), { code })
    }
  }
  for (const mode of ['timeout', 'delay']) {
    backend.set_mode(mode)
    await assert.rejects(send_request({ ...REGISTRATION, signal: AbortSignal.timeout(100) }), { code: 'unreachable' })
  }
})

test('a response that has started but not ended fails after 10 s in total', async (test_context) => {
  const server = createServer((request, response) => response.write(' '))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  test_context.after(() => server.close())
  const { send_request } = await create_client({ server_url: `127.0.0.1:${server.address().port}` })
  test_context.mock.timers.enable({ apis: ['setTimeout'] })

  let error_code = null
  send_request(REGISTRATION).catch((error) => { error_code = error.code })
  await once(server, 'request')
  for (const [elapsed_ms, expected_code] of [[9999, null], [1, 'unreachable']]) {
    test_context.mock.timers.tick(elapsed_ms)
    await new Promise((resolve) => setImmediate(resolve))
    assert.equal(error_code, expected_code)
  }
})
