// The system implementation of the `Clock` service, and the timestamps that records store.

export const MINUTE_MS = 60_000

export const system_clock = {
  get_time_ms: () => Date.now(),
  get_monotonic_ms: () => performance.now()
}

export const format_timestamp = (time_ms) => new Date(time_ms).toISOString()

export const get_timestamp = (clock) => format_timestamp(clock.get_time_ms())
