import assert from 'node:assert/strict'
import { test } from 'node:test'

import { call_file_system, read_record } from '#test/support/browser-device.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { choose_menu_item, get_button, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { store_note } from '#test/support/journal.js'
import { choose_book_action, get_shelf_book, seed_library } from '#test/support/library-screens.js'
import { store_book, store_position } from '#test/support/records.js'
import { capture_shared_file } from '#test/support/shared-file.js'

const { open_device } = await start_browser_suite()

const store_notes = (params) => {
  store_note({ ...params, text: 'Badly done', positionMs: 125_000 })
  for (let number = 6; number > 0; number -= 1) store_note({ ...params, note: `Note ${number}`, positionMs: number * 1000 })
}

const open_book = async ({ title = 'Emma', extend_records = store_notes } = {}) => {
  const page = await open_device()
  await seed_library({ page, extend_records })
  await get_shelf_book(page, title).click()
  return page
}

test('Book Detail resumes, pauses, restarts, plays from a chapter or a quote, and exports', async () => {
  const page = await open_book()
  const main = page.getByRole('main')
  await press_button(main, 'Resume at 1:30')
  await press_button(page, 'Close player')
  await press_button(main, 'Pause')
  await main.getByRole('button', { name: /^Resume at 1:/ }).waitFor()
  await press_button(main, '3. Chapter 3, 2:00')
  await get_button(main, '3. Chapter 3, 2:00, current chapter').waitFor()
  await press_button(main, 'Restart')
  await press_button(page, 'Close player')
  await get_button(main, '1. Chapter 1, 0:00, current chapter').waitFor()
  await main.getByRole('button', { name: 'Badly done' }).click()
  await get_button(main, '3. Chapter 3, 2:00, current chapter').waitFor()

  assert.match((await capture_shared_file(page, () => choose_book_action(page, 'Export journal (Markdown)'))).text, /Badly done/)
  assert.equal(await main.getByRole('button', { name: /^Note 6/ }).count(), 0)
  await press_button(main, 'Show all 6 bookmarks')
  await main.getByRole('button', { name: /^Note 6/ }).waitFor()
  await press_button(page, 'Back')
  await choose_book_action(page, 'Find cover')
  assert.equal(await page.getByRole('textbox').inputValue(), 'Emma Jane Austen')
})

test('a book is marked finished on a past date or today, and unfinished both ways', async () => {
  const page = await open_book()
  await press_button(page, 'Mark finished')
  await choose_menu_item(page, 'Choose a date')
  assert.equal(await get_button(page, 'Next month').isDisabled(), true)
  assert.equal(await page.getByRole('radio', { disabled: false }).last().isChecked(), true)
  for (const name of ['Previous year', 'Previous year', 'Next year', 'Previous month']) await press_button(page, name)
  const day = page.getByRole('radio', { name: /^15 / })
  const expected_date = (await day.getAttribute('aria-label')).replace(/([A-Z]\w\w)\w*/, '$1')
  await day.click()
  await press_button(page, 'Save')
  await wait_for_text(page, `Finished ${expected_date}`)

  await press_button(page, 'Mark unfinished')
  await choose_menu_item(page, "I didn't finish it")
  await get_button(page, 'Resume at 1:30').waitFor()
  assert.deepEqual(await read_record(page, 'completions', 'emma'), [])

  await choose_book_action(page, 'Mark finished')
  await choose_menu_item(page, 'Today')
  await choose_book_action(page, 'Mark unfinished')
  await choose_menu_item(page, 'Listen again')
  await wait_for_text(page, /^0%$/)
  assert.equal((await read_record(page, 'completions', 'emma')).length, 1)
})

test('10,000 chapters open at the current one, with few rows mounted', async () => {
  const page = await open_book({
    title: 'Serial',
    extend_records: ({ storage }) => {
      store_book({
        storage,
        id: 'serial',
        title: 'Serial',
        hasAudio: false,
        status: 'inProgress',
        track_durations_ms: Array(10_000).fill(1000)
      })
      store_position({ storage, book_id: 'serial', position_ms: 7_200_000 })
    }
  })
  const current_row = get_button(page, '7201. Chapter 7201, 2:00:00, current chapter')
  await current_row.waitFor()
  await press_button(page, 'Show all 10,000 chapters')
  await page.waitForFunction((row) => row.getBoundingClientRect().top < innerHeight, await current_row.elementHandle())
  const row_count = await get_button(page, /^\d+\. Chapter/).count()
  assert.ok(row_count > 0 && row_count < 150, `row_count ${row_count}`)
})

test('Storage lists the largest book first, and "Free up space" keeps its position and notes', async () => {
  const page = await open_book()
  await choose_book_action(page, 'Free up space')
  await wait_for_text(page, 'may be the only copy')
  await press_button(page, 'Cancel')
  await open_tab(page, 'Settings')
  await press_button(page, 'Storage used, 25 MB')
  assert.equal(await page.getByRole('button', { name: 'Free up space' }).first().getAttribute('aria-label'), 'Free up space: Walden')
  await press_button(page, 'Free up space: Walden')
  await press_button(page, 'Delete audio')
  await wait_for_text(page, 'Audio of 2 books')

  await press_button(page, 'Emma')
  await choose_book_action(page, 'Free up space')
  await press_button(page, 'Delete audio')
  for (const text of ['5 MB freed', 'Audio not on this device', '50%', 'Badly done', 'Tracks · 3']) await wait_for_text(page, text)
  assert.equal(await call_file_system(page, 'has_path', 'books/emma'), false)
  await press_button(page, 'Add audio')
  await get_button(page, 'Choose files').waitFor()
})

test('acceptance check 8: the 4-star rating of a removed book stays in History, tagged "removed"', async () => {
  const page = await open_book()
  await press_button(page, 'Rate and review')
  await page.getByRole('slider', { name: 'Rating' }).click({ position: { x: 210, y: 28 } })
  await press_button(page, 'Save')
  await choose_book_action(page, 'Remove')
  await wait_for_text(page, '6 bookmarks and 1 quote will be deleted')
  assert.match((await capture_shared_file(page, () => press_button(page, 'Export journal (Markdown)'))).text, /Note 6/)
  await press_button(page, 'Remove')
  await wait_for_text(page, 'Book taken off your shelf')
  await get_shelf_book(page, 'Walden').waitFor()
  assert.equal(await get_shelf_book(page, 'Emma').count(), 0)
  assert.equal(await call_file_system(page, 'has_path', 'books/emma'), false)

  await open_tab(page, 'Journal')
  await page.getByRole('img', { name: '4 stars' }).waitFor()
  for (const text of ['Emma', /^removed$/]) await wait_for_text(page, text)
})
