// The part of `ArchiveExtractor` that browsers and Node share, on zip.js.

import { sum_by } from '#app/common/collections.js'
import { split_entry_name } from '#app/importer/file-names.js'
import { translate_errors } from '#app/services.js'

// Each read or write is a call to another process or thread, so large ones are several times faster.
export const CHUNK_SIZE_BYTES = 2 * 1024 * 1024

const get_error_code = (error) => {
  if (error.name === 'AbortError') return 'aborted'
  return error.name === 'QuotaExceededError' || error.code === 'ENOSPC' ? 'no_space' : 'corrupt_archive'
}

const extract_entry = async ({ file_system, write_entry, entry, output_directory, signal, on_progress }) => {
  signal?.throwIfAborted()
  const segments = [output_directory, ...split_entry_name(entry.filename)]
  if (segments.includes('..')) throw new Error(`Entry ${entry.filename} is outside output_directory`)
  await file_system.create_directory({ path: segments.slice(0, -1).join('/') })
  const onprogress = (read_bytes) => on_progress(Math.min(1, read_bytes / (entry.compressedSize || 1)))
  await write_entry({ entry, path: segments.join('/'), options: { signal, onprogress } })
  on_progress(1)
}

const describe_entry = ({ filename, uncompressedSize, directory, encrypted }) =>
  ({ name: filename, size_bytes: uncompressedSize, is_directory: directory, is_encrypted: encrypted })

/**
 * `open_file({ path, uri })` resolves with `{ size_bytes, read_bytes(offset, length) }`,
 * `load_zip_library()` resolves with zip.js, and `write_entry({ entry, path, options })`
 * writes and verifies one zip.js entry, passing `options` to its `getData`.
 */
export const create_zip_extractor = ({ file_system, open_file, load_zip_library, write_entry }) => {
  // Each book and cover of an archive is a separate extraction, so the last central directory is reused.
  let cache = null

  const read_entries = async ({ path, uri, max_count = Infinity }) => {
    cache = null
    const { configure, Reader, ZipReader } = await load_zip_library()
    configure({ useWebWorkers: false, chunkSize: CHUNK_SIZE_BYTES })
    const { size_bytes, read_bytes } = await open_file({ path, uri })
    const readUint8Array = (offset, length) => read_bytes(offset, Math.max(0, Math.min(length, size_bytes - offset)))
    const reader = Object.assign(new Reader(), { size: size_bytes, readUint8Array })
    const entries = []
    // Like the phone's library, it lists every name and rejects an unsafe one only on extraction.
    for await (const entry of new ZipReader(reader, { filenameValidation: 'tolerant' }).getEntriesGenerator()) {
      if (entries.push(entry) > max_count) return entries
    }
    cache = { location: uri ?? path, entries }
    return entries
  }

  const extract_entries = async ({ path, uri, entry_names, output_directory, on_progress, signal }) => {
    const all_entries = cache?.location === (uri ?? path) ? cache.entries : await read_entries({ path, uri })
    const names = new Set(entry_names)
    const entries = all_entries.filter((entry) => names.has(entry.filename) && !entry.directory && !entry.symlink)
    const total_bytes = sum_by(entries, (entry) => entry.uncompressedSize)
    let written_bytes = 0
    for (const entry of entries) {
      const report_progress = (fraction) =>
        on_progress?.(total_bytes === 0 ? 1 : (written_bytes + fraction * entry.uncompressedSize) / total_bytes)
      await extract_entry({ file_system, write_entry, entry, output_directory, signal, on_progress: report_progress })
      written_bytes += entry.uncompressedSize
    }
  }

  const list_entries = async (params) => (await read_entries(params)).map(describe_entry)

  return translate_errors({ service: { can_read_source: () => true, list_entries, extract_entries }, get_error_code })
}
