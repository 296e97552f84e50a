import { configure, Reader, ZipReader } from '@zip.js/zip.js'

import { create_zip_extractor } from '#dev/archive-extractor.js'

export const create_archive_extractor = ({ file_system, source_registry }) => create_zip_extractor({
  file_system,
  // Bundled with the page, so that a ZIP also imports offline.
  load_zip_library: () => ({ configure, Reader, ZipReader }),
  open_file: async ({ path, uri }) => {
    const blob = uri === undefined ? await file_system.open_blob({ path }) : source_registry.get_content(uri)
    const read_bytes = async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
    return { size_bytes: blob.size, read_bytes }
  }
})
