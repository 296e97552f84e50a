// Runs the production build of the dev entry point in Chromium. Needs `npm run build:browser`.

import assert from 'node:assert/strict'

import { start_dev_server } from '#dev/start-dev-server.js'
import { VIEWPORTS } from '#dev/viewports.js'

import { launch_chromium } from './chromium.js'

const ACTION_TIMEOUT_MS = 30_000

/** Chromium logs every failed request; the tests that cause one assert how the app handles it. */
const is_app_error = (message) => message.type() === 'error' && !message.text().startsWith('Failed to load resource')

/** Starts a dev server, which receives `server_options`, and a browser. */
export const start_browser = async (server_options) => {
  const [server, browser] = await Promise.all([start_dev_server({ ...server_options, is_prebuilt: true }), launch_chromium()])
  const console_errors = []

  /** Opens the app on a device with empty storage. `query` holds parameters of dev/main.js; other options go to `newContext`. */
  const open_device = async ({ viewport = 'phone', query = {}, ...context_options } = {}) => {
    const { width, height } = VIEWPORTS[viewport]
    const browser_context = await browser.newContext({ viewport: { width, height }, ...context_options })
    browser_context.setDefaultTimeout(ACTION_TIMEOUT_MS)
    browser_context.on('console', (message) => { if (is_app_error(message)) console_errors.push(message.text()) })
    browser_context.on('weberror', (web_error) => console_errors.push(web_error.error().stack))
    // Catalog data holds public addresses, which no test may contact.
    await browser_context.route(/^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/, (route) => route.abort())
    return open_page({ browser_context, url: `${server.url}/?${new URLSearchParams({ frame: 'off', ...query })}` })
  }

  /** Closes every device, and fails if any of them logged an error. */
  const close_devices = async () => {
    await Promise.all(browser.contexts().map((browser_context) => browser_context.close()))
    assert.deepEqual(console_errors.splice(0), [])
  }

  const close_browser = async () => {
    await browser.close()
    await server.close()
  }

  return { server, browser, console_errors, open_device, close_devices, close_browser }
}

const open_page = async ({ browser_context, url }) => {
  const page = await browser_context.newPage()
  await page.goto(url)
  await page.waitForFunction(() => window.flyleaf !== undefined)
  return page
}

/** Kills the page's process, so that no unload or visibility handler runs, and returns a new page on the same storage. */
export const force_quit_and_reopen = async (page) => {
  const browser_context = page.context()
  const url = page.url()
  const session = await browser_context.newCDPSession(page)
  const crash_event = page.waitForEvent('crash')
  // The command never gets a response.
  session.send('Page.crash').catch(() => {})
  await crash_event
  await page.close()
  return open_page({ browser_context, url })
}

/** Reloads the device of `page` inside its frame, beside the dev panel. */
export const open_dev_panel = async (page) => {
  await page.setViewportSize({ width: 1280, height: 900 })
  await page.goto(new URL('/', page.url()).href)
}

export const get_button = (scope, name) => scope.getByRole('button', { name, exact: true })

export const press_button = (scope, name) => get_button(scope, name).click()

export const get_field = (scope, name) => scope.getByRole('textbox', { name, exact: true })

export const choose_menu_item = (page, name) => page.getByRole('menuitem', { name, exact: true }).click()

export const open_tab = (page, name) => page.getByRole('tab', { name, exact: true }).click()

/** Matches `text` on the visible screen only; the screens beneath it stay in the document. */
export const get_text = (scope, text) => scope.getByText(text).filter({ visible: true })

export const wait_for_text = (scope, text) => get_text(scope, text).first().waitFor()
