// Files outside the app's storage on iOS, where the `uri` of a `Source` is a file URL.

import { copyFile, exists, readDir, stat, unlink } from '@dr.pogodin/react-native-fs'
import { releaseSecureAccess } from '@react-native-documents/picker'

import { decode_file_url, encode_file_url, get_uri_name, resolve_path } from './absolute-paths.js'

export const INCOMING_URI_PREFIX = 'file://'

// "Open with Flyleaf" puts a copy of the file in this directory.
const INBOX_PATH = resolve_path('Inbox')
const ICLOUD_PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/

/** An unreadable source is still described, so that its failure is reported under its name. */
export const describe_source = async (uri) => {
  const stats = await stat(decode_file_url(uri)).catch(() => null)
  return { uri, name: get_uri_name(uri), size_bytes: stats?.size ?? null, is_directory: stats?.isDirectory() ?? false }
}

/** A file that iCloud has not downloaded is listed under its real name, so that its copy fails and no book loses a track unnoticed. */
export const list_sources = async (uri) => {
  const directory_path = decode_file_url(uri).replace(/\/$/, '')
  const entries = await readDir(directory_path)
  return entries.filter((entry) => entry.isFile() || entry.isDirectory()).map((entry) => {
    const name = entry.name.replace(ICLOUD_PLACEHOLDER_PATTERN, '$1')
    const size_bytes = name === entry.name ? entry.size : null
    return { uri: encode_file_url(`${directory_path}/${name}`), name, size_bytes, is_directory: entry.isDirectory() }
  })
}

/** Reports no progress, because the copy occupies the library's only queue. */
export const copy_source = ({ uri, absolute_path }) => copyFile(decode_file_url(uri), absolute_path)

export const release_sources = async ({ sources }) => {
  const uris = sources.map((source) => source.uri)
  await releaseSecureAccess(uris)
  // An incoming URL has the prefix `/private`, which `INBOX_PATH` lacks.
  for (const path of uris.map(decode_file_url)) if (path.includes(`${INBOX_PATH}/`) && await exists(path)) await unlink(path)
}

/** `initial_uri` names only one of the files that launched the app. Without it, the copies are left over from a killed import. */
export const collect_launch_sources = async (initial_uri) => {
  const sources = await exists(INBOX_PATH) ? await list_sources(encode_file_url(INBOX_PATH)) : []
  if (initial_uri !== null) return sources
  await release_sources({ sources })
  return []
}
