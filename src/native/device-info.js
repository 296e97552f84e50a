// `DeviceInfo` on react-native-device-info. The id survives reinstallation, so it must never leave the device.

import { getUniqueId } from 'react-native-device-info'

export const device_info = { get_device_id: () => getUniqueId() }
