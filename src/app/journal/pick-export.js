// Lets the listener choose a JSON export, and reads it.

import { v4 as create_uuid } from 'uuid'

import { format_bytes } from '#app/common/format.js'
import { UserError } from '#app/common/user-error.js'
import { TEMPORARY_DIRECTORY } from '#app/storage/paths.js'

import { parse_library_export } from './parse-export.js'

// The file is parsed as one string, and Hermes limits a string to 256 Mi characters.
const MAX_EXPORT_BYTES = 250_000_000

const check_size = (size_bytes) => {
  if (size_bytes <= MAX_EXPORT_BYTES) return
  const message = `This file is ${format_bytes(size_bytes)}. Flyleaf restores exports of up to ${format_bytes(MAX_EXPORT_BYTES)}.`
  throw new UserError({ code: 'limit_exceeded', message })
}

/** Resolves with the validated export, or with null when the listener cancels. */
export const pick_library_export = async ({ document_picker, file_system }) => {
  const sources = await document_picker.pick_files({ kind: 'export' })
  if (sources.length === 0) return null
  const path = `${TEMPORARY_DIRECTORY}/${create_uuid()}.json`
  try {
    // Some document providers report no size, so the copy is checked too.
    check_size(sources[0].size_bytes ?? 0)
    await file_system.copy_source({ uri: sources[0].uri, path })
    const length = await file_system.get_file_size({ path })
    check_size(length)
    return parse_library_export(length === 0 ? new Uint8Array() : await file_system.read_range({ path, offset: 0, length }))
  } finally {
    await Promise.allSettled([file_system.remove_path({ path }), document_picker.release_sources({ sources })])
  }
}
