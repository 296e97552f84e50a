import { test } from 'node:test'

import { start_browser_suite } from '#test/support/browser-suite.js'
import { open_dev_panel, press_button } from '#test/support/browser.js'

const { open_device } = await start_browser_suite()

test('the dev panel sends the sample books through Import to Shelf', async () => {
  const page = await open_device()
  await open_dev_panel(page)
  await press_button(page, 'Load sample books')
  const device = page.frameLocator('iframe')
  await press_button(device, 'Add to shelf')
  for (const name of [/^The Hound of the Baskervilles, /, /^Alice’s Adventures in Wonderland, /, /^Walden, /]) {
    await device.getByRole('button', { name }).waitFor()
  }
})
