// The operations on the app's own storage that differ by platform.

import { read } from '@dr.pogodin/react-native-fs'
import { getFreeDiskStorage } from 'react-native-device-info'

export const read_base64_range = ({ absolute_path, offset, length }) => read(absolute_path, length, offset, 'base64')

/** Includes purgeable space, which react-native-fs leaves out. */
export const get_free_bytes = () => getFreeDiskStorage('important')
