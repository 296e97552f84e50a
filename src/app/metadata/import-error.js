// The errors of an import, and how the parsers report malformed input and exceeded limits.

import { format_integer } from '#app/common/format.js'
import { UserError } from '#app/common/user-error.js'

export const MAX_CHAPTER_COUNT = 10_000

// `insufficient_space` and `limit_exceeded` state numbers, so their callers pass a `message`.
const DEFAULT_MESSAGES = {
  corrupt_file: 'This file appears damaged or unsupported',
  drm_protected: 'This file is copy-protected and unsupported. Flyleaf plays only DRM-free files.',
  no_audio: 'No audio tracks found',
  encrypted_archive: 'This ZIP needs a password. Unzip it first, then import the folder.',
  insufficient_space: 'There is not enough free space on this device.',
  limit_exceeded: 'This is more than Flyleaf can import at once.'
}

/** The reason that a file or a book cannot be imported. `code` is a key of `DEFAULT_MESSAGES`. */
export class ImportError extends UserError {
  constructor ({ code, message = DEFAULT_MESSAGES[code], cause }) {
    super({ code, message, cause })
    this.name = 'ImportError'
  }
}

/** `reason` is technical detail for developers; the listener sees the default message. */
export const create_corrupt_error = (reason) => new ImportError({ code: 'corrupt_file', cause: new Error(reason) })

export const check_chapter_count = (chapter_count) => {
  if (chapter_count <= MAX_CHAPTER_COUNT) return
  throw new ImportError({ code: 'limit_exceeded', message: `A book can have at most ${format_integer(MAX_CHAPTER_COUNT)} chapters.` })
}

/** Resolves with null if `promise` rejects with `corrupt_file`: malformed tags, covers or chapters never fail playable audio. */
export const ignore_corruption = (promise) => promise.catch((error) => {
  if (error.code !== 'corrupt_file') throw error
  return null
})
