import assert from 'node:assert/strict'
import { test } from 'node:test'

import { call_file_system, read_record } from '#test/support/browser-device.js'
import {
  read_audio, run_playback_command, seed_playable_book, wait_for_audio_pause, wait_for_audio_time
} from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { get_button, get_field, press_button, wait_for_text } from '#test/support/browser.js'
import { choose_book_action, get_shelf_book } from '#test/support/library-screens.js'

const { open_device, server: { backend, url } } = await start_browser_suite()

const open_book = async (options) => {
  const page = await open_device(options)
  const book_id = await seed_playable_book(page, { track_count: 1, track_duration_ms: 300_000 })
  await get_shelf_book(page, 'The Salt Road').click()
  return { page, book_id, read_cover_path: async () => (await read_record(page, 'books', book_id)).coverPath }
}

test('acceptance check 10: offline, Cover Search needs a connection and playback still works', async () => {
  const { page, book_id } = await open_book()
  await page.context().setOffline(true)
  await run_playback_command(page, 'play_book', { book_id })
  await choose_book_action(page, 'Find cover')
  await wait_for_text(page, 'Internet connection needed')
  await wait_for_audio_time(page, (await read_audio(page)).time_sec + 0.2)

  await press_button(page, 'Pause')
  await wait_for_audio_pause(page)
  await press_button(page, 'Play')
  await wait_for_audio_time(page, (await read_audio(page)).time_sec + 0.2)

  await page.context().setOffline(false)
  await get_button(page, 'Use cover 1').waitFor()
})

test('the search starts with title and author, reports failures, and stores the chosen cover', async (test_context) => {
  test_context.after(() => backend.set_mode('normal'))
  const { page, read_cover_path } = await open_book()
  backend.set_mode('error')
  await choose_book_action(page, 'Find cover')
  const search_field = get_field(page, 'Title and author')
  assert.equal(await search_field.inputValue(), 'The Salt Road Ada Winterbourne')
  await wait_for_text(page, 'The server is having trouble')
  backend.set_mode('normal')
  await press_button(page, 'Try again')
  await get_button(page, 'Use cover 1').waitFor()

  await page.route(/q=zzyzx/, (route) => route.fulfill({ json: { results: [] } }))
  await search_field.fill('zzyzx')
  await search_field.press('Enter')
  await wait_for_text(page, 'No covers found')
  await search_field.fill('Emma')
  await press_button(page, 'Search')
  await get_button(page, 'Use cover 2').waitFor()

  backend.set_mode('garbage')
  await press_button(page, 'Use cover 2')
  await wait_for_text(page, 'not a picture')
  assert.equal(await read_cover_path(), null)
  backend.set_mode('normal')
  await press_button(page, 'Use cover 2')
  await get_button(page, 'More actions').waitFor()
  assert.match(await read_cover_path(), /^covers\/.+\.jpg$/)
  assert.deepEqual(await call_file_system(page, 'list_directory', 'tmp'), [])
})

test('a download that ends after Back sets the cover and closes no other screen', async () => {
  const { page, read_cover_path } = await open_book()
  let resolve_route
  const download_route = new Promise((resolve) => { resolve_route = resolve })
  await page.route(/cover\.jpg/, (route) => route.request().resourceType() === 'fetch' ? resolve_route(route) : route.continue())
  await choose_book_action(page, 'Find cover')
  await press_button(page, 'Use cover 1')
  await page.getByRole('progressbar', { name: 'Downloading cover' }).waitFor()
  await press_button(page, 'Back')
  await (await download_route).continue()
  await wait_for_text(page, 'Cover updated')
  assert.notEqual(await read_cover_path(), null)
  await get_button(page, 'More actions').waitFor()
})

test('without a server address, one is set in place and the text of Edit Book is kept', async () => {
  const { page } = await open_book({ query: { server: '' } })
  await press_button(page, 'Edit')
  await get_field(page, 'Narrator').fill('Typed')
  await press_button(page, 'Find cover')
  await press_button(page, 'Set server address')
  await get_field(page, 'Address').fill(`${url}/api`)
  await press_button(page, 'Save')
  await press_button(page, 'Use cover 1')
  assert.equal(await get_field(page, 'Narrator').inputValue(), 'Typed')
})
