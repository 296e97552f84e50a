import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { MINUTE_MS } from '#app/common/clock.js'
import { append_sessions } from '#app/journal/session-log.js'
import {
  count_books_in_progress, count_books_not_started, count_completions_by_month,
  get_average_rating, list_book_listening, list_weekly_listening
} from '#app/journal/statistics.js'
import { build_session } from '#test/support/journal.js'
import { assert_property } from '#test/support/property.js'
import { open_memory_storage, store_book, store_position } from '#test/support/records.js'

const DAY_MS = 86_400_000

const list_weekly_minutes = async ({ time_zone, now, sessions }) => {
  process.env.TZ = time_zone
  const storage = await open_memory_storage()
  append_sessions({ storage, sessions: sessions.map(build_session) })
  return list_weekly_listening({ storage, time_ms: new Date(now).getTime() }).map((week) => week.listened_ms / MINUTE_MS)
}

test('a session across midnight is split only when that midnight starts a Monday', async () => {
  const sessions = [
    { start: '2026-06-05T23:30+02:00', end: '2026-06-06T00:15+02:00' },
    { start: '2026-06-07T23:40+02:00', end: '2026-06-08T00:30+02:00' }
  ]
  assert.deepEqual(
    await list_weekly_minutes({ time_zone: 'Europe/Berlin', now: '2026-06-10T12:00Z', sessions }),
    [...Array(10).fill(0), 65, 30]
  )
})

test('a week that spans the end of a year is one week', async () => {
  const sessions = [
    { start: '2025-12-28T20:00-05:00', end: '2025-12-28T20:10-05:00' },
    { start: '2025-12-31T23:00-05:00', end: '2026-01-01T01:00-05:00' },
    { start: '2026-01-04T22:00-05:00', end: '2026-01-04T22:05-05:00' }
  ]
  assert.deepEqual(
    (await list_weekly_minutes({ time_zone: 'America/New_York', now: '2026-01-05T00:00-05:00', sessions })).slice(-3),
    [10, 125, 0]
  )
})

test('the weeks of daylight-saving changes have 167 and 169 hours', async () => {
  const list_hours = async (now) => {
    const sessions = [{ start: Date.parse(now) - 20 * DAY_MS, end: now }]
    return (await list_weekly_minutes({ time_zone: 'Europe/London', now, sessions })).slice(-3).map((minutes) => minutes / 60)
  }
  assert.deepEqual(await list_hours('2026-03-30T02:00+01:00'), [168, 167, 2])
  assert.deepEqual(await list_hours('2026-10-26T02:00Z'), [168, 169, 2])
})

test('a session from the month before the chart counts for its part in the first week', async () => {
  const sessions = [{ start: '2026-05-31T23:00Z', end: '2026-06-01T00:20Z' }]
  assert.deepEqual(await list_weekly_minutes({ time_zone: 'UTC', now: '2026-08-17T00:00Z', sessions }), [20, ...Array(11).fill(0)])
})

test('a session during which the clock was set back keeps its listening time', async () => {
  const sessions = [{ start: '2026-06-09T10:00Z', end: '2026-06-09T09:00Z', listenedMs: 30 * MINUTE_MS }]
  assert.equal((await list_weekly_minutes({ time_zone: 'UTC', now: '2026-06-10T00:00Z', sessions })).at(-1), 30)
})

test('stored sessions move between weeks when the time zone changes', async () => {
  const storage = await open_memory_storage()
  append_sessions({ storage, sessions: [build_session({ start: '2026-06-07T20:00Z', end: '2026-06-07T21:00Z' })] })
  const list_last_weeks = (time_zone) => {
    process.env.TZ = time_zone
    const weeks = list_weekly_listening({ storage, time_ms: Date.parse('2026-06-10T12:00Z') })
    return weeks.slice(-2).map((week) => week.listened_ms / MINUTE_MS)
  }
  assert.deepEqual(['Europe/Paris', 'Asia/Tehran', 'Asia/Tokyo'].map(list_last_weeks), [[60, 0], [30, 30], [0, 60]])
})

