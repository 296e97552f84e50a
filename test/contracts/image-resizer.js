// Subject: `image_resizer`, and `decode_image(bytes)`, which resolves with `{ width, height, first_pixel }` in RGB.

import { fromBase64 } from '@exodus/bytes/base64.js'
import { assert } from 'chai'

// 80 x 40 pixels, all transparent.
const PNG_BYTES = fromBase64(
  'iVBORw0KGgoAAAANSUhEUgAAAFAAAAAoAQMAAABTru9CAAAAA1BMVEVMaXFNx9g6AAAAAXRSTlMAQObYZgAAAAlwSFlzAAAD6AAA' +
  'A+gBtXtSawAAAA5JREFUGJVjYBgFQxEAAAG4AAHAOhf5AAAAAElFTkSuQmCC'
)

export const contract = {
  'resize_image fits each edge, never enlarges, and flattens to a JPEG on white': async ({ image_resizer, decode_image }) => {
    const images = await image_resizer.resize_image({ bytes: PNG_BYTES, max_edges_px: [1200, 20] })
    for (const bytes of images) assert.deepEqual([...bytes.subarray(0, 2)], [0xFF, 0xD8])
    assert.deepEqual(await Promise.all(images.map(decode_image)), [
      { width: 80, height: 40, first_pixel: [255, 255, 255] },
      { width: 20, height: 10, first_pixel: [255, 255, 255] }
    ])
  },

  'resize_image reads only the bounds of a subarray': async ({ image_resizer }) => {
    const bytes = Uint8Array.of(1, 2, 3, ...PNG_BYTES).subarray(3)
    assert.lengthOf(await image_resizer.resize_image({ bytes, max_edges_px: [20] }), 1)
  },

  'resize_image resolves with null for other data': async ({ image_resizer }) => {
    assert.isNull(await image_resizer.resize_image({ bytes: new TextEncoder().encode('<html>'), max_edges_px: [20] }))
  }
}
