// Input limits and zod schemas of a book's details. Each schema takes text as it
// was typed and yields the stored value; its messages are shown beside the field.

import { z } from 'zod'

import { format_integer } from '#app/common/format.js'

/** In Unicode code points. Author and narrator are longer because an anthology lists many names. */
export const MAX_LENGTHS = { title: 200, author: 500, narrator: 500, series: 200, description: 10_000 }

export const MAX_SERIES_INDEX = 999
export const MIN_YEAR = 1000

export const get_max_year = (clock) => new Date(clock.get_time_ms()).getFullYear() + 1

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

export const title_schema = create_text_schema(MAX_LENGTHS.title).min(1, 'Enter a title')

/** Empty text is an unknown author. */
export const author_schema = create_text_schema(MAX_LENGTHS.author)

export const series_index_schema = create_number_schema({
  // The lookahead refuses "1,000" and "1.000", whose separator can also group thousands.
  pattern: /^#?\s*(?![1-9]\d*(?:,\d{3}|\.000)$)(\d+(?:[.,٫]\d*)?|[.,٫]\d+)$/,
  min: 0,
  max: MAX_SERIES_INDEX,
  message: `Enter a number from 0 to ${MAX_SERIES_INDEX}, like 2 or 2.5`
})

export const create_year_schema = ({ clock }) => create_number_schema({
  pattern: /^(\d+)$/,
  min: MIN_YEAR,
  max: get_max_year(clock),
  message: `Enter a year from ${MIN_YEAR} to ${get_max_year(clock)}`
})

export const create_book_details_schema = ({ clock }) => z.object({
  title: title_schema,
  author: author_schema,
  narrator: create_optional_text_schema(MAX_LENGTHS.narrator),
  series: create_optional_text_schema(MAX_LENGTHS.series),
  seriesIndex: series_index_schema,
  year: create_year_schema({ clock }),
  description: create_optional_text_schema(MAX_LENGTHS.description)
})
