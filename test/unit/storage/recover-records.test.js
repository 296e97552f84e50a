import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { open_storage } from '#app/storage/open-storage.js'
import { salvage_entries } from '#app/storage/salvage.js'
import { quote_schema } from '#app/storage/schemas/journal.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'
import { assert_property } from '#test/support/property.js'
import { build_fixture_items, FIXTURE_RECORDS } from '#test/support/storage-fixture.js'

const open_fixture = (texts_by_key) => open_storage({ key_value_store: create_memory_key_value_store(build_fixture_items(texts_by_key)) })

/** Resolves with what the record under `key` reads as, for every length that it can be truncated to. */
const read_truncations = (key) => {
  const [table_name, id] = key.split('/')
  const text = JSON.stringify(FIXTURE_RECORDS[key])
  return Promise.all([...text].map(async (_, length) => (await open_fixture({ [key]: text.slice(0, length) }))[table_name].get(id)))
}

test('a truncated list yields exactly its complete entries, for any entry text', () => {
  const text_arbitrary = fc.string({ unit: fc.constantFrom('a', '"', '\\', '{', '}', ',', '},{"id":', '\n', '猫') })
  assert_property(fc.property(fc.array(text_arbitrary, { minLength: 1 }), fc.nat(), (texts, cut_index) => {
    const quotes = texts.map((text) => ({ ...FIXTURE_RECORDS['quotes/emma'][0], text }))
    const text = JSON.stringify(quotes).slice(0, cut_index % JSON.stringify(quotes).length)
    const expected_quotes = quotes.filter((_, index) => JSON.stringify(quotes.slice(0, index + 1)).length - 1 <= text.length)
    assert.deepEqual(salvage_entries({ text, entry_schema: quote_schema }), expected_quotes)
  }))
})

test('only the corrupt entry of a list is dropped, also after an append', async () => {
  const quotes = FIXTURE_RECORDS['quotes/emma']
  const storage = await open_fixture({ 'quotes/emma': JSON.stringify(quotes).replace('"positionMs"', '\0\0"') })
  const new_quote = { ...quotes[0], id: 'new' }
  assert.deepEqual(storage.quotes.update('emma', (entries) => [...entries, new_quote]), [quotes[1], new_quote])
})

test('a position truncated at any length reads as the same position, never as a shortened number', async () => {
  for (const [key, expected_ms] of [['positions/emma', 70_000], ['positions/candide', 60_000]]) {
    for (const position of await read_truncations(key)) assert.equal(position.positionMs, expected_ms)
  }
})

test('a position that lost a merge is the last fallback for a corrupt one', async () => {
  const history = FIXTURE_RECORDS['position_history/emma']
  const merge_entry = { positionMs: 1000, reason: 'sync', createdAt: '2026-03-01T00:00:00.000Z' }
  for (const [entries, expected_ms] of [[[merge_entry, ...history], 64_000], [[merge_entry], 1000], [[], undefined]]) {
    const storage = await open_fixture({ 'positions/emma': '', 'sync_stamps/emma': '', 'position_history/emma': JSON.stringify(entries) })
    assert.equal(storage.positions.get('emma')?.positionMs, expected_ms)
  }
})

test('a Book record truncated at any length keeps its audio, status and sync key', async () => {
  const select_fields = ({ id, title, author, durationMs, hasAudio, status, syncKey }) =>
    [id, title, author, durationMs, hasAudio, status, syncKey]
  for (const key of ['books/emma', 'books/candide']) {
    for (const book of await read_truncations(key)) assert.deepEqual(select_fields(book), select_fields(FIXTURE_RECORDS[key]))
  }
})

test('corrupt settings keep sync on only together with the server address', async () => {
  const text = JSON.stringify({ ...FIXTURE_RECORDS['settings/value'], serverUrl: 'https://books.example.test' })
  for (const [cut_text, expected_value] of [['example', false], ['light', true]]) {
    const { settings } = await open_fixture({ 'settings/value': text.slice(0, text.indexOf(cut_text)) })
    assert.equal(settings.get().syncEnabled, expected_value)
  }
})
