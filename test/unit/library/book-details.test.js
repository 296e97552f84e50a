import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { create_book_details_schema } from '#app/library/book-details.js'
import { save_book_details } from '#app/library/edit-book.js'
import { rate_book, rating_input_schema } from '#app/library/rate-book.js'
import { compute_sync_key } from '#app/sync/sync-key.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { store_completion, store_rating } from '#test/support/journal.js'
import { assert_property } from '#test/support/property.js'
import { open_memory_storage, store_book } from '#test/support/records.js'

const clock = create_fake_clock('2026-06-01T12:00:00.000Z')
const { shape: field_schemas } = create_book_details_schema({ clock })

const ACCEPTED_INPUTS = {
  title: [[' Emma\n', 'Emma'], ['x'.repeat(200), 'x'.repeat(200)], ['𠮷'.repeat(200), '𠮷'.repeat(200)]],
  author: [['  ', '']],
  narrator: [[' ', null], [' Ada ', 'Ada']],
  seriesIndex: [
    ['', null], [' 2', 2], ['2.5', 2.5], ['2,5', 2.5], ['.5', 0.5], ['2.', 2], ['#03', 3], ['0', 0], ['999', 999], ['２', 2], ['٢٫٥', 2.5]
  ],
  year: [[' ', null], ['1000', 1000], [' 2027 ', 2027], ['۱۹۰۲', 1902]]
}

const REJECTED_INPUTS = {
  title: ['', ' \n', 'x'.repeat(201), 'x'.repeat(5_000_000)],
  seriesIndex: ['-1', '999.5', '1000', '1,000', '1.000', '1e2', '0x10', '2.5.1', '2 5', 'two', '.', 'Infinity'],
  year: ['999', '2028', '1902.5', '19 02', '-1902', 'MCMII'],
  description: ['x'.repeat(10_001)]
}

for (const [name, cases] of Object.entries(ACCEPTED_INPUTS)) {
  test(`${name} is parsed from its common notations`, () => {
    for (const [input, expected] of cases) assert.equal(field_schemas[name].parse(input), expected)
  })
}

for (const [name, inputs] of Object.entries(REJECTED_INPUTS)) {
  test(`an invalid ${name} gets one message that says what to enter`, () => {
    for (const input of inputs) {
      const issues = field_schemas[name].safeParse(input).error?.issues
      assert.equal(issues?.length, 1, input.slice(0, 20))
      assert.match(issues[0].message, /^(Enter a|Use at most) /)
    }
  })
}

test('every stored series index round-trips through the form', () => {
  assert_property(fc.property(fc.integer({ min: 0, max: 999_000 }), (thousandths) => {
    assert.equal(field_schemas.seriesIndex.parse(String(thousandths / 1000)), thousandths / 1000)
  }))
})

test('saving details recomputes syncKey, keeps detectedSyncKey and renames the history', async () => {
  const storage = await open_memory_storage()
  const book = store_book({ storage })
  store_rating({ storage, book })
  store_completion({ storage, book })
  const details = { title: 'Emma', author: 'Jane Austen' }
  save_book_details({ storage, book_id: book.id, details })

  const syncKey = compute_sync_key({ ...details, duration_ms: book.durationMs })
  assert.deepEqual(storage.books.get(book.id), { ...book, ...details, syncKey })
  assert.equal(storage.ratings.get(book.id)[0].bookTitle, 'Emma')
  assert.equal(storage.completions.get(book.id)[0].bookAuthor, 'Jane Austen')
})

test('a rating is 0.5 to 5 stars in half steps, with at most 5,000 characters of review', () => {
  const is_valid = (stars, review = '') => rating_input_schema.safeParse({ stars, review }).success
  assert.deepEqual([0, 0.5, 2.25, 5, 5.5].map((stars) => is_valid(stars)), [false, true, false, true, false])
  assert.deepEqual([5000, 5001].map((length) => is_valid(3, 'x'.repeat(length))), [true, false])
})

test('every saved rating is appended, also an identical one', async () => {
  const storage = await open_memory_storage()
  const { id: book_id } = store_book({ storage })
  for (const stars of [3, 4.5, 4.5]) rate_book({ storage, clock, book_id, stars, review: null })
  assert.deepEqual(storage.ratings.get(book_id).map((rating) => rating.stars), [3, 4.5, 4.5])
  assert.throws(() => rate_book({ storage, clock, book_id: 'absent', stars: 1, review: null }), { code: 'book_not_found' })
})
