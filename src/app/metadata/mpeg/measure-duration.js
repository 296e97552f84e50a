// The duration of a stream from its frames: by arithmetic at a constant bitrate, by counting if it is short, else by sampling.

import { sum_by } from '#app/common/collections.js'
import { get_frame_duration_ms } from './frame-header.js'
import { PROBE_BYTES, scan_frames } from './frame-scan.js'

const COUNT_WINDOW_BYTES = 512 * 1024
const MAX_COUNTED_BYTES = 4 * 1024 * 1024
const BITRATE_PROBE_COUNT = 8
// Padding keeps each frame of a constant-bitrate stream within one slot of its nominal offset.
const ALIGNMENT_TOLERANCE_BYTES = 4
const SAMPLE_WINDOW_BYTES = 16 * 1024
const PILOT_WINDOW_COUNT = 64
const MAX_WINDOW_COUNT = 512
// A quarter of the 2% by which an estimate may be wrong.
const TARGET_RELATIVE_ERROR = 0.005
// A duration from a header or a constant bitrate that is this close to the sampled one is the better estimate.
const AGREEMENT_TOLERANCE = 0.01
// Windows closer than this are replaced by a count, which needs far fewer reads.
const MIN_STRATUM_BYTES = 1.5 * SAMPLE_WINDOW_BYTES
// Silence gathers at both ends and packs much time into few bytes, so the ends are counted.
const EDGE_BYTES = 64 * 1024
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

const sum_durations_ms = (scans) => sum_by(scans, (scan) => scan.duration_ms)

const has_constant_bitrate = ({ scans, first_frame: { bitrate_kbps } }) =>
  bitrate_kbps !== null && scans.every(({ bitrates_kbps }) => bitrates_kbps.size === 1 && bitrates_kbps.has(bitrate_kbps))

const scan_windows = async ({ stream, window_count, get_window }) => {
  const scans = []
  for (let index = 0; index < window_count; index += 1) scans.push(await scan_frames({ stream, ...get_window(index) }))
  return scans
}

const count_range = async ({ stream, start, end }) => {
  const get_window = (index) => {
    const window_start = start + index * COUNT_WINDOW_BYTES
    return { start: window_start, length: Math.min(COUNT_WINDOW_BYTES, end - window_start) }
  }
  const scans = await scan_windows({ stream, window_count: Math.ceil((end - start) / COUNT_WINDOW_BYTES), get_window })
  return { scans, duration_ms: sum_durations_ms(scans) }
}

// Stratified sampling. The offset within each stratum varies, so that periodic audio cannot alias with the strata.
const sample_range = async ({ stream, start, end, window_count }) => {
  const stratum_bytes = (end - start) / window_count
  if (stratum_bytes < MIN_STRATUM_BYTES) return count_range({ stream, start, end })
  const get_window = (index) => ({
    start: Math.floor(start + index * stratum_bytes + (index ** 2 * GOLDEN_RATIO % 1) * (stratum_bytes - SAMPLE_WINDOW_BYTES)),
    length: SAMPLE_WINDOW_BYTES
  })
  const scans = await scan_windows({ stream, window_count, get_window })
  return { scans, duration_ms: sum_durations_ms(scans) * stratum_bytes / SAMPLE_WINDOW_BYTES }
}

// Uses the successive-difference estimator of variance, which suits one sample per stratum.
const get_required_window_count = (scans) => {
  const differences_ms = scans.slice(1).map((scan, index) => scan.duration_ms - scans[index].duration_ms)
  const variance = sum_by(differences_ms, (difference_ms) => difference_ms ** 2) / (2 * differences_ms.length)
  const target_error_ms = TARGET_RELATIVE_ERROR * sum_durations_ms(scans) / scans.length
  return variance === 0 ? 0 : Math.min(MAX_WINDOW_COUNT, Math.ceil(variance / target_error_ms ** 2))
}

const estimate_duration_ms = async (stream) => {
  const interior = { stream, start: stream.start + EDGE_BYTES, end: stream.end - EDGE_BYTES }
  const head = await count_range({ stream, start: stream.start, end: interior.start })
  const tail = await count_range({ stream, start: interior.end, end: stream.end })
  const pilot = await sample_range({ ...interior, window_count: PILOT_WINDOW_COUNT })
  const window_count = get_required_window_count(pilot.scans)
  const sample = window_count > PILOT_WINDOW_COUNT ? await sample_range({ ...interior, window_count }) : pilot
  return head.duration_ms + sample.duration_ms + tail.duration_ms
}

// Returns null unless the bitrate is constant. The result is exact if the last frame is where that bitrate puts it.
const compute_constant_duration = async ({ stream, first_frame, last_frame }) => {
  const probe_spacing_bytes = (stream.end - stream.start - PROBE_BYTES) / (BITRATE_PROBE_COUNT - 1)
  const get_window = (index) => ({ start: stream.start + Math.floor(index * probe_spacing_bytes), length: PROBE_BYTES })
  const scans = await scan_windows({ stream, window_count: BITRATE_PROBE_COUNT, get_window })
  if (!has_constant_bitrate({ scans, first_frame })) return null
  const frame_duration_ms = get_frame_duration_ms(first_frame)
  const nominal_frame_bytes = frame_duration_ms * first_frame.bitrate_kbps / 8
  // Some encoders never pad, which lowers the real bitrate.
  const is_unpadded = scans.every((scan) => scan.frame_bytes === scan.frame_count * Math.floor(nominal_frame_bytes))
  const frame_bytes = is_unpadded ? Math.floor(nominal_frame_bytes) : nominal_frame_bytes
  const last_index = (last_frame.offset - first_frame.offset) / frame_bytes
  const misalignment_bytes = Math.abs(last_index - Math.round(last_index)) * frame_bytes
  return { duration_ms: (Math.round(last_index) + 1) * frame_duration_ms, is_duration_estimated: misalignment_bytes > ALIGNMENT_TOLERANCE_BYTES }
}

/** Returns `{ duration_ms, is_duration_estimated }` from `first_frame` to `last_frame`. `claimed_duration_ms` is optional. */
export const measure_duration = async ({ reader, first_frame, last_frame, claimed_duration_ms }) => {
  const stream = { reader, start: first_frame.offset, end: last_frame.end }
  const size_bytes = stream.end - stream.start
  const constant_duration = size_bytes > COUNT_WINDOW_BYTES ? await compute_constant_duration({ stream, first_frame, last_frame }) : null
  if (constant_duration && !constant_duration.is_duration_estimated) return constant_duration
  if (size_bytes > MAX_COUNTED_BYTES) {
    const sampled_ms = await estimate_duration_ms(stream)
    const is_plausible = (duration_ms) => Math.abs(duration_ms / sampled_ms - 1) <= AGREEMENT_TOLERANCE
    const duration_ms = [constant_duration?.duration_ms, claimed_duration_ms].find(is_plausible) ?? sampled_ms
    return { duration_ms, is_duration_estimated: true }
  }
  const { scans, duration_ms } = await count_range({ stream, start: stream.start, end: stream.end })
  // The count is exact, but without a seek table a player's positions in a variable-bitrate stream are not.
  return { duration_ms, is_duration_estimated: !has_constant_bitrate({ scans, first_frame }) }
}
