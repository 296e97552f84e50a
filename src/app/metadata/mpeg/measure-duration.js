// The duration of a stream from its frames: by arithmetic at a constant bitrate, by a full scan if it is short, else by sampling.

import { get_frame_duration_ms } from './frame-header.js'
import { PROBE_BYTES, scan_frames, scan_range, sum_durations_ms } from './frame-scan.js'
import { MAX_SAMPLE_BYTES, sample_duration_ms } from './sample-duration.js'

// Up to these sizes, a full scan costs less than the bitrate probes, and little more than the smallest sample.
const MAX_UNPROBED_BYTES = 512 * 1024
const MAX_UNSAMPLED_BYTES = 4 * 1024 * 1024
const BITRATE_PROBE_COUNT = 8
// Padding keeps each frame of a constant-bitrate stream within one slot of its nominal offset.
const ALIGNMENT_TOLERANCE_BYTES = 4
// A duration from a header or a constant bitrate that is this close to the sampled one is the better estimate.
const AGREEMENT_TOLERANCE = 0.01

const has_constant_bitrate = ({ scans, first_frame: { bitrate_kbps } }) =>
  bitrate_kbps !== null && scans.every(({ bitrates_kbps }) => bitrates_kbps.size === 1 && bitrates_kbps.has(bitrate_kbps))

/** Scans evenly spaced windows, up to the first that disproves a constant bitrate. */
const probe_bitrates = async ({ stream, first_frame }) => {
  const spacing_bytes = (stream.end - stream.start - PROBE_BYTES) / (BITRATE_PROBE_COUNT - 1)
  const scans = []
  while (scans.length < BITRATE_PROBE_COUNT && has_constant_bitrate({ scans, first_frame })) {
    scans.push(await scan_frames({ stream, start: stream.start + Math.floor(scans.length * spacing_bytes), length: PROBE_BYTES }))
  }
  return scans
}

/** The result is exact if `last_frame` is at an offset that the bitrate predicts. */
const compute_constant_duration = ({ scans, first_frame, last_frame }) => {
  const frame_duration_ms = get_frame_duration_ms(first_frame)
  const nominal_frame_bytes = frame_duration_ms * first_frame.bitrate_kbps / 8
  // Some encoders never pad, which lowers the real bitrate.
  const is_unpadded = scans.every((scan) => scan.frame_bytes === scan.frame_count * Math.floor(nominal_frame_bytes))
  const frame_bytes = is_unpadded ? Math.floor(nominal_frame_bytes) : nominal_frame_bytes
  const last_index = Math.round((last_frame.offset - first_frame.offset) / frame_bytes)
  const misalignment_bytes = Math.abs(first_frame.offset + last_index * frame_bytes - last_frame.offset)
  return { duration_ms: (last_index + 1) * frame_duration_ms, is_duration_estimated: misalignment_bytes > ALIGNMENT_TOLERANCE_BYTES }
}

const scan_duration = async ({ stream, first_frame }) => {
  const scans = await scan_range({ stream, start: stream.start, end: stream.end })
  // The sum is exact, but without a seek table a player's positions in a variable-bitrate stream are not.
  return { duration_ms: sum_durations_ms(scans), is_duration_estimated: !has_constant_bitrate({ scans, first_frame }) }
}

/** Returns `{ duration_ms, is_duration_estimated }` from `first_frame` to `last_frame`. `claimed_duration_ms` is optional. */
export const measure_duration = async ({ reader, first_frame, last_frame, claimed_duration_ms }) => {
  const stream = { reader, start: first_frame.offset, end: last_frame.end }
  const size_bytes = stream.end - stream.start
  if (size_bytes <= MAX_UNPROBED_BYTES) return scan_duration({ stream, first_frame })

  const probe = { scans: await probe_bitrates({ stream, first_frame }), first_frame, last_frame }
  const constant_duration = has_constant_bitrate(probe) ? compute_constant_duration(probe) : null
  if (constant_duration?.is_duration_estimated === false) return constant_duration

  // A variable bitrate usually needs the largest sample.
  const has_several_bitrates = new Set(probe.scans.flatMap(({ bitrates_kbps }) => [...bitrates_kbps])).size > 1
  if (size_bytes <= (has_several_bitrates ? MAX_SAMPLE_BYTES : MAX_UNSAMPLED_BYTES)) return scan_duration({ stream, first_frame })

  const sampled_ms = await sample_duration_ms({ stream, has_several_bitrates })
  const is_plausible = (duration_ms) => Math.abs(duration_ms / sampled_ms - 1) <= AGREEMENT_TOLERANCE
  const duration_ms = [constant_duration?.duration_ms, claimed_duration_ms].find(is_plausible) ?? sampled_ms
  return { duration_ms, is_duration_estimated: true }
}
