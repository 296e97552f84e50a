// Which position wins, and what happens to the other one.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '#app/common/clock.js'
import { compute_entry } from '#app/sync/stamps.js'
import { compute_sync_key } from '#app/sync/sync-key.js'
import { BOOK_ID, start_cluster } from '#test/support/sync-cluster.js'

const YEAR_MS = 365 * 24 * 60 * MINUTE_MS

const start_pair = async (test_context, clock_errors_ms) => {
  const cluster = start_cluster(test_context)
  const [phone, tablet] = await cluster.add_group(clock_errors_ms)
  return { ...cluster, phone, tablet }
}

test('a move is dated by the server’s time minus its age, and after the newest entry held', () => {
  const position = { positionMs: 1, updatedAt: new Date(500_000).toISOString(), deviceId: 'device' }
  const stamp_move = (params) => Date.parse(compute_entry({ position, newest_entry: null, server_time_ms: 9000, ...params }).updatedAt)
  assert.equal(stamp_move({ device_time_ms: 502_000 }), 7000)
  assert.equal(stamp_move({ device_time_ms: 1000 }), 9000)
  assert.equal(stamp_move({ device_time_ms: YEAR_MS }), 0)
  assert.equal(stamp_move({ device_time_ms: 502_000, newest_entry: { updatedAt: new Date(20_000).toISOString() } }), 20_001)
})

test('a deliberate rewind syncs, also in the same instant and from a device whose clock is years behind', async (test_context) => {
  const { phone, tablet, sync_devices } = await start_pair(test_context, [YEAR_MS, -5 * YEAR_MS])
  phone.move_to(20 * MINUTE_MS)
  await sync_devices(phone, tablet)
  tablet.move_to(0)
  await sync_devices(tablet, phone)
  assert.deepEqual([phone.get_stored_position(), phone.list_sync_history()], [0, [20 * MINUTE_MS]])
})

test('an older offline move loses, whichever device syncs first, and goes into position history', async (test_context) => {
  const { add_group, advance_time, sync_devices } = start_cluster(test_context)
  for (const is_older_first of [true, false]) {
    const [older, newer] = await add_group([YEAR_MS, -YEAR_MS])
    for (const device of [older, newer]) device.set_sync_enabled(false)
    older.move_to(20 * MINUTE_MS)
    await advance_time(3000)
    newer.move_to(5 * MINUTE_MS)
    for (const device of is_older_first ? [older, newer, older] : [newer, older, newer]) {
      device.set_sync_enabled(true)
      await sync_devices(device)
    }
    assert.deepEqual([older.get_stored_position(), newer.get_stored_position()], [5 * MINUTE_MS, 5 * MINUTE_MS])
    assert.deepEqual([older.list_sync_history(), newer.list_sync_history()], [[20 * MINUTE_MS], is_older_first ? [20 * MINUTE_MS] : []])
  }
})

test('a position for a book that is not imported is held across a restart, and a fresh import takes it offline', async (test_context) => {
  const { phone, tablet, sync_devices, advance_time } = await start_pair(test_context)
  const phone_book_id = phone.add_book({ title: 'Emma' })
  phone.move_to(20 * MINUTE_MS, phone_book_id)
  await sync_devices(phone, tablet)
  tablet.network.set_online(false)
  await tablet.restart_app()
  const book_id = tablet.add_book({ title: 'EMMA' })
  await advance_time(5000)
  assert.equal(tablet.get_stored_position(book_id), 20 * MINUTE_MS)

  tablet.network.set_online(true)
  await sync_devices(tablet, phone)
  assert.equal(phone.get_stored_position(phone_book_id), 20 * MINUTE_MS)
  assert.deepEqual(tablet.network.requests.filter(({ method }) => method === 'PUT'), [])
})

