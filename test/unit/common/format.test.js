import assert from 'node:assert/strict'
import { test } from 'node:test'

import { format_bytes, format_count, format_duration, format_position } from '#app/common/format.js'

test('format_position truncates to seconds and adds hours when needed', () => {
  assert.deepEqual(
    [-5, 0, 59_999, 598_000, 3_600_000, 8_971_000].map(format_position),
    ['0:00', '0:00', '0:59', '9:58', '1:00:00', '2:29:31']
  )
})

test('format_duration carries rounding into the next unit', () => {
  assert.deepEqual([0, 45_000, 59_600, 3_590_000, 11_520_000].map(format_duration), ['0 min', '45 s', '1 min', '1 h', '3 h 12 min'])
})

test('format_bytes uses decimal units', () => {
  assert.deepEqual([0, 999, 999_600, 106_400_000, 5_370_000_000].map(format_bytes), ['0 B', '999 B', '1 MB', '106 MB', '5.4 GB'])
})

test('format_count groups digits and selects the plural', () => {
  assert.deepEqual([0, 1, 5000].map((count) => format_count(count, 'book')), ['0 books', '1 book', '5,000 books'])
})
