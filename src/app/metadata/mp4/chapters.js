// MP4 chapters: a QuickTime text track, else a Nero list, which muxers truncate at 255 entries.

import { read_uint } from '#app/metadata/bytes.js'
import { check_chapter_count, ignore_corruption } from '#app/metadata/import-error.js'
import { decode_text } from '#app/metadata/text.js'

import { index_boxes, read_payload } from './boxes.js'
import { list_chapter_samples } from './sample-table.js'

const TEXT_HANDLER_TYPES = ['text', 'sbtl']
// A text sample is a 16-bit length, the title and optional style boxes.
const MAX_SAMPLE_BYTES = 2048
// Samples within this span share one read.
const BATCH_BYTES = 64 * 1024
const NERO_TICKS_PER_MS = 10_000
// A Nero entry is a 64-bit start time, an 8-bit title length and the title.
const NERO_TITLE_OFFSET = 9

const batch_samples = (samples) => {
  const batches = []
  for (const sample of samples) {
    const end = Math.min(sample.end, sample.start + MAX_SAMPLE_BYTES)
    const batch = batches.at(-1)
    if (batch && sample.start >= batch.end && end - batch.start <= BATCH_BYTES) {
      batch.samples.push({ ...sample, end })
      batch.end = end
    } else {
      batches.push({ start: sample.start, end, samples: [{ ...sample, end }] })
    }
  }
  return batches
}

const parse_title = (bytes) => bytes.length < 2 ? '' : decode_text(bytes.subarray(2, 2 + read_uint(bytes, 0, 2)))

// The audio track can also reference tracks of chapter images and URLs; the first text track holds the titles.
const find_chapter_track = async ({ reader, tracks }) => {
  for (const track of tracks) {
    const { chap } = await index_boxes({ reader, parent: track.boxes.tref })
    const references = chap ? await read_payload({ reader, box: chap, max_bytes: 4 * tracks.length }) : []
    for (let offset = 0; offset + 4 <= references.length; offset += 4) {
      const referenced_track = tracks.find(({ id }) => id === read_uint(references, offset))
      if (TEXT_HANDLER_TYPES.includes(referenced_track?.handler_type)) return referenced_track
    }
  }
  return null
}

const read_quicktime_chapters = async ({ reader, tracks }) => {
  const track = await find_chapter_track({ reader, tracks })
  if (!track) return []
  const chapters = []
  for (const batch of batch_samples(await list_chapter_samples({ reader, table: track.table }))) {
    const bytes = await reader.read_bytes({ start: batch.start, end: batch.end, should_read_ahead: false })
    for (const { start, end, start_time } of batch.samples) {
      const title = parse_title(bytes.subarray(start - batch.start, end - batch.start))
      chapters.push({ title, start_ms: start_time * 1000 / track.time_scale })
    }
  }
  return chapters
}

const read_nero_chapters = async ({ reader, box }) => {
  const payload = await read_payload({ reader, box })
  // Version 0 has an 8-bit count. Version 1 has a reserved byte and a 32-bit count.
  const chapter_count = payload[0] === 0 ? read_uint(payload, 4, 1) : read_uint(payload, 5)
  const chapters = []
  let offset = payload[0] === 0 ? 5 : 9
  while (chapters.length < chapter_count && offset + NERO_TITLE_OFFSET <= payload.length) {
    const title_start = offset + NERO_TITLE_OFFSET
    const title_end = title_start + payload[title_start - 1]
    const title = decode_text(payload.subarray(title_start, title_end))
    chapters.push({ title, start_ms: read_uint(payload, offset, 8) / NERO_TICKS_PER_MS })
    check_chapter_count(chapters.length)
    offset = title_end
  }
  return chapters
}

export const read_mp4_chapters = async ({ reader, tracks, nero_box }) => {
  const chapters = await ignore_corruption(read_quicktime_chapters({ reader, tracks })) ?? []
  if (chapters.length > 0 || !nero_box) return chapters
  return await ignore_corruption(read_nero_chapters({ reader, box: nero_box })) ?? []
}
