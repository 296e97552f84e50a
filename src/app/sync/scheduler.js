// Decides when an exchange runs. Timers stop in the Android background, so during
// playback the position checkpoints drive both the periodic push and its retries.

import { clamp_number } from '#app/common/ranges.js'

const PUSH_INTERVAL_MS = 30_000
/** Gathers a burst of skips, imports or restored books into one exchange. */
const DEBOUNCE_MS = 1000
const MIN_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 2 * 60_000

/** `run_exchange({ is_full })` resolves with false when it should be retried. `run_exclusively` serializes all sync requests. */
export const create_scheduler = ({ clock, run_exclusively, run_exchange }) => {
  let queued_exchange = null
  let is_full_due = true
  let retry_delay_ms = 0
  let requested_at_ms = clock.get_monotonic_ms()
  let timer = null

  const start_timer = (delay_ms) => {
    clearTimeout(timer)
    timer = setTimeout(() => request_exchange(), delay_ms)
  }

  const run_queued_exchange = async () => {
    const is_full = is_full_due
    queued_exchange = null
    is_full_due = false
    if (await run_exchange({ is_full })) {
      retry_delay_ms = 0
      return
    }
    is_full_due ||= is_full
    retry_delay_ms = clamp_number(retry_delay_ms * 2, { min: MIN_RETRY_DELAY_MS, max: MAX_RETRY_DELAY_MS })
    if (queued_exchange === null) start_timer(retry_delay_ms)
  }

  /** Requests made while an exchange runs share the next one. Resolves when that has ended, and never rejects. */
  const request_exchange = ({ is_full = false } = {}) => {
    clearTimeout(timer)
    timer = null
    is_full_due ||= is_full
    requested_at_ms = clock.get_monotonic_ms()
    return (queued_exchange ??= run_exclusively(run_queued_exchange))
  }

  return {
    request_exchange,
    handle_checkpoint: () => {
      if (clock.get_monotonic_ms() - requested_at_ms >= Math.max(PUSH_INTERVAL_MS, retry_delay_ms)) request_exchange()
    },
    handle_change: () => {
      const is_retry_pending = retry_delay_ms > 0 && timer !== null
      if (!is_retry_pending) start_timer(DEBOUNCE_MS)
    }
  }
}
