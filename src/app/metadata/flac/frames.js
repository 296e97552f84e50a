// Locates the first and last frames of a FLAC stream, whose sample numbers show its real length.

import { read_uint } from '#app/metadata/bytes.js'

// A header is a sync code, four codes (block size, sample rate, channels, sample size), a number, optional fields and a CRC-8.
const MAX_HEADER_BYTES = 16
const NUMBER_OFFSET = 4
// By block size code. Codes 6 and 7 store the size after the sample number.
const BLOCK_SIZES = [0, 192, 576, 1152, 2304, 4608, 0, 0, 256, 512, 1024, 2048, 4096, 8192, 16384, 32768]
const BLOCK_SIZE_FIELD_BYTES = { 6: 1, 7: 2 }
const SAMPLE_RATE_FIELD_BYTES = { 12: 1, 13: 2, 14: 2 }
// The first window holds a typical frame; the second holds the largest that real encoders write.
const TAIL_WINDOWS_BYTES = [24 * 1024, 1024 * 1024]
// Bounds the checksum work on data with many false sync codes.
const MAX_CANDIDATE_COUNT = 8

const create_crc_table = ({ polynomial, bit_count }) => Uint16Array.from({ length: 256 }, (_value, byte) => {
  let crc = byte << bit_count - 8
  for (let bit_index = 0; bit_index < 8; bit_index += 1) crc = (crc >> bit_count - 1 ? crc << 1 ^ polynomial : crc << 1) % 2 ** bit_count
  return crc
})
const CRC8_TABLE = create_crc_table({ polynomial: 0x07, bit_count: 8 })
const CRC16_TABLE = create_crc_table({ polynomial: 0x8005, bit_count: 16 })

// The frame or sample number is coded like UTF-8, in up to seven bytes. Returns its `value` and `end` offset, or null.
const parse_coded_number = (bytes) => {
  const prefix_length = Math.clz32(~bytes[NUMBER_OFFSET] << 24)
  if (prefix_length === 1 || prefix_length > 7) return null
  const end = NUMBER_OFFSET + Math.max(1, prefix_length)
  const leading_bits = bytes[NUMBER_OFFSET] & 0x7f >> prefix_length
  return { value: bytes.subarray(NUMBER_OFFSET + 1, end).reduce((value, byte) => value * 64 + (byte & 0x3f), leading_bits), end }
}

// Returns `{ start_sample, end_sample }` of the frame at the start of `bytes`, or null.
const parse_frame_header = ({ bytes, nominal_block_size }) => {
  if (bytes[0] !== 0xff || (bytes[1] & 0xfe) !== 0xf8 || bytes[3] & 1) return null
  const number = parse_coded_number(bytes)
  const block_size_code = bytes[2] >> 4
  if (number === null || block_size_code === 0) return null
  const block_size_end = number.end + (BLOCK_SIZE_FIELD_BYTES[block_size_code] ?? 0)
  const crc_offset = block_size_end + (SAMPLE_RATE_FIELD_BYTES[bytes[2] & 15] ?? 0)
  if (bytes.subarray(0, crc_offset).reduce((crc, byte) => CRC8_TABLE[crc ^ byte], 0) !== bytes[crc_offset]) return null
  const block_size = BLOCK_SIZES[block_size_code] || read_uint(bytes, number.end, block_size_end - number.end) + 1
  const has_variable_block_size = (bytes[1] & 1) === 1
  const start_sample = has_variable_block_size ? number.value : number.value * nominal_block_size
  return { start_sample, end_sample: start_sample + block_size }
}

// A frame stores no length, but the running CRC-16 is zero after its last byte, whatever follows it.
const is_frame_complete = (bytes) => {
  let crc = 0
  for (let index = 0; index < bytes.length; index += 1) {
    crc = (crc << 8 & 0xffff) ^ CRC16_TABLE[crc >> 8 ^ bytes[index]]
    if (crc === 0) return true
  }
  return false
}

const find_last_frame = ({ bytes, nominal_block_size }) => {
  const incomplete_frames = []
  for (let offset = bytes.length - 1; offset >= 0 && incomplete_frames.length < MAX_CANDIDATE_COUNT; offset -= 1) {
    const frame = bytes[offset] === 0xff && parse_frame_header({ bytes: bytes.subarray(offset), nominal_block_size })
    if (!frame) continue
    if (is_frame_complete(bytes.subarray(offset))) {
      return { end_sample: frame.end_sample, is_truncated: incomplete_frames.some(({ start_sample }) => start_sample === frame.end_sample) }
    }
    incomplete_frames.push(frame)
  }
  return null
}

/**
 * Returns the `start_sample` of the first frame and the `end_sample` of the last complete frame, or null without one.
 * `is_truncated` is true if part of a further frame follows.
 */
export const read_sample_range = async ({ reader, start, end, nominal_block_size }) => {
  const first_frame = parse_frame_header({ bytes: await reader.read_bytes({ start, end: start + MAX_HEADER_BYTES }), nominal_block_size })
  for (const window_bytes of TAIL_WINDOWS_BYTES) {
    const bytes = await reader.read_bytes({ start: Math.max(start, end - window_bytes), end })
    const last_frame = find_last_frame({ bytes, nominal_block_size })
    if (last_frame) return { start_sample: first_frame?.start_sample ?? 0, ...last_frame }
  }
  return null
}
