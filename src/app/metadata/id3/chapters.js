// Chapters from ID3v2 CHAP frames.

import { read_uint } from '#app/metadata/bytes.js'
import { check_chapter_count, ignore_corruption } from '#app/metadata/import-error.js'
import { create_memory_reader } from '#app/metadata/range-reader.js'
import { decode_text } from '#app/metadata/text.js'

import { list_frames, read_frame_content } from './frames.js'

// Indexed by the first byte of a text frame.
const TEXT_ENCODINGS = ['latin1', 'utf-16le', 'utf-16be', 'utf-8']
// Start time, end time, start offset and end offset.
const TIMING_BYTES = 16
// The title usually precedes the chapter's image, which then need not be read.
const PREFIX_BYTES = 2048
const MAX_FRAME_BYTES = 8 * 1024 * 1024

const decode_title = (content) => {
  const [encoding, bytes] = [TEXT_ENCODINGS[content[0]], content.subarray(1)]
  // Some taggers terminate UTF-16 with a single zero byte.
  return decode_text(encoding?.startsWith('utf-16') ? bytes.subarray(0, bytes.length & ~1) : bytes, encoding)
}

const read_chapter = async ({ frame, max_bytes }) => {
  const bytes = await read_frame_content({ frame, max_bytes })
  const timing_offset = bytes.indexOf(0) + 1
  const start_ms = read_uint(bytes, timing_offset)
  const range = { start: timing_offset + TIMING_BYTES, end: bytes.length }
  const subframes = await list_frames({ reader: create_memory_reader(bytes), version: frame.version, ...range })
  const title_frame = subframes.find(({ id }) => id === 'TIT2')
  const is_prefix = max_bytes === PREFIX_BYTES && frame.end - frame.start > PREFIX_BYTES
  if (is_prefix && (!title_frame || title_frame.end === bytes.length)) return read_chapter({ frame, max_bytes: MAX_FRAME_BYTES })
  if (!title_frame) return { title: '', start_ms }
  return { title: decode_title(await read_frame_content({ frame: title_frame })), start_ms }
}

export const read_id3_chapters = async (frames) => {
  const chapter_frames = frames.filter(({ id }) => id === 'CHAP')
  check_chapter_count(chapter_frames.length)
  const chapters = []
  for (const frame of chapter_frames) chapters.push(await ignore_corruption(read_chapter({ frame, max_bytes: PREFIX_BYTES })))
  return chapters.filter(Boolean)
}
