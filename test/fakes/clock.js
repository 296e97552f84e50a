/** A manual `Clock`. `advance_time` moves both clocks; `set_time` changes only the wall clock. */
export const create_fake_clock = (start_time = '2026-03-02T10:00:00.000Z') => {
  let time_ms = new Date(start_time).getTime()
  let monotonic_ms = 0
  return {
    get_time_ms: () => time_ms,
    get_monotonic_ms: () => monotonic_ms,
    advance_time: (elapsed_ms) => {
      time_ms += elapsed_ms
      monotonic_ms += elapsed_ms
    },
    set_time: (time) => { time_ms = new Date(time).getTime() }
  }
}
