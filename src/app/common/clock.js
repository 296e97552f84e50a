// The system implementation of the `Clock` service.

export const system_clock = {
  get_time_ms: () => Date.now(),
  get_monotonic_ms: () => performance.now()
}

/** Returns the current time of `clock` in the ISO 8601 form that records store. */
export const get_timestamp = (clock) => new Date(clock.get_time_ms()).toISOString()
