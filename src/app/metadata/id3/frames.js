// The structure of ID3v2.2, 2.3 and 2.4 tags. Frames are located without reading their content, so pictures cost nothing.

import { unzlibSync } from 'fflate'

import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { read_identifier, read_uint } from '#app/metadata/bytes.js'
import { MAX_CHAPTER_COUNT } from '#app/metadata/import-error.js'
import { create_memory_reader } from '#app/metadata/range-reader.js'

export const TAG_HEADER_BYTES = 10
// Above the chapter limit, so that a tag with too many chapters is rejected, not truncated.
const MAX_FRAME_COUNT = 2 * MAX_CHAPTER_COUNT
// Bounds decompressed output by the input, not by the size that a frame claims. Text and images compress far less.
const MAX_COMPRESSION_RATIO = 16
const TAG_FLAGS = { unsynchronized: 0x80, extended_header: 0x40, footer: 0x10 }
// By major version. The flag masks apply to the last byte of the frame header.
const FRAME_LAYOUTS = {
  2: { header_bytes: 6, field_bytes: 3, flags: {} },
  3: { header_bytes: 10, field_bytes: 4, flags: { compressed: 0x80, encrypted: 0x40, grouped: 0x20, data_length: 0x80 } },
  4: {
    header_bytes: 10,
    field_bytes: 4,
    flags: { grouped: 0x40, compressed: 0x08, encrypted: 0x04, unsynchronized: 0x02, data_length: 0x01 }
  }
}
// Some taggers pad a three-character ID3v2.2 id to fit a later version.
const FRAME_ID_PATTERN = /^[A-Z][A-Z\d]{2}[A-Z\d \0]?$/
// How strongly the bytes at an offset indicate that a frame ends there.
const BOUNDARY_SCORES = { other: 0, padding: 1, frame_or_end: 2 }

const read_syncsafe = (bytes, offset) => bytes.subarray(offset, offset + 4).reduce((value, byte) => value * 128 + (byte & 0x7f), 0)

// A tag's header and footer are a 3-byte identifier, a major and a minor version, flags, and this size.
export const get_tag_body_size = (header) => read_syncsafe(header, 6)

const remove_unsynchronization = (bytes) => bytes.filter((byte, index) => byte !== 0 || bytes[index - 1] !== 0xff)

/** Returns the tag at `offset`, or null. `start` and `end` delimit its body, and `next_offset` follows its footer. */
export const read_tag_header = async ({ reader, offset }) => {
  const start = offset + TAG_HEADER_BYTES
  const bytes = await reader.read_bytes({ start: offset, end: start })
  if (bytes.length < TAG_HEADER_BYTES || read_identifier(bytes, 0, 3) !== 'ID3') return null
  const [version, flags, end] = [bytes[3], bytes[5], start + get_tag_body_size(bytes)]
  return { version, flags, start, end, next_offset: end + (version === 4 && flags & TAG_FLAGS.footer ? TAG_HEADER_BYTES : 0) }
}

const score_boundary = async ({ reader, offset, end }) => {
  if (offset > end) return BOUNDARY_SCORES.other
  const bytes = await reader.read_bytes({ start: offset, end: Math.min(end, offset + TAG_HEADER_BYTES) })
  if (offset === end || FRAME_ID_PATTERN.test(read_identifier(bytes, 0))) return BOUNDARY_SCORES.frame_or_end
  return bytes.every((byte) => byte === 0) ? BOUNDARY_SCORES.padding : BOUNDARY_SCORES.other
}

