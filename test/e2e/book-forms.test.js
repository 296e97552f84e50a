import assert from 'node:assert/strict'
import { test } from 'node:test'

import { read_record } from '#test/support/browser-device.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { get_field, press_button, wait_for_text } from '#test/support/browser.js'
import { choose_files } from '#test/support/import-book.js'
import { build_image } from '#test/support/import-inputs.js'
import { get_shelf_book, seed_library } from '#test/support/library-screens.js'

const { open_device } = await start_browser_suite()

const open_form = async (button_name) => {
  const page = await open_device()
  await seed_library({ page })
  await get_shelf_book(page, 'Emma').click()
  await press_button(page, button_name)
  return page
}

const save_fields = async (page, values) => {
  for (const [name, value] of Object.entries(values)) await get_field(page, name).fill(value)
  await press_button(page, 'Save')
}

test('Edit Book shows errors beside their fields, asks before discarding, and saves numbers as typed', async () => {
  const page = await open_form('Edit')
  await save_fields(page, { Title: ' ', 'Series index': '1000', Year: '999' })
  for (const text of ['Enter a title', 'Enter a number from 0 to 999', 'Enter a year from 1000']) await wait_for_text(page, text)
  assert.equal(await page.evaluate(() => document.activeElement.ariaLabel), 'Title')
  await press_button(page, 'Back')
  await press_button(page, 'Keep editing')

  await save_fields(page, {
    Title: ' Persuasion ',
    Author: '',
    Narrator: 'Ada',
    Series: 'Bath',
    'Series index': ' 2,5',
    Year: '1817',
    Description: 'Anne waits.'
  })
  for (const text of ['Persuasion', 'Unknown author', 'Read by Ada', 'Bath #2.5', '1817 · 3 min', 'Anne waits.']) {
    await wait_for_text(page, text)
  }

  await press_button(page, 'Edit')
  await get_field(page, 'Title').fill('Discarded')
  for (const name of ['Back', 'Discard', 'Back']) await press_button(page, name)
  await get_shelf_book(page, 'Persuasion').waitFor()
})

test('Edit Book sets a cover from photos, refuses a non-image, and keeps its text across Cover Search', async () => {
  const page = await open_form('Edit')
  const pick_photo = (buffer) => choose_files(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer }, 'From photos')
  await pick_photo(await build_image(60))
  await wait_for_text(page, 'Cover saved')
  await pick_photo(Buffer.from('not an image'))
  await wait_for_text(page, 'not a picture')
  assert.match((await read_record(page, 'books', 'emma')).coverPath, /^covers\/emma\//)
  await press_button(page, 'Dismiss message')

  await get_field(page, 'Narrator').fill('Ada')
  for (const name of ['Find cover', 'Back', 'Delete cover', 'Delete']) await press_button(page, name)
  assert.equal(await get_field(page, 'Narrator').inputValue(), 'Ada')
  assert.equal((await read_record(page, 'books', 'emma')).coverPath, null)
})

test('half stars are chosen by tap, drag, keys and buttons, and every save joins the history', async () => {
  const page = await open_form('Rate and review')
  const slider = page.getByRole('slider', { name: 'Rating' })
  const wait_for_value = (text) => slider.and(page.locator(`[aria-valuetext="${text}"]`)).waitFor()
  await save_fields(page, { Review: 'x'.repeat(5001) })
  for (const text of ['Choose a rating', 'Use at most 5,000 characters']) await wait_for_text(page, text)

  await slider.click({ position: { x: 10, y: 28 } })
  await wait_for_value('0.5 stars')
  await slider.dragTo(slider, { sourcePosition: { x: 40, y: 28 }, targetPosition: { x: 180, y: 28 } })
  await wait_for_value('3.5 stars')
  await slider.press('ArrowLeft')
  await press_button(page, 'Half a star less')
  await wait_for_value('2.5 stars')
  await save_fields(page, { Review: 'Slow to start.' })

  await press_button(page, 'Rate and review')
  assert.equal(await get_field(page, 'Review').inputValue(), 'Slow to start.')
  await press_button(page, 'Half a star more')
  await get_field(page, 'Review').fill('It grew on me. '.repeat(60))
  await press_button(page, 'Save')
  for (const name of ['Read more', 'Show less']) await press_button(page, name)
  for (const text of ['Earlier ratings · 1', 'Slow to start.']) await wait_for_text(page, text)
  assert.deepEqual((await read_record(page, 'ratings', 'emma')).map((rating) => rating.stars), [2.5, 3])
})
