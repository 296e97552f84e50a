import assert from 'node:assert/strict'
import { test } from 'node:test'

import { start_browser_suite } from '#test/support/browser-suite.js'
import { force_quit_and_reopen, open_tab } from '#test/support/browser.js'

const { open_device } = await start_browser_suite()

const press_back = (page) => page.evaluate(() => window.flyleaf.controls.press_back())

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
