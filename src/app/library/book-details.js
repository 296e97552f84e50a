// Input limits and form schemas of a book's details.

import { z } from 'zod'

import { create_number_schema, create_optional_text_schema, create_text_schema } from '#app/common/text-input.js'

/** In Unicode code points. Author and narrator are longer because an anthology lists many names. */
export const MAX_LENGTHS = { title: 200, author: 500, narrator: 500, series: 200, description: 10_000 }

export const MAX_SERIES_INDEX = 999
export const MIN_YEAR = 1000

export const get_max_year = (clock) => new Date(clock.get_time_ms()).getFullYear() + 1

export const title_schema = create_text_schema(MAX_LENGTHS.title).min(1, 'Enter a title')

/** Empty text is an unknown author. */
export const author_schema = create_text_schema(MAX_LENGTHS.author)

const series_index_schema = create_number_schema({
  // The lookahead refuses "1,000" and "1.000", whose separator can also group thousands.
  pattern: /^#?\s*(?![1-9]\d*(?:,\d{3}|\.000)$)(\d+(?:[.,٫]\d*)?|[.,٫]\d+)$/,
  min: 0,
  max: MAX_SERIES_INDEX,
  message: `Enter a number from 0 to ${MAX_SERIES_INDEX}, like 2 or 2.5`
})

const create_year_schema = ({ clock }) => create_number_schema({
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
