// `ArchiveExtractor` on zip.js, for browsers and Node.

import { ServiceError, translate_errors } from '#app/services.js'

// Large reads keep the per-chunk overhead of web streams small.
const CHUNK_SIZE_BYTES = 1024 * 1024

const get_error_code = (error) => {
  if (error.name === 'AbortError') return 'aborted'
  return error.name === 'QuotaExceededError' || error.code === 'ENOSPC' ? 'no_space' : 'corrupt_archive'
}

const list_path_segments = (entry_name) => {
  const segments = entry_name.split(/[\\/]/).filter((segment) => segment !== '' && segment !== '.')
  if (segments.includes('..')) throw new ServiceError({ code: 'corrupt_archive', message: `Entry ${entry_name} is outside output_directory` })
  return segments
}

/**
 * `open_file({ path, uri })` resolves with `{ size_bytes, read_bytes(offset, length), close_file? }`,
 * `load_zip_library()` resolves with zip.js, and `file_system` must also have `open_writable`.
 */
export const create_zip_extractor = ({ file_system, open_file, load_zip_library }) => {
  const read_archive = async ({ max_count = Infinity, ...location }, use_entries) => {
    const { configure, Reader, ZipReader } = await load_zip_library()
    configure({ useWebWorkers: false, chunkSize: CHUNK_SIZE_BYTES })
    const { size_bytes, read_bytes, close_file } = await open_file(location)
    try {
      const readUint8Array = (offset, length) => read_bytes(offset, Math.max(0, Math.min(length, size_bytes - offset)))
      const reader = Object.assign(new Reader(), { size: size_bytes, readUint8Array })
      const entries = []
      // Like the phone's library, it lists every name and refuses an unsafe one only on extraction.
      for await (const entry of new ZipReader(reader, { filenameValidation: 'tolerant' }).getEntriesGenerator()) {
        if (entries.push(entry) > max_count) break
      }
      return await use_entries(entries)
    } finally {
      await close_file?.()
    }
  }

  const list_entries = (params) => read_archive(params, (entries) => entries.map((entry) => (
    { name: entry.filename, size_bytes: entry.uncompressedSize, is_directory: entry.directory, is_encrypted: entry.encrypted }
  )))

  const extract_entries = ({ entry_names, output_directory, on_progress, signal, ...location }) => read_archive(location, async (all_entries) => {
    const names = new Set(entry_names)
    const entries = all_entries.filter((entry) => names.has(entry.filename) && !entry.directory && !entry.symlink)
    const total_bytes = entries.reduce((total, entry) => total + entry.uncompressedSize, 0)
    let written_bytes = 0
    for (const entry of entries) {
      signal?.throwIfAborted()
      const segments = [output_directory, ...list_path_segments(entry.filename)]
      await file_system.create_directory({ path: segments.slice(0, -1).join('/') })
      const report_bytes = (entry_bytes) => on_progress?.(total_bytes === 0 ? 1 : (written_bytes + entry_bytes) / total_bytes)
      const onprogress = (read_bytes) => report_bytes(Math.min(1, read_bytes / entry.compressedSize || 0) * entry.uncompressedSize)
      const writable = await file_system.open_writable({ path: segments.join('/') })
      await entry.getData(writable, { checkCrc32: true, signal, onprogress }).catch(async (error) => {
        // An open stream would keep its file from being removed.
        await writable.abort().catch(() => {})
        throw error
      })
      report_bytes(entry.uncompressedSize)
      written_bytes += entry.uncompressedSize
    }
  })

  return translate_errors({ service: { can_read_source: () => true, list_entries, extract_entries }, get_error_code })
}
