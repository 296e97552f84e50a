// Cover images on disk: one JPEG at display size and one thumbnail for lists.

import { v4 as create_uuid } from 'uuid'

import { get_thumbnail_path } from '#app/storage/paths.js'

// The Player's cover on a tablet, and a Shelf grid cell at 3x density.
const COVER_EDGE_PX = 1200
const THUMBNAIL_EDGE_PX = 480

/**
 * Writes `bytes` as a cover in `output_directory`, under a new name so that no image cache serves the previous one.
 * Resolves with the cover's path, or with null when `bytes` is not an image.
 */
export const write_cover_files = async ({ file_system, image_resizer, bytes, output_directory }) => {
  const images = await image_resizer.resize_image({ bytes, max_edges_px: [COVER_EDGE_PX, THUMBNAIL_EDGE_PX] })
  if (images === null) return null
  const cover_path = `${output_directory}/${create_uuid()}.jpg`
  await file_system.create_directory({ path: output_directory })
  await file_system.write_file({ path: cover_path, content: images[0] })
  await file_system.write_file({ path: get_thumbnail_path(cover_path), content: images[1] })
  return cover_path
}
