// `NetworkMonitor` on @react-native-community/netinfo.

import NetInfo from '@react-native-community/netinfo'

// `isConnected` is null while unknown. `isInternetReachable` would exclude a server on the LAN.
const is_connected = (state) => state.isConnected !== false

export const create_network_monitor = () => {
  // By default the library polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    is_online: async () => is_connected(await NetInfo.fetch()),
    subscribe_connectivity: (listener) => {
      let was_online
      // The library also reports the initial state, and changes of network type or signal strength.
      return NetInfo.addEventListener((state) => {
        const has_changed = was_online === !is_connected(state)
        was_online = is_connected(state)
        if (has_changed) listener(was_online)
      })
    }
  }
}