test('the first book of an empty library takes its held position offline', async (test_context) => {
  const { phone, tablet, sync_devices, wait_until_idle } = await start_pair(test_context)
  tablet.storage.books.remove(BOOK_ID)
  phone.move_to(20 * MINUTE_MS)
  await sync_devices(phone, tablet)
  tablet.network.set_online(false)
  await tablet.restart_app()
  await wait_until_idle()
  const book_id = tablet.add_book()
  await wait_until_idle()
  assert.equal(tablet.get_stored_position(book_id), 20 * MINUTE_MS)
})

test('a pull never moves a playing book, and offers a position newer than its start once', async (test_context) => {
  const { phone, tablet, sync_devices, advance_time } = await start_pair(test_context, [0, YEAR_MS])
  tablet.network.set_online(false)
  tablet.move_to(5 * MINUTE_MS)
  await advance_time(3000)
  phone.move_to(20 * MINUTE_MS)
  await advance_time(3000)
  tablet.playback.play_book({ book_id: BOOK_ID })
  await advance_time(10_000)
  tablet.network.set_online(true)
  await advance_time(2000)
  assert.deepEqual([tablet.get_engine_position(), tablet.list_offers()], [5 * MINUTE_MS + 10_000, [20 * MINUTE_MS]])

  tablet.playback.answer_offer({ book_id: BOOK_ID, reason: 'sync', is_accepted: false })
  await sync_devices(tablet)
  assert.deepEqual([tablet.list_offers(), tablet.list_sync_history()], [[], [20 * MINUTE_MS]])
})

test('a playing book is offered neither a position older than its start nor its own late push', async (test_context) => {
  const { phone, tablet, sync_devices, advance_time } = await start_pair(test_context)
  phone.move_to(20 * MINUTE_MS)
  await advance_time(3000)
  tablet.network.get_fault = ({ method }) => method === 'PUT' && 'delay_request'
  tablet.playback.play_book({ book_id: BOOK_ID, position_ms: 5 * MINUTE_MS })
  await advance_time(35_000)
  tablet.network.get_fault = ({ method }) => method === 'PUT' && 'lose_request'
  await advance_time(35_000)
  await tablet.network.deliver_delayed_requests()
  await sync_devices(tablet)
  assert.deepEqual([tablet.list_offers(), tablet.list_sync_history()], [[], [20 * MINUTE_MS]])
})

test('a loaded, paused book follows a pull, and does not write its stale position back', async (test_context) => {
  const { phone, tablet, sync_devices, advance_time } = await start_pair(test_context)
  tablet.playback.play_book({ book_id: BOOK_ID })
  await advance_time(5000)
  tablet.playback.pause_playback()
  await advance_time(3000)
  phone.move_to(20 * MINUTE_MS)
  for (const is_foreground of [false, true, false]) {
    await advance_time(3000)
    tablet.set_foreground(is_foreground)
  }
  await sync_devices(tablet, phone)
  assert.deepEqual([phone.get_stored_position(), tablet.playback.get_state().position_ms], [20 * MINUTE_MS, 20 * MINUTE_MS])
  tablet.playback.play_book()
  await advance_time(1000)
  assert.equal(tablet.get_engine_position(), 20 * MINUTE_MS - 1000)
})

test('a remote position at the end finishes the book once, dated by its updatedAt', async (test_context) => {
  const { phone, tablet, sync_devices, advance_time, server_clock } = await start_pair(test_context, [YEAR_MS, -YEAR_MS])
  const expected_time = new Date(server_clock.get_time_ms()).toISOString()
  phone.playback.mark_finished({ book_id: BOOK_ID })
  await advance_time(10_000)
  await sync_devices(tablet, phone)
  await tablet.restart_app()
  await sync_devices(tablet, phone)
  assert.equal(tablet.storage.books.get(BOOK_ID).status, 'finished')
  assert.deepEqual(tablet.storage.completions.get(BOOK_ID).map(({ finishedAt }) => finishedAt), [expected_time])
  assert.equal(phone.storage.completions.get(BOOK_ID).length, 1)
})

