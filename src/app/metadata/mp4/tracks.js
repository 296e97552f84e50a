// The headers and the duration of an MP4 track.

import { sum_by } from '#app/common/collections.js'
import { read_identifier, read_uint } from '#app/metadata/bytes.js'
import { create_corrupt_error } from '#app/metadata/import-error.js'

import {
  get_time_field_bytes, index_boxes, list_boxes, list_entry_offsets, read_payload, TABLE_HEADER_BYTES, VERSION_BYTES
} from './boxes.js'
import { read_time_runs } from './sample-table.js'

// A larger time-to-sample table is not summed; the media header's duration is used.
const MAX_SUMMED_TABLE_BYTES = 64 * 1024
const HANDLER_TYPE_OFFSET = 8
// The first 32 bits of a media time of -1.
const EMPTY_EDIT_TIME = 0xffffffff

// The fields of tkhd, mvhd and mdhd follow a creation time and a modification time.
const get_first_field_offset = (payload) => VERSION_BYTES + 2 * get_time_field_bytes(payload)

const parse_media_header = (payload) => {
  const offset = get_first_field_offset(payload)
  const time_scale = read_uint(payload, offset)
  if (time_scale === 0) throw create_corrupt_error('time_scale is 0')
  return { time_scale, duration: read_uint(payload, offset + 4, get_time_field_bytes(payload)) }
}

/** Returns the track in `box`. Its `boxes` and its sample `table` are box indexes. */
export const read_track = async ({ reader, box }) => {
  const boxes = await index_boxes({ reader, parent: box })
  const { mdhd, hdlr, minf } = await index_boxes({ reader, parent: boxes.mdia })
  const { stbl } = await index_boxes({ reader, parent: minf })
  const table = await index_boxes({ reader, parent: stbl })
  const header = await read_payload({ reader, box: boxes.tkhd })
  const sample_entries = await list_boxes({ reader, parent: table.stsd, skipped_bytes: TABLE_HEADER_BYTES })
  return {
    id: read_uint(header, get_first_field_offset(header)),
    handler_type: read_identifier(await read_payload({ reader, box: hdlr }), HANDLER_TYPE_OFFSET),
    sample_entry_types: sample_entries.map(({ type }) => type),
    ...parse_media_header(await read_payload({ reader, box: mdhd })),
    boxes,
    table
  }
}

/** Returns the duration of the samples in the sample table of `track`, in its time scale. */
export const read_media_duration = async ({ reader, track: { table, duration } }) => {
  if (table.stts && table.stts.end - table.stts.start > MAX_SUMMED_TABLE_BYTES) return duration
  return sum_by(await read_time_runs({ reader, table }), (run) => run.sample_count * run.sample_duration)
}

/** Returns the duration of the media that the edit list of `track` selects, or 0 if it states none. */
export const read_edited_duration_ms = async ({ reader, track, movie_header_box }) => {
  const { elst } = await index_boxes({ reader, parent: track.boxes.edts })
  if (!elst) return 0
  const { time_scale } = parse_media_header(await read_payload({ reader, box: movie_header_box }))
  const payload = await read_payload({ reader, box: elst })
  const field_bytes = get_time_field_bytes(payload)
  // An entry is a duration, a media time and a 32-bit rate.
  const edit_offsets = list_entry_offsets({ payload, entry_bytes: 2 * field_bytes + 4 })
    .filter((offset) => read_uint(payload, offset + field_bytes) !== EMPTY_EDIT_TIME)
  return sum_by(edit_offsets, (offset) => read_uint(payload, offset, field_bytes)) * 1000 / time_scale
}
