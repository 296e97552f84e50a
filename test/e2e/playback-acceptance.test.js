import assert from 'node:assert/strict'
import { test } from 'node:test'

import { read_record } from '#test/support/browser-device.js'
import { get_mini_player, open_player, read_audio, run_playback_command, wait_for_audio_time } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { force_quit_and_reopen, get_button, open_dev_panel, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { import_files, M4B_FIXTURE_PATH } from '#test/support/import-book.js'
import { get_shelf_book } from '#test/support/library-screens.js'

const { open_device } = await start_browser_suite()

const import_book = async () => {
  const page = await open_device()
  await import_files(page, [M4B_FIXTURE_PATH])
  return { page, book: await page.evaluate(() => window.flyleaf.context.storage.books.list_records()[0]) }
}

/** Resolves with the audio element's time, in seconds, at which `run_action` makes it start. */
const capture_start_time = async (page, run_action) => {
  await page.evaluate(() => {
    const audio = document.querySelector('audio')
    window.start_time = new Promise((resolve) => audio.addEventListener('play', () => resolve(audio.currentTime), { once: true }))
  })
  await run_action()
  const time_sec = await page.evaluate(() => window.start_time)
  await wait_for_audio_time(page, time_sec + 0.2)
  return time_sec
}

/**
 * Runs in the page, so that no round trip delays it: withholds the progress events that follow one checkpoint, presses `button`
 * `gap_sec` of audio later, and returns that checkpoint in seconds. Only the press can then have stored a later position.
 */
const press_between_checkpoints = async (button, { book_id, gap_sec }) => {
  const { contentWindow, contentDocument } = document.querySelector('iframe')
  const { positions } = contentWindow.flyleaf.context.storage
  await new Promise((resolve) => positions.subscribe(resolve))
  contentWindow.addEventListener('timeupdate', (event) => event.stopPropagation(), { capture: true })
  const read_checkpoint_sec = () => positions.get(book_id).positionMs / 1000
  while (contentDocument.querySelector('audio').currentTime < read_checkpoint_sec() + gap_sec) await new Promise(requestAnimationFrame)
  const checkpoint_sec = read_checkpoint_sec()
  button.click()
  return checkpoint_sec
}

test('acceptance check 4: a book force-quit at 10:00 resumes at 9:58', async () => {
  const { page: first_page, book } = await import_book()
  await run_playback_command(first_page, 'play_book', { book_id: book.id, position_ms: 599_500 })
  await first_page.waitForFunction((id) => window.flyleaf.context.storage.positions.get(id).positionMs >= 600_000, book.id)

  const page = await force_quit_and_reopen(first_page)
  await get_button(get_mini_player(page), 'Play').waitFor()
  // On a busy machine, the audio runs on for a moment before the kill takes effect.
  const saved_sec = (await read_record(page, 'positions', book.id)).positionMs / 1000
  assert.ok(saved_sec >= 600 && saved_sec < 610, `saved_sec ${saved_sec}`)
  await get_shelf_book(page, 'The Lantern Keeper').click()
  const start_sec = await capture_start_time(page, () => page.getByRole('button', { name: /^Resume at 10:0/ }).click())
  assert.ok(Math.abs(saved_sec - 2 - start_sec) < 0.5, `start_sec ${start_sec}`)
})

test('acceptance check 5: a skip at 5:00 and speed 1.5 leads to 5:30, and the speed survives a restart', async () => {
  const { page: first_page, book } = await import_book()
  await open_player(first_page, { book_id: book.id, position_ms: 300_000 })
  await press_button(first_page, 'Speed')
  await first_page.getByRole('combobox', { name: 'Speed for this book' }).selectOption({ label: '1.5×' })
  await press_button(first_page, 'Done')
  await press_button(first_page, 'Skip forward 30 seconds')
  assert.equal((await read_record(first_page, 'positions', book.id)).positionMs, 330_000)
  assert.equal(Math.round(await capture_start_time(first_page, () => press_button(first_page, 'Play'))), 330)

  const page = await force_quit_and_reopen(first_page)
  await press_button(page, /^Open player/)
  await wait_for_text(page, '1.5×')
  await capture_start_time(page, () => press_button(page, 'Play'))
  assert.equal((await read_audio(page)).speed, 1.5)
})

test('acceptance check 6: a pause on the lock screen stops the audio and saves the position', async () => {
  const { page, book } = await import_book()
  await open_dev_panel(page)
  const frame = await (await page.getByTitle('Flyleaf', { exact: true }).elementHandle()).contentFrame()
  await frame.waitForFunction(() => window.flyleaf !== undefined)
  await run_playback_command(frame, 'play_book', { book_id: book.id, position_ms: 200_000 })

  const lock_screen = page.getByRole('group', { name: 'Lock screen' })
  await lock_screen.getByRole('checkbox', { name: 'Locked' }).check()
  await wait_for_text(lock_screen, 'The Lantern Keeper')
  const checkpoint_sec = await get_button(lock_screen, 'Pause').evaluate(press_between_checkpoints, { book_id: book.id, gap_sec: 0.6 })
  await get_button(lock_screen, 'Play').waitFor()

  const { is_paused, time_sec } = await read_audio(frame)
  const saved_sec = (await read_record(frame, 'positions', book.id)).positionMs / 1000
  assert.equal(is_paused, true)
  assert.ok(saved_sec > checkpoint_sec + 0.2, `checkpoint_sec ${checkpoint_sec}, saved_sec ${saved_sec}`)
  assert.ok(Math.abs(time_sec - saved_sec) < 1, `time_sec ${time_sec}, saved_sec ${saved_sec}`)
  assert.equal(await frame.evaluate(() => navigator.mediaSession.metadata.artwork.length), 1)
})

test('acceptance check 7: a book that plays out is finished in History, and Play restarts it at 0:00', async () => {
  const { page, book } = await import_book()
  await run_playback_command(page, 'play_book', { book_id: book.id, position_ms: book.durationMs - 5000 })
  await open_tab(page, 'Journal')
  await wait_for_text(page, /^Finished \d+ \w+ \d{4}$/)
  await get_button(page, 'Rate and review').waitFor()

  assert.equal(Math.floor(await capture_start_time(page, () => press_button(page, 'Play'))), 0)
  assert.equal((await read_record(page, 'books', book.id)).status, 'inProgress')
  assert.equal((await read_record(page, 'completions', book.id)).length, 1)
})
