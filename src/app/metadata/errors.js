// How the parsers report malformed input and exceeded limits.

import { ImportError } from './import-error.js'

export const MAX_CHAPTER_COUNT = 10_000

/** `reason` is technical detail for developers; the listener sees the default message. */
export const create_corrupt_error = (reason) => new ImportError({ code: 'corrupt_file', cause: new Error(reason) })

export const check_chapter_count = (chapter_count) => {
  if (chapter_count <= MAX_CHAPTER_COUNT) return
  throw new ImportError({ code: 'limit_exceeded', message: 'A book can have at most 10,000 chapters.' })
}

/** Resolves with null if `promise` rejects with `corrupt_file`: malformed tags, covers or chapters never fail playable audio. */
export const ignore_corruption = (promise) => promise.catch((error) => {
  if (error.code !== 'corrupt_file') throw error
  return null
})
