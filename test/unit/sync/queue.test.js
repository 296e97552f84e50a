// When the queue is pushed, and what failures do to it.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '#app/common/clock.js'
import { BOOK_ID, start_cluster } from '#test/support/sync-cluster.js'

const take_pushed_entries = (device) =>
  device.network.requests.splice(0).flatMap(({ method, body }) => method === 'PUT' ? Object.values(body) : [])

const take_pushed_positions = (device) => take_pushed_entries(device).map((entry) => entry.positionMs)

test('with sync off the app makes no request, and turning it on pushes every position in batches', async (test_context) => {
  const { add_device, advance_time } = start_cluster(test_context)
  const device = await add_device()
  for (let index = 0; index < 1000; index += 1) device.move_to(MINUTE_MS, device.add_book({ title: `Book ${index}` }))
  device.playback.play_book({ book_id: BOOK_ID })
  for (const value of [false, true]) {
    device.set_foreground(value)
    device.network.set_online(value)
    await advance_time(20_000)
  }
  assert.deepEqual([device.get_status(), device.network.requests], ['off', []])

  device.set_sync_enabled(true)
  assert.equal(device.get_status(), 'syncing')
  await advance_time(0)
  const batch_sizes = device.network.requests.splice(0).filter(({ method }) => method === 'PUT').map(({ body }) => Object.keys(body).length)
  assert.deepEqual([device.get_status(), batch_sizes], ['synced', [1000, 1]])

  // The periodic exchange covers only the playing book.
  await advance_time(30_000)
  const { syncKey } = device.storage.books.get(BOOK_ID)
  assert.deepEqual(device.network.requests.map(({ query, body }) => query?.keys ?? Object.keys(body).join()), [syncKey, syncKey])
})

test('without timers, the queue is pushed every 30 s of playback, on pause and on going to the background', async (test_context) => {
  const { add_group, advance_time } = start_cluster(test_context)
  const [device] = await add_group()
  device.playback.play_book({ book_id: BOOK_ID })
  await advance_time(65_000, { runs_timers: false })
  device.playback.pause_playback()
  await advance_time(0)
  device.move_to(5000)
  device.set_foreground(false)
  await advance_time(0)
  assert.deepEqual(take_pushed_positions(device), [30_000, 60_000, 65_000, 5000])
})

test('sync adds no write to a checkpoint', async (test_context) => {
  const { add_device, add_group, advance_time } = start_cluster(test_context)
  const devices = [await add_device(), ...await add_group()].slice(0, 2)
  for (const device of devices) device.playback.play_book({ book_id: BOOK_ID })
  await advance_time(1000)
  for (const device of devices) device.write_budget.count = 1000
  await advance_time(25_000)
  assert.equal(devices[1].write_budget.count, devices[0].write_budget.count)
})

test('offline moves wait across a restart, and reconnection pushes the last one', async (test_context) => {
  const { add_group, advance_time } = start_cluster(test_context)
  const [device] = await add_group()
  device.network.set_online(false)
  for (const position_ms of [3000, 2000, 1000]) device.move_to(position_ms)
  await device.restart_app()
  await advance_time(5000)
  assert.equal(device.get_status(), 'waiting')
  device.network.set_online(true)
  await advance_time(0)
  assert.deepEqual([device.get_status(), take_pushed_positions(device), device.storage.sync_queue.list_ids()], ['synced', [1000], []])
})

test('a failed push is retried with backoff, and neither a retry nor a restart changes its updatedAt', async (test_context) => {
  const { add_group, advance_time } = start_cluster(test_context)
  const [device] = await add_group()
  const attempt_times_sec = []
  device.network.get_fault = ({ method }) =>
    method === 'PUT' && attempt_times_sec.push(device.clock.get_monotonic_ms() / 1000) && 'lose_request'
  device.move_to(MINUTE_MS)
  await advance_time(400_000)
  assert.deepEqual([device.get_status(), attempt_times_sec], ['waiting', [1, 3, 7, 15, 31, 63, 127, 247, 367]])

  device.network.get_fault = () => {}
  device.clock.set_time(0)
  await device.restart_app()
  await advance_time(0)
  assert.deepEqual([device.get_status(), new Set(take_pushed_entries(device).map((entry) => entry.updatedAt)).size], ['synced', 1])
})

test('a move made during a pull or a push is pushed afterwards', async (test_context) => {
  const { add_group, advance_time, sync_devices } = start_cluster(test_context)
  for (const interrupted_method of ['GET', 'PUT']) {
    const [phone, tablet] = await add_group()
    for (const device of [phone, tablet]) device.add_book({ id: 'emma', title: 'Emma' })
    await advance_time(1000)
    phone.network.get_fault = ({ method }) => {
      if (method !== interrupted_method) return
      phone.network.get_fault = () => {}
      for (const book_id of [BOOK_ID, 'emma']) phone.move_to(5000, book_id)
    }
    phone.move_to(MINUTE_MS)
    await advance_time(3000)
    await sync_devices(tablet)
    assert.deepEqual([tablet.get_stored_position(), tablet.get_stored_position('emma')], [5000, 5000])
  }
})

test('turning sync off during a pull stops the push that would follow', async (test_context) => {
  const { add_group, advance_time } = start_cluster(test_context)
  const [device] = await add_group()
  device.network.get_fault = () => { device.set_sync_enabled(false) }
  device.move_to(MINUTE_MS)
  await advance_time(10_000)
  assert.deepEqual([device.get_status(), take_pushed_positions(device)], ['off', []])
})

test('a book that is imported during the pull of another book gets a pull of its own', async (test_context) => {
  const { add_group, advance_time, sync_devices } = start_cluster(test_context)
  const [phone, tablet] = await add_group()
  phone.move_to(MINUTE_MS, phone.add_book({ title: 'Emma' }))
  await sync_devices(phone)
  tablet.network.get_fault = () => {
    if (!tablet.storage.books.has('emma')) tablet.add_book({ id: 'emma', title: 'Emma' })
  }
  tablet.move_to(5000)
  await advance_time(3000)
  assert.equal(tablet.get_stored_position('emma'), MINUTE_MS)
})
