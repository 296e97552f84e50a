// The tags and the cover in an MP4's iTunes item lists.

import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { concat_bytes, encode_identifier, encode_uint32, read_uint } from '#app/metadata/bytes.js'
import { decode_tags, limit_ranges, MAX_TEXT_BYTES } from '#app/metadata/tag-decoder.js'

import { BOX_HEADER_BYTES, index_boxes, list_boxes, read_payload, TABLE_HEADER_BYTES } from './boxes.js'

const TEXT_ITEM_TYPES = new Set([
  '©nam', '©ART', '©aut', '©alb', 'aART', '©nrt', '©wrt', '©mvn', '©mvi', 'tvsh', 'tven',
  '©day', 'ldes', 'desc', '©des', '©cmt', 'trkn', 'disk', '----'
])
// The fields before the value: a type and a locale in a data box, a version in the name box of a freeform item.
const PREFIX_BYTES = { data: 8, name: 4 }
const MAX_KEY_BYTES = 256

const encode_box = (type, payload) => concat_bytes([encode_uint32(BOX_HEADER_BYTES + payload.length), encode_identifier(type), payload])

const list_items = async ({ reader, meta_box }) => {
  // ISO's meta box starts with a version field of zeros; QuickTime's starts with its first child.
  const has_version = read_uint(await read_payload({ reader, box: meta_box, max_bytes: 4 }), 0) === 0
  const { ilst, keys } = await index_boxes({ reader, parent: meta_box, skipped_bytes: has_version ? 4 : 0, last_type: 'ilst' })
  // With a keys box, an item's type is the 1-based index of its name.
  const key_boxes = await list_boxes({ reader, parent: keys, skipped_bytes: TABLE_HEADER_BYTES })
  const items = await list_boxes({ reader, parent: ilst })
  return items.map((item) => ({ ...item, key_box: key_boxes[read_uint(encode_identifier(item.type), 0) - 1] }))
}

// Omits empty and malformed children, because music-metadata rejects a whole list for one of them.
const list_item_fields = async ({ reader, item }) => (await list_boxes({ reader, parent: item }))
  .filter(({ type, start, end, is_truncated }) => !is_truncated && end - start > PREFIX_BYTES[type])

// music-metadata does not read a keys box, so an item named by one is encoded as a freeform item.
const encode_item = async ({ reader, item }) => {
  const key = item.key_box && await read_payload({ reader, box: item.key_box, max_bytes: MAX_KEY_BYTES })
  const fields = key ? [encode_box('name', concat_bytes([new Uint8Array(PREFIX_BYTES.name), key]))] : []
  for (const box of await list_item_fields({ reader, item })) fields.push(encode_box(box.type, await read_payload({ reader, box })))
  return encode_box(key ? '----' : item.type, concat_bytes(fields))
}

const build_container = async ({ reader, items }) => {
  const text_items = items.filter(({ type, key_box }) => key_box || TEXT_ITEM_TYPES.has(type))
  const encoded_items = []
  for (const item of limit_ranges({ ranges: text_items, max_bytes: MAX_TEXT_BYTES })) {
    encoded_items.push(await encode_item({ reader, item }))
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
