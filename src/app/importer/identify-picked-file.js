// Decides the kind of a file that was picked by itself, whose name a provider can have changed.

import { ImportError } from '#app/metadata/import-error.js'

import { get_file_kind } from './file-names.js'

const PROTECTED_NAME_PATTERN = /\.(aa|aaxc?|m4p)$/i
const UNSUPPORTED_NAME_PATTERN = /\.(aiff?|ape|mka|og[ag]|opus|wav|wma)$/i
// Some providers append `.mp4` to an M4B, or `.bin` to a file of unknown type.
const OTHER_EXTENSION_PATTERN = /\.(?!(mp4|bin)$)[a-z]\w{1,4}$/i
const ZIP_SIGNATURE = 'PK\x03\x04'

/** Resolves with `source` and its `kind` (see `get_file_kind`). A file without a usable extension is staged, and its content decides. */
export const identify_picked_file = async ({ file_system, staging_area, source }) => {
  if (PROTECTED_NAME_PATTERN.test(source.name)) throw new ImportError({ code: 'drm_protected' })
  if (UNSUPPORTED_NAME_PATTERN.test(source.name)) throw new ImportError({ code: 'corrupt_file' })
  if (OTHER_EXTENSION_PATTERN.test(source.name)) return { ...source, kind: get_file_kind(source.name) }

  const file = await staging_area.stage_source(source)
  const { length } = ZIP_SIGNATURE
  const signature_bytes = file.size_bytes < length ? [] : await file_system.read_range({ path: file.path, offset: 0, length })
  return { ...file, kind: String.fromCharCode(...signature_bytes) === ZIP_SIGNATURE ? 'archive' : 'audio' }
}
