import assert from 'node:assert/strict'
import { test } from 'node:test'

import { create_memory_catalog_store } from '#dev/backend/memory-catalog-store.js'
import { read_starter_books } from '#server/catalog/starter-catalog.js'
import { set_offline } from '#test/support/browser-device.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { force_quit_and_reopen, get_button, get_text, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { create_test_database } from '#test/support/database.js'
import { start_server_process } from '#test/support/server-process.js'

const { open_device, server: { backend } } = await start_browser_suite()
const starter_store = create_memory_catalog_store({ books: await read_starter_books() })

const select_mood = (page, name) => page.getByRole('radio', { name }).click()

/** Asserts that the list is exactly one page of `mood`, and resolves with its items. */
const assert_suggestions = async (page, { mood, page_number = 1 }) => {
  const items = await starter_store.list_suggestions({ mood, page: page_number })
  const expected_names = items.map(({ title, author }) => `${title}, ${author}`)
  await page.getByRole('link').first().and(page.getByLabel(expected_names[0])).waitFor()
  assert.deepEqual(await page.getByRole('link').evaluateAll((links) => links.map((link) => link.ariaLabel)), expected_names)
  return items
}

const open_discover = async (options) => {
  const page = await open_device(options)
  await open_tab(page, 'Discover')
  return page
}

const switch_from_mystery_to_funny = async (page) => {
  await select_mood(page, 'Mystery')
  await assert_suggestions(page, { mood: 'Mystery' })
  await select_mood(page, 'Funny')
  return assert_suggestions(page, { mood: 'Funny' })
}

test('acceptance check 12: Funny results replace the Mystery results, and Refresh cycles through the pages', async () => {
  const page = await open_discover()
  const [{ link }] = await switch_from_mystery_to_funny(page)
  await page.waitForFunction(() => document.querySelector('[role=link] + * img')?.naturalWidth > 0)
  for (const page_number of [2, 3, 1]) {
    await press_button(page, 'Refresh')
    await assert_suggestions(page, { mood: 'Funny', page_number })
  }

  await page.evaluate(() => { window.open = (url) => { window.opened_url = url } })
  await page.getByRole('link').first().click()
  assert.equal(await (await page.waitForFunction(() => window.opened_url)).jsonValue(), link)
})

test('acceptance check 12: the same against the real server, with typographic covers for unreachable images', async (test_context) => {
  const { database_url, drop_database } = await create_test_database()
  test_context.after(drop_database)
  const { url, stop_server } = await start_server_process({ database_url })
  test_context.after(() => stop_server('SIGKILL'))

  const page = await open_discover({ query: { server: url } })
  const [{ title }] = await switch_from_mystery_to_funny(page)
  await page.getByRole('link').first().locator('+ [aria-hidden]').getByText(title).waitFor()
})

test('a delayed response for an earlier mood is never rendered', async () => {
  const page = await open_discover()
  let resolve_route
  const delayed_route = new Promise((resolve) => { resolve_route = resolve })
  await page.route(/mood=Mystery/, (route) => resolve_route(route))
  await select_mood(page, 'Mystery')
  await page.getByRole('progressbar', { name: 'Finding suggestions…' }).waitFor()
  assert.equal(await page.getByRole('link').count(), 0)

  await select_mood(page, 'Funny')
  await assert_suggestions(page, { mood: 'Funny' })
  await (await delayed_route).continue()
  await page.waitForFunction(() => window.flyleaf.context.storage.suggestion_cache.has('Mystery-1'))
  await assert_suggestions(page, { mood: 'Funny' })
})

test('offline after a restart, cached pages show with a notice and other moods load on reconnection', async () => {
  const first_page = await open_discover()
  await switch_from_mystery_to_funny(first_page)
  await press_button(first_page, 'Refresh')
  await assert_suggestions(first_page, { mood: 'Funny', page_number: 2 })

  const page = await force_quit_and_reopen(first_page)
  await set_offline(page, true)
  await open_tab(page, 'Discover')
  await wait_for_text(page, 'You are offline. Showing suggestions saved on')
  await assert_suggestions(page, { mood: 'Funny', page_number: 2 })
  await select_mood(page, 'Mystery')
  await assert_suggestions(page, { mood: 'Mystery' })
  await select_mood(page, 'Romance')
  await wait_for_text(page, 'no Romance suggestions are saved yet')
  assert.equal(await page.getByRole('link').count(), 0)

  await set_offline(page, false)
  await assert_suggestions(page, { mood: 'Romance' })
  assert.equal(await get_text(page, 'You are offline').count(), 0)
})

test('each server failure has a retry message, and a timeout keeps the cached page', async (test_context) => {
  test_context.after(() => backend.set_mode('normal'))
  backend.set_mode('error')
  const page = await open_discover()
  await wait_for_text(page, 'The server is having trouble')
  const expected_texts = { garbage: 'did not come from a Flyleaf server', refusal: 'too many requests', normal: 'DRM-free' }
  for (const [mode, expected_text] of Object.entries(expected_texts)) {
    backend.set_mode(mode)
    await press_button(page, 'Try again')
    await wait_for_text(page, expected_text)
  }

  await page.clock.install()
  await page.route(/page=2/, () => {}, { times: 1 })
  await Promise.all([page.waitForRequest(/page=2/), press_button(page, 'Refresh')])
  await page.clock.fastForward(10_000)
  await wait_for_text(page, /did not answer.*Showing suggestions saved/)
  await assert_suggestions(page, { mood: 'Classic' })
  await press_button(page, 'Try again')
  await assert_suggestions(page, { mood: 'Classic', page_number: 2 })
  assert.equal(await get_button(page, 'Try again').count(), 0)
})

test('without a server address, Discover points to Settings', async () => {
  const page = await open_discover({ query: { server: '' } })
  await wait_for_text(page, 'No server address is set')
  await press_button(page, 'Open Settings')
  await page.getByRole('heading', { name: 'Settings', level: 1 }).waitFor()
  await page.evaluate((serverUrl) => window.flyleaf.context.storage.settings.patch({ serverUrl }), backend.url)
  await open_tab(page, 'Discover')
  await assert_suggestions(page, { mood: 'Classic' })
})
