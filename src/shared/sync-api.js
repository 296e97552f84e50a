// Bodies, limits and the conflict rule of the sync endpoints, shared by the app and the server.

import { parseISO } from 'date-fns/parseISO'
import { z } from 'zod'

export const MAX_KEYS_PER_REQUEST = 1000
export const MAX_KEYS_PER_GROUP = 50_000
/** Keeps the URL of `GET /positions?keys=` under the 2 KB that every proxy accepts. */
export const MAX_KEYS_PER_QUERY = 20
/** The last instant that ISO 8601 expresses with a four-digit year. */
export const MAX_TIME_MS = Date.UTC(9999, 11, 31, 23, 59, 59, 999)

/** Crockford base32. */
export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
export const PAIRING_CODE_LENGTH = 10
export const PAIRING_CODE_LIFETIME_MS = 10 * 60_000

export const SYNC_KEY_PATTERN = /^[0-9a-f]{64}$/
/** 256 bits in base64url. */
export const TOKEN_PATTERN = /^[\w-]{43}$/

/** `parseISO` reads a missing offset as local time, and a malformed one as UTC. */
const ZONED_TIME_PATTERN = /^[\dW-]{7,10}[T ]\d\d[\d:.,]{0,20}(Z|[+-]([01]\d|2[0-3])(:?\d\d)?)$/
const INSTANT_MESSAGE = 'Expected an ISO 8601 time with Z or an offset, in the years 1970 to 9999'

/** Applies Crockford's decoding rules: case, spaces and hyphens are ignored, O is 0, and I and L are 1. */
export const normalize_pairing_code = (text) =>
  text.normalize('NFKC').toUpperCase().replace(/[\s\p{Pd}\p{Cf}]/gu, '').replace(/O/g, '0').replace(/[IL]/g, '1')

/** The conflict rule: the later `updatedAt` wins, then the larger `positionMs`. Any entry wins over an absent one. */
export const is_newer_entry = (entry, other_entry) => {
  if (!other_entry) return true
  return entry.updatedAt === other_entry.updatedAt ? entry.positionMs > other_entry.positionMs : entry.updatedAt > other_entry.updatedAt
}

const sync_key_schema = z.string().regex(SYNC_KEY_PATTERN, 'Expected a sync key of 64 lower-case hexadecimal digits')

/** Accepts every ISO 8601 notation, and yields UTC with milliseconds, which sorts chronologically as text. */
const instant_schema = z.string(INSTANT_MESSAGE).toUpperCase().regex(ZONED_TIME_PATTERN, INSTANT_MESSAGE)
  .transform((text) => parseISO(text).getTime())
  .refine((time_ms) => time_ms >= 0 && time_ms <= MAX_TIME_MS, INSTANT_MESSAGE)
  .transform((time_ms) => new Date(time_ms).toISOString())

export const pairing_code_schema = z.string().regex(new RegExp(`^[${PAIRING_CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}$`))

export const positions_schema = z.record(sync_key_schema, z.object({ positionMs: z.int().nonnegative(), updatedAt: instant_schema }))

export const positions_query_schema = z.object({
  keys: z.string().transform((text) => text.split(',')).pipe(z.array(sync_key_schema).max(MAX_KEYS_PER_QUERY)).optional()
})

export const pairing_request_schema = z.object({ code: z.string().min(1).max(100).transform(normalize_pairing_code) })

export const token_response_schema = z.object({ token: z.string().regex(TOKEN_PATTERN) })

export const device_response_schema = z.object({ deviceCount: z.int().positive() })

export const pairing_code_response_schema = z.object({ code: pairing_code_schema, expiresAt: instant_schema })
