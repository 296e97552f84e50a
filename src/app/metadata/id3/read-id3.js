// The text, cover and chapters of one ID3v2 tag.

import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { concat_bytes, encode_identifier, encode_uint32 } from '#app/metadata/bytes.js'
import { decode_picture, decode_tags, limit_ranges, MAX_TEXT_BYTES } from '#app/metadata/tag-decoder.js'

import { read_id3_chapters } from './chapters.js'
import { list_tag_frames, read_frame_content } from './frames.js'

const V22_TEXT_IDS = {
  TT2: 'TIT2',
  TP1: 'TPE1',
  TP2: 'TPE2',
  TAL: 'TALB',
  TCM: 'TCOM',
  TYE: 'TYER',
  TRK: 'TRCK',
  TPA: 'TPOS',
  TXX: 'TXXX',
  COM: 'COMM',
  TDS: 'TDES'
}
const TEXT_IDS = new Set([...Object.entries(V22_TEXT_IDS).flat(), 'TDRC', 'TDRL', 'MVNM', 'MVIN'])
// A picture frame of this size holds only its header fields.
const EMPTY_PICTURE_BYTES = 20

const encode_frame = ({ id, content }) => {
  // PIC differs from APIC only in that its three-character image format has no terminator.
  if (id === 'PIC') return encode_frame({ id: 'APIC', content: concat_bytes([content.subarray(0, 4), [0], content.subarray(4)]) })
  return concat_bytes([encode_identifier(V22_TEXT_IDS[id] ?? id), encode_uint32(content.length, 7), [0, 0], content])
}

// Always ID3v2.4, because in earlier versions music-metadata splits values at `/`, which breaks names and OverDrive's XML.
const build_container = async ({ frames, max_bytes }) => {
  const encoded_frames = []
  for (const frame of limit_ranges({ ranges: frames, max_bytes })) {
    encoded_frames.push(encode_frame({ id: frame.id, content: await read_frame_content({ frame }) }))
  }
  const body = concat_bytes(encoded_frames)
  return { bytes: concat_bytes([encode_identifier('ID3'), [4, 0, 0], encode_uint32(body.length, 7), body]), extension: 'mp3' }
}

const is_picture_frame = ({ id, start, end }) =>
  ['APIC', 'PIC'].includes(id) && end - start > EMPTY_PICTURE_BYTES && end - start <= MAX_COVER_BYTES

const read_image = async ({ reader, location }) => {
  const frames = (await list_tag_frames({ reader, tag: location })).filter(is_picture_frame)
  return decode_picture(await build_container({ frames, max_bytes: MAX_COVER_BYTES }))
}

/** Returns the `MetadataSection` of `tag`, a result of `read_tag_header`. */
export const read_id3 = async ({ reader, tag }) => {
  const frames = await list_tag_frames({ reader, tag })
  const chapters = await read_id3_chapters(frames)
  const text_frames = frames.filter(({ id }) => TEXT_IDS.has(id))
  const { tag_blocks } = await decode_tags(await build_container({ frames: text_frames, max_bytes: MAX_TEXT_BYTES }))
  return { tag_blocks, chapters, cover: frames.some(is_picture_frame) ? { read_image, location: tag } : null }
}
