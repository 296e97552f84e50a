import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { sort_naturally } from '#app/importer/natural-sort.js'
import { assert_property } from '#test/support/property.js'

const EXPECTED_ORDERS = {
  'numbers by value': ['1.mp3', '02.mp3', '3.mp3', '10.mp3', '011.mp3', '100.mp3'],
  'numbers past 2^53': ['9007199254740992 b.mp3', '9007199254740993 a.mp3'],
  'case and accents': ['a side.MP3', 'B SIDE.mp3', 'Écoute.mp3', 'fin.mp3'],
  'a name before its continuations': ['Book.mp3', 'Book (1).mp3', 'Book 1a.mp3', 'Book 2.mp3', 'Book Epilogue.mp3'],
  'inconsistent separators': ['CD1/Track_2.mp3', 'CD1/track 10.mp3', 'CD 2/Track-1.mp3', 'cd10/Track1.mp3'],
  'several numbers': ['1-2.mp3', '1-10.mp3', '2.1.mp3', '2.9.mp3', '2.10.mp3'],
  'directories before longer siblings': ['Book/9.mp3', 'Book 2/1.mp3'],
  'full-width digits': ['第２章.mp3', '第１０章.mp3'],
  zero: ['0.mp3', '00a.mp3', '1.mp3']
}

for (const [name, expected] of Object.entries(EXPECTED_ORDERS)) {
  test(`sort_naturally orders ${name}`, () => assert.deepEqual(sort_naturally({ items: expected.toReversed() }), expected))
}

test('the order does not depend on the order of the listing', () => {
  assert_property(fc.property(fc.array(fc.string({ unit: fc.constantFrom(...'aAé01 9./-') })), (items) => {
    assert.deepEqual(sort_naturally({ items }), sort_naturally({ items: items.toReversed() }))
  }))
})
