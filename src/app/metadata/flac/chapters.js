// FLAC's three forms of chapters: CHAPTERnnn comments, a CUESHEET comment and a CUESHEET block.

import { read_uint } from '#app/metadata/bytes.js'
import { parse_cue_text } from '#app/metadata/cue.js'
import { parse_timestamp } from '#app/metadata/text.js'

// After the catalog number, the lead-in and reserved bytes.
const TRACK_COUNT_OFFSET = 395
// A track starts with a 64-bit sample offset, and ends with its count of index points.
const TRACK_BYTES = 36
// An index point is a 64-bit sample offset within its track, its number and reserved bytes.
const INDEX_POINT_BYTES = 12
const INDEX_NUMBER_OFFSET = 8

export const parse_comment_chapters = (tag_block) => {
  const chapters = [...tag_block]
    .filter(([key]) => /^CHAPTER\d+$/.test(key))
    .map(([key, [timestamp]]) => ({ title: tag_block.get(`${key}NAME`)?.[0] ?? '', start_ms: parse_timestamp(timestamp) }))
    .filter(({ start_ms }) => start_ms !== null)
  return chapters.length > 0 ? chapters : parse_cue_text(tag_block.get('CUESHEET')?.[0] ?? '')
}

/** A CUESHEET block has no titles, and its last track is the lead-out. */
export const read_cue_block_chapters = async ({ reader, block, sample_rate_hz }) => {
  const bytes = await reader.read_bytes(block)
  let offset = TRACK_COUNT_OFFSET + 1
  return Array.from({ length: read_uint(bytes, TRACK_COUNT_OFFSET, 1) - 1 }, () => {
    const points_offset = offset + TRACK_BYTES
    const point_count = read_uint(bytes, points_offset - 1, 1)
    const point_offsets = Array.from({ length: point_count }, (_value, index) => points_offset + index * INDEX_POINT_BYTES)
    const start_point_offset = point_offsets.find((point_offset) => bytes[point_offset + INDEX_NUMBER_OFFSET] === 1)
    const start_sample = read_uint(bytes, offset, 8) + (start_point_offset ? read_uint(bytes, start_point_offset, 8) : 0)
    offset = points_offset + point_count * INDEX_POINT_BYTES
    return { title: '', start_ms: start_sample * 1000 / sample_rate_hz }
  })
}
