// The native module of react-native-device-info.

import { NativeModules } from 'react-native'

import { disk } from './phone-storage.js'

NativeModules.RNDeviceInfo = {
  addListener: () => {},
  removeListeners: () => {},
  getUniqueId: async () => 'dd96dec43fb81c97',
  // Only the `important` figure includes purgeable space.
  getFreeDiskStorage: async (storage_type) => storage_type === 'important' ? disk.free_bytes : disk.free_bytes / 2
}
