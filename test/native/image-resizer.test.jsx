/** @jest-environment @shopify/react-native-skia/jestEnv.js */

import sharp from 'sharp'

import { image_resizer } from '#native/image-resizer.js'
import { contract } from '#test/contracts/image-resizer.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { decode_image } from '#test/support/decode-image.js'

const encode_gray_png = ({ width, height, pixels }) =>
  sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w').png().toBuffer()

declare_contract_tests({ test, contract, create_subject: () => ({ image_resizer, decode_image }) })

test('a thumbnail averages fine detail', async () => {
  const pixels = Buffer.alloc(64 * 64).map((_, index) => index % 8 === 0 ? 255 : 0)
  const bytes = await encode_gray_png({ width: 64, height: 64, pixels })
  const [thumbnail] = await image_resizer.resize_image({ bytes, max_edges_px: [8] })
  expect((await decode_image(thumbnail)).first_pixel[0]).toBeGreaterThan(20)
})

test('an image too large for the memory of a phone is refused', async () => {
  const bytes = await encode_gray_png({ width: 6400, height: 6400, pixels: Buffer.alloc(6400 * 6400) })
  expect(await image_resizer.resize_image({ bytes, max_edges_px: [1200] })).toBeNull()
})
