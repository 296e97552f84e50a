import { setImmediate as yield_event_loop } from 'node:timers/promises'

/**
 * Returns a function of one item. The items of one turn of the event loop go to one call of
 * `run_batch(items)`, which resolves with a result per item, so they share a round trip and a commit.
 */
export const batch_calls = (run_batch) => {
  const items = []
  let results = null

  const flush_items = () => run_batch(items.splice(0))

  return async (item) => {
    const item_index = items.push(item) - 1
    if (item_index === 0) results = yield_event_loop().then(flush_items)
    return (await results)[item_index]
  }
}
