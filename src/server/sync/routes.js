// Device, pairing and position routes. Tokens and pairing codes reach the store only as hashes.

import { hash, randomBytes, randomInt } from 'node:crypto'

import { parse_input } from '#server/http-error.js'
import { create_unauthorized_limit } from '#server/rate-limits.js'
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

const REGISTRATION_OPTIONS = { config: { rateLimit: { max: REGISTRATION_LIMIT_PER_MINUTE } } }
const PAIRING_OPTIONS = { onRequest: read_token, config: { rateLimit: { max: PAIRING_LIMIT_PER_MINUTE } } }
const TOKEN_OPTIONS = { onRequest: read_token, config: { rateLimit: { keyGenerator: (request) => request.token_hash } } }

const parse_positions = (body) => {
  if (body?.constructor === Object && Object.keys(body).length > MAX_KEYS_PER_REQUEST) throw create_too_many_keys_error()
  return parse_input({ schema: positions_schema, value: body })
}

export const register_sync_routes = async (server, { sync_store }) => {
  const limit_unauthorized = create_unauthorized_limit(server)

  server.decorateRequest('token_hash', '')
  server.addHook('onRequest', async (request, reply) => { reply.header('cache-control', 'no-store') })
  server.setErrorHandler(async (error, request, reply) => {
    if (error.status_code === 401) await limit_unauthorized(request, reply.header('www-authenticate', 'Bearer'))
    throw error
  })

  server.post('/devices', REGISTRATION_OPTIONS, async (request, reply) => {
    const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url')
    await sync_store.create_device({ token_hash: hash_secret(token) })
    return reply.code(201).send({ token })
  })

  server.get('/devices/me', TOKEN_OPTIONS, async ({ token_hash }) => ({ deviceCount: await sync_store.count_devices({ token_hash }) }))

  server.delete('/devices/me', TOKEN_OPTIONS, async ({ token_hash }, reply) => {
    await sync_store.delete_device({ token_hash })
    return reply.code(204).send()
  })

  server.post('/pairing-codes', TOKEN_OPTIONS, async ({ token_hash }, reply) => {
    const code = generate_pairing_code()
    const time_ms = Date.now()
    const expiry_ms = time_ms + PAIRING_CODE_LIFETIME_MS
    await sync_store.create_pairing_code({ token_hash, code_hash: hash_secret(code), time_ms, expiry_ms })
    return reply.code(201).send({ code, expiresAt: new Date(expiry_ms).toISOString() })
  })

  server.post('/pairings', PAIRING_OPTIONS, async ({ token_hash, body }, reply) => {
    const { code } = parse_input({ schema: pairing_request_schema, value: body })
    await sync_store.redeem_pairing_code({ token_hash, code_hash: hash_secret(code), time_ms: Date.now() })
    return reply.code(204).send()
  })

  server.get('/positions', TOKEN_OPTIONS, async ({ token_hash, query }) => {
    const { keys } = parse_input({ schema: positions_query_schema, value: query })
    return sync_store.get_positions({ token_hash, sync_keys: keys })
  })

  server.put('/positions', TOKEN_OPTIONS, async ({ token_hash, body }, reply) => {
    await sync_store.put_positions({ token_hash, positions: parse_positions(body) })
    return reply.code(204).send()
  })
}
