// Moves one draft into the library: a marker first, then files, tracks and chapters, and the Book record last.

import { v4 as create_uuid } from 'uuid'

import { get_timestamp } from '#app/common/clock.js'
import { sum_by } from '#app/common/collections.js'
import { author_schema, title_schema } from '#app/library/book-details.js'
import { get_audio_directory, get_cover_directory, get_thumbnail_path, get_track_path } from '#app/storage/paths.js'
import { compute_sync_key } from '#app/sync/sync-key.js'

import { build_chapters } from './build-chapters.js'
import { match_stored_tracks } from './match-stored-tracks.js'
import { create_move_log } from './move-log.js'
import { resolve_pending_import } from './recover-import.js'
import { find_removed_match, find_shelf_match } from './shelf-match.js'
import { check_signal } from './staging-area.js'

const move_tracks = async ({ file_system, move_log, signal, on_progress, book_id, tracks }) => {
  // A failed deletion can have left earlier audio of `book_id`.
  await file_system.remove_path({ path: get_audio_directory(book_id) })
  await file_system.create_directory({ path: get_audio_directory(book_id) })
  for (const [order, { path, format }] of tracks.entries()) {
    check_signal(signal)
    on_progress(order / tracks.length)
    await move_log.move_path({ source_path: path, target_path: get_track_path({ book_id, order, format }) })
  }
}

const move_cover = async ({ file_system, move_log, book_id, staged_path }) => {
  if (staged_path === null) return null
  const cover_path = `${get_cover_directory(book_id)}/${staged_path.split('/').at(-1)}`
  await file_system.create_directory({ path: get_cover_directory(book_id) })
  await move_log.move_path({ source_path: staged_path, target_path: cover_path })
  await move_log.move_path({ source_path: get_thumbnail_path(staged_path), target_path: get_thumbnail_path(cover_path) })
  return cover_path
}

const store_tracks = ({ storage, book_id, tracks }) => storage.tracks.set(book_id, tracks.map((track, order) => ({
  id: create_uuid(),
  bookId: book_id,
  filePath: get_track_path({ book_id, order, format: track.format }),
  fileName: track.name,
  order,
  durationMs: track.duration_ms,
  isDurationEstimated: track.is_duration_estimated,
  format: track.format,
  sizeBytes: track.size_bytes
})))

const store_chapters = ({ storage, book_id, tracks }) =>
  storage.chapters.set(book_id, build_chapters({ tracks }).map((chapter) => ({ id: create_uuid(), bookId: book_id, ...chapter })))

const add_book = async ({ draft, ...params }) => {
  const { storage, clock, book_id } = params
  const { tracks, duration_ms } = draft
  const edited_details = { title: title_schema.parse(draft.title), author: author_schema.parse(draft.author) }
  storage.pending_imports.set(book_id, { previousRecords: null })
  await move_tracks({ ...params, tracks })
  const cover_path = await move_cover({ ...params, staged_path: draft.cover_path })
  store_tracks({ ...params, tracks })
  store_chapters({ ...params, tracks })
  return storage.books.set(book_id, {
    ...draft.details,
    ...edited_details,
    id: book_id,
    coverPath: cover_path,
    durationMs: duration_ms,
    sizeBytes: draft.size_bytes,
    hasAudio: true,
    speed: null,
    syncKey: compute_sync_key({ ...edited_details, duration_ms }),
    detectedSyncKey: draft.detected_sync_key,
    createdAt: get_timestamp(clock),
    lastPlayedAt: null,
    status: 'notStarted',
    finishedAt: null
  })
}

const attach_audio = async ({ draft, book, ...params }) => {
  const { storage, file_system, book_id } = params
  const previous_records = { tracks: storage.tracks.get(book_id), chapters: storage.chapters.get(book_id) }
  const tracks = match_stored_tracks({ tracks: draft.tracks, stored_tracks: previous_records.tracks })
  const duration_ms = sum_by(tracks, ({ duration_ms }) => duration_ms)
  storage.pending_imports.set(book_id, { previousRecords: previous_records })
  await move_tracks({ ...params, tracks })

  // A phone backup can restore `coverPath` without its file.
  if (book.coverPath !== null && !await file_system.has_path({ path: book.coverPath })) storage.books.patch(book_id, { coverPath: null })
  const cover_path = storage.books.get(book_id).coverPath ?? await move_cover({ ...params, staged_path: draft.cover_path })
  store_tracks({ ...params, tracks })
  if (previous_records.chapters.at(-1)?.endMs !== duration_ms) store_chapters({ ...params, tracks })
  return storage.books.update(book_id, (current_book) => ({
    ...current_book,
    coverPath: cover_path,
    durationMs: duration_ms,
    sizeBytes: draft.size_bytes,
    syncKey: compute_sync_key({ ...current_book, duration_ms }),
    hasAudio: true
  }))
}

/** Adds `draft` as a book, or attaches it to a matching book without audio. Resolves with the Book record; a failure changes nothing. */
export const commit_import = async ({ storage, file_system, clock, signal, on_progress, draft }) => {
  const book = find_shelf_match({ storage, draft })
  const is_attachment = book?.hasAudio === false
  // A removed book's id is reused, under which its ratings, completions and sessions are stored.
  const book_id = is_attachment ? book.id : find_removed_match({ storage, draft })?.id ?? create_uuid()
  const params = { storage, file_system, clock, signal, on_progress, book_id, move_log: create_move_log({ file_system }) }
  try {
    return await (is_attachment ? attach_audio({ ...params, draft, book }) : add_book({ ...params, draft }))
  } catch (error) {
    // Files that cannot be returned to the staging area are deleted below.
    if (!signal.aborted && !storage.books.get(book_id)?.hasAudio) await params.move_log.revert_moves().catch(() => {})
    throw error
  } finally {
    // If this fails too, the marker stays and the next launch resolves it.
    if (storage.pending_imports.has(book_id)) await resolve_pending_import(params).catch(() => {})
  }
}
