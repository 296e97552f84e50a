// Files outside the app's storage on Android, where the `uri` of a `Source` is an opaque content URI.

import { FileSystem } from 'react-native-file-access'

import { get_uri_name } from './absolute-paths.js'

export const INCOMING_URI_PREFIX = 'content://'

const PROGRESS_INTERVAL_MS = 250

// A provider may omit the name, and an omitted size arrives as 0.
const create_source = ({ path, filename, size, type }) => (
  { uri: path, name: filename ?? get_uri_name(path), size_bytes: size || null, is_directory: type === 'directory' }
)

/** `stat` rejects the URI of a provider that has no document columns, although its content is readable. */
export const describe_source = async (uri) => create_source(await FileSystem.stat(uri).catch(() => ({ path: uri })))

export const list_sources = async (uri) => (await FileSystem.statDir(uri)).map(create_source)

/** Polls the target for progress; the library's own progress option requires `stat` to accept `uri`. */
export const copy_source = async ({ uri, absolute_path, on_progress }) => {
  let is_copying = true
  const timer_id = setInterval(async () => {
    const stats = await FileSystem.stat(absolute_path).catch(() => null)
    if (stats !== null && is_copying) on_progress?.(stats.size)
  }, PROGRESS_INTERVAL_MS)
  try {
    await FileSystem.cp(uri, absolute_path)
  } finally {
    is_copying = false
    clearInterval(timer_id)
  }
}

/** Android revokes a URI grant by itself when the activity ends. */
export const release_sources = async () => {}

export const collect_launch_sources = async (initial_uri) => initial_uri === null ? [] : [await describe_source(initial_uri)]
