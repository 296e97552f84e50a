import assert from 'node:assert/strict'
import { test } from 'node:test'

import { wait_for_audio_progress } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { import_files, M4B_FIXTURE_PATH } from '#test/support/import-book.js'
import { get_shelf_book } from '#test/support/library-screens.js'
import { restart_app } from '#test/support/seed-device.js'
import { capture_shared_file } from '#test/support/shared-file.js'

const EXPORT_NAMES = ['Export library (JSON)', 'Export ratings (CSV)', 'Export journal (Markdown)', 'Export for Goodreads']

const { open_device, server } = await start_browser_suite()

/** The page and its assets stand for the app's bundle. */
const is_local_url = (url) => /^(blob|data):/.test(url) || ['/assets/', '/?'].some((prefix) => url.startsWith(server.url + prefix))

/** Goes offline and into the background, comes back, and lets every timer of the next hour fire. */
const simulate_reconnection = async (page) => {
  for (const is_away of [true, false]) {
    await page.evaluate((is_away) => {
      window.flyleaf.controls.set_offline(is_away)
      window.flyleaf.controls.set_foreground(!is_away)
    }, is_away)
  }
  await page.clock.fastForward('01:00:00')
}

test('with sync off, importing, listening, journaling and exporting make no network request', async () => {
  const page = await open_device()
  const urls = []
  page.context().on('request', (request) => is_local_url(request.url()) || urls.push(request.url()))
  page.on('websocket', (socket) => urls.push(socket.url()))
  await page.clock.install()

  // Sync and Discover are each left with a failure that they would retry.
  server.backend.set_mode('error')
  await open_tab(page, 'Settings')
  for (const status of ['Waiting for connection', /^Off$/]) {
    await page.getByRole('switch', { name: 'Position sync' }).click()
    await wait_for_text(page, status)
  }
  await open_tab(page, 'Discover')
  await wait_for_text(page, 'The server is having trouble')
  await open_tab(page, 'Shelf')
  assert.deepEqual(new Set(urls.splice(0).map((url) => new URL(url).pathname)), new Set(['/api/devices', '/api/discover']))

  await import_files(page, [M4B_FIXTURE_PATH])
  await get_shelf_book(page, 'The Lantern Keeper').click()
  await press_button(page, 'Play')
  await wait_for_audio_progress(page)
  await simulate_reconnection(page)
  const button_names = ['Add bookmark', 'Save', 'Pause', 'Close player', 'Rate and review', 'Half a star more', 'Save']
  for (const name of button_names) await press_button(page, name)
  for (const name of ['Journal', 'Statistics', 'Notes', 'Settings']) await open_tab(page, name)
  for (const name of EXPORT_NAMES) {
    assert.match((await capture_shared_file(page, () => press_button(page, name))).text, /The Lantern Keeper/)
  }

  await restart_app(page)
  await simulate_reconnection(page)
  await get_shelf_book(page, 'The Lantern Keeper').click()
  assert.deepEqual(urls, [])
})
