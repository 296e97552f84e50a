import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { format_progress } from '#app/library/progress-display.js'
import { filter_books, sort_books } from '#app/library/shelf-query.js'
import { assert_property } from '#test/support/property.js'
import { build_book, open_memory_storage, store_position } from '#test/support/records.js'

const storage = await open_memory_storage()

/** Asserts that `sort` restores the order of `field_sets` from any permutation. */
const assert_order = (sort, field_sets) => {
  const expected_books = field_sets.map((fields) => build_book(fields))
  assert_property(fc.property(fc.shuffledSubarray(expected_books, { minLength: expected_books.length }), (books) => {
    assert.deepEqual(sort_books({ storage, books, sort }), expected_books)
  }), { run_count: 20 })
}

test('the title sort is natural, and ignores case, accents and leading punctuation', () => {
  assert_order('title', ['1984', 'book 2', 'Book 10', 'Éclair', '“Emma”', 'Zola', '猫'].map((title) => ({ title })))
})

test('the author sort continues by series, index and title, with unknown authors last', () => {
  assert_order('author', [
    { author: 'Ann', series: 'Dune', seriesIndex: 2, title: 'Z' },
    { author: 'ann', series: 'Dune', seriesIndex: 2.5, title: 'Y' },
    { author: 'Ann', series: 'Dune', seriesIndex: 10, title: 'X' },
    { author: 'Ann', series: 'Dune', title: 'W' },
    { author: 'Ann', series: 'Dune Tales', seriesIndex: 1 },
    { author: 'Ann', title: 'A' },
    { author: 'Ann Lee' },
    { author: '' }
  ])
})

test('the recent sort uses the later of the last play and the import', () => {
  assert_order('recent', [
    { lastPlayedAt: '2026-03-01T00:00:00.000Z' },
    { createdAt: '2026-02-01T00:00:00.000Z' },
    { lastPlayedAt: '2026-01-15T00:00:00.000Z' },
    { title: 'A' },
    { title: 'B' }
  ])
})

test('the progress sort compares fractions, not positions', () => {
  store_position({ storage, book_id: 'short', position_ms: 500 })
  store_position({ storage, book_id: 'long', position_ms: 2000 })
  assert_order('progress', [
    { status: 'finished' },
    { id: 'short', durationMs: 1000 },
    { id: 'long', durationMs: 10_000 },
    { durationMs: 0 }
  ])
})

test('search matches words in any order across title, author, narrator and series, within the filter', () => {
  const books = [
    build_book({ title: 'Les Misérables', author: 'Victor Hugo', narrator: 'Zoë Park', status: 'finished' }),
    build_book({ title: 'Mansfield Park', author: 'Jane Austen', series: 'Regency' })
  ]
  const search_indexes = (query, filter = 'all') => filter_books({ books, filter, query }).map((book) => books.indexOf(book))
  assert.deepEqual(search_indexes(' HUGO  miserables'), [0])
  assert.deepEqual(search_indexes('zoe'), [0])
  assert.deepEqual(search_indexes('regency jane'), [1])
  assert.deepEqual(search_indexes('park'), [0, 1])
  assert.deepEqual(search_indexes('park', 'notStarted'), [1])
  assert.deepEqual(search_indexes('hugo austen'), [])
  assert.deepEqual(search_indexes('null'), [])
})

test('the time left accounts for speed, and the duration of an unstarted book does not', () => {
  assert.equal(format_progress({ book: build_book(), position_ms: 1_800_000, speed: 1.5 }), '20 min left')
  assert.equal(format_progress({ book: build_book(), position_ms: 0, speed: 1.5 }), '1 h')
})
