// Subject: `app_lifecycle`, `set_foreground(is_foreground)`, and `press_back()`, which returns whether a listener consumed the press.

import { assert } from 'chai'

/** The part of the contract that applies to a device without a back button. */
export const foreground_contract = {
  'subscribe_foreground reports each change once, until it is unsubscribed': async ({ app_lifecycle, set_foreground }) => {
    const events = []
    const unsubscribe = app_lifecycle.subscribe_foreground((is_foreground) => events.push(is_foreground))
    set_foreground(false)
    set_foreground(true)
    unsubscribe()
    set_foreground(false)
    assert.deepEqual(events, [false, true])
  }
}

export const contract = {
  ...foreground_contract,

  'the newest back listener runs first, and a consumed press goes no further': async ({ app_lifecycle, press_back }) => {
    const call_indexes = []
    const unsubscribe_functions = [false, true, false].map((is_consumed, index) => app_lifecycle.subscribe_back_press(() => {
      call_indexes.push(index)
      return is_consumed
    }))
    assert.isTrue(press_back())
    unsubscribe_functions[1]()
    assert.isFalse(press_back())
    assert.deepEqual(call_indexes, [2, 1, 2, 0])
  }
}
