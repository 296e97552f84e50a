import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { append_sessions } from '#app/journal/session-log.js'
import { generate_library } from '#dev/large-library.js'
import { get_mini_player } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { choose_menu_item, get_button, get_field, get_text, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { M4B_FIXTURE_PATH } from '#test/support/import-book.js'
import { build_session, store_completion, store_note, store_rating } from '#test/support/journal.js'
import { build_book, store_book } from '#test/support/records.js'
import { seed_device } from '#test/support/seed-device.js'
import { capture_shared_file } from '#test/support/shared-file.js'

const { open_device } = await start_browser_suite()

const store_journal = (storage) => {
  const book = store_book({ storage, status: 'finished' })
  const removed_book = build_book({ title: 'The Paper Harbour', author: 'Kwame Lindqvist' })
  const open_book = store_book({ storage, title: 'Winter at Café Lune', status: 'inProgress', track_durations_ms: [1_560_000, 1_560_000] })
  store_book({ storage, title: 'Unopened' })
  storage.positions.set(open_book.id, { bookId: open_book.id, positionMs: 780_000, updatedAt: open_book.createdAt, deviceId: 'device' })
  store_completion({ storage, book, finishedAt: '2026-02-14T12:00:00.000Z' })
  store_rating({ storage, book, stars: 5, review: 'Better the second time.', ratedAt: '2026-02-20T12:00:00.000Z' })
  store_completion({ storage, book: removed_book, bookId: null, finishedAt: '2025-11-09T12:00:00.000Z' })
  store_rating({ storage, book: removed_book, bookId: null, stars: 4, ratedAt: '2025-11-09T12:10:00.000Z' })
  store_note({ storage, book: open_book, text: 'The sea returns everything.', positionMs: 1_620_000 })
  store_note({ storage, book, note: 'For book club', positionMs: 60_000 })
  const sessions = [
    { bookId: removed_book.id, start: '2025-11-09T11:00Z', end: '2025-11-09T12:00Z' },
    { bookId: open_book.id, start: '2026-03-01T23:45+01:00', end: '2026-03-02T00:25+01:00' }
  ]
  append_sessions({ storage, sessions: sessions.map(build_session) })
}

const open_journal = async (seed_options) => {
  const page = await open_device({ timezoneId: 'Europe/Berlin' })
  await seed_device({ page, write_records: store_journal, ...seed_options })
  await open_tab(page, 'Journal')
  return page
}

const wait_for_role = (scope, role, name) => scope.getByRole(role, { name, exact: true }).waitFor()

test('an empty journal says what belongs in each segment', async () => {
  const page = await open_device()
  await open_tab(page, 'Journal')
  await wait_for_role(page, 'heading', 'No history yet')
  await open_tab(page, 'Statistics')
  for (const name of ['Total listening time: 0 min', 'Average rating: none']) await wait_for_role(page, 'group', name)
  await open_tab(page, 'Notes')
  await wait_for_role(page, 'heading', 'No notes yet')
  await press_button(page, 'Go to Shelf')
  await wait_for_role(page, 'heading', 'Shelf')
})

test('History lists finishes and ratings, searches them, edits the date of a removed book and opens a book', async () => {
  const page = await open_journal()
  await wait_for_text(page, 'Better the second time.')
  assert.deepEqual(await get_text(page, /^(Finished|Rated) /).allInnerTexts(), [
    'Rated 20 Feb 2026', 'Finished 14 Feb 2026', 'Finished 9 Nov 2025'
  ])

  await get_field(page, 'Search history').fill('kwame paper')
  await get_text(page, 'Finished 14 Feb 2026').waitFor({ state: 'hidden' })
  await wait_for_text(page, /^removed$/)
  await wait_for_role(page, 'img', '4 stars')

  await press_button(page, 'Edit finish date of The Paper Harbour')
  await press_button(page, 'Previous month')
  await page.getByRole('radio', { name: '3 October 2025', exact: true }).click()
  await press_button(page, 'Save')
  await wait_for_role(page, 'heading', 'October 2025')
  await wait_for_text(page, 'Finished 3 Oct 2025')

  await press_button(page, 'Clear search')
  await get_button(page, 'The Salt Road, Ada Winterbourne').first().click()
  await wait_for_role(page, 'heading', 'The Salt Road')
})

test('Statistics shows every figure, and its chart, year selector and book filter respond', async () => {
  const page = await open_journal()
  await page.evaluate(() => { window.flyleaf.context.clock.get_time_ms = () => Date.parse('2026-03-04T12:00Z') })
  await open_tab(page, 'Statistics')
  const figures = ['Total listening time: 1 h 40 min', 'Average rating: 4.5', 'In progress: 1', 'Not started: 1', 'February 2026: 1 book']
  for (const name of figures) await wait_for_role(page, 'group', name)

  const chart = page.getByRole('img', {
    name: /^Listening time per week\. Week of 15 Dec: 0 min.* Week of 23 Feb: 15 min\. This week: 25 min$/
  })
  await chart.locator('canvas').waitFor()
  await chart.click({ position: { x: (await chart.boundingBox()).width * 10.5 / 12, y: 100 } })
  await wait_for_text(page, 'Week of 23 Feb: 15 min')

  await press_button(page, 'Previous year')
  await wait_for_role(page, 'group', 'November 2025: 1 book')
  await press_button(page, 'Next year')
  await wait_for_text(page, '2026 · 1 book')

  await wait_for_text(page, '1 h · Finished')
  await open_tab(page, 'Unfinished')
  await get_text(page, 'The Paper Harbour').waitFor({ state: 'hidden' })
  await wait_for_text(page, '40 min · 25% through')
})

test('Notes searches, shares, edits, plays and deletes notes', async () => {
  const page = await open_journal({ track_content: await readFile(M4B_FIXTURE_PATH) })
  const choose_option = async (name) => {
    await press_button(page, 'Options for quote at Chapter 2 · 27:00')
    await choose_menu_item(page, name)
  }
  const pause_at_quote = async () => {
    await page.waitForFunction(() => window.flyleaf.context.playback.get_state().position_ms >= 1_620_000)
    await press_button(get_mini_player(page), 'Pause')
  }

  await open_tab(page, 'Notes')
  await wait_for_text(page, 'For book club')
  await get_field(page, 'Search notes').fill('cafe SEA')
  await get_text(page, 'For book club').waitFor({ state: 'hidden' })

  const { text } = await capture_shared_file(page, () => choose_option('Share'))
  assert.equal(text, '“The sea returns everything.”\n— Winter at Café Lune, Ada Winterbourne (Chapter 2 · 27:00)')

  await choose_option('Edit')
  await get_field(page, 'Quote').fill('The sea returns nothing.')
  await press_button(page, 'Save')
  await press_button(page, '“The sea returns nothing.”, Chapter 2 · 27:00')
  await pause_at_quote()
  await choose_option('Play from here')
  await pause_at_quote()

  await choose_option('Delete')
  await press_button(page, 'Delete')
  await open_tab(page, 'History')
  await open_tab(page, 'Notes')
  await wait_for_role(page, 'heading', 'Nothing found')
})

test('a long journal renders only part of History, and time per book a page at a time', async () => {
  const page = await open_journal({ write_records: (storage) => generate_library({ storage, seed: 1, book_count: 300, week_count: 52 }) })
  await wait_for_text(page, /^Finished /)
  assert.ok(await get_text(page, /^Finished /).count() < 75)

  await open_tab(page, 'Statistics')
  const rows = get_text(page, / · (Finished|\d+% through)$/)
  await press_button(page, 'Show more')
  await rows.nth(5).waitFor()
  assert.equal(await rows.count(), 30)
})