test('weekly time equals a count of quarter hours by their Intl calendar date', async () => {
  const QUARTER_MS = 15 * MINUTE_MS
  const time_zones = fc.constantFrom(
    'America/Santiago', 'America/Havana', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Europe/Berlin'
  )
  const spans = fc.array(fc.record({ age: fc.nat(100 * 96), length: fc.integer({ min: 1, max: 96 }) }), { minLength: 8 })
  await assert_property(fc.asyncProperty(time_zones, fc.nat(365 * 96), spans, async (time_zone, now_index, session_spans) => {
    const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone: time_zone })
    // 1970-01-01 was a Thursday, three days after a Monday.
    const get_week_number = (time_ms) => Math.floor((Date.parse(calendar.format(time_ms)) / DAY_MS + 3) / 7)
    const now = Date.UTC(2026, 0) + now_index * QUARTER_MS
    const sessions = session_spans.map(({ age, length }) => ({ start: now - (age + length) * QUARTER_MS, end: now - age * QUARTER_MS }))
    const expected_minutes = Array(12).fill(0)
    for (const { start, end } of sessions) {
      for (let time_ms = start; time_ms < end; time_ms += QUARTER_MS) {
        const week_index = 11 + get_week_number(time_ms) - get_week_number(now)
        if (week_index >= 0) expected_minutes[week_index] += 15
      }
    }
    assert.deepEqual(await list_weekly_minutes({ time_zone, now, sessions }), expected_minutes)
  }), { run_count: 60 })
})

test('completions count in their local month, each listen once', () => {
  const completion_lists = [['2025-12-31T23:30Z', '2026-02-10T12:00Z'], ['2026-03-01T02:00Z']]
    .map((times) => times.map((finishedAt) => ({ finishedAt })))
  const count_in_zone = (time_zone) => {
    process.env.TZ = time_zone
    return Object.fromEntries(count_completions_by_month({ completion_lists, today: new Date('2026-04-15T12:00Z') }))
  }
  assert.deepEqual(count_in_zone('Europe/Berlin'), { 2026: [1, 1, 1, 0] })
  assert.deepEqual(count_in_zone('America/New_York'), { 2025: [...Array(11).fill(0), 1], 2026: [0, 2, 0, 0] })
})

test('the average rating uses the latest rating of each book', () => {
  assert.equal(get_average_rating([[{ stars: 1 }, { stars: 4.5 }], [], [{ stars: 3, removed: true }], [{ stars: 5 }]]), 4.2)
  assert.equal(get_average_rating([]), null)
})

test('a book at position 0 is not started, whatever its status', async () => {
  const storage = await open_memory_storage()
  for (const [status, position_ms] of [['notStarted'], ['inProgress', 0], ['inProgress', 1], ['finished', 3_600_000]]) {
    const { id: book_id } = store_book({ storage, status })
    if (position_ms !== undefined) store_position({ storage, book_id, position_ms })
  }
  const params = { books: storage.books.list_records(), positions: storage.positions }
  assert.deepEqual([count_books_in_progress(params), count_books_not_started(params)], [1, 2])
})

test('time per book is wall-clock time at any speed, longest first', async () => {
  const storage = await open_memory_storage()
  const sessions = [
    { bookId: 'short', start: '2024-01-01T10:00Z', end: '2024-01-01T10:15Z', speed: 3 },
    { bookId: 'long', start: '2024-01-02T10:00Z', end: '2024-01-02T10:10Z' },
    { bookId: 'long', start: '2026-01-01T10:00Z', end: '2026-01-01T10:10Z' }
  ]
  append_sessions({ storage, sessions: sessions.map(build_session) })
  assert.deepEqual(
    list_book_listening({ storage }),
    [{ book_id: 'long', listened_ms: 1_200_000 }, { book_id: 'short', listened_ms: 900_000 }]
  )
})
