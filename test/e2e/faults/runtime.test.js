import assert from 'node:assert/strict'
import { test } from 'node:test'

import { REQUEST_TIMEOUT_MS } from '#app/api/create-api-client.js'
import { read_record } from '#test/support/browser-device.js'
import { read_device_data, seed_fixture } from '#test/support/browser-faults.js'
import { wait_for_audio_pause, wait_for_audio_progress } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { choose_menu_item, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { add_to_shelf, choose_files, open_import, ZIP_FIXTURE_PATH } from '#test/support/import-book.js'
import { get_shelf_book } from '#test/support/library-screens.js'
import { capture_shared_file } from '#test/support/shared-file.js'

const API_PATTERN = /\/api\/(positions|discover|covers)/
const INVALID_RESPONSE_TEXT = 'did not come from a Flyleaf server'

const { open_device, console_errors, server: { backend } } = await start_browser_suite()

const open_playing_device = async () => {
  const page = await open_device()
  await seed_fixture(page)
  await press_button(page, 'Play')
  return page
}

const BACKEND_FAULTS = {
  hangs: { expected_text: 'did not answer', start_fault: () => backend.set_mode('timeout'), elapsed_ms: REQUEST_TIMEOUT_MS },
  'responds with HTML': { expected_text: INVALID_RESPONSE_TEXT, start_fault: () => backend.set_mode('garbage') },
  'responds with JSON of another shape': {
    expected_text: INVALID_RESPONSE_TEXT,
    start_fault: (page) => page.route(API_PATTERN, (route) => route.fulfill({ json: { items: [{ title: 7 }], results: [null] } }))
  }
}

for (const [title, { expected_text, start_fault, elapsed_ms }] of Object.entries(BACKEND_FAULTS)) {
  test(`when the backend ${title}, sync, Discover and Cover Search report it and then recover`, async (test_context) => {
    test_context.after(() => backend.set_mode('normal'))
    const page = await open_playing_device()
    if (elapsed_ms) await page.clock.install()
    await open_tab(page, 'Settings')
    await wait_for_text(page, /^Synced$/)
    await start_fault(page)

    const assert_failure = async (path, send_request) => {
      await Promise.all([page.waitForRequest(`**/api/${path}*`), send_request()])
      if (elapsed_ms) await page.clock.fastForward(elapsed_ms)
      await wait_for_text(page, expected_text)
    }
    await assert_failure('positions', () => press_button(page, 'Sync now'))
    await wait_for_text(page, 'Waiting for connection')
    await assert_failure('discover', () => open_tab(page, 'Discover'))
    await wait_for_text(page, 'The Moonstone')
    await open_tab(page, 'Shelf')
    await get_shelf_book(page, 'Emma').click()
    await press_button(page, 'More actions')
    await assert_failure('covers', () => choose_menu_item(page, 'Find cover'))
    await wait_for_audio_progress(page)

    backend.set_mode('normal')
    await page.unrouteAll()
    // Ends a sync retry that is still hanging.
    if (elapsed_ms) await page.clock.fastForward(elapsed_ms)
    for (const name of ['Try again', 'Use cover 1']) await press_button(page, name)
    await open_tab(page, 'Settings')
    await press_button(page, 'Sync now')
    await wait_for_text(page, /^Synced$/)
    assert.ok((await read_record(page, 'positions', 'emma')).positionMs >= 70_000)
  })
}

test('a render error shows the recovery screen, while playback and its checkpoints go on', async () => {
  const page = await open_playing_device()
  const restore_table = await page.evaluateHandle(() => {
    const { ratings } = window.flyleaf.context.storage
    const functions = { ...ratings }
    ratings.list_records = () => { throw new Error('Injected render error') }
    return () => { Object.assign(ratings, functions) }
  })
  await open_tab(page, 'Journal')
  await wait_for_text(page, 'This screen ran into a problem')
  const { positionMs } = await read_record(page, 'positions', 'emma')
  await page.waitForFunction((position_ms) => window.flyleaf.context.storage.positions.get('emma').positionMs > position_ms, positionMs)
  assert.match((await capture_shared_file(page, () => press_button(page, 'Export library (JSON)'))).text, /The picnic/)
  await press_button(page, 'Pause')
  await wait_for_audio_pause(page)
  assert.match(console_errors.splice(0).join(), /Injected render error/)

  await restore_table.evaluate((run_function) => run_function())
  await press_button(page, 'Back to Shelf')
  await open_tab(page, 'Journal')
  await wait_for_text(page, 'Better the second time.')
})

test('a second tab leaves the import of the first one alone, and starts when that tab closes', async () => {
  const page = await open_device()
  await open_import(page)
  await choose_files(page, [ZIP_FIXTURE_PATH])
  await wait_for_text(page, 'Ready to add')
  const second_page = await page.context().newPage()
  await second_page.goto(page.url())
  await wait_for_text(second_page, 'open in another tab')

  await add_to_shelf(page)
  await page.close()
  await get_shelf_book(second_page, 'The Salt Road').waitFor()
  assert.equal((await read_device_data(second_page)).paths.filter((path) => path.endsWith('.mp3')).length, 3)
})
