// The operations on the app's own storage that differ by platform. On Android, react-native-fs
// returns the wrong bytes past 2 GiB and counts reserved blocks as free.

import { FileSystem } from 'react-native-file-access'

export const read_base64_range = ({ absolute_path, offset, length }) => FileSystem.readFileChunk(absolute_path, offset, length, 'base64')

export const get_free_bytes = async () => (await FileSystem.df()).internal_free
