// The key that identifies one book across devices.

import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

const DURATION_BUCKET_MS = 10_000

const normalize_text = (text) => text.normalize('NFKC').toLowerCase().replace(/[^\p{L}\p{M}\p{Nd}]+/gu, ' ').trim()

export const compute_sync_key = ({ title, author, duration_ms }) =>
  bytesToHex(sha256(utf8ToBytes([normalize_text(title), normalize_text(author), Math.round(duration_ms / DURATION_BUCKET_MS)].join('\n'))))

/** Returns the distinct keys of `book`: that of its current details, and that of its details as first detected. */
export const list_sync_keys = (book) => book.syncKey === book.detectedSyncKey ? [book.syncKey] : [book.syncKey, book.detectedSyncKey]