// ID3v2.4 sizes are syncsafe, but iTunes and others write plain integers. What follows the frame shows which one this is.
const resolve_frame_size = async ({ reader, header, start, end }) => {
  const [plain_size, syncsafe_size] = [read_uint(header, 4), read_syncsafe(header, 4)]
  if (plain_size === syncsafe_size || start + plain_size > end) return syncsafe_size
  if (plain_size & 0x80808080) return plain_size
  const syncsafe_score = await score_boundary({ reader, offset: start + syncsafe_size, end })
  if (syncsafe_score === BOUNDARY_SCORES.frame_or_end) return syncsafe_size
  return await score_boundary({ reader, offset: start + plain_size, end }) > syncsafe_score ? plain_size : syncsafe_size
}

/** Lists the frames from `start` up to `end`, padding or the first malformed header. A frame's range is its payload. */
export const list_frames = async ({ reader, version, start, end, inherited_flags = 0 }) => {
  const { header_bytes, field_bytes } = FRAME_LAYOUTS[version]
  const frames = []
  for (let offset = start; offset + header_bytes <= end && frames.length < MAX_FRAME_COUNT; offset = frames.at(-1).end) {
    const payload_start = offset + header_bytes
    const header = await reader.read_bytes({ start: offset, end: payload_start })
    const id = read_identifier(header, 0, field_bytes)
    if (!FRAME_ID_PATTERN.test(id)) break
    const size = version === 4
      ? await resolve_frame_size({ reader, header, start: payload_start, end })
      : read_uint(header, field_bytes, field_bytes)
    const flags = header[header_bytes - 1] | inherited_flags
    frames.push({ reader, version, id: id.replace(/[ \0]/, ''), flags, start: payload_start, end: Math.min(end, payload_start + size) })
  }
  return frames
}

const get_extended_header_size = async ({ reader, tag, start }) => {
  if (!(tag.flags & TAG_FLAGS.extended_header)) return 0
  const bytes = await reader.read_bytes({ start, end: start + 4 })
  // Some taggers set the flag without writing the header.
  if (FRAME_ID_PATTERN.test(read_identifier(bytes, 0))) return 0
  return read_syncsafe(bytes, 0) + (tag.version === 4 ? 0 : 4)
}

// Before ID3v2.4, unsynchronization also covers frame headers, so the whole body must be decoded first.
const open_tag_body = async ({ reader, tag: { version, flags, start, end } }) => {
  if (!(flags & TAG_FLAGS.unsynchronized)) return { reader, start, end }
  if (version === 4) return { reader, start, end, inherited_flags: FRAME_LAYOUTS[4].flags.unsynchronized }
  const bytes = remove_unsynchronization(await reader.read_bytes({ start, end: Math.min(end, start + MAX_COVER_BYTES) }))
  return { reader: create_memory_reader(bytes), start: 0, end: bytes.length }
}

export const list_tag_frames = async ({ reader, tag }) => {
  if (!(tag.version in FRAME_LAYOUTS)) return []
  const body = await open_tag_body({ reader, tag })
  return list_frames({ ...body, version: tag.version, start: body.start + await get_extended_header_size({ ...body, tag }) })
}

const decompress_content = (bytes) => {
  try {
    return unzlibSync(bytes, { out: new Uint8Array(Math.min(bytes.length * MAX_COMPRESSION_RATIO, MAX_COVER_BYTES)) })
  } catch {
    return new Uint8Array(0)
  }
}

/** Returns the content of `frame`, from at most `max_bytes` of its payload. It is empty for an encrypted or malformed frame. */
export const read_frame_content = async ({ frame: { reader, version, flags, start, end }, max_bytes = Infinity }) => {
  const has_flag = (name) => (flags & FRAME_LAYOUTS[version].flags[name]) !== 0
  if (has_flag('encrypted')) return new Uint8Array(0)
  const payload = await reader.read_bytes({ start, end: Math.min(end, start + max_bytes) })
  const prefix_bytes = (has_flag('grouped') ? 1 : 0) + (has_flag('data_length') ? 4 : 0)
  const content = (has_flag('unsynchronized') ? remove_unsynchronization(payload) : payload).subarray(prefix_bytes)
  return has_flag('compressed') ? decompress_content(content) : content
}
