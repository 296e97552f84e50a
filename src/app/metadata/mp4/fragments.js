// The duration of a fragmented MP4. A long book has tens of thousands of fragments, so the first and last are used where they suffice.

import { sum_by } from '#app/common/collections.js'
import { read_identifier, read_uint } from '#app/metadata/bytes.js'
import { create_corrupt_error } from '#app/metadata/import-error.js'

import { get_time_field_bytes, list_boxes, read_box, read_payload, VERSION_BYTES } from './boxes.js'

// The second window also spans the random access index that ends a long file.
const TAIL_WINDOWS_BYTES = [256 * 1024, 4 * 1024 * 1024]
// Two boxes for each second of a 55-hour book.
const MAX_BOX_COUNT = 400_000
const MOOF_FIRST_BYTE = 'moof'.charCodeAt(0)
// In trex and tfhd.
const TRACK_ID_OFFSET = 4
const TREX_DURATION_OFFSET = 12
// In tfhd and trun, the fields from this offset on are present only with their flag.
const OPTIONAL_FIELDS_OFFSET = 8
const HEADER_FLAGS = { base_data_offset: 0x1, description_index: 0x2, default_duration: 0x8 }
const RUN_FLAGS = { data_offset: 0x1, first_sample_flags: 0x4, sample_duration: 0x100 }
// A sample's duration, size, flags and composition offset, of 32 bits each.
const SAMPLE_FIELD_FLAGS = [0x100, 0x200, 0x400, 0x800]

const read_default_duration = async ({ reader, extends_box, track_id }) => {
  for (const box of await list_boxes({ reader, parent: extends_box })) {
    const payload = await read_payload({ reader, box })
    if (box.type === 'trex' && read_uint(payload, TRACK_ID_OFFSET) === track_id) return read_uint(payload, TREX_DURATION_OFFSET)
  }
  return 0
}

const parse_default_duration = (header) => {
  const flags = read_uint(header, 0)
  const offset = OPTIONAL_FIELDS_OFFSET + (flags & HEADER_FLAGS.base_data_offset ? 8 : 0) + (flags & HEADER_FLAGS.description_index ? 4 : 0)
  return flags & HEADER_FLAGS.default_duration ? read_uint(header, offset) : null
}

const parse_run_duration = ({ payload, default_duration }) => {
  const [flags, sample_count] = [read_uint(payload, 0), read_uint(payload, VERSION_BYTES)]
  if (!(flags & RUN_FLAGS.sample_duration)) return sample_count * default_duration
  const table_offset = OPTIONAL_FIELDS_OFFSET + (flags & RUN_FLAGS.data_offset ? 4 : 0) + (flags & RUN_FLAGS.first_sample_flags ? 4 : 0)
  const entry_bytes = 4 * SAMPLE_FIELD_FLAGS.filter((flag) => flags & flag).length
  let duration = 0
  for (let index = 0; index < sample_count; index += 1) duration += read_uint(payload, table_offset + index * entry_bytes)
  return duration
}

// Returns `{ start_time, duration }` of a traf box, or null if it belongs to another track. `start_time` is optional.
const read_track_fragment = async ({ reader, box, track_id, default_duration }) => {
  const children = await list_boxes({ reader, parent: box })
  const header = await read_payload({ reader, box: children.find(({ type }) => type === 'tfhd') })
  if (read_uint(header, TRACK_ID_OFFSET) !== track_id) return null
  const fragment = { start_time: null, duration: 0 }
  for (const child of children.filter(({ type }) => type === 'tfdt' || type === 'trun')) {
    const payload = await read_payload({ reader, box: child })
    if (child.type === 'tfdt') fragment.start_time = read_uint(payload, VERSION_BYTES, get_time_field_bytes(payload))
    else fragment.duration += parse_run_duration({ payload, default_duration: parse_default_duration(header) ?? default_duration })
  }
  return fragment
}

// Lists the track's fragments from `offset` on, and throws if the file ends inside one.
const list_fragments = async ({ reader, offset, max_count = Infinity, ...track }) => {
  const fragments = []
  let is_data_pending = false
  let box = await read_box({ reader, offset, end: reader.size_bytes })
  for (let box_count = 0; box; box_count += 1) {
    if (fragments.length >= max_count) return fragments
    if (box_count === MAX_BOX_COUNT) throw create_corrupt_error(`More than ${MAX_BOX_COUNT} top-level boxes`)
    if (box.type === 'moof' || box.type === 'mdat') is_data_pending = box.type === 'moof' || box.is_truncated
    const children = box.type === 'moof' ? await list_boxes({ reader, parent: box }) : []
    for (const child of children.filter(({ type }) => type === 'traf')) {
      const fragment = await read_track_fragment({ reader, box: child, ...track })
      if (fragment) fragments.push(fragment)
    }
    box = await read_box({ reader, offset: box.end, end: reader.size_bytes })
  }
  if (is_data_pending) throw create_corrupt_error('The file ends inside a fragment')
  return fragments
}

// A moof box is recognized by two consecutive 8-byte headers: its own and that of its first child, mfhd.
const find_last_fragment_offset = async (reader) => {
  for (const window_bytes of TAIL_WINDOWS_BYTES) {
    const start = Math.max(0, reader.size_bytes - window_bytes)
    const bytes = await reader.read_bytes({ start, end: reader.size_bytes })
    for (let offset = bytes.length - 16; offset >= 0; offset -= 1) {
      if (bytes[offset + 4] !== MOOF_FIRST_BYTE) continue
      if (read_identifier(bytes, offset + 4) === 'moof' && read_identifier(bytes, offset + 12) === 'mfhd') return start + offset
    }
  }
  return reader.size_bytes
}

/** Returns the duration of the track's fragments, which follow `offset`, in its time scale. */
export const read_fragments_duration = async ({ reader, offset, extends_box, track_id }) => {
  const params = { reader, track_id, default_duration: await read_default_duration({ reader, extends_box, track_id }) }
  const [first_fragment] = await list_fragments({ ...params, offset, max_count: 1 })
  const last_fragment = (await list_fragments({ ...params, offset: await find_last_fragment_offset(reader) })).at(-1)
  const has_start_times = [first_fragment, last_fragment].every((fragment) => Number.isFinite(fragment?.start_time))
  if (has_start_times && last_fragment.start_time > first_fragment.start_time) {
    return last_fragment.start_time + last_fragment.duration - first_fragment.start_time
  }
  return sum_by(await list_fragments({ ...params, offset }), ({ duration }) => duration)
}
