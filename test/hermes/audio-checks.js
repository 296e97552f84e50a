// The metadata reader and the import pipeline, on files in memory.

import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'

import { create_importer } from '#app/importer/create-importer.js'
import { create_metadata_reader } from '#app/metadata/metadata-reader.js'
import { open_storage } from '#app/storage/open-storage.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'

// The part of `FileSystem` that an import uses. The `uri` of a source is its key in `files`.
const create_memory_file_system = (files) => {
  const list_paths = (parent) => [...files.keys()].filter((path) => `${path}/`.startsWith(`${parent}/`))
  return {
    create_directory: async () => {},
    get_free_bytes: async () => 1e12,
    has_path: async ({ path }) => list_paths(path).length > 0,
    get_file_size: async ({ path }) => files.get(path).length,
    read_range: async ({ path, offset, length }) => files.get(path).slice(offset, offset + length),
    write_file: async ({ path, content }) => files.set(path, content),
    copy_source: async ({ uri, path }) => files.set(path, files.get(uri)),
    remove_path: async ({ path }) => list_paths(path).forEach((child_path) => files.delete(child_path)),
    move_path: async ({ source_path, target_path }) =>
      list_paths(source_path).forEach((path) => files.set(target_path + path.slice(source_path.length), files.get(path)).delete(path))
  }
}

export const read_all_metadata = async (files) => {
  const { read_metadata } = create_metadata_reader({ file_system: create_memory_file_system(files) })
  const results = {}
  for (const [path, bytes] of files) {
    try {
      const { read_cover, ...metadata } = await read_metadata({ path, size_bytes: bytes.length })
      const cover_bytes = await read_cover?.()
      results[path] = { ...metadata, cover_digest: cover_bytes && bytesToHex(sha256(cover_bytes)) }
    } catch (error) {
      results[path] = { error_code: error.code ?? error.message }
    }
  }
  return results
}

export const import_all_files = async (files) => {
  const storage = await open_storage({ key_value_store: create_memory_key_value_store() })
  const importer = create_importer({
    storage,
    clock: create_fake_clock(),
    file_system: create_memory_file_system(new Map(files)),
    image_resizer: { resize_image: async ({ bytes, max_edges_px }) => max_edges_px.map(() => bytes) },
    document_picker: { release_sources: async () => {} }
  })
  const sources = [...files].map(([name, bytes]) => ({ uri: name, name, size_bytes: bytes.length, is_directory: false }))
  await importer.add_sources({ sources })
  const error_codes = importer.get_state().error_rows.map((row) => row.code)
  await importer.confirm_import()
  const books = storage.books.list_records().map(({ title, author, durationMs, syncKey }) => ({ title, author, durationMs, syncKey }))
  return { books, error_codes: error_codes.sort() }
}
