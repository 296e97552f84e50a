// A client of the sync endpoints for server tests.

import assert from 'node:assert/strict'
import { hash } from 'node:crypto'

export const build_sync_key = (label) => hash('sha256', String(label))

/** `time_sec` counts from an arbitrary instant. */
export const build_entry = (positionMs, time_sec = 0) =>
  ({ positionMs, updatedAt: new Date(Date.UTC(2026, 0, 1) + time_sec * 1000).toISOString() })

export const build_positions = ({ key_count, first_index = 0, entry = build_entry(1) }) =>
  Object.fromEntries(Array.from({ length: key_count }, (_, index) => [build_sync_key(first_index + index), entry]))

export const assert_error = (response, expected_status, expected_code) => {
  assert.deepEqual([response.status, response.body.code, Object.keys(response.body)], [expected_status, expected_code, ['code', 'message']])
}

/** Injects requests into the Fastify instance `server` as if from `address`, or else sends them to `url`. */
export const create_sync_client = ({ server, address, url }) => {
  const transmit_request = async ({ method, path, headers, text }) => {
    if (server) return server.inject({ method, url: path, headers, payload: text, remoteAddress: address })
    const response = await fetch(url + path, { method, headers, body: text })
    return { statusCode: response.status, headers: Object.fromEntries(response.headers), body: await response.text() }
  }

  /** `route` is a method and a path. A string `body` is sent unchanged. */
  const send_request = async (route, { token, body, headers } = {}) => {
    const [method, path] = route.split(' ')
    const response = await transmit_request({
      method,
      path,
      headers: { 'content-type': 'application/json', ...token && { authorization: `Bearer ${token}` }, ...headers },
      text: typeof body === 'string' ? body : JSON.stringify(body)
    })
    return { status: response.statusCode, headers: response.headers, body: response.body && JSON.parse(response.body) }
  }

  const expect_status = async (expected_status, route, options) => {
    const { status, body } = await send_request(route, options)
    assert.equal(status, expected_status, `${route}: ${JSON.stringify(body)}`)
    return body
  }

  const create_code = async (token) => (await expect_status(201, 'POST /pairing-codes', { token })).code

  return {
    send_request,
    create_code,
    create_device: async () => (await expect_status(201, 'POST /devices')).token,
    count_devices: async (token) => (await expect_status(200, 'GET /devices/me', { token })).deviceCount,
    delete_device: (token) => expect_status(204, 'DELETE /devices/me', { token }),
    join_group: async (token, issuer_token) =>
      expect_status(204, 'POST /pairings', { token, body: { code: await create_code(issuer_token) } }),
    get_positions: (token, query = '') => expect_status(200, `GET /positions${query}`, { token }),
    put_positions: (token, body) => expect_status(204, 'PUT /positions', { token, body })
  }
}
