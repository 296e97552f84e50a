// A contract maps test titles to async checks of one service of src/app/services.js. Each check
// receives a new subject: the service, and the functions that act as the device around it.
// Contracts run in Jest, Node and Chromium, so they import only chai and portable modules.

import { assert } from 'chai'

const WAIT_TIMEOUT_MS = 20_000
const POLL_INTERVAL_MS = 10

/** Declares each check of `contract` with the `test` function of Jest or node:test. */
export const declare_contract_tests = ({ test, contract, create_subject }) => {
  for (const [title, run_check] of Object.entries(contract)) {
    // Rest parameters pass node:test's context on, and keep Jest from expecting a `done` callback.
    test(title, async (...test_arguments) => run_check(await create_subject(...test_arguments)))
  }
}

/** Asserts that `promise` rejects with a `ServiceError` of `expected_code`. */
export const assert_service_error = async (promise, expected_code) => {
  const error = await promise.then(() => assert.fail(`Expected a rejection with code ${expected_code}`), (reason) => reason)
  assert.deepEqual([error.name, error.code], ['ServiceError', expected_code], error.message)
}

export const wait_until = async (check_condition) => {
  const deadline_ms = Date.now() + WAIT_TIMEOUT_MS
  while (!await check_condition()) {
    assert.isBelow(Date.now(), deadline_ms, `Timeout while waiting for ${check_condition}`)
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
  }
}
