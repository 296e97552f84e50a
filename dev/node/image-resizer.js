// `ImageResizer` for Node, on sharp.

import sharp from 'sharp'

import { JPEG_QUALITY_PERCENT } from '#app/common/image-size.js'

const encode_jpeg = ({ bytes, max_edge_px }) => sharp(bytes, { failOn: 'none' })
  .resize(max_edge_px, max_edge_px, { fit: 'inside', withoutEnlargement: true })
  .flatten({ background: 'white' })
  .jpeg({ quality: JPEG_QUALITY_PERCENT })
  .toBuffer()

export const image_resizer = {
  resize_image: ({ bytes, max_edges_px }) => Promise.all(max_edges_px.map(async (max_edge_px) => encode_jpeg({ bytes, max_edge_px }))).catch(() => null)
}
