// Generates a seeded library with a listening history, for benchmarks, tests and the dev panel.
// It writes records only, so no book has audio.

import { format_timestamp, MINUTE_MS } from '#app/common/clock.js'
import { append_sessions } from '#app/journal/session-log.js'
import { compute_sync_key } from '#app/sync/sync-key.js'

import { create_text_generator } from './large-library-text.js'
import { create_seeded_random } from './seeded-random.js'

const WEEK_MS = 7 * 24 * 60 * MINUTE_MS
// Listening can start four times a day, and does so in about three of them.
const SESSION_INTERVAL_MS = 6 * 60 * MINUTE_MS
const REMOVED_BOOK_FRACTION = 0.05
const STATUS_CYCLE = ['inProgress', 'finished', 'notStarted', 'finished', 'notStarted', 'finished', 'notStarted', 'finished']

const generate_book = ({ random, text, previous_book, created_at }) => {
  const is_sequel = Boolean(previous_book?.series) && random.draw_boolean(0.65)
  const series = is_sequel ? previous_book.series : random.draw_boolean(0.15) ? text.draw_series() : null
  const title = text.draw_title()
  const author = is_sequel ? previous_book.author : random.draw_boolean(0.02) ? '' : text.draw_name()
  const duration_ms = random.draw_integer(90 * MINUTE_MS, 1200 * MINUTE_MS)
  const sync_key = compute_sync_key({ title, author, duration_ms })
  return {
    id: random.draw_uuid(),
    title,
    author,
    narrator: random.draw_boolean(0.8) ? text.draw_name() : null,
    series,
    seriesIndex: is_sequel ? previous_book.seriesIndex + 1 : series && 1,
    year: random.draw_boolean(0.8) ? random.draw_integer(1850, 2024) : null,
    description: random.draw_boolean(0.6) ? text.draw_description() : null,
    coverPath: null,
    durationMs: duration_ms,
    sizeBytes: duration_ms * 8,
    hasAudio: false,
    speed: random.draw_item([null, null, null, 1.2, 1.5]),
    syncKey: sync_key,
    detectedSyncKey: sync_key,
    createdAt: created_at,
    lastPlayedAt: null,
    status: 'notStarted',
    finishedAt: null
  }
}

const store_contents = ({ storage, random, text, book }) => {
  const chapter_count = random.draw_integer(4, 24)
  const is_single_file = random.draw_boolean(0.7)
  const get_boundary_ms = (index) => Math.round(book.durationMs * index / chapter_count)
  const chapters = storage.chapters.set(book.id, Array.from({ length: chapter_count }, (_, index) => ({
    id: random.draw_uuid(),
    bookId: book.id,
    title: is_single_file ? text.draw_phrase() : `Chapter ${index + 1}`,
    startMs: get_boundary_ms(index),
    endMs: get_boundary_ms(index + 1),
    source: is_single_file ? 'embedded' : 'track'
  })))
  const format = is_single_file ? 'm4b' : 'mp3'
  const spans = is_single_file ? [{ title: book.title, startMs: 0, endMs: book.durationMs }] : chapters
  storage.tracks.set(book.id, spans.map(({ title, startMs, endMs }, order) => ({
    id: random.draw_uuid(),
    bookId: book.id,
    filePath: null,
    fileName: `${title}.${format}`,
    order,
    durationMs: endMs - startMs,
    isDurationEstimated: false,
    format,
    sizeBytes: (endMs - startMs) * 8
  })))
}

const store_progress = ({ storage, random, text, book }) => {
  const position_ms = book.status === 'finished' ? book.durationMs : random.draw_integer(MINUTE_MS, book.durationMs - MINUTE_MS)
  storage.positions.set(book.id, { bookId: book.id, positionMs: position_ms, updatedAt: book.lastPlayedAt, deviceId: 'generated' })
  const store_notes = (table, draw_fields) => {
    const notes = Array.from({ length: random.draw_integer(0, 3) }, () => ({
      id: random.draw_uuid(),
      bookId: book.id,
      positionMs: random.draw_integer(0, position_ms - 1),
      createdAt: format_timestamp(random.draw_integer(Date.parse(book.createdAt), Date.parse(book.lastPlayedAt))),
      ...draw_fields()
    }))
    if (notes.length > 0) table.set(book.id, notes.sort((left, right) => left.positionMs - right.positionMs))
  }
  store_notes(storage.bookmarks, () => ({ note: text.draw_bookmark_note() }))
  store_notes(storage.quotes, () => ({ text: text.draw_quote() }))
}

