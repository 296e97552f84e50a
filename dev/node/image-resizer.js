// `ImageResizer` for Node, on sharp.

import { JPEG_QUALITY_PERCENT } from '#app/common/image-size.js'

const encode_jpeg = ({ sharp, bytes, max_edge_px }) => sharp(bytes, { failOn: 'none' })
  .resize(max_edge_px, max_edge_px, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
  .flatten({ background: 'white' })
  .jpeg({ quality: JPEG_QUALITY_PERCENT, optimiseCoding: false })
  .toBuffer()

export const image_resizer = {
  resize_image: async ({ bytes, max_edges_px }) => {
    // Loaded on first use, which keeps the start of `npm run inspect` short.
    const { default: sharp } = await import('sharp')
    return Promise.all(max_edges_px.map(async (max_edge_px) => encode_jpeg({ sharp, bytes, max_edge_px }))).catch(() => null)
  }
}
