// One device has corrected a book's estimated duration, and the other has not.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { resize_track } from '#app/playback/resize-track.js'
import { MINUTE_MS } from '#test/support/playback.js'
import { BOOK_ID, start_cluster } from '#test/support/sync-cluster.js'

for (const error_ms of [-40_000, -3000, 40_000]) {
  test(`with a correction of ${error_ms} ms, the other device finishes the book only at the real end`, async (test_context) => {
    const { add_group, sync_devices } = start_cluster(test_context)
    const [phone, tablet] = await add_group()
    const list_statuses = () => [phone, tablet].map(({ storage }) => storage.books.get(BOOK_ID).status)
    for (const { storage } of [phone, tablet]) {
      storage.tracks.update(BOOK_ID, (tracks) => tracks.map((track) => ({ ...track, isDurationEstimated: true })))
    }
    resize_track({ ...phone, track_index: 2, duration_ms: 10 * MINUTE_MS + error_ms, is_estimated: false })

    const position_ms = 30 * MINUTE_MS + error_ms - 20_000
    phone.move_to(position_ms)
    await sync_devices(phone, tablet, phone)
    assert.deepEqual(list_statuses(), ['inProgress', 'inProgress'])
    assert.deepEqual([phone.get_stored_position(), tablet.get_stored_position()], [position_ms, Math.min(position_ms, 30 * MINUTE_MS - 1001)])

    phone.playback.mark_finished({ book_id: BOOK_ID })
    await sync_devices(phone, tablet, phone)
    assert.deepEqual(list_statuses(), ['finished', 'finished'])
    assert.equal(tablet.storage.completions.get(BOOK_ID).length, 1)
  })
}
