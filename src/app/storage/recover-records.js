// What a corrupt record reads as: its intact parts, completed from other tables. Nothing here writes.

import { format_timestamp } from '#app/common/clock.js'
import { sort_by, sum_by } from '#app/common/collections.js'
import { compute_sync_key } from '#app/sync/sync-key.js'

import { salvage_entries, salvage_fields } from './salvage.js'

const UNKNOWN_TIMESTAMP = format_timestamp(0)
// History entries with these reasons can be positions that lost a merge, where the listener never was.
const MERGE_REASONS = ['sync', 'restore']

const recover_entries = ({ text, schema }) => salvage_entries({ text, entry_schema: schema.element })

const recover_settings = ({ text, schema, default_value }) => {
  const fields = salvage_fields({ text, shape: schema.shape })
  // Without the listener's server address, sync would send positions to the default server.
  return { ...default_value, ...fields, ...(fields.serverUrl === undefined && { syncEnabled: false }) }
}

const find_last_known_position = ({ storage, id }) => {
  const book = storage.books.get(id)
  if (book?.status === 'finished') return { positionMs: book.durationMs, updatedAt: book.finishedAt ?? UNKNOWN_TIMESTAMP }
  const history = storage.position_history.get(id)
  const entry = history.find(({ reason }) => !MERGE_REASONS.includes(reason))
  const candidates = [
    history[0] && { positionMs: history[0].positionMs, updatedAt: UNKNOWN_TIMESTAMP },
    entry && { positionMs: entry.positionMs, updatedAt: entry.createdAt },
    storage.sync_stamps.get(id)?.position
  ]
  return sort_by(candidates.filter(Boolean), (candidate) => candidate.updatedAt).at(-1)
}

/** The `deviceId` of a received position keeps sync from pushing the result, and lets a newer remote entry replace it. */
const recover_position = ({ storage, id, text, schema }) => {
  const fields = salvage_fields({ text, shape: schema.shape })
  const position = { ...find_last_known_position({ storage, id }), ...(fields.positionMs !== undefined && fields) }
  return { updatedAt: UNKNOWN_TIMESTAMP, ...position, bookId: id, deviceId: 'sync' }
}

const infer_status = ({ storage, id, duration_ms }) => {
  if (!storage.positions.has(id)) return 'notStarted'
  return !storage.positions.is_corrupt(id) && storage.positions.get(id).positionMs >= duration_ms ? 'finished' : 'inProgress'
}

/** Keeps the book's audio, position and notes reachable, as long as its tracks are readable. */
const recover_book = ({ storage, id, text, schema }) => {
  const tracks = storage.tracks.get(id)
  if (tracks.length === 0) return null
  const fields = salvage_fields({ text, shape: schema.shape })
  const completion = storage.completions.get(id).at(-1)
  const history_entry = storage.ratings.get(id).at(-1) ?? completion
  const { title = history_entry?.bookTitle ?? tracks[0].fileName, author = history_entry?.bookAuthor ?? '' } = fields
  const duration_ms = sum_by(tracks, (track) => track.durationMs)
  const sync_key = compute_sync_key({ title, author, duration_ms })
  return {
    ...Object.fromEntries(Object.keys(schema.shape).map((name) => [name, null])),
    title,
    author,
    sizeBytes: sum_by(tracks, (track) => track.sizeBytes),
    hasAudio: tracks[0].filePath !== null,
    syncKey: sync_key,
    detectedSyncKey: sync_key,
    createdAt: UNKNOWN_TIMESTAMP,
    status: infer_status({ storage, id, duration_ms }),
    finishedAt: completion?.finishedAt ?? null,
    ...fields,
    id,
    durationMs: duration_ms
  }
}

/** By table name. Part of a track or chapter list would misplace every later entry, so those tables have none. */
export const RECORD_RECOVERERS = {
  books: recover_book,
  positions: recover_position,
  settings: recover_settings,
  bookmarks: recover_entries,
  quotes: recover_entries,
  ratings: recover_entries,
  completions: recover_entries,
  sessions: recover_entries,
  position_history: recover_entries
}
