import assert from 'node:assert/strict'
import { test } from 'node:test'

import { call_file_system } from '#test/support/browser-device.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { choose_menu_item, get_button, get_field, press_button, wait_for_text } from '#test/support/browser.js'
import { add_to_shelf, choose_files, list_book_tracks, M4B_FIXTURE_PATH, open_import, ZIP_FIXTURE_PATH } from '#test/support/import-book.js'
import { build_audio, write_inputs } from '#test/support/import-inputs.js'
import { get_shelf_book } from '#test/support/library-screens.js'

const { open_device } = await start_browser_suite()

const open_review = async (paths) => {
  const page = await open_device()
  await open_import(page)
  await choose_files(page, paths)
  return page
}

test('the title and author are edited, and an empty title is refused', async () => {
  const page = await open_review([M4B_FIXTURE_PATH, ZIP_FIXTURE_PATH])
  await get_field(page.getByRole('group', { name: 'The Salt Road' }), 'Title').fill('  ')
  await press_button(page, 'Add to shelf')
  await wait_for_text(page, 'Enter a title')
  await wait_for_text(page, 'Check the title and author below')
  await get_field(page, 'Title').fill(' Salt <b>Road</b> ')
  await get_field(page, 'Author').fill('P. Ashgrove')
  await press_button(page, 'Show all books')
  await page.getByRole('group', { name: 'The Lantern Keeper' }).waitFor()
  await add_to_shelf(page)
  await page.getByRole('button', { name: /^Salt <b>Road<\/b>/ }).getByText('P. Ashgrove').waitFor()
})

test('tracks are reordered by track number, by arrows and by position', async (test_context) => {
  const files = Object.fromEntries([...'abcdefg'].map((name, index) => [`${name}.mp3`, build_audio({ album: 'Book', track: 7 - index })]))
  const page = await open_review(await write_inputs(test_context, files))
  await press_button(page, 'Order by track number')
  await get_button(page, 'Order by track number').waitFor({ state: 'detached' })
  await press_button(page, 'Move g.mp3 down')
  await press_button(page, 'Show all 7 tracks')
  await press_button(page, 'Move b.mp3 up')
  await page.getByRole('button', { name: /^7 a\.mp3/ }).click()
  await get_field(page, 'New position').fill('8')
  await press_button(page, 'Move')
  await wait_for_text(page, 'Enter a number from 1 to 7')
  await get_field(page, 'New position').fill('1')
  await press_button(page, 'Move')
  await press_button(page, 'Close')
  await add_to_shelf(page)
  assert.deepEqual(await list_book_tracks(page), [['Book', ...[...'afgedbc'].map((name) => `${name}.mp3`)]])
})

test('books are merged, split and excluded', async (test_context) => {
  const files = Object.fromEntries([...'AAABC'].map((album, index) => [`${index + 1}.mp3`, build_audio({ album })]))
  const page = await open_review(await write_inputs(test_context, files))
  await press_button(page, 'Merge B')
  await press_button(page, 'Select all')
  await press_button(page, 'Merge')
  await press_button(page, 'Split A')
  await choose_menu_item(page, 'One book per album')
  await press_button(page, 'Split A')
  await choose_menu_item(page, 'At a track')
  await press_button(page, '3.mp3')
  await press_button(page, 'Merge B')
  await page.getByRole('checkbox', { name: 'C', exact: true }).click()
  await press_button(page, 'Merge')
  await press_button(page, 'Leave out 3')
  await wait_for_text(page, '1 left out')
  await add_to_shelf(page)
  assert.deepEqual(await list_book_tracks(page), [['A', '1.mp3', '2.mp3'], ['B', '4.mp3', '5.mp3']])
})

test('audio is attached to a book that lacks it, and a duplicate starts excluded', async () => {
  const page = await open_review([ZIP_FIXTURE_PATH])
  await get_field(page, 'Title').fill('Typed')
  await press_button(page, 'Move 10.mp3 up')
  await add_to_shelf(page)
  const [stored_book] = await list_book_tracks(page)
  await call_file_system(page, 'remove_path', 'books')
  await page.reload()

  await get_shelf_book(page, 'Typed').click()
  await press_button(page, 'Add audio')
  await choose_files(page, [ZIP_FIXTURE_PATH])
  await wait_for_text(page, 'Its audio will be added back')
  await add_to_shelf(page)
  assert.deepEqual(await list_book_tracks(page), [stored_book])

  await open_import(page)
  await choose_files(page, [ZIP_FIXTURE_PATH])
  await wait_for_text(page, 'Already on your shelf')
  await wait_for_text(page, 'Add more')
  assert.equal(await get_button(page, 'Add to shelf').isDisabled(), true)
  await press_button(page, 'Include The Salt Road')
  await add_to_shelf(page)
  assert.deepEqual(await list_book_tracks(page), [stored_book, ['The Salt Road', '1.mp3', '2.mp3', '10.mp3']])
})

test('every failed file is listed, and the other books are added', async (test_context) => {
  const files = Object.fromEntries([...'abcde'].map((name) => [`${name}.m4b`, 'not audio']))
  const page = await open_review(await write_inputs(test_context, { ...files, 'Whole.m4b': build_audio() }))
  await press_button(page, 'Show all 5 problems')
  for (const name of Object.keys(files)) await wait_for_text(page.getByRole('dialog'), name)
  await press_button(page, 'Close')
  await add_to_shelf(page)
  assert.deepEqual(await list_book_tracks(page), [['Whole', 'Whole.m4b']])
})
