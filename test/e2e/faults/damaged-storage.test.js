// What the listener sees of damaged storage. test/integration/faults corrupts each record by itself.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { SCHEMA_VERSION_KEY, STORAGE_SCHEMA_VERSION } from '#app/storage/schema-version.js'
import { call_file_system, read_record } from '#test/support/browser-device.js'
import { read_device_data, seed_fixture } from '#test/support/browser-faults.js'
import { wait_for_audio_progress } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { get_button, get_text, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { get_shelf_book } from '#test/support/library-screens.js'
import { restart_app } from '#test/support/seed-device.js'
import { capture_shared_file } from '#test/support/shared-file.js'
import {
  build_fixture_items, FIXTURE_FILES, LIBRARY_PATHS, list_fixture_keys, TABLE_NAMES, truncate_record
} from '#test/support/storage-fixture.js'

const { open_device } = await start_browser_suite()

const open_fixture = async (texts_by_key) => {
  const page = await open_device()
  await seed_fixture(page, texts_by_key)
  return page
}

const resume_emma = async (page) => {
  await get_shelf_book(page, 'Emma').click()
  await press_button(page, 'Resume at 1:10')
}

test('with a corrupt record in every table, each screen works, reports it and keeps the records and the audio', async () => {
  const keys = ['tracks/candide', ...TABLE_NAMES.filter((name) => name !== 'tracks').map((name) => list_fixture_keys(name)[0])]
  const texts_by_key = Object.fromEntries([[SCHEMA_VERSION_KEY, '?'], ...keys.map((key) => [key, truncate_record(key)])])
  const page = await open_fixture(texts_by_key)
  await wait_for_text(page, /could not read \d+ saved items/)

  await resume_emma(page)
  await wait_for_audio_progress(page)
  for (const name of ['Close player', 'Edit', 'Back', 'Rate and review', 'Back']) await press_button(page, name)
  for (const text of ['The picnic', 'Badly done']) await wait_for_text(page, text)
  await press_button(page, 'Back')
  await get_shelf_book(page, 'Candide').click()
  await press_button(page.getByRole('main'), /^Play/)
  await wait_for_text(page, 'track list')

  for (const [name, text] of [['Journal', 'Kim'], ['Statistics', 'Emma'], ['Notes', 'The pond'], ['Discover', 'Each title opens']]) {
    await open_tab(page, name)
    await wait_for_text(page, text)
  }
  await open_tab(page, 'Settings')
  assert.match((await capture_shared_file(page, () => press_button(page, 'Export library (JSON)'))).text, /The picnic/)
  await wait_for_text(page, 'This export may be incomplete')

  const { items, paths } = await read_device_data(page)
  for (const [key, text] of Object.entries(texts_by_key)) assert.equal(items[`quarantine/${key}/0`] ?? items[key], text, key)
  assert.deepEqual(paths, LIBRARY_PATHS)
})

test('a corrupt record is named on the screen that first reads it, and on Shelf until the notice is hidden', async () => {
  const page = await open_fixture({ 'quotes/emma': truncate_record('quotes/emma') })
  const message = get_text(page, 'could not read 1 saved item: quotes of “Emma”')
  await get_shelf_book(page, 'Emma').click()
  await message.waitFor()
  for (const name of ['Dismiss message', 'Back']) await press_button(page, name)
  await message.waitFor()
  await press_button(page, 'Hide this notice')

  await restart_app(page)
  await get_shelf_book(page, 'Emma').click()
  await press_button(page, 'Back')
  await get_shelf_book(page, 'Emma').waitFor()
  assert.equal(await message.count(), 0)
})

test('storage of a newer version is refused, with every record and file untouched', async () => {
  const texts_by_key = { [SCHEMA_VERSION_KEY]: String(STORAGE_SCHEMA_VERSION + 1) }
  const page = await open_fixture(texts_by_key)
  await press_button(page, 'Try again')
  await wait_for_text(page, 'saved by a newer version')
  const { library, checkpoints } = build_fixture_items(texts_by_key)
  const expected_data = { items: Object.fromEntries([...library, ...checkpoints]), paths: FIXTURE_FILES.map(([path]) => path).sort() }
  assert.deepEqual(await read_device_data(page), expected_data)
})

test('a missing track, and then a missing audio directory, cost neither the position nor the notes', async () => {
  const page = await open_fixture()
  const expected_position = await read_record(page, 'positions', 'emma')
  await call_file_system(page, 'remove_path', 'books/emma/0002.mp3')
  await resume_emma(page)
  await wait_for_text(page, '“2.mp3” is missing from this device')

  await call_file_system(page, 'remove_path', 'books')
  await restart_app(page)
  await get_shelf_book(page, 'Emma').click()
  await get_button(page, 'Add audio').waitFor()
  for (const text of ['Audio not on this device', 'The picnic', 'Badly done']) await wait_for_text(page, text)
  assert.deepEqual(await read_record(page, 'positions', 'emma'), expected_position)
})
