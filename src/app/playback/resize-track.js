// Replaces the estimated duration of a track, and shifts everything after it so that chapters,
// notes and positions keep pointing at the same audio. A write-ahead record makes it atomic.

import { compute_sync_key } from '#app/sync/sync-key.js'

import { get_book_position } from './timeline.js'

const is_same_record = (left, right) => JSON.stringify(left) === JSON.stringify(right)

/** Applies the write-ahead record, if there is one. A record that has changed since is newer, and stays. */
export const complete_track_resize = ({ storage }) => {
  const resize = storage.pending_track_resize.get()
  if (resize === null) return
  for (const { tableName, previousRecord, nextRecord } of resize.changes) {
    if (is_same_record(storage[tableName].get(resize.bookId), previousRecord)) storage[tableName].set(resize.bookId, nextRecord)
  }
  storage.pending_track_resize.remove()
}

/** Returns the function that maps a position from before the resize to the same audio after it. */
export const resize_track = ({ storage, book_id, track_index, duration_ms, is_estimated }) => {
  const tracks = storage.tracks.get(book_id)
  const track = tracks[track_index]
  const delta_ms = duration_ms - track.durationMs
  const previous_end_ms = get_book_position({ tracks, track_index, offset_ms: track.durationMs })

  const shift_position = (position_ms) =>
    position_ms >= previous_end_ms ? position_ms + delta_ms : Math.min(position_ms, previous_end_ms + delta_ms)
  const shift_record = (record) => ({ ...record, positionMs: shift_position(record.positionMs) })
  const shift_records = (records) => records.map(shift_record)

  const updates_by_table = {
    tracks: () => tracks.map((entry) => entry === track ? { ...track, durationMs: duration_ms, isDurationEstimated: is_estimated } : entry),
    chapters: (chapters) => chapters
      .map((chapter) => ({ ...chapter, startMs: shift_position(chapter.startMs), endMs: shift_position(chapter.endMs) }))
      .filter((chapter) => chapter.startMs < chapter.endMs),
    books: (book) => {
      const durationMs = book.durationMs + delta_ms
      return { ...book, durationMs, syncKey: compute_sync_key({ ...book, duration_ms: durationMs }) }
    },
    positions: shift_record,
    bookmarks: shift_records,
    quotes: shift_records,
    position_history: shift_records,
    position_offers: shift_records,
    finishes: (finish) => ({ ...finish, returnPositionMs: finish.returnPositionMs && shift_position(finish.returnPositionMs) })
  }

  const changes = Object.entries(updates_by_table).flatMap(([tableName, update_record]) => {
    const previousRecord = storage[tableName].get(book_id)
    const nextRecord = previousRecord && update_record(previousRecord)
    return is_same_record(previousRecord, nextRecord) ? [] : [{ tableName, previousRecord, nextRecord }]
  })
  storage.pending_track_resize.set({ bookId: book_id, changes })
  complete_track_resize({ storage })
  return shift_position
}
