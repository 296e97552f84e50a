// The tags around an MP3, ADTS or FLAC stream: ID3v2 before it; ID3v1, APEv2, Lyrics3 and ID3v2 after it.

import { read_identifier, read_uint32_le } from './bytes.js'
import { get_tag_body_size, read_tag_header, TAG_HEADER_BYTES } from './id3/frames.js'
import { read_id3 } from './id3/read-id3.js'
import { decode_picture, decode_tags, MAX_TEXT_BYTES } from './tag-decoder.js'

// Faulty taggers stack a new tag on the old one. Any beyond this count are skipped like other non-audio bytes.
const MAX_TAG_COUNT = 8
const ID3V1_BYTES = 128
const APE_FOOTER_BYTES = 32
const APE_FOOTER_OFFSETS = { size: 12, flags: 20 }
const LYRICS3_FOOTER_BYTES = 15

/** Returns the headers of the ID3v2 tags at the start of the file. */
export const list_leading_tags = async (reader) => {
  const tags = []
  while (tags.length < MAX_TAG_COUNT) {
    const tag = await read_tag_header({ reader, offset: tags.at(-1)?.next_offset ?? 0 })
    if (!tag) break
    tags.push(tag)
  }
  return tags
}

// Returns the kind and size of the tag that ends where `bytes` end, or null.
const parse_footer = (bytes) => {
  const ape_footer = bytes.subarray(-APE_FOOTER_BYTES)
  if (read_identifier(ape_footer, 0, 8) === 'APETAGEX') {
    const has_header = read_uint32_le(ape_footer, APE_FOOTER_OFFSETS.flags) >>> 31
    return { kind: 'ape', size_bytes: read_uint32_le(ape_footer, APE_FOOTER_OFFSETS.size) + (has_header ? APE_FOOTER_BYTES : 0) }
  }
  const lyrics_match = /^(\d{6})LYRICS200$/.exec(read_identifier(bytes.subarray(-LYRICS3_FOOTER_BYTES), 0, LYRICS3_FOOTER_BYTES))
  if (lyrics_match) return { kind: 'lyrics3', size_bytes: Number(lyrics_match[1]) + LYRICS3_FOOTER_BYTES }
  const id3_footer = bytes.subarray(-TAG_HEADER_BYTES)
  if (read_identifier(id3_footer, 0) === '3DI\x04') {
    return { kind: 'id3v2', size_bytes: get_tag_body_size(id3_footer) + 2 * TAG_HEADER_BYTES }
  }
  return read_identifier(bytes, 0, 3) === 'TAG' ? { kind: 'id3v1', size_bytes: ID3V1_BYTES } : null
}

// In file order, which puts ID3v1 and its truncated values last.
const list_trailing_tags = async ({ reader, start }) => {
  const tags = []
  while (tags.length < MAX_TAG_COUNT) {
    const end = tags[0]?.start ?? reader.size_bytes
    const footer = parse_footer(await reader.read_bytes({ start: end - ID3V1_BYTES, end }))
    if (!footer || end - footer.size_bytes < start) break
    tags.unshift({ kind: footer.kind, start: end - footer.size_bytes, end })
  }
  return tags
}

const read_image = async ({ reader, location }) => decode_picture({ bytes: await reader.read_bytes(location), extension: 'mp3' })

const read_trailing_tag = async ({ reader, kind, start, end }) => {
  if (kind === 'id3v2') {
    const tag = await read_tag_header({ reader, offset: start })
    return tag && read_id3({ reader, tag })
  }
  if (kind === 'lyrics3' || end - start > MAX_TEXT_BYTES) return null
  const { tag_blocks, has_picture } = await decode_tags({ bytes: await reader.read_bytes({ start, end }), extension: 'mp3' })
  return { tag_blocks, chapters: [], cover: has_picture ? { read_image, location: { start, end } } : null }
}

/** Returns a `MetadataSection` for each tag around the stream that begins at `start`, and the offset where that stream ends. */
export const read_outer_tags = async ({ reader, leading_tags, start }) => {
  const sections = []
  for (const tag of leading_tags) sections.push(await read_id3({ reader, tag }))
  const trailing_tags = await list_trailing_tags({ reader, start })
  for (const tag of trailing_tags) sections.push(await read_trailing_tag({ reader, ...tag }))
  return { sections: sections.filter(Boolean), end: trailing_tags[0]?.start ?? reader.size_bytes }
}
