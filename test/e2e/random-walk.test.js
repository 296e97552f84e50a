// TEST_SEED selects the walk, and WALK_STEP_COUNT its length. Audio plays in real time, so
// two walks of one seed can diverge; a failure therefore lists its last steps.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { create_seeded_random } from '#dev/seeded-random.js'
import { read_device_data, seed_fixture } from '#test/support/browser-faults.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { force_quit_and_reopen } from '#test/support/browser.js'
import { TEST_SEED } from '#test/support/property.js'
import { create_walker } from '#test/support/random-walk.js'
import { restart_app } from '#test/support/seed-device.js'
import { assert_storage_invariants } from '#test/support/storage-invariants.js'

const STEP_COUNT = Number(process.env.WALK_STEP_COUNT ?? 150)
const MAX_STEPS_PER_LAUNCH = 100
const REPORTED_STEP_COUNT = 40

const { open_device, console_errors } = await start_browser_suite()

test(`a random walk with reloads and kills raises no error and keeps storage consistent (seed ${TEST_SEED})`, async (test_context) => {
  const random = create_seeded_random(TEST_SEED)
  const { run_step } = create_walker(random)
  const step_names = []
  let page = await open_device()
  await seed_fixture(page)

  try {
    for (let launch_count = 1; step_names.length < STEP_COUNT; launch_count += 1) {
      // With a listener, Chromium leaves a picker open for `run_step` to answer.
      page.on('filechooser', () => {})
      for (let step_count = random.draw_integer(1, MAX_STEPS_PER_LAUNCH); step_count > 0; step_count -= 1) {
        step_names.push(await run_step(page))
        assert.doesNotMatch(await page.evaluate(() => document.body.innerText), /ran into a problem|Something went wrong|NaN|undefined/)
        assert.deepEqual(console_errors, [])
      }
      if (launch_count % 2 === 0) await restart_app(page)
      else page = await force_quit_and_reopen(page)
      step_names.push('(launch)')
      await assert_storage_invariants(await read_device_data(page))
    }
  } catch (error) {
    test_context.diagnostic(`Last of ${step_names.length} steps: ${step_names.slice(-REPORTED_STEP_COUNT).join(' > ')}`)
    throw error
  }
})
