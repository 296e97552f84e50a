// Bounds-checked access to binary fields.

import { sum_by } from '#app/common/collections.js'

import { create_corrupt_error } from './import-error.js'

const check_bounds = (bytes, offset, length) => {
  if (offset < 0 || offset + length > bytes.length) throw create_corrupt_error(`Field at offset ${offset} is outside ${bytes.length} bytes`)
}

/** Reads a big-endian unsigned integer of `length` bytes, exactly up to 2^53. */
export const read_uint = (bytes, offset, length = 4) => {
  check_bounds(bytes, offset, length)
  let value = 0
  for (let index = offset; index < offset + length; index += 1) value = value * 256 + bytes[index]
  return value
}

export const read_uint32_le = (bytes, offset) => {
  check_bounds(bytes, offset, 4)
  return (bytes[offset] | bytes[offset + 1] << 8 | bytes[offset + 2] << 16 | bytes[offset + 3] << 24) >>> 0
}

/** Reads a short identifier such as a box type. The result is shorter than `length` at the end of `bytes`. */
export const read_identifier = (bytes, offset, length = 4) => String.fromCharCode.apply(null, bytes.subarray(offset, offset + length))

export const encode_identifier = (identifier) => Uint8Array.from(identifier, (character) => character.charCodeAt(0))

/** Encodes `value` big-endian in four bytes. A `bits_per_byte` of 7 gives ID3's syncsafe form. */
export const encode_uint32 = (value, bits_per_byte = 8) =>
  Uint8Array.from([3, 2, 1, 0], (index) => (value >>> index * bits_per_byte) % 2 ** bits_per_byte)

/** Joins `parts`, each a Uint8Array or an array of byte values. */
export const concat_bytes = (parts) => {
  const bytes = new Uint8Array(sum_by(parts, (part) => part.length))
  let offset = 0
  for (const part of parts) {
    bytes.set(part, offset)
    offset += part.length
  }
  return bytes
}
