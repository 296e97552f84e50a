import assert from 'node:assert/strict'
import { test } from 'node:test'

import { format_note_text } from '#app/journal/note-text.js'
import { delete_note, save_note } from '#app/journal/notes.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { open_memory_storage, store_book } from '#test/support/records.js'

const create_params = async (kind) => {
  const storage = await open_memory_storage()
  return { storage, kind, clock: create_fake_clock(), book_id: store_book({ storage }).id, position_ms: 5000 }
}

test('a bookmark needs no text, keeps its position and date when edited, and can be deleted', async () => {
  const params = await create_params('bookmark')
  const bookmark = save_note({ ...params, text: ' \n' })
  assert.equal(bookmark.note, null)
  params.clock.advance_time(60_000)
  save_note({ ...params, note_id: bookmark.id, position_ms: 9000, text: ' The moor ' })
  assert.deepEqual(params.storage.bookmarks.get(params.book_id), [{ ...bookmark, note: 'The moor' }])
  delete_note({ ...params, note_id: bookmark.id })
  assert.deepEqual(params.storage.bookmarks.get(params.book_id), [])
})

test('a quote has 1 to 2,000 characters, and its book must exist', async () => {
  const params = await create_params('quote')
  for (const text of ['  ', 'a'.repeat(2001)]) assert.throws(() => save_note({ ...params, text }), { code: 'invalid_note' })
  assert.throws(() => save_note({ ...params, book_id: 'removed', text: 'a' }), { code: 'book_not_found' })
  save_note({ ...params, text: '𠮷'.repeat(2000) })
  assert.equal(params.storage.quotes.get(params.book_id).length, 1)
})

test('a quote that was typed in quotation marks gets no second pair', () => {
  const texts = ['Yes', '"Yes"', '“Yes”', '„Ja“', '“Yes,” she said. “No.”']
    .map((text) => format_note_text({ kind: 'quote', note: { text } }))
  assert.deepEqual(texts, ['“Yes”', '"Yes"', '“Yes”', '„Ja“', '““Yes,” she said. “No.””'])
})
