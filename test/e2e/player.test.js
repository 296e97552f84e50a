import assert from 'node:assert/strict'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { call_file_system, read_record } from '#test/support/browser-device.js'
import { open_player, read_audio, run_playback_command, seed_playable_book, wait_for_audio_time } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { get_button, get_field, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { import_files } from '#test/support/import-book.js'

// 4 s of noise and 26 s of silence without a Xing header, so that Chromium guesses a fraction of its duration.
const HEADERLESS_VBR_PATH = fileURLToPath(new URL('../fixtures/playback/headerless-vbr.mp3', import.meta.url))

const { open_device } = await start_browser_suite()

/** Opens Player on a book that by default has three chapters of one minute. */
const open_book = async ({ position_ms, ...fields } = {}) => {
  const page = await open_device()
  const book_id = await seed_playable_book(page, fields)
  await open_player(page, { book_id, position_ms })
  return { page, book_id, read_position_sec: async () => Math.round((await read_record(page, 'positions', book_id)).positionMs / 1000) }
}

test('the scrubber follows taps, drags and keys, and a jump can be undone or found in history', async () => {
  const { page, read_position_sec } = await open_book({ position_ms: 65_000 })
  const slider = page.getByRole('slider', { name: 'Position' })
  const { x, y, width } = await slider.boundingBox()
  await slider.click({ position: { x: width / 2, y: 20 } })
  assert.equal(await read_position_sec(), 90)
  await press_button(page, 'Undo')
  assert.equal(await read_position_sec(), 65)

  await page.mouse.move(x + 5, y + 20)
  await page.mouse.down()
  await page.mouse.move(x + width * 0.755, y + 90, { steps: 3 })
  await wait_for_text(page, /^0:45$/)
  assert.equal(await read_position_sec(), 65)
  await page.mouse.up()
  assert.equal(await read_position_sec(), 105)
  await slider.press('ArrowRight')
  await wait_for_text(page, 'Chapter 3 of 3')
  assert.equal(await slider.getAttribute('aria-valuetext'), '0:15 of 1:00')

  await press_button(page, 'Go to time')
  await get_field(page, 'Time').fill('9:00')
  await press_button(page, 'Go')
  await wait_for_text(page, 'This book ends at 3:00.')
  await get_field(page, 'Time').fill('0:07')
  await press_button(page, 'Go')
  assert.equal(await read_position_sec(), 7)
  await press_button(page, 'Position history')
  await page.getByRole('button', { name: /^Before a jump, 2:15/ }).click()
  assert.equal(await read_position_sec(), 135)
})

test('a sheet of 1,000 chapters opens at the current one, renders few rows, and seeks', async () => {
  const chapter_titles = Array.from({ length: 1000 }, (_, index) => `Night ${index + 1}`)
  const { page, read_position_sec } = await open_book({ chapter_titles, track_count: 10, track_duration_ms: 100_000, position_ms: 699_500 })
  await press_button(page, 'Chapters')
  await page.waitForFunction(() => {
    const box = document.querySelector('[aria-label="700. Night 700, 11:39, current chapter"]')?.getBoundingClientRect()
    return box?.top > innerHeight / 3 && box.bottom < innerHeight
  })
  const row_count = await get_button(page, /^\d+\. Night/).count()
  assert.ok(row_count > 0 && row_count < 100, `row_count ${row_count}`)
  await press_button(page, '702. Night 702, 11:41')
  await wait_for_text(page, 'Chapter 702 of 1,000')
  assert.equal(await read_position_sec(), 701)
})

test('a bookmark takes the position of the tap, and the quote editor pauses, replays and guards its text', async () => {
  const { page, book_id } = await open_book({ position_ms: 32_000 })
  await press_button(page, 'Play')
  await wait_for_audio_time(page, 30)
  await press_button(page, 'Add bookmark')
  const tap_sec = (await read_audio(page)).time_sec
  await wait_for_audio_time(page, tap_sec + 1)
  await press_button(page, 'Save')
  const [bookmark] = await read_record(page, 'bookmarks', book_id)
  assert.ok(bookmark.positionMs >= 30_000 && bookmark.positionMs < tap_sec * 1000 + 500, `positionMs ${bookmark.positionMs}`)

  await press_button(page, 'Add quote')
  await press_button(page, 'Save')
  await wait_for_text(page, 'Enter the quote')
  assert.equal((await read_audio(page)).is_paused, true)
  const expected_position = await read_record(page, 'positions', book_id)
  await press_button(page, 'Replay last 15 seconds')
  await page.waitForFunction((position_sec) => {
    const { paused, currentTime } = document.querySelector('audio')
    return !paused && currentTime < position_sec - 3
  }, expected_position.positionMs / 1000)
  // Text that is typed before the end keeps its order only while the caret stays in position.
  await get_field(page, 'Quote').fill('keeps no accounts.')
  await page.keyboard.press('Home')
  await page.keyboard.type('The tide ')
  await press_button(page, 'Cancel')
  await press_button(page, 'Keep editing')
  assert.deepEqual(await read_record(page, 'positions', book_id), expected_position)
  await press_button(page, 'Save')
  await get_button(page, 'Pause').waitFor()
  assert.equal((await read_record(page, 'quotes', book_id))[0].text, 'The tide keeps no accounts.')
})

test('the settings reach the controls and the audio, and the sleep timer stops at the end of the chapter', async () => {
  const { page, read_position_sec } = await open_book({ position_ms: 59_000 })
  await press_button(page, 'Close player')
  await open_tab(page, 'Settings')
  await page.getByRole('combobox', { name: 'Default speed' }).selectOption({ label: '2.5×' })
  await page.getByRole('combobox', { name: 'Skip back' }).selectOption({ label: '45 s' })
  await press_button(page, /^Open player/)
  await get_button(page, 'Skip back 45 seconds').waitFor()

  await press_button(page, 'Sleep timer')
  await page.getByRole('radio', { name: 'End of chapter' }).click()
  await press_button(page, 'Play')
  await get_button(page, 'Back to where the timer started').waitFor()
  assert.deepEqual([await read_position_sec(), (await read_audio(page)).speed], [60, 2.5])
  await press_button(page, 'Back to where the timer started')
  assert.equal(await read_position_sec(), 59)
})

test('a book without chapters has no chapter controls, and its end offers the next book, whose missing track is named', async () => {
  const { page } = await open_book({ series: 'Tides', seriesIndex: 1, track_count: 1, chapter_titles: [], position_ms: 40_000 })
  const next_id = await seed_playable_book(page, { title: 'The Ebb', series: 'Tides', seriesIndex: 2 })
  await call_file_system(page, 'remove_path', `books/${next_id}/0.mp3`)
  assert.equal(await page.getByRole('button', { name: /chapter/i }).count(), 0)

  await press_button(page, 'Skip forward 30 seconds')
  await wait_for_text(page, 'Next in the series: The Ebb')
  await press_button(page, 'Play next book')
  await wait_for_text(page, '“1.mp3” is missing from this device')
  await press_button(page, 'Next chapter')
  await press_button(page, 'Play')
  await wait_for_audio_time(page, 0.2)
})

test('a VBR MP3 without a header plays from beyond the duration that the browser guesses, to its real end', async () => {
  const page = await open_device()
  await import_files(page, [HEADERLESS_VBR_PATH])
  const [book_id] = await page.evaluate(() => window.flyleaf.context.storage.books.list_ids())
  await run_playback_command(page, 'play_book', { book_id, position_ms: 27_500 })
  await get_button(page, 'Rate and review').waitFor()
  const [session] = await page.evaluate(() => window.flyleaf.context.storage.sessions.list_records().flat())
  assert.ok(session.listenedMs > 1000 && session.listenedMs < 3500, `listenedMs ${session.listenedMs}`)
  assert.ok(Math.abs((await read_record(page, 'books', book_id)).durationMs - 30_000) < 1500)
})
