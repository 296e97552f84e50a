// The input limit of covers, and the output rules that every `ImageResizer` follows.

// An image is decoded from memory, so a larger one is not read.
export const MAX_COVER_BYTES = 32 * 1024 * 1024

export const JPEG_QUALITY_PERCENT = 85

/** Returns the size of an image scaled down, never up, to fit a square of `max_edge_px`. */
export const fit_image_size = ({ width, height, max_edge_px }) => {
  const scale = Math.min(1, max_edge_px / Math.max(width, height))
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}
