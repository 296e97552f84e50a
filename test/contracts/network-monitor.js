// Subject: `network_monitor`, and `set_offline(is_offline)`. The device starts online.

import { assert } from 'chai'

import { wait_until } from './run-contract.js'

export const contract = {
  'is_online follows the connection': async ({ network_monitor, set_offline }) => {
    assert.isTrue(await network_monitor.is_online())
    await set_offline(true)
    assert.isFalse(await network_monitor.is_online())
  },

  'subscribe_connectivity reports each change once, until it is unsubscribed': async ({ network_monitor, set_offline }) => {
    const events = []
    const unsubscribe = network_monitor.subscribe_connectivity((is_online) => events.push(is_online))
    await network_monitor.is_online()
    await set_offline(true)
    await set_offline(false)
    await wait_until(() => events.length >= 2)
    unsubscribe()
    await set_offline(true)
    assert.deepEqual(events, [false, true])
  }
}
