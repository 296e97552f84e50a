// `ArchiveExtractor` for Node. zlib inflates and checks each entry, because Node's web streams do so several times slower.

import { createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { crc32, createInflateRaw } from 'node:zlib'

import { CHUNK_SIZE_BYTES, create_zip_extractor } from '#dev/archive-extractor.js'

import { read_file_range } from './file-system.js'

const DEFLATE_METHOD = 8

const create_entry_verifier = (entry) => async function * (chunks) {
  let checksum = 0
  let size_bytes = 0
  for await (const chunk of chunks) {
    size_bytes += chunk.length
    if (size_bytes > entry.uncompressedSize) throw new Error(`Entry ${entry.filename} exceeds its ${entry.uncompressedSize} bytes`)
    checksum = crc32(chunk, checksum)
    yield chunk
  }
  if (checksum !== entry.crc32) throw new Error(`Entry ${entry.filename} has CRC-32 ${checksum}, expected ${entry.crc32}`)
}

const write_entry = async ({ entry, absolute_path, options }) => {
  const is_deflated = entry.compressionMethod === DEFLATE_METHOD
  const decompressors = is_deflated ? [createInflateRaw({ chunkSize: CHUNK_SIZE_BYTES })] : []
  const { readable, writable } = new TransformStream()
  // Both sides settle first, so that nothing is written after a failure is reported.
  const results = await Promise.allSettled([
    pipeline(readable, ...decompressors, create_entry_verifier(entry), createWriteStream(absolute_path)),
    entry.getData(writable, { ...options, passThrough: is_deflated }).catch(async (error) => {
      await writable.abort(error)
      throw error
    })
  ])
  const failure = results.find(({ status }) => status === 'rejected')
  if (failure !== undefined) throw failure.reason
}

export const create_archive_extractor = ({ file_system, root_directory }) => create_zip_extractor({
  file_system,
  // Loaded on first use, which keeps the start of `npm run inspect` short.
  load_zip_library: () => import('@zip.js/zip.js'),
  open_file: async ({ path, uri }) => {
    const absolute_path = uri ?? join(root_directory, path)
    const read_bytes = (offset, length) => read_file_range({ absolute_path, offset, length })
    return { size_bytes: (await stat(absolute_path)).size, read_bytes }
  },
  write_entry: ({ path, ...params }) => write_entry({ ...params, absolute_path: join(root_directory, path) })
})
