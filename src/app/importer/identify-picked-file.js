// Decides the kind of a file that was picked by itself, whose name a provider can have changed.

import { read_identifier } from '#app/metadata/bytes.js'
import { ImportError } from '#app/metadata/import-error.js'
import { ZIP_SIGNATURE } from '#app/metadata/metadata-reader.js'

import { get_file_kind } from './file-names.js'

const UNSUPPORTED_NAME_PATTERN = /\.(aiff?|ape|mka|og[ag]|opus|wav|wma)$/i
// Some providers append `.mp4` to an M4B, or `.bin` to a file of unknown type.
const OTHER_EXTENSION_PATTERN = /\.(?!(mp4|bin)$)[a-z]\w{1,4}$/i

/** Resolves with `source` and its `kind` (see `get_file_kind`). A file without a usable extension is staged, and its content decides. */
export const identify_picked_file = async ({ file_system, staging_area, source }) => {
  if (UNSUPPORTED_NAME_PATTERN.test(source.name)) throw new ImportError({ code: 'corrupt_file' })
  if (OTHER_EXTENSION_PATTERN.test(source.name)) return { ...source, kind: get_file_kind(source.name) }

  const file = await staging_area.stage_source(source)
  const { length } = ZIP_SIGNATURE
  if (file.size_bytes < length) return { ...file, kind: 'audio' }
  const signature = read_identifier(await file_system.read_range({ path: file.path, offset: 0, length }), 0)
  return { ...file, kind: signature === ZIP_SIGNATURE ? 'archive' : 'audio' }
}
