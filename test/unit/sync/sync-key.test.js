import assert from 'node:assert/strict'
import { hash } from 'node:crypto'
import { test } from 'node:test'

import fc from 'fast-check'

import { compute_sync_key, list_sync_keys } from '#app/sync/sync-key.js'
import { SYNC_KEY_PATTERN } from '#shared/sync-api.js'
import { assert_property } from '#test/support/property.js'

test('the key is the SHA-256 of the normalized title, the normalized author and the duration in tens of seconds', () => {
  for (const [title, author, duration_ms, expected_text] of [
    ['  The Hound—of the   BASKERVILLES! ', 'Doyle, A. C.', 21_364_999, 'the hound of the baskervilles\ndoyle a c\n2136'],
    ['Alice’s_Adventures', '', 15_000, 'alice s adventures\n\n2'],
    ['Les Mise\u0301rables', 'ＨＵＧＯ', 4999, 'les misérables\nhugo\n0'],
    ['吾輩は猫である（１）', '夏目\u3000漱石', 10_000, '吾輩は猫である 1\n夏目 漱石\n1'],
    ['गोदान', 'प्रेमचंद', 10_000, 'गोदान\nप्रेमचंद\n1'],
    ['Line\nbreak 📚', '?', 10_000, 'line break\n\n1']
  ]) assert.equal(compute_sync_key({ title, author, duration_ms }), hash('sha256', expected_text), title)
})

test('any text gives a valid key, which Unicode decomposition and surrounding punctuation do not change', () => {
  const text_arbitrary = fc.string({ unit: 'grapheme' })
  assert_property(fc.property(text_arbitrary, text_arbitrary, fc.nat(), (title, author, duration_ms) => {
    const sync_key = compute_sync_key({ title, author, duration_ms })
    assert.match(sync_key, SYNC_KEY_PATTERN)
    assert.equal(compute_sync_key({ title: `“ ${title.normalize('NFD')} ”`, author: `${author}.`, duration_ms }), sync_key)
  }))
})

test('a book lists its current and its detected key, each once', () => {
  assert.deepEqual(list_sync_keys({ syncKey: 'a', detectedSyncKey: 'a' }), ['a'])
  assert.deepEqual(list_sync_keys({ syncKey: 'a', detectedSyncKey: 'b' }), ['a', 'b'])
})
