// `ImageResizer` for browsers, on a canvas.

import { fit_image_size, JPEG_QUALITY_PERCENT } from '#app/common/image-size.js'

const encode_jpeg = async ({ bitmap, max_edge_px }) => {
  const { width, height } = fit_image_size({ width: bitmap.width, height: bitmap.height, max_edge_px })
  const canvas = new OffscreenCanvas(width, height)
  const canvas_context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' })
  canvas_context.fillRect(0, 0, width, height)
  canvas_context.drawImage(bitmap, 0, 0, width, height)
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY_PERCENT / 100 })
  return new Uint8Array(await blob.arrayBuffer())
}

export const image_resizer = {
  resize_image: async ({ bytes, max_edges_px }) => {
    const bitmap = await createImageBitmap(new Blob([bytes])).catch(() => null)
    return bitmap && Promise.all(max_edges_px.map((max_edge_px) => encode_jpeg({ bitmap, max_edge_px })))
  }
}
