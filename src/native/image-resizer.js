// `ImageResizer` on Skia's CPU renderer, which also works in the background.

import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia'

import { fit_image_size, JPEG_QUALITY_PERCENT } from '#app/common/image-size.js'

// Skia decodes at full size, 4 bytes a pixel; a larger image could exhaust a phone's memory.
const MAX_PIXEL_COUNT = 40_000_000

/** Calls `run_operation` with a Skia object and then frees the object's native memory. */
const run_and_dispose = (skia_object, run_operation) => {
  try {
    return run_operation(skia_object)
  } finally {
    skia_object?.dispose()
  }
}

const encode_jpeg = ({ image, max_edge_px }) => {
  const { width, height } = fit_image_size({ width: image.width(), height: image.height(), max_edge_px })
  return run_and_dispose(Skia.Surface.Make(width, height), (surface) => {
    const canvas = surface.getCanvas()
    canvas.clear(Skia.Color('white'))
    // `drawImageRectOptions` sets a strict source rectangle, which disables mipmaps and aliases thumbnails.
    canvas.scale(width / image.width(), height / image.height())
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear)
    return run_and_dispose(surface.makeImageSnapshot(), (snapshot) => snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY_PERCENT))
  })
}

const resize_data = ({ data, max_edges_px }) => run_and_dispose(Skia.Image.MakeImageFromEncoded(data), (image) => {
  if (image === null || image.width() * image.height() > MAX_PIXEL_COUNT) return null
  return max_edges_px.map((max_edge_px) => encode_jpeg({ image, max_edge_px }))
})

export const image_resizer = {
  // `Data.fromBytes` ignores the bounds of a subarray, so it receives a copy.
  resize_image: async ({ bytes, max_edges_px }) =>
    run_and_dispose(Skia.Data.fromBytes(new Uint8Array(bytes)), (data) => resize_data({ data, max_edges_px }))
}
