import assert from 'node:assert/strict'
import { test } from 'node:test'

import { read_audio, read_record, run_playback_command, seed_playable_book, wait_for_audio_time } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { get_button, press_button, wait_for_text } from '#test/support/browser.js'

const { open_device, server: { backend, url } } = await start_browser_suite()

const open_book = async (options) => {
  const page = await open_device(options)
  const book_id = await seed_playable_book(page, { track_count: 1, track_duration_ms: 300_000 })
  await page.getByRole('button', { name: /^The Salt Road/ }).click()
  return { page, book_id, read_cover_path: async () => (await read_record(page, 'books', book_id)).coverPath }
}

const open_cover_search = async (page) => {
  await press_button(page, 'More actions')
  await page.getByRole('menuitem', { name: 'Find cover' }).click()
}

test('acceptance check 10: offline, Cover Search needs a connection and playback still works', async () => {
  const { page, book_id } = await open_book()
  await page.context().setOffline(true)
  await run_playback_command(page, 'play_book', { book_id })
  await open_cover_search(page)
  await wait_for_text(page, 'Internet connection needed')
  await wait_for_audio_time(page, (await read_audio(page)).time_sec + 0.2)

  await press_button(page, 'Pause')
  await page.waitForFunction(() => document.querySelector('audio').paused)
  await press_button(page, 'Play')
  await wait_for_audio_time(page, (await read_audio(page)).time_sec + 0.2)

  await page.context().setOffline(false)
  await get_button(page, 'Use cover 1').waitFor()
})

test('the search starts with title and author, reports failures, and stores the chosen cover', async (test_context) => {
  test_context.after(() => backend.set_mode('normal'))
  const { page, read_cover_path } = await open_book()
  backend.set_mode('error')
  await open_cover_search(page)
  const search_field = page.getByRole('textbox', { name: 'Title and author' })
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
  assert.deepEqual(await page.evaluate(() => window.flyleaf.context.file_system.list_directory({ path: 'tmp' })), [])
})

test('a download that ends after Back sets the cover and closes no other screen', async () => {
  const { page, read_cover_path } = await open_book()
  let resolve_route
  const download_route = new Promise((resolve) => { resolve_route = resolve })
  await page.route(/cover\.jpg/, (route) => route.request().resourceType() === 'fetch' ? resolve_route(route) : route.continue())
  await open_cover_search(page)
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
  await page.getByRole('textbox', { name: 'Narrator' }).fill('Typed')
  await press_button(page, 'Find cover')
  await press_button(page, 'Set server address')
  await page.getByRole('textbox', { name: 'Address' }).fill(`${url}/api`)
  await press_button(page, 'Save')
  await press_button(page, 'Use cover 1')
  assert.equal(await page.getByRole('textbox', { name: 'Narrator' }).inputValue(), 'Typed')
})
