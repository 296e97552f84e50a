// Decodes tags and pictures with music-metadata. Callers pass only the bytes that hold them, in a minimal container.

import { parseBuffer } from 'music-metadata'

import { normalize_text } from './text.js'

// Enough for 10,000 OverDrive markers in UTF-16.
export const MAX_TEXT_BYTES = 4 * 1024 * 1024

// Resolves with null for a malformed tag.
// The parser is selected by extension, because selection by content or MIME type throws under Metro.
const parse_container = ({ bytes, extension }) => parseBuffer(bytes, { path: `tag.${extension}` }).catch(() => null)

// `TXXX:Series-Part`, `----:com.apple.iTunes:SERIES_PART` and `series part` all become `SERIESPART`.
const normalize_key = (id) => id.split(':').at(-1).toUpperCase().replace(/[\s_-]/g, '')

// An ID3 comment with a descriptor holds a program's private data, such as iTunNORM.
const get_text = (value) => {
  if (typeof value !== 'object') return String(value ?? '')
  return value.descriptor ? '' : value.text ?? ''
}

const create_tag_block = (native_tags) => {
  const tag_block = new Map()
  for (const { id, value } of native_tags) {
    const [key, text] = [normalize_key(id), normalize_text(get_text(value))]
    if (text === '') continue
    if (!tag_block.has(key)) tag_block.set(key, [])
    tag_block.get(key).push(text)
  }
  return tag_block
}

/** Returns one tag block, a Map from normalized key to non-empty texts, for each tag format in `bytes`. */
export const decode_tags = async ({ bytes, extension }) => {
  const metadata = await parse_container({ bytes, extension })
  return { tag_blocks: Object.values(metadata?.native ?? {}).map(create_tag_block), has_picture: metadata?.common.picture !== undefined }
}

/** Returns the image data of the front cover in `bytes`, else of the first picture, else null. */
export const decode_picture = async ({ bytes, extension }) => {
  const pictures = (await parse_container({ bytes, extension }))?.common.picture ?? []
  return (pictures.find(({ type }) => type === 'Cover (front)') ?? pictures[0])?.data ?? null
}

/** Returns the `ranges` that fit in `max_bytes` together, in order, skipping each one that does not. */
export const limit_ranges = ({ ranges, max_bytes }) => {
  let remaining_bytes = max_bytes
  return ranges.filter(({ start, end }) => {
    if (end - start > remaining_bytes) return false
    remaining_bytes -= end - start
    return true
  })
}
