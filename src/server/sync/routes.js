// Device, pairing and position routes. Tokens and pairing codes reach the store only as hashes.

import { hash, randomBytes, randomInt } from 'node:crypto'

import { parse_input } from '#server/http-error.js'
import { create_keyed_limit, create_strict_limit, get_client_address } from '#server/rate-limits.js'
import {
  MAX_KEYS_PER_REQUEST, PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH, PAIRING_CODE_LIFETIME_MS, TOKEN_PATTERN,
  pairing_request_schema, positions_query_schema, positions_schema
} from '#shared/sync-api.js'

import { create_too_many_keys_error, create_unauthorized_error } from './errors.js'

// Per client address, with room for the many phones that share a carrier's address.
export const REGISTRATION_LIMIT_PER_MINUTE = 40
export const PAIRING_LIMIT_PER_MINUTE = 20

const TOKEN_SIZE_BYTES = 32

const hash_secret = (secret) => hash('sha256', secret)

const generate_pairing_code = () =>
  Array.from({ length: PAIRING_CODE_LENGTH }, () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)]).join('')

/** Checks only the form of the token. Each store operation authenticates it, which saves a round trip. */
const read_token = async (request) => {
  const token = request.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1] ?? ''
  if (!TOKEN_PATTERN.test(token)) throw create_unauthorized_error()
  request.token_hash = hash_secret(token)
}

const parse_positions = (body) => {
  if (body?.constructor === Object && Object.keys(body).length > MAX_KEYS_PER_REQUEST) throw create_too_many_keys_error()
  return parse_input({ schema: positions_schema, value: body })
}

export const register_sync_routes = async (server, { sync_store }) => {
  const limit_registrations = create_strict_limit({ sync_store, limit_per_minute: REGISTRATION_LIMIT_PER_MINUTE })
  const limit_pairings = create_strict_limit({ sync_store, limit_per_minute: PAIRING_LIMIT_PER_MINUTE })
  const limit_token = create_keyed_limit({ server, get_key: (request) => request.token_hash })
  const limit_unauthorized = create_keyed_limit({ server, get_key: get_client_address })
  const build_options = (...hooks) => ({ config: { rateLimit: false }, onRequest: hooks })
  const token_options = build_options(read_token, limit_token)

  server.decorateRequest('token_hash', '')
  server.addHook('onRequest', async (request, reply) => { reply.header('cache-control', 'no-store') })
  // Each invented token starts a new per-token counter, so failures are also counted by address.
  server.setErrorHandler(async (error, request, reply) => {
    if (error.status_code === 401) await limit_unauthorized(request, reply.header('www-authenticate', 'Bearer'))
    throw error
  })

  server.post('/devices', build_options(limit_registrations), async (request, reply) => {
    const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url')
    await sync_store.create_device({ token_hash: hash_secret(token) })
    return reply.code(201).send({ token })
  })

  server.get('/devices/me', token_options, async ({ token_hash }) => ({ deviceCount: await sync_store.count_devices({ token_hash }) }))

  server.delete('/devices/me', token_options, async ({ token_hash }, reply) => {
    await sync_store.delete_device({ token_hash })
    return reply.code(204).send()
  })

  server.post('/pairing-codes', token_options, async ({ token_hash }, reply) => {
    const code = generate_pairing_code()
    const time_ms = Date.now()
    const expiry_ms = time_ms + PAIRING_CODE_LIFETIME_MS
    await sync_store.create_pairing_code({ token_hash, code_hash: hash_secret(code), time_ms, expiry_ms })
    return reply.code(201).send({ code, expiresAt: new Date(expiry_ms).toISOString() })
  })

  server.post('/pairings', build_options(read_token, limit_pairings), async ({ token_hash, body }, reply) => {
    const { code } = parse_input({ schema: pairing_request_schema, value: body })
    await sync_store.redeem_pairing_code({ token_hash, code_hash: hash_secret(code), time_ms: Date.now() })
    return reply.code(204).send()
  })

  server.get('/positions', token_options, async ({ token_hash, query }) => {
    const { keys } = parse_input({ schema: positions_query_schema, value: query })
    return sync_store.get_positions({ token_hash, sync_keys: keys })
  })

  server.put('/positions', token_options, async ({ token_hash, body }, reply) => {
    await sync_store.put_positions({ token_hash, positions: parse_positions(body) })
    return reply.code(204).send()
  })
}
