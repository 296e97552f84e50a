// The limits of an import, and the errors that name them.

import { format_bytes, format_integer } from '#app/common/format.js'
import { ImportError } from '#app/metadata/import-error.js'

// Covers, records and the system need free space after the audio is copied.
export const SPACE_MARGIN_BYTES = 10_000_000

const define_limit = (max_count, get_message) => ({ max_count, message: get_message(format_integer(max_count)) })

export const LIMITS = {
  archive_entries: define_limit(20_000, (limit) => `A ZIP can hold at most ${limit} files. Unzip it first, then import the folder.`),
  selection_entries: define_limit(200_000, (limit) => `One import can hold at most ${limit} files. Choose a smaller folder.`),
  directory_levels: define_limit(16, (limit) => `Folders can be at most ${limit} levels deep. Choose a folder closer to the audio.`),
  book_tracks: define_limit(5000, (limit) => `A book can have at most ${limit} tracks.`)
}

/** Returns the error for a `count` above `limit`, one of `LIMITS`, or null. */
export const find_limit_error = ({ limit, count }) =>
  count > limit.max_count ? new ImportError({ code: 'limit_exceeded', message: limit.message }) : null

export const check_limit = (params) => {
  const error = find_limit_error(params)
  if (error !== null) throw error
}

export const has_space = ({ size_bytes, free_bytes }) => size_bytes + SPACE_MARGIN_BYTES <= free_bytes

export const create_space_error = ({ size_bytes, free_bytes }) => new ImportError({
  code: 'insufficient_space',
  message: `Not enough space. This needs ${format_bytes(size_bytes + SPACE_MARGIN_BYTES)}, and ${format_bytes(free_bytes)} is free.`
})
