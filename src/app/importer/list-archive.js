// Lists the usable files of a ZIP without extracting any.

import { ImportError } from '#app/metadata/import-error.js'

import { get_file_kind, is_ignored_name, split_entry_name } from './file-names.js'
import { check_limit, find_limit_error, LIMITS } from './limits.js'

const describe_entry = ({ entry, level_count }) => {
  const segments = split_entry_name(entry.name.normalize('NFC'))
  const is_directory = entry.is_directory || entry.name.endsWith('\\')
  if (is_directory || segments.some((segment) => segment !== '..' && is_ignored_name(segment))) return null
  const name = segments.pop() ?? ''
  const kind = get_file_kind(name)
  if (kind === null || kind === 'archive') return null

  const is_unsafe = segments.includes('..') || entry.name.includes('\0')
  const error = is_unsafe
    ? new ImportError({ code: 'corrupt_file' })
    : find_limit_error({ limit: LIMITS.directory_levels, count: level_count + segments.length })
  if (kind !== 'audio' && (entry.is_encrypted || error !== null)) return null
  if (entry.is_encrypted) throw new ImportError({ code: 'encrypted_archive' })
  return { name, kind, segments, entry_name: entry.name, size_bytes: entry.size_bytes, ...(error !== null && { error }) }
}

/**
 * Resolves with the archive's `entry_count` and its audio, image and CUE `files`; `segments` are a file's directories in the archive.
 * `level_count` is the number of selected directories above the archive.
 */
export const list_archive_files = async ({ archive_extractor, location, level_count }) => {
  const entries = await archive_extractor.list_entries({ ...location, max_count: LIMITS.archive_entries.max_count })
  check_limit({ limit: LIMITS.archive_entries, count: entries.length })
  const files = entries.map((entry) => describe_entry({ entry, level_count })).filter((file) => file !== null)
  // Of entries with the same path, extraction leaves the last.
  const files_by_path = new Map(files.map((file) => [[...file.segments, file.name].join('/'), file]))
  return { entry_count: entries.length, files: [...files_by_path.values()] }
}
