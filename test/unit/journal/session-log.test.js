import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { append_sessions, list_recent_sessions, sum_listening_by_book } from '#app/journal/session-log.js'
import { list_weekly_listening } from '#app/journal/statistics.js'
import { generate_library } from '#dev/large-library.js'
import { build_session, start_empty_device } from '#test/support/journal.js'
import { assert_property } from '#test/support/property.js'
import { open_memory_storage } from '#test/support/records.js'

const sum_stored_sessions = (storage) => {
  const totals = new Map()
  for (const { bookId, listenedMs } of storage.sessions.list_records().flat()) totals.set(bookId, (totals.get(bookId) ?? 0) + listenedMs)
  return totals
}

test('a session counts once while it is open, while it is both open and logged, and when it is appended again', async () => {
  const storage = await open_memory_storage()
  const session = storage.open_session.set(build_session({ start: '2026-01-01T10:00Z', end: '2026-01-01T10:01Z' }))
  for (const sessions of [[], [session, session], [session]]) {
    append_sessions({ storage, sessions })
    assert.deepEqual([...sum_listening_by_book({ storage })], [['book', 60_000]])
    assert.deepEqual(list_recent_sessions({ storage, date: new Date(0) }), [session])
  }
})

test('totals equal the log after appends in any month order with a kill at any write', async () => {
  const session = fc.record({ month: fc.nat(5), bookId: fc.constantFrom('a', 'b', '__proto__'), listenedMs: fc.nat(10_000) })
  const sessions = fc.array(session, { maxLength: 4 })
  await assert_property(fc.asyncProperty(fc.array(fc.record({ sessions, write_count: fc.nat(6) })), async (batches) => {
    let device = await start_empty_device()
    for (const batch of batches) {
      device.write_budget.count = batch.write_count
      try {
        const get_time = (month) => Date.UTC(2026, month)
        const new_sessions = batch.sessions
          .map(({ month, ...fields }) => build_session({ start: get_time(month), end: get_time(month), ...fields }))
        append_sessions({ ...device, sessions: new_sessions })
      } catch (error) {
        assert.equal(error.code, 'storage_write_failed')
      }
      device = await device.force_quit()
      assert.deepEqual(sum_listening_by_book(device), sum_stored_sessions(device.storage))
    }
  }))
})

test('statistics on ten years read at most five months, and a lost summary is rebuilt', async (test_context) => {
  const storage = await open_memory_storage()
  const time_ms = Date.parse('2026-03-02T10:00Z')
  generate_library({ storage, seed: 1, book_count: 20, week_count: 522, end_ms: time_ms })

  storage.session_summary.remove()
  assert.deepEqual(sum_listening_by_book({ storage }), sum_stored_sessions(storage))
  append_sessions({ storage, sessions: [build_session({ start: time_ms - 1000, end: time_ms })] })

  const get_month = test_context.mock.method(storage.sessions, 'get')
  assert.deepEqual(sum_listening_by_book({ storage }), sum_stored_sessions(storage))
  list_weekly_listening({ storage, time_ms })
  assert.ok(new Set(get_month.mock.calls.map((call) => call.arguments[0])).size <= 5)
})
