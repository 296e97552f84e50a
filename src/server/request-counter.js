// Counts requests per key and window in the store, so that all processes share each rate limit.

import { batch_calls } from './database/batch-calls.js'

// A process reserves this many counts with one write, so most requests need none.
const BLOCK_SIZE = 15
// Other processes cannot use a reserved count, so under a lower limit each request is written.
const MIN_LIMIT_FOR_BLOCKS = 20 * BLOCK_SIZE

/** Returns a function that counts one request, and resolves with its 1-based `request_count` and the window's `remaining_ms`. */
export const create_request_counter = ({ sync_store, window_ms }) => {
  const blocks_by_key = new Map()
  const increment_counter = batch_calls((increments) => sync_store.increment_counters({ increments, time_ms: Date.now(), window_ms }))
  let next_cleanup_ms = 0

  const delete_expired_counters = (time_ms) => {
    next_cleanup_ms = time_ms + window_ms
    for (const [counter_key, block] of blocks_by_key) if (block.window_end_ms <= time_ms) blocks_by_key.delete(counter_key)
    return sync_store.delete_expired_counters({ time_ms })
  }

  /** Blocks of one key are reserved in order, so concurrent requests use the lower counts first, and no batch repeats a key. */
  const reserve_block = ({ counter_key, limit, time_ms, previous_block }) => {
    const increment = limit < MIN_LIMIT_FOR_BLOCKS ? 1 : BLOCK_SIZE
    const block = { unused_count: increment, window_end_ms: time_ms + window_ms }
    block.reservation = Promise.resolve(previous_block?.reservation)
      .then(() => increment_counter({ counter_key, increment }))
      .then((counter) => { Object.assign(block, counter) })
    block.reservation.catch(() => blocks_by_key.delete(counter_key))
    blocks_by_key.set(counter_key, block)
    return block
  }

  return async ({ counter_key, limit }) => {
    const time_ms = Date.now()
    if (time_ms >= next_cleanup_ms) await delete_expired_counters(time_ms)

    let block = blocks_by_key.get(counter_key)
    if (block?.window_end_ms <= time_ms) block = undefined
    // A block that has reached the limit is not renewed, so refused requests cause no write.
    const is_usable = block?.unused_count > 0 || block?.request_count >= limit
    if (!is_usable) block = reserve_block({ counter_key, limit, time_ms, previous_block: block })
    block.unused_count -= 1
    const { unused_count } = block
    await block.reservation
    return { request_count: block.request_count - unused_count, remaining_ms: block.window_end_ms - time_ms }
  }
}
