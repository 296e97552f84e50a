// Parses the position that the listener types into "Go to time".

import { format_position } from '#app/common/format.js'
import { normalize_digits } from '#app/common/text-input.js'

const POSITION_PATTERNS = [
  /^(?:(\d+) ?: ?)?(\d+) ?: ?([0-5]?\d)$/,
  // Some keypads have no colon. Two digits are required, because "1.5" could be a fraction.
  /^(?:(\d+)[., ](?=\d\d))?(\d+)[., ]([0-5]\d)$/,
  /^(?=\d)(?:(\d+) ?h(?:ours?|rs?)? ?)?(?:(\d+) ?m(?:in(?:ute)?s?)? ?)?(?:(\d+) ?s(?:ec(?:ond)?s?)?)?$/,
  /^0+$/
]

const MAX_TEXT_LENGTH = 40

/** Returns `{ position_ms }`, or `{ error }` with a message for the listener. Two numbers are minutes and seconds, as displayed. */
export const parse_position = ({ text, duration_ms }) => {
  const normalized_text = normalize_digits(text).toLowerCase().replace(/\s+/g, ' ')
  if (/^0*[1-9]\d{0,3}$/.test(normalized_text)) return { error: `Add a unit, like ${normalized_text} min or ${normalized_text} s.` }

  const match = normalized_text.length <= MAX_TEXT_LENGTH && POSITION_PATTERNS.map((pattern) => pattern.exec(normalized_text)).find(Boolean)
  if (!match) return { error: 'Enter a time like 12:30 or 1:12:30.' }
  const [, hours = 0, minutes = 0, seconds = 0] = match
  const position_ms = ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000
  return position_ms <= duration_ms ? { position_ms } : { error: `This book ends at ${format_position(duration_ms)}.` }
}
