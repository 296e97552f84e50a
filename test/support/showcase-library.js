// A library of classics with covers, notes, ratings and a year of listening, for the screen tour and the README's pictures.

import sharp from 'sharp'

import { append_sessions } from '#app/journal/session-log.js'
import { get_cover_directory, get_thumbnail_path } from '#app/storage/paths.js'
import { draw_cover } from '#dev/draw-cover.js'
import { create_seeded_random } from '#dev/seeded-random.js'

import { build_session, store_completion, store_note, store_rating } from './journal.js'
import { store_book, store_position } from './records.js'
import { restart_app, seed_device } from './seed-device.js'
import { build_silent_mp3 } from './silent-mp3.js'

const MINUTE_MS = 60_000
const DAY_MS = 24 * 60 * MINUTE_MS
const HISTORY_DAY_COUNT = 365

export const FEATURED_TITLE = 'The Hound of the Baskervilles'
export const LONG_TITLE = 'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: ' +
  'Who Lived Eight and Twenty Years, All Alone in an Un-inhabited Island on the Coast of America, near the Great Oroonoque'

const CHAPTER_TITLES = [
  'Mr. Sherlock Holmes', 'The Curse of the Baskervilles', 'The Problem', 'Sir Henry Baskerville', 'Three Broken Threads',
  'Baskerville Hall', 'The Stapletons of Merripit House', 'First Report of Dr. Watson', 'The Light upon the Moor',
  'Extract from the Diary of Dr. Watson', 'The Man on the Tor', 'Death on the Moor', 'Fixing the Nets', FEATURED_TITLE, 'A Retrospection'
]
const CURRENT_CHAPTER_INDEX = 5

// In Shelf order. A book with `stars` is finished, and one without a cover `variant` has no art.
const BOOKS = [
  { title: 'Moby-Dick', author: 'Herman Melville', variant: 18, duration_min: 1436, fraction: 0.12 },
  {
    title: 'Emma',
    author: 'Jane Austen',
    variant: 22,
    duration_min: 962,
    stars: 5,
    review: 'Even funnier aloud. Miss Bates needs a voice.'
  },
  { title: 'Walden', author: 'Henry D. Thoreau', variant: 42, duration_min: 680 },
  { title: 'Dracula', author: 'Bram Stoker', variant: 66, duration_min: 931, fraction: 0.7 },
  { title: 'The Time Machine', author: 'H. G. Wells', variant: 47, duration_min: 221, stars: 4 },
  { title: 'Jane Eyre', author: 'Charlotte Brontë', variant: 13, duration_min: 1117, stars: 4.5, review: 'Made every walk home longer.' },
  { title: 'Treasure Island', author: 'R. L. Stevenson', variant: 43, duration_min: 452, stars: 3.5 },
  { title: 'Frankenstein', author: 'Mary Shelley', variant: 37, duration_min: 496 },
  { title: 'Middlemarch', author: 'George Eliot', variant: 104, duration_min: 1905, fraction: 0.33 },
  { title: 'The Odyssey', author: 'Homer', variant: 59, duration_min: 678, stars: 4 },
  { title: 'Kidnapped', author: 'R. L. Stevenson', variant: 124, duration_min: 470 },
  { title: 'Persuasion', author: 'Jane Austen', variant: 9, duration_min: 497, stars: 4.5 },
  { title: 'White Fang', author: 'Jack London', variant: 11, duration_min: 463 },
  { title: 'Candide', author: 'Voltaire', variant: 118, duration_min: 226, stars: 3 },
  { title: LONG_TITLE, author: 'Daniel Defoe', duration_min: 815, stars: 3.5 },
  { title: '吾輩は猫である', author: '夏目漱石', duration_min: 1290, fraction: 0.05 },
  { title: 'ألف ليلة وليلة', author: '', duration_min: 2410, hasAudio: false }
]

const get_past_timestamp = (day_count) => new Date(Date.now() - day_count * DAY_MS).toISOString()

const get_cover_path = (book_id) => `${get_cover_directory(book_id)}/cover.jpg`

