// Conversion between app paths, absolute paths and file URLs. The native libraries take
// absolute paths: they strip `file://` without decoding the rest.

import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs'

const FILE_URL_PREFIX = 'file://'

export const resolve_path = (path) => `${DocumentDirectoryPath}/${path}`

export const encode_file_url = (absolute_path) => FILE_URL_PREFIX + absolute_path.split('/').map(encodeURIComponent).join('/')

export const decode_file_url = (url) => decodeURIComponent(url.slice(FILE_URL_PREFIX.length))

/** Returns the last segment of `uri`. An Android document id holds its own path with encoded separators. */
export const get_uri_name = (uri) => decodeURIComponent(uri).split('/').findLast(Boolean)
