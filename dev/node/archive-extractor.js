import { open } from 'node:fs/promises'
import { join } from 'node:path'

import { create_zip_extractor } from '#dev/archive-extractor.js'

import { read_handle_range } from './file-system.js'

export const create_archive_extractor = ({ file_system, root_directory }) => create_zip_extractor({
  file_system,
  // Loaded on first use, which keeps the start of `npm run inspect` short.
  load_zip_library: () => import('@zip.js/zip.js'),
  open_file: async ({ path, uri }) => {
    const handle = await open(uri ?? join(root_directory, path))
    const read_bytes = (offset, length) => read_handle_range({ handle, offset, length })
    return { size_bytes: (await handle.stat()).size, read_bytes, close_file: () => handle.close() }
  }
})
