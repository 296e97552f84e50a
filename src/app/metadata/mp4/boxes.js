// Navigation of the MP4 box tree by headers alone. A box is `{ type, start, end, is_truncated }`, and its range is its payload.

import { read_identifier, read_uint } from '#app/metadata/bytes.js'
import { create_corrupt_error } from '#app/metadata/import-error.js'

export const BOX_HEADER_BYTES = 8
const LARGE_HEADER_BYTES = 16
// The version and flags that start the payload of most boxes.
export const VERSION_BYTES = 4
// The version, flags and entry count that precede the entries of a table.
export const TABLE_HEADER_BYTES = 8
// Far more than any real container holds.
const MAX_CHILD_COUNT = 2000
// Holds the largest table of a chapter track, or a Nero list, at the chapter limit.
const MAX_PAYLOAD_BYTES = 4 * 1024 * 1024

// A header is a 32-bit size and then the type.
export const get_box_type = (header) => read_identifier(header, 4)

/** Returns the box at `offset`, clamped to `end`, or null if no valid header is there. */
export const read_box = async ({ reader, offset, end }) => {
  const header = await reader.read_bytes({ start: offset, end: Math.min(end, offset + LARGE_HEADER_BYTES) })
  if (header.length < BOX_HEADER_BYTES) return null
  // A size of 1 means that a 64-bit size follows, and 0 that the box extends to the end.
  const is_large = read_uint(header, 0) === 1 && header.length === LARGE_HEADER_BYTES
  const box_end = offset + (is_large ? read_uint(header, BOX_HEADER_BYTES, 8) : read_uint(header, 0) || end - offset)
  const start = offset + (is_large ? LARGE_HEADER_BYTES : BOX_HEADER_BYTES)
  return box_end < start ? null : { type: get_box_type(header), start, end: Math.min(box_end, end), is_truncated: box_end > end }
}

/** Lists the boxes in `parent`, which may be undefined, from `skipped_bytes` up to the first one of `last_type`. */
export const list_boxes = async ({ reader, parent, skipped_bytes = 0, last_type }) => {
  const boxes = []
  if (!parent) return boxes
  while (boxes.length < MAX_CHILD_COUNT) {
    const box = await read_box({ reader, offset: boxes.at(-1)?.end ?? parent.start + skipped_bytes, end: parent.end })
    if (box) boxes.push(box)
    if (!box || box.type === last_type) break
  }
  return boxes
}

/** Returns the first child of each type in `parent`, keyed by type. */
export const index_boxes = async (params) => Object.fromEntries((await list_boxes(params)).reverse().map((box) => [box.type, box]))

/** Returns the payload of `box`, or its first `max_bytes`. The box is required. */
export const read_payload = async ({ reader, box, max_bytes = MAX_PAYLOAD_BYTES }) => {
  if (!box) throw create_corrupt_error('A required MP4 box is missing')
  return reader.read_bytes({ start: box.start, end: Math.min(box.end, box.start + max_bytes) })
}

/** Returns the size of the time fields in a versioned `payload`. */
export const get_time_field_bytes = (payload) => payload[0] === 1 ? 8 : 4

/** Returns the offset of each entry of the table in `payload`, ignoring any that its count only claims. */
export const list_entry_offsets = ({ payload, entry_bytes }) => {
  const entry_count = Math.min(read_uint(payload, VERSION_BYTES), Math.floor((payload.length - TABLE_HEADER_BYTES) / entry_bytes))
  return Array.from({ length: entry_count }, (_value, index) => TABLE_HEADER_BYTES + index * entry_bytes)
}
