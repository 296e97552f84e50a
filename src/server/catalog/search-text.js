// Normalization of titles, authors and queries into comparable words. Loaded rows
// hold its output, so a change here takes effect at the next `npm run catalog:load`.

import { fold_text } from '#shared/fold-text.js'

/** With the 40-character bound of `WORD_PATTERN`, keeps a key within PostgreSQL's B-tree entry size. */
export const MAX_KEY_WORD_COUNT = 8

// Bounds the row of a record whose title is a whole title page.
const MAX_TEXT_LENGTH = 1000

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]{1,40}/gu
// Apostrophe look-alikes, the half marks of library romanization, thousands separators and leading zeros.
const IGNORED_PATTERN = /[`\u02b9-\u02bf]|[\ufe20-\ufe2f]|(?<=\d),(?=\d{3})|(?<![\d,])0+(?=\d)/g
const STOP_WORDS = new Set(['the', 'a', 'an', 'and', 'or', 'of', 'by'])
const CANONICAL_WORDS = new Map(Object.entries({
  vol: 'volume', pt: 'part', doctor: 'dr', mister: 'mr', saint: 'st', ii: '2', iii: '3', iv: '4'
}))

const SUBTITLE_PATTERN = /(?<=\S)(?:\s*[:;([]|\s[-–—/]\s|,\s(?:or|an?|vol|volume|book|part)\b).*/is
const NAME_SUFFIX_PATTERN = /(?<=\S)(?:\s*[,(]|\s[js]r\b).*/is

/** Returns the normalized words of `text`. Stop words are kept only when it has no other word. */
export const split_words = (text) => {
  const words = fold_text(text.slice(0, MAX_TEXT_LENGTH)).replace(IGNORED_PATTERN, '').match(WORD_PATTERN) ?? []
  const content_words = words.filter((word) => !STOP_WORDS.has(word))
  return content_words.length > 0 ? content_words.map((word) => CANONICAL_WORDS.get(word) ?? word) : words
}

const split_main_words = ({ text, suffix_pattern }) => {
  const main_words = split_words(text.slice(0, MAX_TEXT_LENGTH).replace(suffix_pattern, ''))
  return main_words.length > 0 ? main_words : split_words(text)
}

/** `title_key` is the title without its subtitle, and `title_text` has every word. Both are empty for a title without words. */
export const normalize_title = ({ title, subtitle = '' }) => ({
  title_key: split_main_words({ text: title, suffix_pattern: SUBTITLE_PATTERN }).slice(0, MAX_KEY_WORD_COUNT).join(' '),
  title_text: split_words(`${title} ${subtitle}`).join(' ')
})

/** `author_key` is the surname of the first author, in either name order, and `author_text` has every word. */
export const normalize_author = (author) => ({
  author_key: split_main_words({ text: author, suffix_pattern: NAME_SUFFIX_PATTERN }).at(-1) ?? '',
  author_text: split_words(author).join(' ')
})
