import { after, afterEach } from 'node:test'

import { start_browser } from './browser.js'

/** Starts one browser for a test file. Each test's devices close after it, and a console error fails it. */
export const start_browser_suite = async (server_options) => {
  const suite = await start_browser(server_options)
  afterEach(suite.close_devices)
  after(suite.close_browser)
  return suite
}
