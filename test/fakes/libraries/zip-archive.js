// The native module of react-native-zip-archive, after RNZipArchive.mm and RNZipArchiveModule.java.

import { isUtf8 } from 'node:buffer'
import { mkdirSync, readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js'
import { DeviceEventEmitter, NativeModules } from 'react-native'

import { create_native_error, IS_IOS, resolve_location, write_bytes } from './phone-storage.js'

const SYMBOLIC_LINK_FILE_TYPE = 0xA

let is_cancelled = false

const emit_progress = (progress) => DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' })

const decode_name = (entry, charset) => {
  const is_cp437 = IS_IOS ? !isUtf8(entry.rawFilename) : charset === 'Cp437'
  return is_cp437 ? entry.filename : Buffer.from(entry.rawFilename).toString()
}

const read_entries = async (source, charset) => {
  // Every call clears a pending cancellation.
  is_cancelled = false
  if (IS_IOS && charset !== 'UTF-8') {
    throw create_native_error('ERR_UNSUPPORTED', `charset '${charset}' is not supported on iOS (UTF-8 only)`)
  }
  if (!source.startsWith('/')) throw create_native_error('ERR_FILE_NOT_FOUND', `Couldn't open file ${source}.`)
  try {
    const archive_bytes = new Uint8Array(readFileSync(resolve_location(source)))
    const reader = new ZipReader(new Uint8ArrayReader(archive_bytes), { useWebWorkers: false, checkSignature: true })
    return (await reader.getEntries()).map((entry) => ({ entry, name: decode_name(entry, charset) }))
  } catch {
    throw IS_IOS
      ? create_native_error('ERR_FILE_NOT_FOUND', 'failed to open zip file')
      : create_native_error('ERR_CORRUPT_ARCHIVE', 'Probably not a zip file')
  }
}

const extract_entry = async ({ entry, name, target }) => {
  const path = join(target, IS_IOS ? name : name.replaceAll('\\', '/'))
  if (!path.startsWith(`${target}/`)) throw create_native_error('ERR_UNSAFE_PATH', `Found Zip Path Traversal Vulnerability with ${name}`)
  if (entry.directory || entry.externalFileAttributes >>> 28 === SYMBOLIC_LINK_FILE_TYPE) return
  mkdirSync(dirname(path), { recursive: true })
  try {
    write_bytes(path, await entry.getData(new Uint8ArrayWriter()))
  } catch (error) {
    throw create_native_error('ERR_UNZIP', IS_IOS && error.code === 'ENOSPC' ? 'failed to write extracted file' : error.message)
  }
}

// Cancellation takes effect between entries, and a failure leaves the entries written so far.
const unzip = async (source, target, charset, entry_names) => {
  const selected_entries = (await read_entries(source, charset)).filter(({ name }) => entry_names.includes(name))
  if (selected_entries.length === 0) {
    throw create_native_error('ERR_INVALID_ARGS', 'None of the requested entries were found in the archive')
  }
  emit_progress(0)
  for (const [index, selected_entry] of selected_entries.entries()) {
    if (is_cancelled) throw create_native_error('ERR_CANCELLED', 'Operation cancelled')
    await extract_entry({ ...selected_entry, target: resolve_location(target) }).catch((error) => {
      emit_progress(0)
      throw error
    })
    emit_progress((index + 1) / selected_entries.length)
  }
  return target
}

NativeModules.RNZipArchive = {
  unzip,
  addListener: () => {},
  removeListeners: () => {},
  cancel: async () => { is_cancelled = true },
  listContents: async (source, charset) => (await read_entries(source, charset)).map(({ entry, name }) => ({
    path: name,
    size: entry.uncompressedSize,
    compressedSize: entry.compressedSize,
    isDirectory: entry.directory,
    isEncrypted: entry.encrypted
  }))
}
