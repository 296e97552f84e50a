// `NetworkMonitor` for browsers: `navigator.onLine`, and the dev panel's offline switch.

import { create_emitter } from '#app/common/emitter.js'

export const create_network_monitor = () => {
  const emitter = create_emitter()
  let is_forced_offline = false
  const is_online = () => navigator.onLine && !is_forced_offline

  for (const event_name of ['online', 'offline']) addEventListener(event_name, () => emitter.emit(is_online()))

  return {
    network_monitor: { is_online: async () => is_online(), subscribe_connectivity: emitter.subscribe },
    set_offline: (is_offline) => {
      is_forced_offline = is_offline
      emitter.emit(is_online())
    }
  }
}
