// Reads a cover query: a title and an author in any order, as audiobook tags spell them.

import { MAX_KEY_WORD_COUNT, normalize_title, split_words } from './search-text.js'

// Bounds the index probes of a search. A longer query keeps its start and its end, where the author is.
const LEADING_WORD_COUNT = 16
const TRAILING_WORD_COUNT = 4

// File names join words, as in "01TreasureIslandPart2". The prefix of a name such as "McTeague" is not a word.
const JOINED_WORD_BOUNDARY_PATTERN = new RegExp([
  '(?<=\\p{Ll})(?<!Ma?c|D[eiu]|L[ae]|Fitz)(?=\\p{Lu})', '(?<=[\\p{Lu}\\d])(?=\\p{Lu}\\p{Ll}{2})', '(?<=\\p{L}{3})(?=\\d)'
].join('|'), 'gu')
// File names replace an apostrophe or a space with an underscore, and downloads keep "%20".
const REPLACED_APOSTROPHE_PATTERN = /_(?=[st](?: |$))/g
const REPLACED_SPACE_PATTERN = /_|%20/g

// Stores append the series to the title, as in "Anne of Avonlea: Anne of Green Gables, Book 2".
const SERIES_PATTERN = /:[^:]+, book \d+/gi
const BRACKETS_PATTERN = /[([{][^)\]}]*[)\]}]/g
// Text that describes the recording and not the book.
const TAG_NOISE_PATTERN = new RegExp(`\\b(?:${[
  '(?:un)?abridged', 'audio ?book', 'libri ?vox', 'a novel', 'dramati[sz]ed', 'dramatic reading',
  'mp3\\d*', 'ep\\d', 'm4[ab]', 'flac', '\\d+ ?k(?:b|bps)?', '(?:unknown|various) (?:author|artist)s?',
  '(?:dis[ck]|cd|track|chapter|version|book|part|pt) ?\\d+(?: of \\d+)?', '(?:read|narrated|performed) by \\S+(?: \\S+)?'
].join('|')})\\b`, 'gi')

const list_word_sequences = (words) => words.flatMap((_, start_index) => {
  const following_words = words.slice(start_index, start_index + MAX_KEY_WORD_COUNT)
  return following_words.map((_, end_index) => following_words.slice(0, end_index + 1).join(' '))
})

const split_bounded_words = (text) => split_words(text)
  .filter((_, index, words) => index < LEADING_WORD_COUNT || index >= words.length - TRAILING_WORD_COUNT)

const remove_noise = (text) => text.replace(BRACKETS_PATTERN, ' ').replace(SERIES_PATTERN, ' ').replace(TAG_NOISE_PATTERN, ' ')

/**
 * Returns the query's distinct `words`, the `core_words` that are not noise, the `main_title_key` before any
 * subtitle, and all `title_keys` that it could contain. Noise is kept, because a title can consist of it ("Chapter 11").
 */
export const parse_query = (text) => {
  const spaced_text = text.replace(REPLACED_APOSTROPHE_PATTERN, '').replace(REPLACED_SPACE_PATTERN, ' ')
  const words = split_bounded_words(spaced_text)
  const core_words = split_bounded_words(remove_noise(spaced_text.replace(JOINED_WORD_BOUNDARY_PATTERN, ' ')))
  return {
    words: new Set([...words, ...core_words]),
    core_words: new Set(core_words.length > 0 ? core_words : words),
    main_title_key: normalize_title({ title: spaced_text }).title_key,
    title_keys: new Set([...list_word_sequences(words), ...list_word_sequences(core_words)])
  }
}
