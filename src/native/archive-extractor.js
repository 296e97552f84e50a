// `ArchiveExtractor` on react-native-zip-archive.

import { Platform } from 'react-native'
import { cancel, ErrorCodes, listContents, subscribe, unzip } from 'react-native-zip-archive'

import { ServiceError, translate_errors } from '#app/services.js'

import { decode_file_url, resolve_path } from './absolute-paths.js'

// A full disk has no code of its own. These are the messages of Android and of iOS.
const NO_SPACE_PATTERN = /ENOSPC|^failed to write extracted file$/

const get_error_code = (error) => {
  if (error.code === ErrorCodes.CANCELLED) return 'aborted'
  return NO_SPACE_PATTERN.test(error.message) ? 'no_space' : 'corrupt_archive'
}

const resolve_archive = ({ path, uri }) => path === undefined ? decode_file_url(uri) : resolve_path(path)

const describe_entry = ({ path, size, isDirectory, isEncrypted }) =>
  ({ name: path, size_bytes: size, is_directory: isDirectory, is_encrypted: isEncrypted })

export const create_archive_extractor = () => {
  // Entry names match only in the charset that listed them.
  const charset_by_archive = new Map()

  const list_contents = (archive_path, charset) => {
    charset_by_archive.set(archive_path, charset)
    return listContents(archive_path, charset)
  }

  const list_entries = async (params) => {
    const archive_path = resolve_archive(params)
    const entries = await list_contents(archive_path, 'UTF-8')
    // Android replaces invalid UTF-8, which can make names collide. iOS falls back to CP437 by itself and accepts no other charset.
    const has_legacy_names = Platform.OS === 'android' && entries.some((entry) => entry.path.includes('\uFFFD'))
    return (has_legacy_names ? await list_contents(archive_path, 'Cp437') : entries).map(describe_entry)
  }

  // The library's `signal` option would reject while native code is still writing.
  const extract_entries = async ({ entry_names, output_directory, on_progress, signal, ...params }) => {
    if (signal?.aborted) throw new ServiceError({ code: 'aborted', message: 'extract_entries received an aborted signal' })
    const archive_path = resolve_archive(params)
    // Progress returns to 0 after a failure.
    const subscription = subscribe(({ progress }) => { if (progress > 0) on_progress?.(progress) })
    signal?.addEventListener('abort', cancel)
    try {
      await unzip(archive_path, resolve_path(output_directory), { entries: entry_names, charset: charset_by_archive.get(archive_path) })
    } finally {
      signal?.removeEventListener('abort', cancel)
      subscription.remove()
    }
  }

  const can_read_source = ({ uri }) => uri.startsWith('file://')
  return translate_errors({ service: { can_read_source, list_entries, extract_entries }, get_error_code })
}
