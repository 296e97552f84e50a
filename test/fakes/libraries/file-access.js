// The native module of react-native-file-access, after FileAccessModule.kt. It is not linked on iOS.

import { readdirSync, readFileSync, statSync } from 'node:fs'
import { basename, join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { NativeModules } from 'react-native'

import { read_bytes } from './fs.js'
import { create_native_error, disk, get_uri, IS_IOS, resolve_location, write_bytes } from './phone-storage.js'

/** `cp` writes half of a file and then awaits `copy_gate`. `stat` rejects content URIs unless `has_document_columns`. */
export const content_provider = {}

const describe_location = (location) => {
  const path = resolve_location(location)
  const stats = statSync(path)
  return {
    filename: basename(path),
    path: location,
    size: stats.size,
    lastModified: stats.mtimeMs,
    type: stats.isDirectory() ? 'directory' : 'file'
  }
}

const METHODS = {
  df: () => ({ internal_free: disk.free_bytes, internal_total: 128e9 }),
  stat: (location) => {
    if (location.startsWith('content://') && !content_provider.has_document_columns) throw new Error(`'${location}' does not exist.`)
    return describe_location(location)
  },
  statDir: (uri) =>
    readdirSync(resolve_location(uri)).reverse().map((name) => describe_location(get_uri(join(resolve_location(uri), name)))),
  // The result is padded with zeros past the end of the file.
  readFileChunk: (location, offset, length, encoding) =>
    Buffer.concat([read_bytes({ path: resolve_location(location), offset, length })], length).toString(encoding),
  cp: async (source, target) => {
    const bytes = readFileSync(resolve_location(source.startsWith('file://') ? fileURLToPath(source) : source))
    write_bytes(resolve_location(target), bytes.subarray(0, bytes.length / 2))
    await content_provider.copy_gate
    write_bytes(resolve_location(target), bytes)
  }
}

// The module rejects with the Java exception, which has a message and no code.
const create_method = ([name, run_method]) => [name, async (...method_arguments) => {
  try {
    return await run_method(...method_arguments)
  } catch (error) {
    throw create_native_error(name === 'stat' ? 'ENOENT' : 'EUNSPECIFIED', error.message)
  }
}]

if (!IS_IOS) NativeModules.FileAccess = { getConstants: () => ({}), ...Object.fromEntries(Object.entries(METHODS).map(create_method)) }

beforeEach(() => { Object.assign(content_provider, { has_document_columns: true, copy_gate: null }) })
