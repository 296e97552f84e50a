// Which remote positions finish a book.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '#app/common/clock.js'
import { resize_track } from '#app/playback/resize-track.js'
import { BOOK_ID, start_cluster } from '#test/support/sync-cluster.js'

for (const error_ms of [-40_000, -3000, 40_000]) {
  test(`after one device corrects an estimate by ${error_ms} ms, the other finishes only at the real end`, async (test_context) => {
    const { add_group, sync_devices } = start_cluster(test_context)
    const [phone, tablet] = await add_group()
    const list_statuses = () => [phone, tablet].map(({ storage }) => storage.books.get(BOOK_ID).status)
    for (const { storage } of [phone, tablet]) {
      storage.tracks.update(BOOK_ID, (tracks) => tracks.map((track) => ({ ...track, isDurationEstimated: true })))
    }
    resize_track({ ...phone, track_index: 2, duration_ms: 10 * MINUTE_MS + error_ms, is_estimated: false })

    const position_ms = 30 * MINUTE_MS + error_ms - 1500
    phone.move_to(position_ms)
    await sync_devices(phone, tablet, phone)
    assert.deepEqual(list_statuses(), ['inProgress', 'inProgress'])
    assert.equal(phone.get_stored_position(), position_ms)
    assert.equal(tablet.get_stored_position(), Math.min(position_ms, 30 * MINUTE_MS - 1001))

    phone.playback.mark_finished({ book_id: BOOK_ID })
    await sync_devices(phone, tablet, phone)
    assert.deepEqual(list_statuses(), ['finished', 'finished'])
    assert.equal(tablet.storage.completions.get(BOOK_ID).length, 1)
  })
}

for (const durations_ms of [[595_000, 604_999], [604_999, 595_000]]) {
  test(`finishing a copy of ${durations_ms[0]} ms finishes one of ${durations_ms[1]} ms, which has the same key`, async (test_context) => {
    const { add_group, sync_devices } = start_cluster(test_context)
    const [phone, tablet] = await add_group()
    phone.add_book({ id: 'emma', title: 'Emma', track_durations_ms: [durations_ms[0]] })
    tablet.add_book({ id: 'emma', title: 'Emma', track_durations_ms: [durations_ms[1]] })
    const get_progress = () => [tablet.storage.books.get('emma').status, tablet.get_stored_position('emma')]

    phone.move_to(593_000, 'emma')
    await sync_devices(phone, tablet)
    assert.deepEqual(get_progress(), ['inProgress', 593_000])
    phone.playback.mark_finished({ book_id: 'emma' })
    await sync_devices(phone, tablet, phone)
    assert.deepEqual(get_progress(), ['finished', durations_ms[1]])
    assert.equal(phone.get_stored_position('emma'), durations_ms[0])
  })
}
