// Rate limits, shared by all processes on one store.

import { hash } from 'node:crypto'

import rate_limit, { normalizeIP } from '@fastify/rate-limit'

import { HttpError } from './http-error.js'
import { create_request_counter } from './request-counter.js'

/** A playing device makes four requests a minute, and a full group takes 50 requests to push. */
export const DEFAULT_RATE_LIMIT_PER_MINUTE = 300

const WINDOW_MS = 60_000

const create_rate_limit_error = (retry_after_ms) =>
  new HttpError({ status_code: 429, code: 'rate_limited', message: `Too many requests; retry in ${Math.ceil(retry_after_ms / 1000)} s` })

/** 65,536 IPv4 addresses share each 16-bit hash, so a stored hash identifies none. An IPv6 client counts as its /64 prefix. */
const hash_client_address = (request) => hash('sha256', normalizeIP(request.ip)).slice(0, 4)

/** Limits each route by client address, unless its `config.rateLimit` overrides that. */
export const register_rate_limits = ({ server, sync_store, limit_per_minute }) => {
  const count_request = create_request_counter({ sync_store, window_ms: WINDOW_MS })

  // The store interface of @fastify/rate-limit.
  class CounterStore {
    child () { return this }

    incr (counter_key, done, window_ms, limit) {
      count_request({ counter_key, limit }).then((count) => done(null, { current: count.request_count, ttl: count.remaining_ms }), done)
    }
  }

  server.register(rate_limit, {
    store: CounterStore,
    max: limit_per_minute,
    timeWindow: WINDOW_MS,
    keyGenerator: (request) => `${request.routeOptions.url} ${hash_client_address(request)}`,
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (request, { ttl }) => create_rate_limit_error(ttl)
  })
}

/** Returns a hook for 401 responses. Each unknown token starts a new per-token counter, so these are counted by address. */
export const create_unauthorized_limit = (server) => {
  const count_request = server.createRateLimit({ keyGenerator: (request) => `unauthorized ${hash_client_address(request)}` })
  return async (request, reply) => {
    const { isExceeded: is_exceeded, ttl: retry_after_ms, ttlInSeconds: retry_after_sec } = await count_request(request)
    if (!is_exceeded) return
    reply.header('retry-after', retry_after_sec)
    throw create_rate_limit_error(retry_after_ms)
  }
}
