// `FileSystem` on @dr.pogodin/react-native-fs.

import { exists, mkdir, moveFile, readDir, readFile, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'

import { ServiceError, translate_errors } from '#app/services.js'

import { encode_file_url, resolve_path } from './absolute-paths.js'
import { download_file } from './download-file.js'
import { get_free_bytes, read_base64_range } from './local-files'
import { copy_source, list_sources } from './sources'

// Matched against "<code> <message>": iOS identifies a failure by its code, and Android often only by its message.
const NO_SPACE_PATTERN = /^(NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28) |ENOSPC/
const NOT_FOUND_PATTERN = /^NSCocoaErrorDomain:(4|260) |^RNFS .* does not exist$|ENOENT/

const get_error_code = ({ code, message }) => {
  if (NO_SPACE_PATTERN.test(`${code} ${message}`)) return 'no_space'
  return NOT_FOUND_PATTERN.test(`${code} ${message}`) ? 'not_found' : 'io_error'
}

const write_file = async ({ path, content }) => {
  const absolute_path = resolve_path(path)
  try {
    await writeFile(absolute_path, toBase64(typeof content === 'string' ? new TextEncoder().encode(content) : content), 'base64')
  } catch (cause) {
    // iOS reports every failed write as ENOENT.
    const is_disk_full = cause.code === 'ENOENT' && await exists(absolute_path.slice(0, absolute_path.lastIndexOf('/')))
    throw is_disk_full ? new ServiceError({ code: 'no_space', message: `write_file failed for path ${path}`, cause }) : cause
  }
}

const remove_path = async ({ path }) => {
  try {
    await unlink(resolve_path(path))
  } catch (error) {
    if (await exists(resolve_path(path))) throw error
  }
}

const describe_entry = (entry) =>
  ({ name: entry.name, size_bytes: entry.isDirectory() ? 0 : entry.size, is_directory: entry.isDirectory() })

const service = {
  download_file,
  get_free_bytes,
  remove_path,
  write_file,
  create_directory: ({ path, exclude_from_backup }) =>
    mkdir(resolve_path(path), exclude_from_backup ? { NSURLIsExcludedFromBackupKey: true } : {}),
  list_directory: async ({ path }) => (await readDir(resolve_path(path))).map(describe_entry),
  has_path: ({ path }) => exists(resolve_path(path)),
  get_file_size: async ({ path }) => (await stat(resolve_path(path))).size,
  read_range: async ({ path, offset, length }) =>
    fromBase64(await read_base64_range({ absolute_path: resolve_path(path), offset, length })),
  read_text: async ({ path }) => new TextDecoder().decode(fromBase64(await readFile(resolve_path(path), 'base64'))),
  move_path: ({ source_path, target_path }) => moveFile(resolve_path(source_path), resolve_path(target_path)),
  list_source_directory: ({ uri }) => list_sources(uri),
  copy_source: ({ uri, path, on_progress }) => copy_source({ uri, absolute_path: resolve_path(path), on_progress }),
  get_file_url: ({ path }) => encode_file_url(resolve_path(path))
}

export const create_file_system = () => translate_errors({ service, get_error_code })
