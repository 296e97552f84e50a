// Stages a book's cover: the embedded one, else an image beside its tracks.

import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { write_cover_files } from '#app/library/cover-files.js'

// Tracks mostly embed the same image, so an undecodable one is not tried on every track.
const MAX_ATTEMPT_COUNT = 3

/** Resolves with the staged `file` and its `bytes`, which are null when it is unusable. */
export const read_sidecar_file = async ({ file_system, staging_area, file, max_bytes }) => {
  if (file.size_bytes > max_bytes) return { file, bytes: null }
  const [staged_file] = await staging_area.stage_files({ files: [file] })
  const { path, size_bytes, error } = staged_file
  // A damaged sidecar is skipped. A failed transfer fails the book, because another attempt can succeed.
  if (error !== undefined && !['corrupt_archive', 'corrupt_file'].includes(error.code)) throw error
  const is_usable = error === undefined && size_bytes > 0 && size_bytes <= max_bytes
  return { file: staged_file, bytes: is_usable ? await file_system.read_range({ path, offset: 0, length: size_bytes }) : null }
}

/** Resolves with the staged `cover_path` and the one of `images` that it came from as `sidecar_image`; either can be null. */
export const stage_cover = async ({ file_system, image_resizer, staging_area, tracks, images }) => {
  const write_cover = async (bytes) => bytes?.length > 0 && bytes.length <= MAX_COVER_BYTES
    ? write_cover_files({ file_system, image_resizer, bytes, output_directory: await staging_area.allocate_path() })
    : null

  for (const { read_cover } of tracks.filter((track) => track.read_cover !== null).slice(0, MAX_ATTEMPT_COUNT)) {
    const cover_path = await write_cover(await read_cover())
    if (cover_path !== null) return { cover_path, sidecar_image: null }
  }
  for (const image of images.slice(0, MAX_ATTEMPT_COUNT)) {
    const { file, bytes } = await read_sidecar_file({ file_system, staging_area, file: image, max_bytes: MAX_COVER_BYTES })
    const cover_path = await write_cover(bytes)
    if (cover_path !== null) return { cover_path, sidecar_image: file }
  }
  return { cover_path: null, sidecar_image: null }
}
