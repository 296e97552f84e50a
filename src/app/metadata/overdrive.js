// Chapters from the XML of an "OverDrive MediaMarkers" tag.

import { decodeXML } from 'entities/decode'

import { parse_timestamp } from './text.js'

const parse_marker = (xml) => ({
  title: decodeXML(/<Name>([^<]*)/i.exec(xml)?.[1] ?? ''),
  start_ms: parse_timestamp(/<Time>([^<]*)/i.exec(xml)?.[1].trim() ?? '')
})

export const parse_overdrive_markers = (tag_blocks) => {
  const [xml = ''] = tag_blocks.flatMap((tag_block) => tag_block.get('OVERDRIVEMEDIAMARKERS') ?? [])
  return xml.split(/<Marker>/i).map(parse_marker).filter(({ start_ms }) => start_ms !== null)
}
