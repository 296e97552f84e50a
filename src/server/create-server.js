// The HTTP API. It holds no state of its own: the entry point passes the stores in.

import cors from '@fastify/cors'
import fastify, { LogController } from 'fastify'

import { register_catalog_routes } from './catalog/routes.js'
import { create_invalid_request_error, HttpError, send_error } from './http-error.js'
import { DEFAULT_RATE_LIMIT_PER_MINUTE, register_rate_limits } from './rate-limits.js'
import { register_sync_routes } from './sync/routes.js'

/** Twice the largest `PUT /positions` body, which leaves room for indentation. */
const BODY_LIMIT_BYTES = 256 * 1024
const REQUEST_TIMEOUT_MS = 30_000
/** Chromium's upper bound. */
const PREFLIGHT_MAX_AGE_SEC = 7200

// Authentication uses no cookies, so any origin is safe. The app corrects its clock by `Date`.
const CORS_OPTIONS = {
  origin: '*',
  methods: 'GET, POST, PUT, DELETE',
  exposedHeaders: 'Date, Retry-After',
  maxAge: PREFLIGHT_MAX_AGE_SEC,
  strictPreflight: false
}

/** Accepts JSON, and an empty body of any type: HTTP clients label a bodiless POST in various ways. */
const register_body_parsers = (server) => {
  const parsers = {
    'application/json': server.getDefaultJsonParser('error', 'error'),
    '*': (request, text, done) => done(create_invalid_request_error('Content-Type must be application/json'))
  }
  server.removeAllContentTypeParsers()
  for (const [content_type, parse_body] of Object.entries(parsers)) {
    server.addContentTypeParser(content_type, { parseAs: 'string' }, (request, text, done) =>
      text === '' ? done(null) : parse_body(request, text, done))
  }
}

/**
 * Returns a Fastify instance that is not yet listening. Forwarding headers count only on
 * connections from `trusted_proxies`, a comma-separated list of addresses and CIDR ranges.
 */
export const create_server = ({
  sync_store,
  catalog_store,
  rate_limit_per_minute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  trusted_proxies = false,
  logger = false
}) => {
  const server = fastify({
    logger,
    // Fastify's request log holds the client address and the query string.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trusted_proxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true, ignoreDuplicateSlashes: true },
    frameworkErrors: send_error
  })

  register_body_parsers(server)
  server.setErrorHandler(send_error)
  server.setNotFoundHandler(async () => {
    throw new HttpError({ status_code: 404, code: 'not_found', message: 'No route has this method and path' })
  })
  server.register(cors, CORS_OPTIONS)
  register_rate_limits({ server, sync_store, limit_per_minute: rate_limit_per_minute })

  server.get('/health', { config: { rateLimit: false } }, async (request, reply) => {
    reply.header('cache-control', 'no-store')
    await sync_store.check_health()
    return { status: 'ok' }
  })
  server.register(register_sync_routes, { sync_store })
  server.register(register_catalog_routes, { catalog_store })

  return server
}