test('an edited book still syncs under its detected key, and also under its new one', async (test_context) => {
  const { add_group, advance_time, sync_devices } = start_cluster(test_context)
  const devices = await add_group([0, 0, 0])
  const [edited, original, retitled] = devices
  devices.forEach((device) => device.add_book({ id: 'emma', title: device === retitled ? 'Emma' : 'emma_64kb' }))
  retitled.move_to(MINUTE_MS, 'emma')
  await sync_devices(retitled)
  const book = edited.storage.books.get('emma')
  edited.storage.books.patch('emma', { title: 'Emma', syncKey: compute_sync_key({ ...book, title: 'Emma', duration_ms: book.durationMs }) })
  await advance_time(2000)
  assert.equal(edited.get_stored_position('emma'), MINUTE_MS)

  edited.move_to(2 * MINUTE_MS, 'emma')
  await sync_devices(...devices)
  assert.deepEqual([original.get_stored_position('emma'), retitled.get_stored_position('emma')], [2 * MINUTE_MS, 2 * MINUTE_MS])
})

test('a key that two local books share syncs in neither direction until one is removed', async (test_context) => {
  const { phone, tablet, sync_devices, advance_time } = await start_pair(test_context)
  const copy_id = tablet.add_book()
  tablet.move_to(MINUTE_MS)
  await sync_devices(tablet, phone)
  assert.equal(phone.get_stored_position(), undefined)
  await advance_time(2000)
  phone.move_to(20 * MINUTE_MS)
  await sync_devices(phone, tablet)
  assert.deepEqual([tablet.get_stored_position(), tablet.get_stored_position(copy_id)], [MINUTE_MS, undefined])
  tablet.storage.books.remove(copy_id)
  await advance_time(0)
  assert.equal(tablet.get_stored_position(), 20 * MINUTE_MS)
})

test('a restored position keeps its own date, so it wins only when it is newer', async (test_context) => {
  const { add_group, advance_time, sync_devices, server_clock } = start_cluster(test_context)
  for (const [age_ms, expected_winner_ms, expected_loser_ms] of [[YEAR_MS, 20 * MINUTE_MS, MINUTE_MS], [0, MINUTE_MS, 20 * MINUTE_MS]]) {
    const [phone, tablet] = await add_group()
    tablet.storage.books.remove(BOOK_ID)
    phone.move_to(20 * MINUTE_MS)
    await sync_devices(phone, tablet)
    await advance_time(5000)
    const updatedAt = new Date(server_clock.get_time_ms() - age_ms).toISOString()
    tablet.storage.positions.set(BOOK_ID, { bookId: BOOK_ID, positionMs: MINUTE_MS, updatedAt, deviceId: 'restore' })
    tablet.add_book({ id: BOOK_ID })
    await advance_time(2000)
    await sync_devices(phone)
    assert.deepEqual([phone.get_stored_position(), tablet.get_stored_position()], [expected_winner_ms, expected_winner_ms])
    assert.deepEqual(tablet.list_sync_history(), [expected_loser_ms])
  }
})

test('a kill after any write of an exchange loses neither a local move nor a remote finish', async (test_context) => {
  const { add_group, sync_devices } = start_cluster(test_context)
  for (let write_count = 1, is_complete = false; !is_complete; write_count += 1) {
    const [phone, tablet] = await add_group()
    for (const device of [phone, tablet]) device.add_book({ id: 'emma', title: 'Emma' })
    phone.playback.mark_finished({ book_id: BOOK_ID })
    await sync_devices(phone)
    tablet.move_to(MINUTE_MS, 'emma')
    tablet.write_budget.count = write_count
    await sync_devices(tablet)
    is_complete = tablet.write_budget.count > 0

    await tablet.restart_app()
    await sync_devices(tablet, phone)
    const { books, completions } = tablet.storage
    assert.equal(phone.get_stored_position('emma'), MINUTE_MS)
    assert.deepEqual([books.get(BOOK_ID).status, completions.get(BOOK_ID).length], ['finished', 1])
  }
})
