import sharp from 'sharp'

/** The `decode_image` of test/contracts/image-resizer.js, for Node. */
export const decode_image = async (bytes) => {
  const { data, info } = await sharp(Buffer.from(bytes)).raw().toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, first_pixel: [...data.subarray(0, 3)] }
}
