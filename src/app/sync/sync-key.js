// The key that identifies one book across devices.

import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

const DURATION_BUCKET_MS = 10_000

export const hash_text = (text) => bytesToHex(sha256(utf8ToBytes(text)))

const normalize_text = (text) => text.normalize('NFKC').toLowerCase().replace(/[^\p{L}\p{M}\p{Nd}]+/gu, ' ').trim()

export const compute_sync_key = ({ title, author, duration_ms }) =>
  hash_text([normalize_text(title), normalize_text(author), Math.round(duration_ms / DURATION_BUCKET_MS)].join('\n'))

/** Returns the distinct keys of `book`: that of its current details, and that of its details as first detected. */
export const list_sync_keys = (book) => book.syncKey === book.detectedSyncKey ? [book.syncKey] : [book.syncKey, book.detectedSyncKey]

/** Returns the longest duration with the same key as `duration_ms`. As a position, it is at the end of every copy that shares the key. */
export const get_end_position = (duration_ms) => (Math.round(duration_ms / DURATION_BUCKET_MS) + 0.5) * DURATION_BUCKET_MS - 1
