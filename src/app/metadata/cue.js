// Chapters from a CUE sheet.

import { sort_by } from '#app/common/collections.js'

import { check_chapter_count } from './import-error.js'
import { normalize_text, decode_text } from './text.js'

const FRAMES_PER_SECOND = 75
// INDEX 01 starts a track; INDEX 00 starts the gap before it.
const START_INDEX_PATTERN = /^0*1\s+(\d{1,6}):(\d{1,2})(?::(\d{1,2}))?/

const remove_quotes = (text) => text.replace(/^["“](.*)["”]$/, '$1')

const parse_start_ms = (argument) => {
  const match = START_INDEX_PATTERN.exec(argument)
  return match && Math.round((Number(match[1]) * 60 + Number(match[2]) + Number(match[3] ?? 0) / FRAMES_PER_SECOND) * 1000)
}

/** Returns `[{ title, start_ms }]` in time order. A sheet for several files has no single timeline, so it gives `[]`. */
export const parse_cue_text = (text) => {
  const tracks = []
  const file_names = new Set()
  for (const line of text.split(/[\r\n]+/)) {
    const [, keyword = '', argument] = /^(FILE|TRACK|TITLE|INDEX)\s+(.*)/i.exec(line.trim()) ?? []
    const [command, track] = [keyword.toUpperCase(), tracks.at(-1)]
    if (command === 'FILE') file_names.add(argument)
    if (command === 'TRACK') tracks.push({ title: '', start_ms: null })
    if (command === 'TITLE' && track) track.title = normalize_text(remove_quotes(argument))
    if (command === 'INDEX' && track) track.start_ms ??= parse_start_ms(argument)
    check_chapter_count(tracks.length)
  }
  if (file_names.size > 1) return []
  return sort_by(tracks.filter(({ start_ms }) => start_ms !== null), ({ start_ms }) => start_ms)
}

/** `parse_cue_text` for a file in UTF-8, or in UTF-16 with a byte-order mark. */
export const parse_cue_sheet = ({ bytes }) => parse_cue_text(decode_text(bytes))
