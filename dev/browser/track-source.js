// Chromium guesses the duration of ADTS and headerless VBR MP3 from their first frames, and seeks by that
// guess. Such a file is therefore cut at the frame of the target, and the element plays the rest of it.

import { scan_frames } from '#app/metadata/mpeg/frame-scan.js'

// Coarse to fine. The last one is under half a second of audio even in silence.
const WINDOW_SIZES_BYTES = [4 * 1024 * 1024, 128 * 1024, 4096, 128]
// The element fails on a source without a few whole frames.
const MIN_SLICE_BYTES = 256
const DURATION_TOLERANCE_MS = 1000

export const is_duration_misjudged = ({ path, duration_ms, element_duration_ms }) =>
  /\.(mp3|aac)$/.test(path) && Math.abs(element_duration_ms - duration_ms) > DURATION_TOLERANCE_MS

/** Resolves with the `url` of the file from a frame just before `offset_ms`, and that frame's `start_ms`. */
export const slice_track = async ({ file_system, path, offset_ms }) => {
  const blob = await file_system.open_blob({ path })
  const reader = { read_bytes: async ({ start, end }) => new Uint8Array(await blob.slice(start, end).arrayBuffer()) }
  let start = 0
  let start_ms = 0
  for (const length of WINDOW_SIZES_BYTES) {
    while (start + length < blob.size) {
      const { duration_ms, last_frame } = await scan_frames({ stream: { reader, end: blob.size }, start, length })
      if (start_ms + duration_ms > offset_ms || last_frame?.end > blob.size - MIN_SLICE_BYTES) break
      start = last_frame?.end ?? start + length
      start_ms += duration_ms
    }
  }
  return { url: URL.createObjectURL(blob.slice(start)), start_ms }
}
