import assert from 'node:assert/strict'
import { test } from 'node:test'

import { call_file_system, press_back } from '#test/support/browser-device.js'
import { wait_for_audio_time } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { force_quit_and_reopen, get_button, get_field, press_button, wait_for_text } from '#test/support/browser.js'
import {
  add_to_shelf, choose_files, import_files, list_book_tracks, M4B_FIXTURE_PATH, open_import, TRUNCATED_FLAC_FIXTURE_PATH, ZIP_FIXTURE_PATH
} from '#test/support/import-book.js'
import { build_audio, write_inputs } from '#test/support/import-inputs.js'
import { get_shelf_book } from '#test/support/library-screens.js'

const { open_device } = await start_browser_suite()

const AUDIO = build_audio()

const assert_nothing_stored = async (page) => {
  assert.deepEqual(await list_book_tracks(page), [])
  for (const path of ['books', 'tmp']) assert.deepEqual(await call_file_system(page, 'list_directory', path), [], path)
}

const assert_cancelled = async (page) => {
  await wait_for_text(page, 'Your shelf is empty')
  assert.equal(await page.evaluate(() => window.flyleaf.context.importer.get_state().phase), 'idle')
  // Jobs run in order, so this resolves after the cleanup of the cancelled import.
  await page.evaluate(() => window.flyleaf.context.importer.cancel_import())
  await assert_nothing_stored(page)
}

const play_book = async (page, title) => {
  await get_shelf_book(page, title).click()
  await press_button(page.getByRole('main'), 'Play')
  await wait_for_audio_time(page, 0.2)
}

/** Suspends the second copy at half of its bytes, until it is aborted. */
const suspend_second_copy = (page) => page.evaluate((size_bytes) => {
  const { file_system } = window.flyleaf.context
  const { copy_source } = file_system
  let copy_count = 0
  file_system.copy_source = async (params) => {
    copy_count += 1
    if (copy_count === 2) {
      params.on_progress(size_bytes / 2)
      await new Promise((resolve) => params.signal.addEventListener('abort', resolve))
    }
    return copy_source(params)
  }
}, AUDIO.length)

const open_incoming_file = (page, name) => page.evaluate(([name, bytes]) => {
  window.flyleaf.controls.open_files([new File([Uint8Array.from(bytes)], name)])
}, [name, [...AUDIO]])

test('acceptance check 1: an M4B imports offline as one book with 12 chapters, and plays', async () => {
  const page = await open_device()
  await page.context().setOffline(true)
  await import_files(page, [M4B_FIXTURE_PATH])
  assert.deepEqual(await list_book_tracks(page), [['The Lantern Keeper', 'lantern-keeper.m4b']])
  await get_shelf_book(page, 'The Lantern Keeper').click()
  await page.getByRole('heading', { name: 'Chapters · 12' }).waitFor()
  await press_button(page, 'Back')
  await play_book(page, 'The Lantern Keeper')
})

test('acceptance check 2: a ZIP imports as one book with 3 tracks in natural order, and its JPG is not a track', async () => {
  const page = await open_device()
  await page.context().setOffline(true)
  await import_files(page, [ZIP_FIXTURE_PATH])
  assert.deepEqual(await list_book_tracks(page), [['The Salt Road', '1.mp3', '2.mp3', '10.mp3']])
  await get_shelf_book(page, 'The Salt Road').locator('+ * img').waitFor({ state: 'attached' })
  await play_book(page, 'The Salt Road')
})

test('acceptance check 3: a truncated FLAC gives an error row, no book and an empty temporary directory', async () => {
  const page = await open_device()
  await open_import(page)
  await choose_files(page, [TRUNCATED_FLAC_FIXTURE_PATH])
  await page.getByRole('alert').filter({ hasText: /unfinished-bridge\.flac.*appears damaged/s }).waitFor()
  await wait_for_text(page, 'Nothing from these files was kept')
  await assert_nothing_stored(page)
})

