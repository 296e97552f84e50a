// Chapters from the XML of an "OverDrive MediaMarkers" tag.

import { parse_timestamp } from './text.js'

const NAMED_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: '\'' }

const decode_entities = (text) => text.replace(
  /&(?:(amp|lt|gt|quot|apos)|#(\d{1,6}|x[\da-fA-F]{1,5}));/g,
  (_match, name, code_point) => name ? NAMED_ENTITIES[name] : String.fromCodePoint(Number(`0${code_point}`))
)

const parse_marker = (xml) => ({
  title: decode_entities(/<Name>([^<]*)/i.exec(xml)?.[1] ?? ''),
  start_ms: parse_timestamp(/<Time>([^<]*)/i.exec(xml)?.[1].trim() ?? '')
})

export const parse_overdrive_markers = (tag_blocks) => {
  const [xml = ''] = tag_blocks.flatMap((tag_block) => tag_block.get('OVERDRIVEMEDIAMARKERS') ?? [])
  return xml.split(/<Marker>/i).map(parse_marker).filter(({ start_ms }) => start_ms !== null)
}
