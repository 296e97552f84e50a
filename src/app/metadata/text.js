import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'

/** Decodes `bytes` as `encoding`, or as the encoding that a byte-order mark declares. */
export const decode_text = (bytes, encoding = 'utf-8') => legacyHookDecode(bytes, encoding)

/** Returns `text` up to its null terminator, trimmed and in NFC. */
export const normalize_text = (text) => text.split('\0', 1)[0].trim().normalize('NFC')

/** Parses `[[h:]m:]s[.fraction]` into milliseconds, or returns null. */
export const parse_timestamp = (text) => {
  if (!/^(\d{1,6}:){0,2}\d{1,6}([.,]\d+)?$/.test(text)) return null
  return Math.round(text.replace(',', '.').split(':').reduce((seconds, field) => seconds * 60 + Number(field), 0) * 1000)
}
