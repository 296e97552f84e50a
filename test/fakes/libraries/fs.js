// The native module of @dr.pogodin/react-native-fs, after ReactNativeFs.mm and ReactNativeFsModule.kt.

import { closeSync, existsSync, mkdirSync, openSync, readdirSync, readFileSync, readSync, renameSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { NativeModules } from 'react-native'

import { download_methods } from './fs-downloader.js'
import { CACHES_DIRECTORY, create_native_error, disk, DOCUMENTS_DIRECTORY, IS_IOS, resolve_location, write_bytes } from './phone-storage.js'

const [FILE_TYPE, DIRECTORY_TYPE] = IS_IOS ? ['NSURLFileResourceTypeRegular', 'NSURLFileResourceTypeDirectory'] : ['0', '1']
const COCOA_ERROR_CODES = { ENOENT: 260, EPERM: 257, EEXIST: 516, ENOSPC: 640 }
const MAX_INT32 = 2 ** 31 - 1

const translate_ios_error = (method_name, { code }) => {
  const has_own_code = method_name === 'writeFile' || (code === 'ENOENT' && ['read', 'readFile', 'unlink'].includes(method_name))
  if (has_own_code) return create_native_error('ENOENT', 'ENOENT: no such file or directory')
  const cocoa_code = method_name === 'moveFile' && code === 'ENOENT' ? 4 : COCOA_ERROR_CODES[code] ?? 256
  return create_native_error(`NSCocoaErrorDomain:${cocoa_code}`, 'A description in the language of the user')
}

const translate_android_error = (method_name, { code, message }) => {
  if (code === 'ENOENT' && method_name === 'readDir') return create_native_error('RNFS', 'Folder does not exist')
  if (code === 'ENOENT' && method_name === 'unlink') return create_native_error('RNFS', 'File does not exist')
  return create_native_error(['ENOENT', 'EISDIR'].includes(code) ? code : 'RNFS', message)
}

export const read_bytes = ({ path, offset, length }) => {
  const descriptor = openSync(path)
  const buffer = Buffer.alloc(length)
  const byte_count = readSync(descriptor, buffer, 0, length, offset)
  closeSync(descriptor)
  return buffer.subarray(0, byte_count)
}

const describe_path = (path) => {
  const stats = statSync(path)
  const type = stats.isDirectory() ? DIRECTORY_TYPE : FILE_TYPE
  return { mtime: stats.mtimeMs / 1000, size: stats.isDirectory() ? 64 : stats.size, type }
}

// Android replaces an existing target.
const check_target = (path) => {
  if (IS_IOS && existsSync(path)) throw create_native_error('EEXIST', `${path} exists`)
  return resolve_location(path)
}

const PATH_METHODS = {
  exists: existsSync,
  stat: describe_path,
  unlink: (path) => rmSync(path, { recursive: true }),
  mkdir: (path, options) => {
    mkdirSync(path, { recursive: true })
    if (IS_IOS && options.NSURLIsExcludedFromBackupKey) disk.backup_exclusions.add(path)
  },
  readDir: (path) => readdirSync(path).reverse().map((name) => ({ name, path: join(path, name), ...describe_path(join(path, name)) })),
  readFile: (path) => readFileSync(path, 'base64'),
  read: (path, length, position) => read_bytes(IS_IOS
    ? { path, offset: position, length: length || statSync(path).size }
    : { path, offset: Math.min(position, MAX_INT32), length }).toString('base64'),
  writeFile: (path, base64_text) => write_bytes(path, Buffer.from(base64_text, 'base64')),
  moveFile: (path, target_path) => renameSync(path, check_target(target_path)),
  copyFile: (path, target_path) => write_bytes(check_target(target_path), readFileSync(path))
}

const create_method = ([name, run_method]) => [name, async (location, ...method_arguments) => {
  try {
    return run_method(resolve_location(location), ...method_arguments)
  } catch (error) {
    throw (IS_IOS ? translate_ios_error : translate_android_error)(name, error)
  }
}]

NativeModules.ReactNativeFs = {
  ...Object.fromEntries(Object.entries(PATH_METHODS).map(create_method)),
  ...download_methods,
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENTS_DIRECTORY,
    CachesDirectoryPath: CACHES_DIRECTORY,
    FileTypeRegular: FILE_TYPE,
    FileTypeDirectory: DIRECTORY_TYPE
  })
}
