// Finds and counts frames in a window of a stream. A stream is `{ reader, start, end }`.

import { sum_by } from '#app/common/collections.js'

import { get_frame_duration_ms, parse_frame_header } from './frame-header.js'

// Other data often resembles one header, so synchronizing takes a run of consistent frames.
const SYNC_RUN_LENGTH = 4
// Read past a window, to confirm a frame that starts near its end. It holds the largest layer III frame.
const LOOKAHEAD_BYTES = 1536
export const PROBE_BYTES = 8 * 1024
const SEARCH_WINDOW_BYTES = 256 * 1024
const RANGE_WINDOW_BYTES = 1024 * 1024
// A file with no frame this far into it is not audio.
const MAX_LEADING_BYTES = 2 * 1024 * 1024

const is_same_stream = (frame, other_frame) => frame.layer === other_frame?.layer && frame.sample_rate_hz === other_frame.sample_rate_hz

const is_run_start = (bytes, first_frame) => {
  let frame = first_frame
  for (let run_length = 1; run_length < SYNC_RUN_LENGTH; run_length += 1) {
    if (frame.end >= bytes.length) return run_length > 1 || frame.end === bytes.length
    frame = parse_frame_header(bytes, frame.end)
    if (!is_same_stream(first_frame, frame)) return false
  }
  return true
}

/** Summarizes the frames that start in the `length` bytes from `start`, skipping any other data. */
export const scan_frames = async ({ stream, start, length, should_read_ahead = false }) => {
  const bytes = await stream.reader.read_bytes({ start, end: Math.min(stream.end, start + length + LOOKAHEAD_BYTES), should_read_ahead })
  const scan = { frame_count: 0, frame_bytes: 0, duration_ms: 0, bitrates_kbps: new Set() }
  let [first_frame, last_frame] = [null, null]
  let offset = 0
  while (offset !== -1 && offset < length) {
    const frame = parse_frame_header(bytes, offset)
    const is_next_frame = frame && offset === last_frame?.end && is_same_stream(frame, last_frame)
    if (is_next_frame || (frame && is_run_start(bytes, frame))) {
      scan.frame_count += 1
      scan.frame_bytes += frame.end - offset
      scan.duration_ms += get_frame_duration_ms(frame)
      scan.bitrates_kbps.add(frame.bitrate_kbps)
      first_frame ??= frame
      last_frame = frame
      offset = frame.end
    } else {
      offset = bytes.indexOf(0xff, offset + 1)
    }
  }
  const locate_frame = (frame) => frame && { ...frame, offset: start + frame.offset, end: start + frame.end }
  return { ...scan, first_frame: locate_frame(first_frame), last_frame: locate_frame(last_frame) }
}

/** Scans every frame from `start` to `end`, and resolves with one summary per read. */
export const scan_range = async ({ stream, start, end }) => {
  const scans = []
  for (let offset = start; offset < end; offset += RANGE_WINDOW_BYTES) {
    scans.push(await scan_frames({ stream, start: offset, length: Math.min(RANGE_WINDOW_BYTES, end - offset) }))
  }
  return scans
}

export const sum_durations_ms = (scans) => sum_by(scans, (scan) => scan.duration_ms)

export const find_first_frame = async (stream) => {
  let { first_frame } = await scan_frames({ stream, start: stream.start, length: PROBE_BYTES, should_read_ahead: true })
  const search_end = Math.min(stream.end, stream.start + MAX_LEADING_BYTES)
  for (let start = stream.start + PROBE_BYTES; !first_frame && start < search_end; start += SEARCH_WINDOW_BYTES) {
    first_frame = (await scan_frames({ stream, start, length: SEARCH_WINDOW_BYTES })).first_frame
  }
  return first_frame
}

/** Probes the end of the stream, then bisects, because an incomplete download can end in any amount of zeros. */
export const find_last_frame = async ({ stream, first_frame }) => {
  let [search_start, search_end] = [first_frame.offset, Math.max(first_frame.offset, stream.end - PROBE_BYTES)]
  const { last_frame } = await scan_frames({ stream, start: search_end, length: PROBE_BYTES })
  if (last_frame) return last_frame
  while (search_end - search_start > 2 * PROBE_BYTES) {
    const start = Math.floor((search_start + search_end) / 2)
    const scan = await scan_frames({ stream, start, length: PROBE_BYTES })
    if (scan.first_frame) search_start = scan.first_frame.offset
    else search_end = start
  }
  // A probe at `search_end` misses final frames that are too few to synchronize on.
  return (await scan_frames({ stream, start: search_start, length: search_end - search_start + PROBE_BYTES })).last_frame ?? first_frame
}
