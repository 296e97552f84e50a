// The only path from the app to its backend.

import axios from 'axios'
import { z } from 'zod'

import { UserError } from '#app/common/user-error.js'

import { parse_server_url } from './server-url.js'

export const REQUEST_TIMEOUT_MS = 10_000

const ERROR_MESSAGES = {
  no_server_address: 'No server address is set. Add one in Settings.',
  offline: 'Internet connection needed',
  unreachable: 'The server did not answer. Check your connection and try again.',
  invalid_response: 'The answer did not come from a Flyleaf server. Check your connection and the server address, then try again.',
  rate_limited: 'The server has had too many requests. Wait a minute and try again.',
  server_error: 'The server is having trouble. Try again in a moment.',
  unauthorized: 'The server no longer knows this device. Try again.',
  unknown_pairing_code: 'That code is wrong, has been used or has expired. Check it, or get a new one on the other device.',
  group_full: 'The server cannot hold positions for any more books.'
}

/** Error codes of the server that the app tells apart. A proxy's own 401 or 404 lacks the body, so it matches none. */
const FORWARDED_CODES = ['rate_limited', 'unauthorized', 'unknown_pairing_code', 'group_full']

const error_body_schema = z.object({ code: z.string(), message: z.string() })

/** Returns the `UserError` for a key of `ERROR_MESSAGES`. */
export const create_api_error = (code) => new UserError({ code, message: ERROR_MESSAGES[code] })

const get_error_code = ({ status, data }) => {
  const server_code = error_body_schema.safeParse(data).data?.code
  if (FORWARDED_CODES.includes(server_code)) return server_code
  if (status === 429) return 'rate_limited'
  return server_code !== undefined || status >= 500 ? 'server_error' : 'invalid_response'
}

const parse_response = ({ response, schema }) => {
  if (response.status >= 300) throw create_api_error(get_error_code(response))
  // A captive portal answers 200 to anything, so only 204 acknowledges a write.
  const { success, data } = schema ? schema.safeParse(response.data) : { success: response.status === 204 }
  if (!success) throw create_api_error('invalid_response')
  const server_time_ms = Date.parse(response.headers.date)
  return { data, server_time_ms: Number.isNaN(server_time_ms) ? null : server_time_ms }
}

export const create_api_client = ({ storage, config, network_monitor, http_client = axios }) => {
  /** Returns the address in Settings, else that of the build configuration, else null. */
  const get_server_url = () => parse_server_url(storage.settings.get().serverUrl ?? config.server_url ?? '').server_url ?? null

  /**
   * Resolves with `{ data, server_time_ms }`, where `data` has passed the zod `schema`; without `schema` the status must be 204.
   * Rejects with a `UserError` whose code is a key of `ERROR_MESSAGES`. A `token` comes with the `server_url` that issued it.
   */
  const send_request = async (params) => {
    const { method = 'GET', path, query, body, schema, signal, token, server_url = token ? null : get_server_url() } = params
    if (server_url === null) throw create_api_error('no_server_address')
    if (!await network_monitor.is_online()) throw create_api_error('offline')

    // On iOS `timeout` limits only inactivity, and in the Android background only `timeout` fires, so both are set.
    const abort_controller = new AbortController()
    const abort_request = () => abort_controller.abort()
    const timer = setTimeout(abort_request, REQUEST_TIMEOUT_MS)
    signal?.addEventListener('abort', abort_request)
    if (signal?.aborted) abort_request()

    const response = await http_client.request({
      method,
      url: server_url + path,
      params: query,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: REQUEST_TIMEOUT_MS,
      signal: abort_controller.signal,
      withCredentials: false,
      validateStatus: (status) => status > 0
    }).catch(() => {
      // The axios error is dropped, because it holds the token.
      throw create_api_error('unreachable')
    }).finally(() => {
      clearTimeout(timer)
      signal?.removeEventListener('abort', abort_request)
    })
    return parse_response({ response, schema })
  }

  return { get_server_url, send_request }
}
