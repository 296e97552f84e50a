// A builder of silent FLAC files: mono, 16 bits, 8 kHz, 4,096 samples a frame.

import { encode_uint, encode_uint_le, encode_uints, join_bytes } from './bytes.js'

const BLOCK_SIZE = 4096
export const FLAC_FRAME_MS = 512

const append_crc = ({ bytes, polynomial, bit_count }) => {
  let crc = 0
  for (const byte of bytes) {
    crc ^= byte << bit_count - 8
    for (let bit_index = 0; bit_index < 8; bit_index += 1) crc = (crc << 1 ^ (crc >> bit_count - 1) * polynomial) % 2 ** bit_count
  }
  return join_bytes(bytes, encode_uint(crc, bit_count / 8))
}

// A frame stores its index, or with `is_variable` the index of its first sample.
const build_audio_frame = ({ index, is_variable }) => {
  const number = Buffer.from(String.fromCodePoint(is_variable ? index * BLOCK_SIZE : index))
  const header = append_crc({ bytes: join_bytes(0xff, is_variable ? 0xf9 : 0xf8, 0xc4, 0x08, number), polynomial: 0x07, bit_count: 8 })
  return append_crc({ bytes: join_bytes(header, 0, 0x12, 0x34), polynomial: 0x8005, bit_count: 16 })
}

export const build_comment_block = ({ comments, claimed_count = comments.length }) => ({
  type: 4,
  payload: [
    [0, claimed_count].map(encode_uint_le),
    comments.map((comment) => [encode_uint_le(Buffer.byteLength(comment)), Buffer.from(comment)])
  ]
})

export const build_picture_block = ({ image, picture_type = 3 }) =>
  ({ type: 6, payload: [encode_uints(picture_type, 10), 'image/jpeg', encode_uints(0, 0, 0, 0, 0, image.length), image] })

/** Each of `tracks` is the sample offset of the track, then those of its index points from 0. The last track is the lead-out. */
export const build_cue_block = (tracks) => ({
  type: 5,
  payload: [Buffer.alloc(395), tracks.length, tracks.map(([offset, ...point_offsets]) => [
    encode_uint(offset, 8), Buffer.alloc(27), point_offsets.length,
    point_offsets.map((point_offset, index) => [encode_uint(point_offset, 8), index, 0, 0, 0])
  ])]
})

export const build_flac = ({
  frame_count = 10, first_index = 0, sample_count = (first_index + frame_count) * BLOCK_SIZE, blocks = [], is_variable
}) => {
  const stream_info = [
    encode_uint(BLOCK_SIZE, 2),
    encode_uint(BLOCK_SIZE, 2),
    Buffer.alloc(6),
    encode_uints(0x01f400f0, sample_count, 0, 0, 0, 0)
  ]
  const encoded_blocks = [{ type: 0, payload: stream_info }, ...blocks]
    .map(({ type, payload }, index) => [type | (index === blocks.length ? 0x80 : 0), encode_uint(join_bytes(payload).length, 3), payload])
  const frames = Array.from({ length: frame_count }, (_value, index) => build_audio_frame({ index: first_index + index, is_variable }))
  return join_bytes('fLaC', encoded_blocks, frames)
}