const store_history = ({ storage, random, text, book, is_removed }) => {
  const fields = { bookId: is_removed ? null : book.id, originalBookId: book.id, bookTitle: book.title, bookAuthor: book.author }
  const finish_times = random.draw_boolean(0.08) ? [book.createdAt, book.finishedAt] : [book.finishedAt]
  storage.completions.set(book.id, finish_times.map((finishedAt) => ({ id: random.draw_uuid(), ...fields, finishedAt })))
  if (!is_removed && random.draw_boolean(0.25)) return
  storage.ratings.set(book.id, finish_times.map((ratedAt) => (
    { id: random.draw_uuid(), ...fields, stars: random.draw_integer(5, 10) / 2, review: text.draw_review(), ratedAt, removed: is_removed }
  )))
}

/** `played_books` are in listening order, and each gets the sessions up to its `lastPlayedAt`. */
const generate_sessions = ({ random, played_books, start_ms, period_ms }) => {
  const sessions = []
  let book_index = 0
  for (let offset_ms = 0; offset_ms < period_ms && played_books.length > 0; offset_ms += SESSION_INTERVAL_MS) {
    if (random.draw_boolean(0.25)) continue
    while (Date.parse(played_books[book_index].lastPlayedAt) < start_ms + offset_ms) book_index += 1
    const book = played_books[book_index]
    const started_ms = start_ms + offset_ms + random.draw_integer(0, SESSION_INTERVAL_MS / 2)
    const listened_ms = random.draw_integer(MINUTE_MS, random.draw_item([15, 40, 120]) * MINUTE_MS)
    sessions.push({
      id: random.draw_uuid(),
      bookId: book.id,
      startedAt: format_timestamp(started_ms),
      endedAt: format_timestamp(started_ms + listened_ms),
      listenedMs: listened_ms,
      speed: book.speed ?? 1
    })
  }
  return sessions
}

/**
 * Stores `book_count` books, and 5% more as removed books, with `week_count` weeks of listening that end at `end_ms`.
 * Half of the books are finished and one in eight is in progress. Returns the stored Book records.
 */
export const generate_library = ({ storage, seed, book_count, week_count, end_ms = Date.now() }) => {
  const random = create_seeded_random(seed)
  const generator = { storage, random, text: create_text_generator(random) }
  const period_ms = week_count * WEEK_MS
  const start_ms = end_ms - period_ms

  const entries = Array.from({ length: book_count }, (_, index) => ({ status: STATUS_CYCLE[index % STATUS_CYCLE.length] })).reverse()
  for (let count = 0; count < book_count * REMOVED_BOOK_FRACTION; count += 1) {
    entries.splice(random.draw_integer(0, entries.length - 1), 0, { status: 'finished', is_removed: true })
  }
  const played_count = entries.filter(({ status }) => status !== 'notStarted').length
  const boundaries = Array.from({ length: played_count + 1 }, (_, index) => {
    const jittered_index = index + Math.sign(index) * random.draw_fraction()
    return format_timestamp(Math.min(end_ms, start_ms + period_ms * jittered_index / Math.max(1, played_count)))
  })

  const stored_books = []
  const played_books = []
  for (const { status, is_removed = false } of entries) {
    const book = generate_book({ ...generator, previous_book: stored_books.at(-1), created_at: boundaries[played_books.length] })
    if (status !== 'notStarted') {
      played_books.push(book)
      const last_played_at = boundaries[played_books.length]
      Object.assign(book, { status, lastPlayedAt: last_played_at, finishedAt: status === 'finished' ? last_played_at : null })
    }
    if (status === 'finished') store_history({ ...generator, book, is_removed })
    if (is_removed) {
      storage.removed_books.set(book.id, { ...book, removedAt: book.finishedAt })
      continue
    }
    store_contents({ ...generator, book })
    if (status !== 'notStarted') store_progress({ ...generator, book })
    stored_books.push(storage.books.set(book.id, book))
  }
  append_sessions({ storage, sessions: generate_sessions({ random, played_books, start_ms, period_ms }) })
  return stored_books
}
