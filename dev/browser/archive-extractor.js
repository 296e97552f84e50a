// `ArchiveExtractor` for browsers.

import { configure, Reader, ZipReader } from '@zip.js/zip.js'

import { sum_by } from '#app/common/collections.js'
import { concat_bytes } from '#app/metadata/bytes.js'
import { CHUNK_SIZE_BYTES, create_zip_extractor } from '#dev/archive-extractor.js'

/** Joins the small chunks of the decompressor into writes of `CHUNK_SIZE_BYTES`. */
const create_buffered_stream = (writable) => {
  const chunks = []
  const flush_chunks = () => writable.write(concat_bytes(chunks.splice(0)))
  return new WritableStream({
    write: async (chunk) => {
      chunks.push(chunk)
      if (sum_by(chunks, ({ length }) => length) >= CHUNK_SIZE_BYTES) await flush_chunks()
    },
    close: () => flush_chunks().then(() => writable.close())
  })
}

export const create_archive_extractor = ({ file_system, source_registry }) => create_zip_extractor({
  file_system,
  // Bundled with the page, so that a ZIP also imports offline.
  load_zip_library: () => ({ configure, Reader, ZipReader }),
  open_file: async ({ path, uri }) => {
    const blob = uri === undefined ? await file_system.open_blob({ path }) : source_registry.get_content(uri)
    const read_bytes = async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
    return { size_bytes: blob.size, read_bytes }
  },
  write_entry: async ({ entry, path, options }) => {
    const writable = await file_system.open_writable({ path })
    await entry.getData(create_buffered_stream(writable), { ...options, checkCrc32: true }).catch(async (error) => {
      // An open stream would keep its file from being removed.
      await writable.abort().catch(() => {})
      throw error
    })
  }
})
