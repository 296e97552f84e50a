// Estimates the duration of a long variable-bitrate stream by stratified sampling: one window of frames from each equal part.

import { sum_by } from '#app/common/collections.js'

import { scan_frames, scan_range, sum_durations_ms } from './frame-scan.js'

// For speech, the error depends on the total of sampled bytes and hardly on the window size, so large windows save reads.
// Still larger ones would leave too few strata for a bitrate that varies by chapter.
const WINDOW_BYTES = 32 * 1024
const STRATUM_COUNT = 320
export const MAX_SAMPLE_BYTES = WINDOW_BYTES * STRATUM_COUNT
// A sample takes every Nth stratum, so each one contains the previous one and no window is read twice.
const STRIDES = [8, 4, 2, 1]
// Where the bitrate is known to change, a sparse sample could miss a short section that has a large share of the duration.
const VARIABLE_BITRATE_STRIDES = [2, 1]
// A quarter of the 2% error that an estimate may have.
const TARGET_RELATIVE_ERROR = 0.005
const MAX_SAMPLED_FRACTION = 0.7
// Silence is common at both ends and has a much longer duration per byte, so the ends are scanned in full.
const EDGE_BYTES = 64 * 1024
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

// Uses the successive-difference estimator of variance, which suits one window per stratum.
const get_required_window_count = (scans) => {
  const differences_ms = scans.slice(1).map((scan, index) => scan.duration_ms - scans[index].duration_ms)
  const variance = sum_by(differences_ms, (difference_ms) => difference_ms ** 2) / (2 * differences_ms.length)
  const target_error_ms = TARGET_RELATIVE_ERROR * sum_durations_ms(scans) / scans.length
  return variance === 0 ? 0 : variance / target_error_ms ** 2
}

/** Returns a function from a stride to the scans of its windows. */
const create_sampler = ({ stream, start, end }) => {
  const spacing_bytes = (end - start - WINDOW_BYTES) / STRATUM_COUNT
  const scans_by_index = []
  return async (stride) => {
    for (let index = 0; index < STRATUM_COUNT; index += stride) {
      // The offset within each stratum varies, so that periodic audio cannot alias with the strata.
      const jitter_bytes = (index ** 2 * GOLDEN_RATIO % 1) * Math.max(0, spacing_bytes - WINDOW_BYTES)
      const window_start = Math.floor(start + index * spacing_bytes + jitter_bytes)
      scans_by_index[index] ??= await scan_frames({ stream, start: window_start, length: WINDOW_BYTES })
    }
    return scans_by_index.filter(Boolean)
  }
}

const sample_range_ms = async ({ strides, ...range }) => {
  const size_bytes = range.end - range.start
  const read_sample = create_sampler(range)
  let scans
  for (const stride of strides) {
    scans = await read_sample(stride)
    const required_count = Math.min(STRATUM_COUNT, get_required_window_count(scans))
    if (required_count <= scans.length) break
    // A full scan is exact, and needs far fewer reads than a sample of most of the range.
    if (required_count * WINDOW_BYTES > MAX_SAMPLED_FRACTION * size_bytes) return sum_durations_ms(await scan_range(range))
  }
  return sum_durations_ms(scans) * size_bytes / (scans.length * WINDOW_BYTES)
}

/** The result depends on the content of `stream` alone, so every device derives the same sync key from it. */
export const sample_duration_ms = async ({ stream, has_several_bitrates }) => {
  const interior = { stream, start: stream.start + EDGE_BYTES, end: stream.end - EDGE_BYTES }
  const head_scans = await scan_range({ stream, start: stream.start, end: interior.start })
  const tail_scans = await scan_range({ stream, start: interior.end, end: stream.end })
  const strides = has_several_bitrates ? VARIABLE_BITRATE_STRIDES : STRIDES
  return sum_durations_ms([...head_scans, ...tail_scans]) + await sample_range_ms({ ...interior, strides })
}
