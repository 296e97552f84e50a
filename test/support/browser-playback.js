// Playable books and audio probes for browser tests and benchmarks.

import { get_audio_directory } from '#app/storage/paths.js'

import { press_button } from './browser.js'
import { open_memory_storage, store_book } from './records.js'
import { build_silent_mp3 } from './silent-mp3.js'

/** Stores a book of `track_count` silent tracks in the page, without an import, and resolves with its id. */
export const seed_playable_book = async (page, { track_count = 3, track_duration_ms = 60_000, chapter_titles, ...fields } = {}) => {
  const storage = await open_memory_storage()
  const book = store_book({ storage, track_durations_ms: Array(track_count).fill(track_duration_ms), ...fields })
  const get_start = (index) => Math.round(index * book.durationMs / chapter_titles.length)
  const chapters = chapter_titles?.map((title, index) => (
    { id: `chapter-${index}`, bookId: book.id, title, startMs: get_start(index), endMs: get_start(index + 1), source: 'embedded' }
  ))
  const records = { tracks: storage.tracks.get(book.id), chapters: chapters ?? storage.chapters.get(book.id), books: book }
  const audio_base64 = Buffer.from(build_silent_mp3(track_duration_ms)).toString('base64')

  await page.evaluate(async ({ records, audio_directory, audio_base64 }) => {
    const { file_system, storage } = window.flyleaf.context
    const content = Uint8Array.from(atob(audio_base64), (character) => character.charCodeAt(0))
    await file_system.create_directory({ path: audio_directory })
    for (const track of records.tracks) await file_system.write_file({ path: track.filePath, content })
    for (const [table_name, record] of Object.entries(records)) storage[table_name].set(records.books.id, record)
  }, { records, audio_directory: get_audio_directory(book.id), audio_base64 })
  return book.id
}

export const run_playback_command = (page, name, params) =>
  page.evaluate(([name, params]) => window.flyleaf.context.playback[name](params), [name, params])

/** Opens Player on `book_id`, paused at `position_ms`. */
export const open_player = async (page, { book_id, position_ms = 0 }) => {
  await page.evaluate(({ book_id, position_ms }) => {
    const { playback, storage, device_id } = window.flyleaf.context
    storage.positions.set(book_id, { bookId: book_id, positionMs: position_ms, updatedAt: new Date().toISOString(), deviceId: device_id })
    playback.play_book({ book_id })
    playback.pause_playback()
  }, { book_id, position_ms })
  await press_button(page, /^Open player/)
}

export const get_mini_player = (page) => page.getByRole('region', { name: 'Now playing' })

/** Returns the state of the real audio element. */
export const read_audio = (page) => page.evaluate(() => {
  const { paused, currentTime, playbackRate } = document.querySelector('audio')
  return { is_paused: paused, time_sec: currentTime, speed: playbackRate }
})

export const wait_for_audio_time = (page, time_sec) =>
  page.waitForFunction((time_sec) => document.querySelector('audio').currentTime > time_sec, time_sec)

export const wait_for_audio_progress = async (page) => wait_for_audio_time(page, (await read_audio(page)).time_sec + 0.1)

export const wait_for_audio_pause = (page) => page.waitForFunction(() => document.querySelector('audio').paused)
