// Binary encoding for the audio builders, independent of the reader so that the two cannot share a fault.

/** Joins nested `parts`: buffers, byte values and Latin-1 strings. */
export const join_bytes = (...parts) => Buffer.concat(parts.flat(Infinity).map((part) => {
  if (typeof part === 'number') return Buffer.of(part)
  return typeof part === 'string' ? Buffer.from(part, 'latin1') : part
}))

/** Encodes `value` big-endian. A `radix` of 128 gives ID3's syncsafe form. */
export const encode_uint = (value, length = 4, radix = 256) =>
  Buffer.from(Array.from({ length }, (_value, index) => Math.floor(value / radix ** (length - 1 - index)) % radix))

export const encode_uints = (...values) => join_bytes(values.flat(Infinity).map((value) => encode_uint(value)))

export const encode_uint_le = (value) => encode_uint(value).reverse()

export const encode_utf16be = (text) => Buffer.from(text, 'utf16le').swap16()

/** Returns bytes that start like a JPEG and contain MPEG sync words and zeros, as real images do. */
export const build_fake_jpeg = (size_bytes) =>
  Buffer.alloc(size_bytes, Buffer.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0xff, 0x00, size_bytes % 251))
