// Sync in Chromium, against the process of `npm start` on PostgreSQL.

import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { format_position } from '#app/common/format.js'
import { start_backend } from '#dev/backend/start-backend.js'
import { start_dev_server } from '#dev/start-dev-server.js'
import { wait_until } from '#test/contracts/run-contract.js'
import { read_audio } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { force_quit_and_reopen, get_button, get_field, open_tab, press_button, wait_for_text } from '#test/support/browser.js'
import { create_test_database, query_database } from '#test/support/database.js'
import { import_files, M4B_FIXTURE_PATH } from '#test/support/import-book.js'
import { get_shelf_book } from '#test/support/library-screens.js'
import { start_server_process } from '#test/support/server-process.js'

const database = await create_test_database()
const server = await start_server_process(database)
after(() => server.stop_server().then(database.drop_database))
const { open_device, browser } = await start_browser_suite({ backend_url: server.url })

const enable_sync = async (page, expected_status = /^Synced$/) => {
  await open_tab(page, 'Settings')
  await wait_for_text(page, /^Off$/)
  await page.getByRole('switch', { name: 'Position sync' }).click()
  await wait_for_text(page, expected_status)
}

const submit_text = async (page, { text, button_name }) => {
  await page.getByRole('dialog').getByRole('textbox').fill(text)
  await press_button(page, button_name)
}

const link_devices = async (issuer_page, page) => {
  await press_button(issuer_page, 'Link another device')
  const code = await issuer_page.getByText(/^\w{5}-\w{5}$/).textContent()
  await press_button(page, 'Enter a code')
  await submit_text(page, { text: '00000-00000', button_name: 'Link' })
  await wait_for_text(page, 'That code is wrong')
  await submit_text(page, { text: code.toLowerCase(), button_name: 'Link' })
  for (const linked_page of [issuer_page, page]) {
    await wait_for_text(linked_page, 'Linked with 1 other device')
    await linked_page.getByRole('dialog').waitFor({ state: 'detached' })
  }
}

const open_book = async (page) => {
  await open_tab(page, 'Shelf')
  await get_shelf_book(page, 'The Lantern Keeper').click()
}

const list_server_positions = async () =>
  (await query_database({ ...database, text: 'SELECT position_ms::integer FROM positions' })).map((row) => row.position_ms)

/** Moves the paused book in Player, and resolves when the server has the position. */
const go_to_minute = async (page, minute) => {
  await press_button(page, 'Go to time')
  await submit_text(page, { text: `${minute}:00`, button_name: 'Go' })
  await wait_until(async () => (await list_server_positions()).includes(minute * 60_000))
}

test('acceptance check 11: after device A listens to 20:00, device B offers 20:00', async () => {
  const [device_a, closed_device_b] = await Promise.all([open_device(), open_device()])
  for (const page of [device_a, closed_device_b]) {
    await import_files(page, [M4B_FIXTURE_PATH])
    await enable_sync(page)
  }
  await link_devices(device_a, closed_device_b)

  await open_book(device_a)
  await press_button(device_a, 'Play')
  await get_button(device_a, 'Close player').waitFor()
  await press_button(device_a, 'Go to time')
  await submit_text(device_a, { text: '19:59', button_name: 'Go' })
  await device_a.waitForFunction(() => window.flyleaf.context.playback.get_state().position_ms >= 1_200_000)
  await press_button(device_a, 'Pause')
  // On a busy machine, the audio runs on for a moment before the pause.
  const paused_ms = await device_a.evaluate(() => window.flyleaf.context.playback.get_state().position_ms)
  const resume_label = `Resume at ${format_position(paused_ms)}`
  assert.match(resume_label, /^Resume at 20:[0-2]\d$/)
  await wait_until(async () => (await list_server_positions()).includes(paused_ms))

  const device_b = await force_quit_and_reopen(closed_device_b)
  await open_book(device_b)
  await get_button(device_b, resume_label).waitFor()

  // Device B stays open while A rewinds, so only the pull that Play starts can find the new position.
  await go_to_minute(device_a, 10)
  await press_button(device_b, resume_label)
  await get_button(device_b, 'Jump to 10:00').waitFor()
  await wait_until(async () => (await read_audio(device_b)).time_sec >= 1198)
  await press_button(device_b, 'Jump to 10:00')
  await wait_until(async () => (await read_audio(device_b)).time_sec < 700)

  for (const page of [device_a, device_b]) {
    assert.equal((await list_server_positions()).length, 1)
    await press_button(page, 'Close player')
    await open_tab(page, 'Settings')
    await press_button(page, 'Unlink this device')
    await press_button(page, 'Unlink')
    await page.getByRole('dialog').waitFor({ state: 'detached' })
    await wait_for_text(page, /^Off$/)
  }
  assert.deepEqual(await list_server_positions(), [])
})

test('a build without an address syncs with a self-hosted server on another origin, typed into Settings', async (test_context) => {
  const backend = await start_backend()
  test_context.after(backend.close)
  const page = await open_device({ query: { server: '' } })
  await enable_sync(page, 'No server address is set')
  await press_button(page, 'Server address')
  await submit_text(page, { text: '127.0.0', button_name: 'Save' })
  await wait_for_text(page, 'Enter an address such as')
  await press_button(page, 'Cancel')
  await press_button(page, 'Keep editing')
  assert.equal(await get_field(page, 'Address').inputValue(), '127.0.0')

  await submit_text(page, { text: ` ${new URL(backend.url).host}/ `, button_name: 'Save' })
  await wait_for_text(page, /^Synced$/)
  await wait_for_text(page, backend.url)
})

test('the dev panel links a second device, and its backend modes interrupt sync until they are switched off', async (test_context) => {
  const dev_server = await start_dev_server({ is_prebuilt: true })
  test_context.after(dev_server.close)
  const page = await browser.newPage({ viewport: { width: 1280, height: 900 } })
  await page.goto(dev_server.url)
  await page.getByRole('checkbox', { name: 'Second device' }).check()
  const frames = ['Flyleaf', 'Flyleaf on a second device'].map((title) => page.getByTitle(title, { exact: true }).contentFrame())
  for (const frame of frames) await enable_sync(frame)
  await link_devices(...frames)

  const select_mode = (mode) =>
    Promise.all([page.waitForResponse('**/dev/mode'), page.getByRole('combobox', { name: 'Mode' }).selectOption(mode)])
  await select_mode('error')
  await press_button(frames[0], 'Sync now')
  await wait_for_text(frames[0], 'Waiting for connection')
  await select_mode('normal')
  await wait_for_text(frames[0], /^Synced$/)
})
