// Builders of valid stored records.

import { randomUUID } from 'node:crypto'

import { open_storage } from '#app/storage/open-storage.js'
import { get_audio_directory } from '#app/storage/paths.js'
import { compute_sync_key } from '#app/sync/sync-key.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'

export const open_memory_storage = () => open_storage({ key_value_store: create_memory_key_value_store() })

export const build_book = ({ title = 'The Salt Road', author = 'Ada Winterbourne', durationMs = 3_600_000, ...fields } = {}) => {
  const sync_key = compute_sync_key({ title, author, duration_ms: durationMs })
  return {
    id: randomUUID(),
    title,
    author,
    narrator: null,
    series: null,
    seriesIndex: null,
    year: null,
    description: null,
    coverPath: null,
    durationMs,
    sizeBytes: 1000,
    hasAudio: true,
    speed: null,
    syncKey: sync_key,
    detectedSyncKey: sync_key,
    createdAt: '2026-01-01T00:00:00.000Z',
    lastPlayedAt: null,
    status: 'notStarted',
    finishedAt: null,
    ...fields
  }
}

/** Stores a book with one track and one chapter per entry of `track_durations_ms`, and returns the Book record. */
export const store_book = ({ storage, track_durations_ms = [3_600_000], ...fields }) => {
  const id = fields.id ?? randomUUID()
  let end_ms = 0
  storage.tracks.set(id, track_durations_ms.map((durationMs, order) => ({
    id: randomUUID(),
    bookId: id,
    filePath: `${get_audio_directory(id)}/${order}.mp3`,
    fileName: `${order + 1}.mp3`,
    order,
    durationMs,
    isDurationEstimated: false,
    format: 'mp3',
    sizeBytes: 1000
  })))
  storage.chapters.set(id, track_durations_ms.map((duration_ms, index) => (
    { id: randomUUID(), bookId: id, title: `Chapter ${index + 1}`, startMs: end_ms, endMs: (end_ms += duration_ms), source: 'track' }
  )))
  return storage.books.set(id, build_book({ durationMs: end_ms, sizeBytes: 1000 * track_durations_ms.length, ...fields, id }))
}

export const store_position = ({ storage, book_id, position_ms }) =>
  storage.positions.set(book_id, { bookId: book_id, positionMs: position_ms, updatedAt: '2026-02-01T00:00:00.000Z', deviceId: 'device' })
