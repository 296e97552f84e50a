// The duration, tags, cover and chapters of a FLAC stream.

import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { concat_bytes, encode_identifier, encode_uint32, read_uint } from '#app/metadata/bytes.js'
import { create_corrupt_error, ignore_corruption } from '#app/metadata/import-error.js'
import { decode_picture, decode_tags, limit_ranges, MAX_TEXT_BYTES } from '#app/metadata/tag-decoder.js'

import { parse_comment_chapters, read_cue_block_chapters } from './chapters.js'
import { read_sample_range } from './frames.js'

export const FLAC_SIGNATURE = 'fLaC'
const BLOCK_TYPES = { stream_info: 0, comment: 4, cue_sheet: 5, picture: 6 }
const BLOCK_HEADER_BYTES = 4
const STREAM_INFO_BYTES = 34
const LAST_BLOCK_FLAG = 0x80
// Real files have fewer than ten; a run of zeros reads as endless empty blocks.
const MAX_BLOCK_COUNT = 1000

const list_blocks = async ({ reader, start }) => {
  const blocks = []
  for (let offset = start; blocks.length < MAX_BLOCK_COUNT; offset = blocks.at(-1).end) {
    const payload_start = offset + BLOCK_HEADER_BYTES
    const header = await reader.read_bytes({ start: offset, end: payload_start })
    // A frame's sync code ends the list if no block is flagged as the last.
    if (header[0] === 0xff) return blocks
    blocks.push({ type: header[0] & ~LAST_BLOCK_FLAG, start: payload_start, end: payload_start + read_uint(header, 1, 3) })
    if (header[0] & LAST_BLOCK_FLAG) return blocks
  }
  throw create_corrupt_error(`More than ${MAX_BLOCK_COUNT} FLAC metadata blocks`)
}

// In bits: minimum and maximum block size (16 each) and frame size (24 each), sample rate (20), format (8), sample count (36).
const parse_stream_info = (bytes) => ({
  nominal_block_size: read_uint(bytes, 2, 2),
  sample_rate_hz: read_uint(bytes, 10, 3) >> 4,
  // 0 means unknown.
  sample_count: read_uint(bytes, 13, 5) % 2 ** 36
})

const build_container = async ({ reader, blocks }) => {
  const parts = [encode_identifier(FLAC_SIGNATURE)]
  for (const block of blocks) {
    const payload = await reader.read_bytes(block)
    parts.push([block.type | (block === blocks.at(-1) ? LAST_BLOCK_FLAG : 0)], encode_uint32(payload.length).subarray(1), payload)
  }
  return { bytes: concat_bytes(parts), extension: 'flac' }
}

const read_image = async ({ reader, location }) => decode_picture(await build_container({ reader, blocks: location }))

const read_section = async ({ reader, blocks, sample_rate_hz }) => {
  const select_blocks = (name, max_bytes) => limit_ranges({ ranges: blocks.filter(({ type }) => type === BLOCK_TYPES[name]), max_bytes })
  const comment_blocks = select_blocks('comment', MAX_TEXT_BYTES)
  const { tag_blocks, has_picture } = await decode_tags(await build_container({ reader, blocks: comment_blocks }))
  const picture_blocks = [...select_blocks('picture', MAX_COVER_BYTES), ...has_picture ? comment_blocks : []]
  const [cue_block] = select_blocks('cue_sheet', MAX_TEXT_BYTES)
  const comment_chapters = tag_blocks.flatMap(parse_comment_chapters)
  const chapters = comment_chapters.length === 0 && cue_block
    ? await ignore_corruption(read_cue_block_chapters({ reader, block: cue_block, sample_rate_hz })) ?? []
    : comment_chapters
  return { tag_blocks, chapters, cover: picture_blocks.length > 0 ? { read_image, location: picture_blocks } : null }
}

export const read_flac = async ({ reader, start, end }) => {
  const blocks = await list_blocks({ reader, start: start + FLAC_SIGNATURE.length })
  const stream_info_block = blocks.find((block) => block.type === BLOCK_TYPES.stream_info && block.end - block.start === STREAM_INFO_BYTES)
  if (!stream_info_block) throw create_corrupt_error('No valid STREAMINFO block')
  const { nominal_block_size, sample_rate_hz, sample_count } = parse_stream_info(await reader.read_bytes(stream_info_block))
  const range = await read_sample_range({ reader, start: blocks.at(-1).end, end, nominal_block_size })
  if (!range || range.is_truncated || range.end_sample < sample_count) {
    throw create_corrupt_error(`Complete frames end at sample ${range?.end_sample ?? 0} of ${sample_count}`)
  }
  const duration_ms = (range.end_sample - range.start_sample) * 1000 / sample_rate_hz
  return { format: 'flac', duration_ms, is_duration_estimated: false, sections: [await read_section({ reader, blocks, sample_rate_hz })] }
}
