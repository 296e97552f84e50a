// Restores one exported book: adds it, or merges into the stored book whatever that one lacks.
// `book_id` is the id on this device, and `position` is undefined for a book that was never played.

import { relink_history } from '#app/library/patch-history.js'
import { clamp_position } from '#app/playback/timeline.js'
import { get_track_path } from '#app/storage/paths.js'

const OPTIONAL_DETAIL_FIELDS = ['narrator', 'series', 'seriesIndex', 'year', 'description']

/** The Book record is written last, so a second run repeats an interrupted addition. */
export const add_book = ({ storage, book_id: id, exported_book, tracks, chapters, position }) => {
  storage.tracks.set(id, tracks.map((track) => ({ ...track, bookId: id, filePath: null })))
  storage.chapters.set(id, chapters.map((chapter) => ({ ...chapter, bookId: id })))
  if (position !== undefined && storage.positions.get(id) === null) {
    storage.positions.set(id, { ...position, bookId: id, deviceId: 'restore' })
  }
  const book = { ...exported_book, id, coverPath: null, hasAudio: false }
  relink_history({ storage, book })
  storage.books.set(id, book)
}

/** Returns 'newer' when `position` wins, 'older' when it loses and position history lacks it, and otherwise null. */
export const classify_position = ({ storage, book_id, exported_book, position }) => {
  if (position === undefined) return null
  const stored_position = storage.positions.get(book_id)
  if (stored_position === null || position.updatedAt > stored_position.updatedAt) return 'newer'
  // The end of a book is not a position to return to.
  if (position.updatedAt === stored_position.updatedAt || exported_book.status === 'finished') return null
  const known_positions = [stored_position, ...storage.position_history.get(book_id)]
  return known_positions.some(({ positionMs }) => positionMs === position.positionMs) ? null : 'older'
}

/**
 * Details have no modification time, so those of the same record stay. A separate import
 * of the book, or a record rebuilt after corruption, takes the ones that it has not set.
 */
const select_details = ({ book, exported_book }) => {
  const { id, title, author, syncKey, detectedSyncKey, createdAt } = exported_book
  if (book.id === id && book.createdAt >= createdAt) return {}
  const is_edited = book.syncKey !== book.detectedSyncKey
  return {
    ...Object.fromEntries(OPTIONAL_DETAIL_FIELDS.map((field) => [field, book[field] ?? exported_book[field]])),
    ...(!is_edited && book.syncKey !== syncKey && { title, author, syncKey }),
    ...(book.id === id && { detectedSyncKey, createdAt })
  }
}

const find_latest_timestamp = (timestamps) => timestamps.filter(Boolean).sort().at(-1) ?? null

/** Returns the fields of the stored book that the export changes, or null. */
const get_book_changes = ({ storage, book_id, exported_book, position }) => {
  const book = storage.books.get(book_id)
  const changes = Object.entries({
    ...select_details({ book, exported_book }),
    speed: book.speed ?? exported_book.speed,
    status: position?.updatedAt >= (storage.positions.get(book_id)?.updatedAt ?? '') ? exported_book.status : book.status,
    lastPlayedAt: find_latest_timestamp([book.lastPlayedAt, exported_book.lastPlayedAt]),
    finishedAt: find_latest_timestamp(storage.completions.get(book_id).map((completion) => completion.finishedAt)) ?? book.finishedAt
  }).filter(([field, value]) => value !== book[field])
  return changes.length > 0 ? Object.fromEntries(changes) : null
}

/** Returns `[table, record]` for each corrupt record that the export replaces. Tracks and chapters must be of the same audio. */
const list_repairs = ({ storage, book_id, exported_book, tracks, chapters }) => {
  if (book_id !== exported_book.id) return []
  const { coverPath, hasAudio, durationMs, sizeBytes, status } = storage.books.get(book_id)
  const is_same_audio = durationMs === exported_book.durationMs && sizeBytes === exported_book.sizeBytes
  const audio_repairs = [
    [storage.tracks, tracks.map((track) => ({ ...track, filePath: get_track_path({ book_id, ...track }) }))],
    [storage.chapters, chapters]
  ].filter(([, records]) => is_same_audio && records.length > 0)
  return [[storage.books, { ...exported_book, coverPath, hasAudio, durationMs, sizeBytes, status }], ...audio_repairs]
    .filter(([table]) => table.is_corrupt(book_id))
}

export const repair_book = (params) => list_repairs(params).forEach(([table, record]) => table.set(params.book_id, record))

export const is_book_updated = (params) =>
  classify_position(params) === 'newer' || get_book_changes(params) !== null || list_repairs(params).length > 0

export const merge_book = (params) => {
  const { storage, playback, book_id, exported_book, position } = params
  const position_class = classify_position(params)
  if (position_class === 'newer') {
    // Books that share a sync key can differ in duration by seconds.
    const exported_ms = exported_book.status === 'finished' ? Infinity : position.positionMs
    const position_ms = clamp_position({ book: storage.books.get(book_id), position_ms: exported_ms })
    playback.apply_external_position({ book_id, position_ms, updated_at: position.updatedAt, reason: 'restore' })
  } else if (position_class === 'older') {
    playback.record_position_history({ book_id, position_ms: position.positionMs, reason: 'restore' })
  }
  const changes = get_book_changes(params)
  if (changes !== null) storage.books.patch(book_id, changes)
}
