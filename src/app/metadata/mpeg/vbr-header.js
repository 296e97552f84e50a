// The Xing, Info or VBRI header that an encoder writes in place of the audio of an MP3's first frame.

import { read_identifier, read_uint } from '#app/metadata/bytes.js'

// After the side information, whose size depends on the MPEG version and the channel count.
const XING_OFFSETS = [13, 21, 36]
const XING_FLAGS = { frame_count: 1, byte_count: 2, seek_table: 4, quality: 8 }
// After `frame_count`, each field is present only with its flag.
const XING_FIELD_OFFSETS = { flags: 4, frame_count: 8, byte_count: 12 }
const SEEK_TABLE_BYTES = 100
// The offset of the 12-bit encoder delay and padding in a LAME extension.
const GAPLESS_OFFSET = 21
const VBRI_OFFSET = 36
const VBRI_FIELD_OFFSETS = { byte_count: 10, frame_count: 14 }

const parse_xing = (bytes) => {
  const flags = read_uint(bytes, XING_FIELD_OFFSETS.flags)
  if (!(flags & XING_FLAGS.frame_count)) return null
  const get_field_size = (name, size_bytes) => flags & XING_FLAGS[name] ? size_bytes : 0
  const lame_offset = XING_FIELD_OFFSETS.byte_count +
    get_field_size('byte_count', 4) + get_field_size('seek_table', SEEK_TABLE_BYTES) + get_field_size('quality', 4)
  const has_gapless_field = /^(LAME|Lav[fc])/.test(read_identifier(bytes, lame_offset)) && lame_offset + GAPLESS_OFFSET + 3 <= bytes.length
  const gapless_field = has_gapless_field ? read_uint(bytes, lame_offset + GAPLESS_OFFSET, 3) : 0
  return {
    frame_count: read_uint(bytes, XING_FIELD_OFFSETS.frame_count),
    size_bytes: flags & XING_FLAGS.byte_count ? read_uint(bytes, XING_FIELD_OFFSETS.byte_count) : 0,
    trimmed_sample_count: (gapless_field >> 12) + (gapless_field & 0xfff)
  }
}

const parse_vbri = (bytes) => {
  if (read_identifier(bytes, 0) !== 'VBRI') return null
  return {
    frame_count: read_uint(bytes, VBRI_FIELD_OFFSETS.frame_count),
    size_bytes: read_uint(bytes, VBRI_FIELD_OFFSETS.byte_count),
    trimmed_sample_count: 0
  }
}

/** Returns the `duration_ms` and `size_bytes` (0 if absent) that the header in `frame` claims, or null without a header. */
export const read_vbr_header = async ({ reader, frame }) => {
  const bytes = await reader.read_bytes({ start: frame.offset, end: frame.end })
  const xing_offset = XING_OFFSETS.find((offset) => ['Xing', 'Info'].includes(read_identifier(bytes, offset)))
  const header = xing_offset ? parse_xing(bytes.subarray(xing_offset)) : parse_vbri(bytes.subarray(VBRI_OFFSET))
  if (!header) return null
  const sample_count = header.frame_count * frame.sample_count - header.trimmed_sample_count
  return { duration_ms: sample_count * 1000 / frame.sample_rate_hz, size_bytes: header.size_bytes }
}
