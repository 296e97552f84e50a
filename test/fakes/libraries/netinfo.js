// The native module of @react-native-community/netinfo, on a LAN without internet access.

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

let is_connected

// Only Android reports reachability; on iOS the library's JavaScript polls a public URL for it.
const get_state = () =>
  ({ type: is_connected ? 'wifi' : 'none', isConnected: is_connected, ...Platform.select({ android: { isInternetReachable: false } }) })

/** `next_is_connected` is null while iOS has not determined the state. */
export const set_connected = (next_is_connected) => {
  is_connected = next_is_connected
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', get_state())
}

NativeModules.RNCNetInfo = {
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => get_state()
}

beforeEach(() => set_connected(true))
