import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { format_position } from '#app/common/format.js'
import { find_next_in_series } from '#app/playback/next-in-series.js'
import { parse_position } from '#app/playback/parse-position.js'
import { find_chapter_index, find_chapter_step, get_book_position, locate_position } from '#app/playback/timeline.js'
import { assert_property } from '#test/support/property.js'
import { build_book } from '#test/support/records.js'

const chapters = [0, 10_000, 20_000].map((startMs) => ({ startMs, endMs: startMs + 10_000 }))

test('every offset of every track maps to a position and back', () => {
  const durations_arbitrary = fc.array(fc.integer({ min: 1, max: 1e7 }), { minLength: 1 })
  assert_property(fc.property(durations_arbitrary, fc.nat(), fc.nat(), (durations_ms, index, offset) => {
    const tracks = durations_ms.map((durationMs) => ({ durationMs }))
    const location = { track_index: index % tracks.length, offset_ms: offset % durations_ms[index % tracks.length] }
    assert.deepEqual(locate_position({ tracks, position_ms: get_book_position({ tracks, ...location }) }), location)
  }))
})

test('a chapter includes its start and not its end', () => {
  assert.deepEqual([0, 9999, 10_000, 30_000].map((position_ms) => find_chapter_index({ chapters, position_ms })), [0, 0, 1, 2])
  assert.equal(find_chapter_index({ chapters: [], position_ms: 0 }), -1)
})

test('"Previous chapter" restarts the current one after 3 s, and the last chapter has no next', () => {
  assert.deepEqual([1000, 13_000, 13_001].map((position_ms) => find_chapter_step({ chapters, position_ms, direction: -1 })), [0, 0, 10_000])
  assert.deepEqual([9999, 20_000].map((position_ms) => find_chapter_step({ chapters, position_ms, direction: 1 })), [10_000, null])
})

test('parse_position reads whatever format_position writes', () => {
  assert_property(fc.property(fc.nat(500_000), (seconds) => {
    assert.deepEqual(parse_position({ text: format_position(seconds * 1000), duration_ms: 5e8 }), { position_ms: seconds * 1000 })
  }))
})

test('parse_position accepts common time notations, and names the cause of a rejection', () => {
  const parse_text = (text) => parse_position({ text, duration_ms: 7_200_000 })
  const equivalent_texts = [
    ' 01:02:03 ', '1:2:3', '62:03', '1.02.03', '1 02 03', '62,03', '１：０２：０３', '١:٠٢:٠٣', '1h2m3s', '1 Hour 2 mins 3 sec', '3723 s'
  ]
  for (const text of equivalent_texts) {
    assert.deepEqual(parse_text(text), { position_ms: 3_723_000 }, text)
  }
  assert.deepEqual(parse_text('0'), { position_ms: 0 })
  for (const text of ['', '1.5', '1:75', '-1:00', '1:2:3:4', 'soon', '9'.repeat(100_000)]) {
    assert.match(parse_text(text).error, /^Enter a time/)
  }
  assert.equal(parse_text('90').error, 'Add a unit, like 90 min or 90 s.')
  assert.equal(parse_text('2:00:01').error, 'This book ends at 2:00:00.')
})

test('the next book of a series has the next higher index, whatever the case of the series name', () => {
  const books = [['Holmes', 3], ['Holmes', 1], ['holmes ', 1.5], ['Other', 1.2], ['Holmes', null], [null, 2]]
    .map(([series, seriesIndex]) => build_book({ series, seriesIndex }))
  assert.deepEqual(books.map((book) => books.indexOf(find_next_in_series({ books, book }))), [-1, 2, 0, -1, -1, -1])
})
