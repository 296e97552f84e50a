// The tags and the cover in an MP4's iTunes item lists.

import { concat_bytes, encode_identifier, encode_uint32, read_uint } from '#app/metadata/bytes.js'
import { decode_tags, limit_ranges, MAX_COVER_BYTES, MAX_TEXT_BYTES } from '#app/metadata/tag-decoder.js'
import { BOX_HEADER_BYTES, index_boxes, list_boxes, read_payload } from './boxes.js'

const TEXT_ITEM_TYPES = new Set([
  '©nam', '©ART', '©aut', '©alb', 'aART', '©nrt', '©wrt', '©mvn', '©mvi', '©day', 'ldes', 'desc', '©des', '©cmt', 'trkn', 'disk', '----'
])
// The fields before the value: a type and a locale in a data box, a version in the name box of a freeform item.
const PREFIX_BYTES = { data: 8, name: 4 }

const encode_box = (type, payload) => concat_bytes([encode_uint32(BOX_HEADER_BYTES + payload.length), encode_identifier(type), payload])

const list_items = async ({ reader, meta_box }) => {
  // ISO's meta box starts with a version field of zeros; QuickTime's starts with its first child.
  const has_version = read_uint(await read_payload({ reader, box: meta_box, max_bytes: 4 }), 0) === 0
  const { ilst } = await index_boxes({ reader, parent: { start: meta_box.start + (has_version ? 4 : 0), end: meta_box.end }, last_type: 'ilst' })
  return list_boxes({ reader, parent: ilst })
}

// Omits empty and malformed children, because music-metadata rejects a whole list for one of them.
const list_item_fields = async ({ reader, item }) => (await list_boxes({ reader, parent: item }))
  .filter(({ type, start, end, is_truncated }) => !is_truncated && end - start > PREFIX_BYTES[type])

const build_container = async ({ reader, items }) => {
  const encoded_items = []
  for (const item of limit_ranges({ ranges: items.filter(({ type }) => TEXT_ITEM_TYPES.has(type)), max_bytes: MAX_TEXT_BYTES })) {
    const encoded_fields = []
    for (const box of await list_item_fields({ reader, item })) encoded_fields.push(encode_box(box.type, await read_payload({ reader, box })))
    encoded_items.push(encode_box(item.type, concat_bytes(encoded_fields)))
  }
  return { bytes: encode_box('ilst', concat_bytes(encoded_items)), extension: 'm4a' }
}

// The value of a cover item is the image file itself.
const read_image = ({ reader, location }) => reader.read_bytes({ ...location, should_read_ahead: false })

const find_cover = async ({ reader, items }) => {
  for (const item of items.filter(({ type }) => type === 'covr')) {
    const box = (await list_item_fields({ reader, item })).find(({ type, start, end }) => type === 'data' && end - start <= MAX_COVER_BYTES)
    if (box) return { read_image, location: { start: box.start + PREFIX_BYTES.data, end: box.end } }
  }
  return null
}

/** Returns the `MetadataSection` of `meta_box`. */
export const read_item_list = async ({ reader, meta_box }) => {
  const items = await list_items({ reader, meta_box })
  const { tag_blocks } = await decode_tags(await build_container({ reader, items }))
  return { tag_blocks, chapters: [], cover: await find_cover({ reader, items }) }
}
