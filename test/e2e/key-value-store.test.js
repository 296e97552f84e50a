import assert from 'node:assert/strict'
import { test } from 'node:test'

import { start_browser_suite } from '#test/support/browser-suite.js'
import { force_quit_and_reopen } from '#test/support/browser.js'

const { open_device } = await start_browser_suite()

/** Runs in the page: returns the stored items, then writes `entries`, where null removes a key. */
const read_and_write_items = async (entries) => {
  const instance = await window.flyleaf.context.key_value_store.open_instance({ name: 'compaction' })
  const items = Object.fromEntries(instance.initial_keys.map((key) => [key, instance.get_item(key)]))
  for (const [key, value] of entries) {
    if (value === null) instance.remove_item(key)
    else instance.set_item(key, value)
  }
  return items
}

test('the browser store keeps writes and removals across compaction and kills', async () => {
  const build_entries = (count, get_value) => Array.from({ length: count }, (_, index) => [`key/${index}`, get_value(index)])
  const batches = [build_entries(600, (index) => `猫 ${index} 𠮷`), [['key/1', null], ['key/2', '']], build_entries(550, () => null), []]
  const expected_items = new Map()
  let page = await open_device()
  for (const entries of batches) {
    const expected_entries = [...expected_items].filter(([, value]) => value !== null)
    assert.deepEqual(await page.evaluate(read_and_write_items, entries), Object.fromEntries(expected_entries))
    for (const [key, value] of entries) expected_items.set(key, value)
    if (entries.length > 0) page = await force_quit_and_reopen(page)
  }
})
