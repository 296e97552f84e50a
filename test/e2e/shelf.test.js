import assert from 'node:assert/strict'
import { test } from 'node:test'

import { read_record } from '#test/support/browser-device.js'
import { get_mini_player } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { choose_menu_item, get_button, get_field, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { import_files, ZIP_FIXTURE_PATH } from '#test/support/import-book.js'
import { get_shelf_book, long_press_book, seed_library } from '#test/support/library-screens.js'
import { store_book } from '#test/support/records.js'
import { restart_app, seed_device } from '#test/support/seed-device.js'

const { open_device } = await start_browser_suite()

const list_titles = (page) =>
  get_shelf_book(page, '[^,]+').evaluateAll((elements) => elements.map((element) => element.ariaLabel.split(',')[0]))

test('an empty shelf offers Import; a filled one searches, filters, sorts and remembers its view', async () => {
  const page = await open_device()
  await wait_for_text(page, 'Your shelf is empty')
  for (const name of ['Import', 'Add books']) {
    await press_button(page, name)
    await get_button(page, 'Choose files').waitFor()
    await press_button(page, 'Cancel')
  }

  await seed_library({ page })
  const search_field = get_field(page, 'Search title or author')
  await search_field.fill('ZOE thoreau')
  assert.deepEqual(await list_titles(page), ['Walden'])
  await open_tab(page, 'Finished')
  await press_button(page, 'Search all books')
  assert.deepEqual(await list_titles(page), ['Walden'])
  await press_button(page, 'Clear search')

  const expected_orders = {
    Title: 'Candide,Emma,Walden',
    Recent: 'Emma,Candide,Walden',
    Progress: 'Candide,Emma,Walden',
    Author: 'Walden,Emma,Candide'
  }
  for (const [sort, expected_order] of Object.entries(expected_orders)) {
    await press_button(page, 'Sort')
    await choose_menu_item(page, sort)
    assert.equal((await list_titles(page)).join(), expected_order)
  }
  for (const [filter, title] of [['Finished', 'Candide'], ['Not started', 'Walden'], ['In progress', 'Emma']]) {
    await open_tab(page, filter)
    assert.deepEqual(await list_titles(page), [title])
  }
  await press_button(page, 'Show as list')

  await restart_app(page)
  await press_button(page, 'Show as grid')
  assert.deepEqual(await list_titles(page), ['Emma'])
  await press_button(page, 'Sort')
  await page.getByRole('menuitem', { name: 'Author, selected' }).waitFor()
})

test('a long press offers Play, Edit, Select and Remove', async () => {
  const page = await open_device()
  await seed_library({ page })
  const mini_player = get_mini_player(page)
  const choose_action = async (name) => {
    await long_press_book(page, 'Emma')
    await choose_menu_item(page, name)
  }

  await choose_action('Play')
  await get_button(mini_player, 'Pause').waitFor()
  await choose_action('Edit')
  assert.equal(await get_field(page, 'Title').inputValue(), 'Emma')
  await press_button(page, 'Back')
  await choose_action('Select')
  await wait_for_text(page, '1 selected')
  await press_button(page, 'Done')
  await choose_action('Remove')
  await press_button(page, 'Remove')
  await wait_for_text(page, 'Book taken off your shelf')
  await get_shelf_book(page, 'Walden').waitFor()
  assert.deepEqual(await list_titles(page), ['Candide', 'Walden'])
  assert.equal(await mini_player.count(), 0)
})

test('several books are marked finished and removed together', async () => {
  const page = await open_device()
  await seed_library({ page })
  for (const name of ['Select books', 'Select all', 'Select none']) await press_button(page, name)
  assert.equal(await get_button(page, 'Remove').isDisabled(), true)
  for (const name of ['Select all', 'Mark finished']) await press_button(page, name)
  await choose_menu_item(page, 'Today')
  await wait_for_text(page, '2 books marked finished')
  for (const book_id of ['emma', 'candide', 'walden']) assert.equal((await read_record(page, 'completions', book_id)).length, 1)

  await press_button(page, 'Select books')
  for (const name of ['Emma', 'Candide']) await page.getByRole('checkbox', { name }).check()
  await press_button(page, 'Remove')
  await press_button(page.getByRole('dialog', { name: 'Remove 2 books?' }), 'Remove')
  await get_shelf_book(page, 'Walden').waitFor()
  assert.deepEqual(await list_titles(page), ['Walden'])
})

test('a large shelf mounts few rows, reaches its end and keeps its scroll position', async () => {
  const page = await open_device()
  await seed_device({
    page,
    write_records: (storage) => {
      for (let number = 1; number <= 400; number += 1) store_book({ storage, title: `Book ${number}`, hasAudio: false })
    }
  })
  await get_shelf_book(page, 'Book 1').hover()
  await page.mouse.wheel(0, 1_000_000)
  const last_book = get_shelf_book(page, 'Book 400')
  await last_book.click()
  await press_button(page, 'Back')
  assert.ok((await last_book.boundingBox()).y < page.viewportSize().height)
  assert.ok((await list_titles(page)).length < 80)
})

test('start-up reports an unreadable record and a missing audio directory', async () => {
  const page = await open_device()
  await seed_library({ page })
  await page.evaluate(async () => {
    const { key_value_store, file_system } = window.flyleaf.context
    const instance = await key_value_store.open_instance({ name: 'library' })
    instance.set_item('books/walden', '{"cut')
    await file_system.remove_path({ path: 'books/emma' })
  })
  await restart_app(page)
  await get_button(page, 'Emma, Jane Austen, 2 min left, Audio not on this device').waitFor()
  await wait_for_text(page, 'could not read 1 saved item')
  await press_button(page, 'Hide this notice')
  assert.equal(await page.getByRole('alert').count(), 0)
})

test('neither a filter nor a search hides a book that was just imported', async () => {
  const page = await open_device()
  await seed_library({ page })
  await open_tab(page, 'Finished')
  await get_field(page, 'Search title or author').fill('candide')
  await import_files(page, ZIP_FIXTURE_PATH)
  await get_shelf_book(page, 'The Salt Road').waitFor()
})

test('a finished book that was played again returns to finished without a second Completion', async () => {
  const page = await open_device()
  await seed_library({ page })
  for (const name of ['Play', 'Mark finished']) {
    await long_press_book(page, 'Candide')
    await choose_menu_item(page, name)
  }
  await choose_menu_item(page, 'Keep the earlier date')
  await get_button(page, 'Undo').waitFor()
  const { status, finishedAt } = await read_record(page, 'books', 'candide')
  assert.deepEqual([status, finishedAt], ['finished', '2026-02-01T12:00:00.000Z'])
  await press_button(page, 'Undo')
  assert.equal((await read_record(page, 'completions', 'candide')).length, 1)
})

test('the search field keeps the focus when the list scrolls without a drag', async () => {
  const page = await open_device({ viewport: 'small_phone' })
  await seed_library({ page })
  await page.getByRole('textbox').click()
  await get_shelf_book(page, '[^,]+').last().evaluate((element) => new Promise((resolve) => {
    addEventListener('scroll', () => setTimeout(resolve), { capture: true })
    element.scrollIntoView()
  }))
  await page.keyboard.type('emma')
  assert.equal(await page.getByRole('textbox').inputValue(), 'emma')
})
