// Replacing a book's cover. The record never points at a missing file: the new
// files are written first, and the previous ones are deleted last.

import { v4 as create_uuid } from 'uuid'

import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { UserError } from '#app/common/user-error.js'
import { get_cover_directory, get_thumbnail_path, TEMPORARY_DIRECTORY } from '#app/storage/paths.js'

import { write_cover_files } from './cover-files.js'
import { require_book } from './require-book.js'

// An undeleted file only wastes space, so its failure does not fail the change of cover.
const discard_files = ({ file_system, paths }) => Promise.allSettled(paths.map((path) => file_system.remove_path({ path })))

const list_cover_paths = (cover_path) => cover_path === null ? [] : [cover_path, get_thumbnail_path(cover_path)]

const store_cover_path = async ({ storage, file_system, book_id, cover_path }) => {
  let unused_path = cover_path
  try {
    const previous_path = require_book({ storage, book_id }).coverPath
    storage.books.patch(book_id, { coverPath: cover_path })
    unused_path = previous_path
  } finally {
    await discard_files({ file_system, paths: list_cover_paths(unused_path) })
  }
}

/** Makes the temporary image file at `path` the cover of `book_id`, and deletes that file whatever the outcome. */
export const set_book_cover = async ({ storage, file_system, image_resizer, book_id, path }) => {
  try {
    const length = await file_system.get_file_size({ path })
    if (length > MAX_COVER_BYTES) {
      throw new UserError({ code: 'image_too_large', message: 'That picture is over 32 MB. Choose a smaller one.' })
    }
    const bytes = length > 0 && await file_system.read_range({ path, offset: 0, length })
    const output_directory = get_cover_directory(book_id)
    const cover_path = bytes && await write_cover_files({ file_system, image_resizer, bytes, output_directory })
    if (!cover_path) throw new UserError({ code: 'invalid_image', message: 'That is not a picture Flyleaf can read. Choose another one.' })
    await store_cover_path({ storage, file_system, book_id, cover_path })
  } finally {
    await discard_files({ file_system, paths: [path] })
  }
}

/** Sets the cover of `book_id` from the photo library. Resolves with false when the picker is cancelled. */
export const pick_book_cover = async (params) => {
  const { image_picker, file_system } = params
  const image = await image_picker.pick_image()
  if (image === null) return false
  const path = `${TEMPORARY_DIRECTORY}/${create_uuid()}`
  await file_system.copy_source({ uri: image.uri, path }).catch(async (error) => {
    await discard_files({ file_system, paths: [path] })
    throw error
  })
  await set_book_cover({ ...params, path })
  return true
}

export const clear_book_cover = ({ storage, file_system, book_id }) => store_cover_path({ storage, file_system, book_id, cover_path: null })
