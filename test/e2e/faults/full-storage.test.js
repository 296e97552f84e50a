import assert from 'node:assert/strict'
import { test } from 'node:test'

import { read_record, set_storage_mode } from '#test/support/browser-device.js'
import { read_device_data, seed_fixture } from '#test/support/browser-faults.js'
import { wait_for_audio_progress } from '#test/support/browser-playback.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import {
  choose_menu_item, force_quit_and_reopen, get_field, get_text, open_tab, press_button, wait_for_text
} from '#test/support/browser.js'
import { add_to_shelf, choose_files, M4B_FIXTURE_PATH, open_import } from '#test/support/import-book.js'
import { VERSION_1_EXPORT_PATH } from '#test/support/journal.js'
import { choose_book_action, get_shelf_book } from '#test/support/library-screens.js'

const FULL_STORAGE_PATTERN = /could not save to this device|out of storage space/

const { open_device } = await start_browser_suite()

const dismiss_error = async (page, text = FULL_STORAGE_PATTERN) => {
  await press_button(page.getByRole('alert').filter({ hasText: text }), 'Dismiss message')
}

/** Types `text`, fails to save it in `mode`, and saves it once space is back. */
const save_after_failure = async ({ page, mode, field_name, text }) => {
  const field = get_field(page, field_name)
  await field.fill(text)
  await set_storage_mode(page, mode)
  await press_button(page, 'Save')
  await dismiss_error(page)
  assert.equal(await field.inputValue(), text)
  await set_storage_mode(page, 'normal')
  await press_button(page, 'Save')
  await field.waitFor({ state: 'hidden' })
}

for (const mode of ['throwing', 'silent']) {
  test(`with ${mode} write failures, the first launch, an import and every editor report the error and lose nothing`, async () => {
    const page = await open_device({ query: { storage: mode } })
    await wait_for_text(page, FULL_STORAGE_PATTERN)
    await set_storage_mode(page, 'normal')
    await press_button(page, 'Try again')

    await open_import(page)
    await choose_files(page, [M4B_FIXTURE_PATH])
    await get_field(page, 'Title').fill('Typed title')
    await set_storage_mode(page, mode)
    await press_button(page, 'Add to shelf')
    await wait_for_text(page, FULL_STORAGE_PATTERN)
    await set_storage_mode(page, 'normal')
    await add_to_shelf(page)

    await get_shelf_book(page, 'Typed title').click()
    await press_button(page, 'Edit')
    await save_after_failure({ page, mode, field_name: 'Narrator', text: 'Typed narrator' })
    for (const name of ['Rate and review', 'Half a star more']) await press_button(page, name)
    await save_after_failure({ page, mode, field_name: 'Review', text: 'Typed review' })
    for (const name of ['Play', 'Add quote']) await press_button(page, name)
    await save_after_failure({ page, mode, field_name: 'Quote', text: 'Typed quote' })

    await set_storage_mode(page, mode)
    await dismiss_error(page, 'cannot save your position')
    await wait_for_audio_progress(page)
    await press_button(page, 'Add bookmark')
    await save_after_failure({ page, mode, field_name: 'Note', text: 'Typed note' })

    const stored_text = Object.values((await read_device_data(page)).items).join()
    for (const name of ['narrator', 'review', 'quote', 'note']) assert.equal(stored_text.split(`Typed ${name}`).length, 2, name)
    // The URL still selects `mode`, so this launch is on full storage too.
    const next_page = await force_quit_and_reopen(page)
    await press_button(next_page, 'Play')
    await wait_for_text(next_page, 'cannot save your position')
    await wait_for_audio_progress(next_page)
  })
}

test('on full storage every other action reports the error and changes nothing, and "Free up space" ends it', async () => {
  const page = await open_device()
  await seed_fixture(page)
  await open_tab(page, 'Settings')
  await wait_for_text(page, /^Synced$/)
  await set_storage_mode(page, 'silent')
  const expected_data = await read_device_data(page)

  await press_button(page, 'Skip back 10 seconds')
  await dismiss_error(page, 'cannot save your position')
  await choose_files(page, [VERSION_1_EXPORT_PATH], 'Restore from export')
  await press_button(page.getByRole('dialog').filter({ hasText: FULL_STORAGE_PATTERN }), 'Close')
  const actions = [
    () => page.getByRole('switch', { name: 'Position sync' }).click(),
    () => page.getByRole('combobox', { name: 'Skip back' }).selectOption({ label: '60 s' }),
    async () => {
      await open_tab(page, 'Shelf')
      await get_shelf_book(page, 'Emma').click()
      await press_button(page, 'Mark finished')
      await choose_menu_item(page, 'Today')
    },
    async () => {
      await choose_book_action(page, 'Find cover')
      await press_button(page, 'Use cover 1')
    }
  ]
  for (const run_action of actions) {
    await run_action()
    await dismiss_error(page)
  }
  assert.deepEqual(await read_device_data(page), expected_data)

  await press_button(page, 'Back')
  await open_tab(page, 'Settings')
  for (const name of [/^Storage used/, 'Free up space: Candide', 'Delete audio']) await press_button(page, name)
  await wait_for_text(page, 'freed')
  assert.equal(await get_text(page, FULL_STORAGE_PATTERN).count(), 0)
  assert.equal((await read_record(await force_quit_and_reopen(page), 'positions', 'emma')).positionMs, 60_000)
})
