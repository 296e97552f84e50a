import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { start_browser_suite } from '#test/support/browser-suite.js'
import { choose_menu_item, force_quit_and_reopen, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { choose_files, import_files, ZIP_FIXTURE_PATH } from '#test/support/import-book.js'
import { store_rating, VERSION_1_EXPORT_PATH } from '#test/support/journal.js'
import { get_shelf_book } from '#test/support/library-screens.js'
import { store_book } from '#test/support/records.js'
import { seed_device } from '#test/support/seed-device.js'
import { capture_shared_file } from '#test/support/shared-file.js'

const version_1_text = await readFile(VERSION_1_EXPORT_PATH, 'utf8')
const { open_device, console_errors } = await start_browser_suite()

const choose_export = async (page, text) => {
  await open_tab(page, 'Settings')
  await choose_files(page, { name: 'library.json', mimeType: 'application/json', buffer: Buffer.from(text) }, 'Restore from export')
}

const assert_version_1_library = async (page) => {
  await open_tab(page, 'Settings')
  const { text } = await capture_shared_file(page, () => press_button(page, 'Export library (JSON)'))
  assert.deepEqual({ ...JSON.parse(text), exportedAt: null }, { ...JSON.parse(version_1_text), exportedAt: null })
}

test('acceptance check 9: exporting two ratings shares a CSV with a header and two rows', async () => {
  const page = await open_device()
  await seed_device({
    page,
    write_records: (storage) => {
      store_rating({ storage, book: store_book({ storage }), stars: 4, ratedAt: '2026-01-01T00:00:00.000Z' })
      store_rating({
        storage,
        book: store_book({ storage, title: 'Café Lune' }),
        stars: 2.5,
        review: 'Long, slow',
        ratedAt: '2026-01-02T00:00:00.000Z'
      })
    }
  })
  await open_tab(page, 'Settings')
  const { file_name, text } = await capture_shared_file(page, () => press_button(page, 'Export ratings (CSV)'))
  assert.match(file_name, /^flyleaf-ratings-\d{4}-\d\d-\d\d\.csv$/)
  assert.deepEqual(text.split('\r\n'), [
    '\ufefftitle,author,stars,review,rated_at,removed',
    'The Salt Road,Ada Winterbourne,4,,2026-01-01T00:00:00.000Z,false',
    'Café Lune,Ada Winterbourne,2.5,"Long, slow",2026-01-02T00:00:00.000Z,false',
    ''
  ])
})

test('a restore shows its preview, survives a force-quit, and fills every export of the Journal menu', async () => {
  const first_page = await open_device()
  await choose_export(first_page, version_1_text)
  for (const name of ['New books: 3', 'Bookmarks: 2', 'Quotes: 1', 'Ratings: 3', 'Finish dates: 3', 'Listening time: 2 h 30 min']) {
    await first_page.getByRole('group', { name }).waitFor()
  }
  await press_button(first_page, 'Restore')
  await wait_for_text(first_page, 'Your library is restored')

  const page = await force_quit_and_reopen(first_page)
  await get_shelf_book(page, 'Winter at Café Lune').waitFor()
  await choose_export(page, version_1_text)
  await wait_for_text(page, 'Nothing to restore')
  await press_button(page, 'Done')
  await assert_version_1_library(page)

  await open_tab(page, 'Journal')
  const expected_patterns = {
    'Export library (JSON)': /"schemaVersion": 1/,
    'Export ratings (CSV)': /^The Paper Harbour,Kwame Lindqvist,4,.*,true/m,
    'Export journal (Markdown)': /^> A map is only a promise that somebody came back\.\n>\n> — The Causeway · 27:00$/m,
    'Export for Goodreads': /^,Winter at Café Lune,Zoë Varga,.*,currently-reading,/m
  }
  for (const [name, expected_pattern] of Object.entries(expected_patterns)) {
    await press_button(page, 'Export')
    assert.match((await capture_shared_file(page, () => choose_menu_item(page, name))).text, expected_pattern)
  }
})

test('a restored book resumes on another device once its audio is imported there', async () => {
  const source_page = await open_device()
  await import_files(source_page, ZIP_FIXTURE_PATH)
  await source_page.evaluate(() => {
    const { storage, playback } = window.flyleaf.context
    playback.jump_to_position({ book_id: storage.books.list_ids()[0], position_ms: 30_000, reason: 'scrub' })
  })
  await open_tab(source_page, 'Settings')
  const { text } = await capture_shared_file(source_page, () => press_button(source_page, 'Export library (JSON)'))

  const page = await open_device()
  await choose_export(page, text)
  await press_button(page, 'Restore')
  await open_tab(page, 'Shelf')
  await import_files(page, ZIP_FIXTURE_PATH)
  await get_shelf_book(page, 'The Salt Road').click()
  await press_button(page, 'Resume at 0:30')
  await page.waitForFunction(() => window.flyleaf.context.playback.get_state().position_ms > 30_000)
})

test('a truncated, unrecognized or newer file, or a cancelled preview, changes nothing, and a failed write can be retried', async () => {
  const page = await open_device()
  const refusals = [
    [version_1_text.slice(0, 3000), 'This file is incomplete'],
    ['{"books":[]}', 'not a Flyleaf library export'],
    [version_1_text.replace('"schemaVersion": 1', '"schemaVersion": 2'), 'made by a newer version of Flyleaf']
  ]
  for (const [text, expected_message] of refusals) {
    await choose_export(page, text)
    await wait_for_text(page, expected_message)
    await press_button(page, 'Close')
  }
  await choose_export(page, version_1_text)
  await press_button(page, 'Cancel')
  assert.deepEqual(await page.evaluate(() => window.flyleaf.context.storage.books.list_ids()), [])

  await page.evaluate(() => {
    const { quotes } = window.flyleaf.context.storage
    const { update } = quotes
    quotes.update = () => {
      quotes.update = update
      throw new Error('Simulated write failure')
    }
  })
  await choose_export(page, version_1_text)
  await press_button(page, 'Restore')
  await wait_for_text(page, 'The restore stopped part of the way through')
  assert.match(console_errors.shift(), /Simulated write failure/)
  await press_button(page, 'Try again')
  await wait_for_text(page, 'Your library is restored')
  await assert_version_1_library(page)
})
