// The format and duration of an MP3 or ADTS stream.

import { create_corrupt_error, ignore_corruption } from '#app/metadata/import-error.js'

import { find_first_frame, find_last_frame } from './frame-scan.js'
import { measure_duration } from './measure-duration.js'
import { read_vbr_header } from './vbr-header.js'

// Encoders disagree on whether a header's byte count includes its own frame and an ID3v1 tag.
const HEADER_TOLERANCE_MS = 100
// The bitrates of layer III, with a margin for trimmed samples.
const [MIN_BITRATE_KBPS, MAX_BITRATE_KBPS] = [7, 340]

// False for a file that was truncated or concatenated after it was encoded.
const is_header_accurate = ({ header, size_bytes }) => {
  const bitrate_kbps = header.size_bytes * 8 / header.duration_ms
  const difference_ms = Math.abs(size_bytes - header.size_bytes) * 8 / bitrate_kbps
  return bitrate_kbps >= MIN_BITRATE_KBPS && bitrate_kbps <= MAX_BITRATE_KBPS && difference_ms <= HEADER_TOLERANCE_MS
}

const require_first_frame = async (stream) => {
  const frame = await find_first_frame(stream)
  if (!frame) throw create_corrupt_error(`No MPEG audio or ADTS frames after offset ${stream.start}`)
  return frame
}

export const read_mpeg = async (stream) => {
  const { reader } = stream
  const first_frame = await require_first_frame(stream)
  const last_frame = await find_last_frame({ stream, first_frame })
  if (last_frame.offset === first_frame.offset) throw create_corrupt_error(`The only frame is at offset ${first_frame.offset}`)
  const { format } = first_frame
  const header = await ignore_corruption(read_vbr_header({ reader, frame: first_frame }))
  if (header && is_header_accurate({ header, size_bytes: last_frame.end - first_frame.offset })) {
    return { format, duration_ms: header.duration_ms, is_duration_estimated: false, sections: [] }
  }
  const first_audio_frame = header ? await require_first_frame({ ...stream, start: first_frame.end }) : first_frame
  const duration = await measure_duration({ reader, first_frame: first_audio_frame, last_frame, claimed_duration_ms: header?.duration_ms })
  return { format, ...duration, sections: [] }
}