test('a directory of several books is a checklist that checks the free space', async (test_context) => {
  const files = Object.fromEntries(Array.from({ length: 12 }, (_, index) => [`Library/Author ${index % 2}/Tale ${index}/1.mp3`, AUDIO]))
  const [directory] = await write_inputs(test_context, files)
  const page = await open_device({ viewport: 'small_phone' })
  await page.evaluate(() => { window.flyleaf.context.file_system.get_free_bytes = async () => 10_020_000 })
  await open_import(page)
  await choose_files(page, directory, 'Choose a folder')
  await wait_for_text(page, 'Not enough space')
  assert.equal(await get_button(page, 'Continue').isDisabled(), true)
  await press_button(page, 'Select none')
  await press_button(page, 'Skip these books')

  await choose_files(page, directory, 'Choose a folder')
  await press_button(page, 'Select none')
  await page.getByRole('checkbox', { name: 'Tale 2, 3 KB' }).click()
  await get_field(page, 'Search these books').fill('11 tale')
  await press_button(page, 'Select all')
  await assert_nothing_stored(page)
  await press_button(page, 'Continue')
  await add_to_shelf(page)
  assert.deepEqual(await list_book_tracks(page), [['Tale 2', '1.mp3'], ['Tale 11', '1.mp3']])
})

test('Cancel works at the start, at the checklist, during a copy and in review', async (test_context) => {
  const files = Object.fromEntries([1, 2, 3, 4, 5, 6].map((number) => [`L/${number}/${number}.mp3`, AUDIO]))
  const [directory] = await write_inputs(test_context, files)
  const page = await open_device()
  await suspend_second_copy(page)
  const steps = [
    () => {},
    async () => {
      await choose_files(page, directory, 'Choose a folder')
      await wait_for_text(page, '6 books found')
    },
    async () => {
      await choose_files(page, directory, 'Choose a folder')
      await press_button(page, 'Continue')
      await page.getByRole('group', { name: '2.mp3, in progress' }).getByText('50%').waitFor()
      assert.equal(await page.getByRole('progressbar', { name: 'Import progress' }).getAttribute('aria-valuenow'), '25')
      await press_button(page, 'Show all 6')
      for (const name of ['1.mp3, done', '6.mp3, waiting']) await page.getByRole('dialog').getByRole('group', { name }).waitFor()
      await press_button(page, 'Close')
    },
    async () => {
      await choose_files(page, [ZIP_FIXTURE_PATH])
      await wait_for_text(page, 'Add more')
    }
  ]
  for (const reach_step of steps) {
    await open_import(page)
    await reach_step()
    await press_button(page, 'Cancel')
    await assert_cancelled(page)
  }
})

test('leaving an edited review needs confirmation, and a kill during review leaves no files', async () => {
  const page = await open_device()
  await open_import(page)
  await choose_files(page, [ZIP_FIXTURE_PATH])
  await get_field(page, 'Title').fill('Typed')
  await press_back(page)
  await press_button(page, 'Keep importing')
  assert.equal(await get_field(page, 'Title').inputValue(), 'Typed')
  await press_button(page, 'Cancel')
  await press_button(page, 'Discard')
  await assert_cancelled(page)

  await open_import(page)
  await choose_files(page, [ZIP_FIXTURE_PATH])
  await wait_for_text(page, 'Add more')
  await assert_nothing_stored(await force_quit_and_reopen(page))
})

test('incoming files open Import, join a review, and return to the interrupted screen while playback continues', async () => {
  const page = await open_device()
  await import_files(page, [M4B_FIXTURE_PATH])
  await play_book(page, 'The Lantern Keeper')
  await open_incoming_file(page, 'First.mp3')
  await get_field(page, 'Title').fill('Typed')
  await open_incoming_file(page, 'Second.mp3')
  await get_button(page, 'Leave out Second').waitFor()
  await press_button(page, 'Add to shelf')
  await get_button(page.getByRole('main'), 'Pause').waitFor()
  assert.equal(await page.evaluate(() => document.querySelector('audio').paused), false)
  assert.deepEqual((await list_book_tracks(page)).slice(1), [['Typed', 'First.mp3'], ['Second', 'Second.mp3']])
})