const store_featured_book = (storage) => {
  const book = store_book({
    storage,
    id: 'featured',
    title: FEATURED_TITLE,
    author: 'Arthur Conan Doyle',
    series: 'Sherlock Holmes',
    seriesIndex: 5,
    year: 1902,
    description: 'A baronet lies dead on Dartmoor beside the prints of an enormous dog, and Holmes sends Watson ahead to guard the heir.',
    coverPath: get_cover_path('featured'),
    sizeBytes: 171e6,
    speed: 1.2,
    status: 'inProgress',
    lastPlayedAt: get_past_timestamp(0),
    track_durations_ms: CHAPTER_TITLES.map((_, index) => (1206 + index * 369 % 504) * 1000)
  })
  const chapters = storage.chapters.update(book.id, (items) => items.map((item, index) => ({ ...item, title: CHAPTER_TITLES[index] })))
  store_position({ storage, book_id: book.id, position_ms: chapters[CURRENT_CHAPTER_INDEX].startMs + 887_000 })
  store_rating({ storage, book, stars: 4.5, ratedAt: get_past_timestamp(40) })
  store_note({
    storage,
    book,
    positionMs: 3_492_000,
    text: 'The world is full of obvious things which nobody by any chance ever observes.'
  })
  store_note({ storage, book, positionMs: 5_130_000, note: 'Why steal only one boot?' })
  return { book, variant: 82 }
}

const store_listed_book = ({ storage, index, variant, duration_min, stars, review = null, fraction = stars ? 1 : 0, ...fields }) => {
  const id = `book-${index}`
  const timestamp = get_past_timestamp(8 + index * index)
  const book = store_book({
    storage,
    ...fields,
    id,
    coverPath: variant === undefined ? null : get_cover_path(id),
    sizeBytes: duration_min * 480_000,
    status: stars ? 'finished' : fraction > 0 ? 'inProgress' : 'notStarted',
    createdAt: timestamp,
    finishedAt: stars ? timestamp : null,
    track_durations_ms: [duration_min * MINUTE_MS]
  })
  if (fraction > 0) store_position({ storage, book_id: id, position_ms: Math.round(fraction * book.durationMs) })
  if (stars) store_completion({ storage, book, finishedAt: timestamp })
  if (stars) store_rating({ storage, book, stars, review, ratedAt: timestamp })
  return { book, variant }
}

const store_history = ({ storage, books }) => {
  const random = create_seeded_random(1)
  const finished_books = books.filter(({ status }) => status === 'finished')
  for (let day_count = 120; day_count < HISTORY_DAY_COUNT; day_count += random.draw_integer(3, 22)) {
    store_completion({ storage, book: random.draw_item(finished_books), finishedAt: get_past_timestamp(day_count) })
  }
  const sessions = Array.from({ length: HISTORY_DAY_COUNT }, (_, day_index) => {
    const end = Date.now() - day_index * DAY_MS
    const listened_ms = (random.draw_integer(60, 80) - Math.floor((day_index + 3) / 7) * 37 % 58) * MINUTE_MS
    return build_session({ start: end - listened_ms, end, bookId: random.draw_item(books).id })
  })
  append_sessions({ storage, sessions: sessions.reverse() })
}

const write_records = (storage) => {
  const entries = [store_featured_book(storage), ...BOOKS.map((fields, index) => store_listed_book({ storage, index, ...fields }))]
  store_history({ storage, books: storage.books.list_records().filter(({ status }) => status !== 'notStarted') })
  return { entries, track: storage.tracks.get('featured')[CURRENT_CHAPTER_INDEX] }
}

const write_device_file = (page, { path, content }) => page.evaluate(async ([path, base64]) => {
  const { file_system } = window.flyleaf.context
  await file_system.create_directory({ path: path.slice(0, path.lastIndexOf('/')) })
  await file_system.write_file({ path, content: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)) })
}, [path, Buffer.from(content).toString('base64')])

/** Leaves Shelf open, with the featured book paused in the mini-player. Only its current track has audio. */
export const seed_showcase_library = async (page) => {
  const { entries, track } = await seed_device({ page, write_records })
  await write_device_file(page, { path: track.filePath, content: build_silent_mp3(track.durationMs) })
  for (const { book, variant } of entries.filter(({ book }) => book.coverPath !== null)) {
    const content = await sharp(Buffer.from(draw_cover({ ...book, variant })), { density: 108 }).jpeg({ quality: 92 }).toBuffer()
    for (const path of [book.coverPath, get_thumbnail_path(book.coverPath)]) await write_device_file(page, { path, content })
  }
  await restart_app(page)
  await page.evaluate((book_id) => {
    window.flyleaf.context.playback.play_book({ book_id })
    window.flyleaf.context.playback.pause_playback()
  }, track.bookId)
}
