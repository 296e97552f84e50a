// Three devices with wrong clocks on an unreliable network. Every move goes to a
// distinct position, so the position that a device holds identifies the move.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { create_seeded_random } from '#dev/seeded-random.js'
import { TEST_SEED } from '#test/support/property.js'
import { BOOK_ID, start_cluster } from '#test/support/sync-cluster.js'

const RUN_COUNT = 25
const ROUND_COUNT = 4
const STEPS_PER_ROUND = 25
const MAX_CLOCK_ERROR_MS = 3 * 365 * 86_400_000
/** The resolution of the `Date` header: moves closer than this, with no sync between them, can win in either order. */
const DATE_RESOLUTION_MS = 1000
const BOOK_IDS = [BOOK_ID, 'second']
const FAULTS = ['lose_request', 'lose_response', 'delay_request']

const run_simulation = async ({ cluster, random }) => {
  const devices = await cluster.add_group([0, 1, 2].map(() => random.draw_integer(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS)))
  for (const device of devices) device.add_book({ id: 'second', title: 'Emma' })
  const moves_by_position = new Map()
  const last_moves = new Map()
  const get_move = (device, book_id) => moves_by_position.get(device.get_stored_position(book_id))

  const move_book = (device) => {
    const book_id = random.draw_item(BOOK_IDS)
    const position_ms = 1000 * random.draw_integer(0, 1500) + moves_by_position.size
    const seen_move = get_move(device, book_id)
    const seen_moves = seen_move ? [seen_move, ...seen_move.seen_moves] : []
    moves_by_position.set(position_ms, { book_id, time_ms: cluster.server_clock.get_time_ms(), seen_moves })
    device.move_to(position_ms, book_id)
  }

  const kill_during_exchange = async (device) => {
    device.write_budget.count = random.draw_integer(0, 8)
    await device.sync.sync_now()
    await device.restart_app()
  }

  const actions = [
    move_book,
    move_book,
    kill_during_exchange,
    (device) => device.sync.sync_now(),
    (device) => device.set_foreground(random.draw_boolean(0.7)),
    (device) => device.network.set_online(random.draw_boolean(0.6)),
    (device) => device.network.deliver_delayed_requests(),
    () => cluster.advance_time(random.draw_integer(1, 3000))
  ]

  const assert_no_regression = () => devices.forEach((device, device_index) => BOOK_IDS.forEach((book_id) => {
    const move = get_move(device, book_id)
    assert.ok(!last_moves.get(book_id + device_index)?.seen_moves.includes(move), 'A move lost to a position that it had seen')
    last_moves.set(book_id + device_index, move)
  }))

  const assert_convergence = (book_id) => {
    const winner = get_move(devices[0], book_id)
    for (const device of devices) assert.equal(get_move(device, book_id), winner)
    for (const move of [...moves_by_position.values()].filter((candidate) => candidate.book_id === book_id)) {
      assert.ok(!move.seen_moves.includes(winner), 'The winner had been seen by a later move')
      assert.ok(move.time_ms <= winner.time_ms + DATE_RESOLUTION_MS + moves_by_position.size, 'A move lost to an earlier one')
    }
  }

  for (let round_index = 0; round_index < ROUND_COUNT; round_index += 1) {
    for (const { network } of devices) network.get_fault = () => random.draw_boolean(0.3) && random.draw_item(FAULTS)
    for (let step_index = 0; step_index < STEPS_PER_ROUND; step_index += 1) {
      await random.draw_item(actions)(random.draw_item(devices))
      assert_no_regression()
    }
    for (const { network } of devices) {
      network.get_fault = () => {}
      network.set_online(true)
    }
    await cluster.sync_devices(...devices, ...devices)
    BOOK_IDS.forEach(assert_convergence)
    for (const device of devices) assert.deepEqual([device.get_status(), device.storage.sync_queue.list_ids()], ['synced', []])
  }
}

test('three devices converge, and a move made after seeing a position always wins over it', async (test_context) => {
  const random = create_seeded_random(TEST_SEED)
  for (let run_index = 0; run_index < RUN_COUNT; run_index += 1) {
    await run_simulation({ cluster: start_cluster(test_context), random })
    test_context.mock.timers.reset()
  }
})
