// Parsing typed text. Each schema yields the stored value, and its messages are shown beside the field.

import { z } from 'zod'

import { format_integer } from './format.js'

export const count_characters = (text) => [...text].length

/** Returns a schema of trimmed text with at most `max_length` code points. */
export const create_text_schema = (max_length) => z.string().trim().refine(
  // A code point is at most two UTF-16 units, so oversized input is refused without being counted.
  (text) => text.length <= 2 * max_length && count_characters(text) <= max_length,
  `Use at most ${format_integer(max_length)} characters`
)

export const create_optional_text_schema = (max_length) => create_text_schema(max_length).transform((text) => text || null)

// Number keypads type the digits of the device's locale: full-width, Arabic, Persian or Devanagari.
const ZERO_CODE_POINTS = [0x966, 0x6f0, 0x660]

export const normalize_digits = (text) => text.normalize('NFKC').trim().replace(/[٠-٩۰-۹०-९]/g, (digit) => {
  const code_point = digit.codePointAt(0)
  return code_point - ZERO_CODE_POINTS.find((zero_code_point) => zero_code_point <= code_point)
})

export const create_number_schema = ({ pattern, min, max, message }) => z.string()
  .transform(normalize_digits)
  .transform((text) => text === '' ? null : Number(pattern.exec(text)?.[1].replace(/[,٫]/, '.')))
  .pipe(z.number(message).min(min, message).max(max, message).nullable())
