import assert from 'node:assert/strict'
import { test } from 'node:test'

import { press_back, read_record } from '#test/support/browser-device.js'
import { open_player, seed_playable_book } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { force_quit_and_reopen, get_button, open_tab } from '#test/support/browser.js'

const { open_device } = await start_browser_suite()

test('the back button returns from any tab to Shelf, and then leaves the app', async () => {
  const page = await open_device()
  for (const name of ['Journal', 'Discover', 'Settings']) {
    await open_tab(page, name)
    await page.getByRole('heading', { name, level: 1 }).waitFor()
    assert.equal(await press_back(page), true)
    await page.getByRole('heading', { name: 'Shelf', level: 1 }).waitFor()
  }
  assert.equal(await press_back(page), false)
})

test('a write survives an immediate kill of the tab', async () => {
  const page = await open_device()
  await page.evaluate(() => window.flyleaf.context.storage.settings.patch({ skipBackSec: 45 }))
  const reopened_page = await force_quit_and_reopen(page)
  assert.equal(await reopened_page.evaluate(() => window.flyleaf.context.storage.settings.get().skipBackSec), 45)
})

test('the second tap of a double tap repeats a skip, and presses nothing that the first one revealed', async () => {
  const page = await open_device()
  const book_id = await seed_playable_book(page)
  // Installed before the first tap, because the fake `clearTimeout` cannot cancel a real timer.
  await page.clock.install()
  await open_player(page, { book_id })
  // A paused clock keeps both taps within the interval on a busy machine.
  const tap_twice = async (name) => {
    await get_button(page, name).hover()
    await page.clock.pauseAt(await page.evaluate(() => Date.now()) + 60_000)
    for (const action of ['down', 'up', 'down', 'up']) {
      await page.mouse[action]()
      await page.evaluate(() => window.scheduler.postTask(() => {}, { priority: 'background' }))
    }
    await page.clock.resume()
  }

  for (const name of ['Skip forward 30 seconds', 'Add bookmark', 'Save']) await tap_twice(name)
  assert.deepEqual((await read_record(page, 'bookmarks', book_id)).map(({ positionMs }) => positionMs), [60_000])
  await get_button(page, 'Close player').waitFor()
})
