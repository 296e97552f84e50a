// Natural order of paths: numbers by value, and case, accents and punctuation ignored.
// It uses no `Intl`, so every device and locale gives a book the same track order.

import { sort_by } from '#app/common/collections.js'
import { fold_text } from '#shared/fold-text.js'

// Sorts before every character of a segment's key, so that a name precedes its own extensions.
const SEGMENT_SEPARATOR = '\u0001'

// The digit count precedes the digits, so numbers of any length compare as text.
const encode_number = (digits) => ` 0${String.fromCharCode(0x30 + digits.length)}${digits} `

const get_segment_key = (segment) => fold_text(segment)
  .replace(/[\s\p{P}\p{S}]+/gu, ' ')
  .replace(/ ?0*(\d+) ?/g, (match, digits) => encode_number(digits))
  .replace(/ +/g, ' ')
  .trim()

const get_path_key = (path) => path.replace(/\.[a-z]\w{1,3}$/i, '').split('/').map(get_segment_key).join(SEGMENT_SEPARATOR)

/** Returns a sorted copy of `items`. `get_path(item)` uses `/` as its separator. */
export const sort_naturally = ({ items, get_path = (item) => item }) => {
  // The path itself follows the key, to order paths whose keys are equal.
  const entries = items.map((item) => ({ item, key: `${get_path_key(get_path(item))}\0${get_path(item)}` }))
  return sort_by(entries, ({ key }) => key).map(({ item }) => item)
}
