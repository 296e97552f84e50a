// Rate limits. The general limit protects one process and is counted in it. The strict
// limits guard registration and pairing codes, so all processes count them in the store.

import { hash } from 'node:crypto'

import rate_limit, { normalizeIP } from '@fastify/rate-limit'

import { HttpError } from './http-error.js'

/** A playing device makes four requests a minute, and a full group takes 50 requests to push. */
export const DEFAULT_RATE_LIMIT_PER_MINUTE = 300

const WINDOW_MS = 60_000

const create_rate_limit_error = (retry_after_ms) =>
  new HttpError({ status_code: 429, code: 'rate_limited', message: `Too many requests; retry in ${Math.ceil(retry_after_ms / 1000)} s` })

/** Limits every route by client address, unless its `config.rateLimit` is false. */
export const register_general_limit = ({ server, limit_per_minute }) => server.register(rate_limit, {
  max: limit_per_minute,
  timeWindow: WINDOW_MS,
  errorResponseBuilder: (request, { ttl }) => create_rate_limit_error(ttl)
})

const reject_request = ({ reply, retry_after_ms }) => {
  reply.header('retry-after', Math.ceil(retry_after_ms / 1000))
  throw create_rate_limit_error(retry_after_ms)
}

/** Returns a hook that applies the general limit, on a counter of its own, to each value of `get_key(request)`. */
export const create_keyed_limit = ({ server, get_key }) => {
  const count_request = server.createRateLimit({ keyGenerator: get_key })
  return async (request, reply) => {
    const { isExceeded: is_exceeded, ttl: retry_after_ms } = await count_request(request)
    if (is_exceeded) reject_request({ reply, retry_after_ms })
  }
}

/** An IPv6 client is identified by its /64 prefix. */
export const get_client_address = (request) => normalizeIP(request.ip)

/** 65,536 IPv4 addresses share each 16-bit bucket, so a stored bucket does not identify one, and the counters are bounded. */
const get_address_bucket = (request) => hash('sha256', get_client_address(request)).slice(0, 4)

/** Returns a hook that limits its route by client address across all processes. */
export const create_strict_limit = ({ sync_store, limit_per_minute }) => async (request, reply) => {
  const time_ms = Date.now()
  const counter_key = `${request.routeOptions.url} ${get_address_bucket(request)}`
  const { request_count, window_end_ms } = await sync_store.count_request({ counter_key, time_ms, window_ms: WINDOW_MS })
  if (request_count > limit_per_minute) reject_request({ reply, retry_after_ms: window_end_ms - time_ms })
}
