// Builders of ID3v2, ID3v1 and APEv2 tags.

import { encode_uint, encode_uint_le, encode_uints, join_bytes } from './bytes.js'

export const apply_unsynchronization = (bytes) => Buffer.from([...bytes].flatMap((byte) => byte === 0xff ? [0xff, 0] : [byte]))

export const build_frame = ({ id, content, version = 4, flags = 0, is_size_syncsafe = version === 4 }) => {
  const payload = join_bytes(content)
  if (version === 2) return join_bytes(id, encode_uint(payload.length, 3), payload)
  return join_bytes(id, encode_uint(payload.length, 4, is_size_syncsafe ? 128 : 256), 0, flags, payload)
}

export const build_text_frame = (id, text, options) => build_frame({ id, content: [3, Buffer.from(text)], ...options })

export const build_picture_frame = ({ image, picture_type = 3, ...options }) =>
  build_frame({ id: 'APIC', content: [0, 'image/jpeg\0', picture_type, '\0', image], ...options })

export const build_chapter_frame = ({ title, start_ms, leading_frames = [] }) => build_frame({
  id: 'CHAP',
  content: [`ch${start_ms}\0`, encode_uints(start_ms, 0, 0, 0), leading_frames, title ? build_text_frame('TIT2', title) : []]
})

export const build_id3v2 = ({ frames, version = 4, flags = 0 }) => {
  const body = join_bytes(frames)
  const fields = [version, 0, flags, encode_uint(body.length, 4, 128)]
  return join_bytes('ID3', fields, body, flags & 0x10 ? ['3DI', fields] : [])
}

export const build_id3v1 = ({ title = '', artist = '', album = '' }) =>
  join_bytes('TAG', [title, artist, album].map((text) => text.padEnd(30, '\0')), Buffer.alloc(35))

/** A string in `fields` is a text item, and a buffer is a binary item. */
export const build_ape_tag = (fields) => {
  const items = Object.entries(fields).map(([key, value]) =>
    join_bytes([Buffer.byteLength(value), typeof value === 'string' ? 0 : 2].map(encode_uint_le), `${key}\0`, Buffer.from(value)))
  const build_header = (flags) => ['APETAGEX', [2000, join_bytes(items).length + 32, items.length, flags, 0, 0].map(encode_uint_le)]
  return join_bytes(build_header(0xa0000000), items, build_header(0x80000000))
}
