// Reads a cover query: a title and an author in any order, as audiobook tags spell them.

import { MAX_KEY_WORD_COUNT, normalize_title, split_words } from './search-text.js'

// Bounds the index probes of a search. A longer query keeps its start and its end, where the author is.
const LEADING_WORD_COUNT = 16
const TRAILING_WORD_COUNT = 4

const BRACKETS_PATTERN = /[([{][^)\]}]*[)\]}]/g
// Text that describes the recording and not the book.
const TAG_NOISE_PATTERN = new RegExp(`\\b(?:${[
  '(?:un)?abridged', 'audio ?book', 'librivox', 'a novel', 'dramati[sz]ed', 'dramatic reading', 'mp3', 'm4[ab]', 'flac', '\\d+ ?k(?:b|bps)?',
  '(?:dis[ck]|cd|track|chapter|version|book|part|pt) ?\\d+(?: of \\d+)?', '(?:read|narrated|performed) by \\S+(?: \\S+)?'
].join('|')})\\b`, 'gi')

const list_word_sequences = (words) => words.flatMap((_, start_index) => {
  const following_words = words.slice(start_index, start_index + MAX_KEY_WORD_COUNT)
  return following_words.map((_, end_index) => following_words.slice(0, end_index + 1).join(' '))
})

const split_bounded_words = (text) => split_words(text)
  .filter((_, index, words) => index < LEADING_WORD_COUNT || index >= words.length - TRAILING_WORD_COUNT)

/**
 * Returns the query's distinct `words`, the `core_words` that are neither bracketed nor tag noise, the `main_title_key`
 * before any subtitle, and all `title_keys` that it could contain. Noise is kept, because a title can consist of it ("Chapter 11").
 */
export const parse_query = (text) => {
  const spaced_text = text.replaceAll('_', ' ')
  const words = split_bounded_words(spaced_text)
  const core_words = split_bounded_words(spaced_text.replace(BRACKETS_PATTERN, ' ').replace(TAG_NOISE_PATTERN, ' '))
  return {
    words: new Set([...words, ...core_words]),
    core_words: new Set(core_words.length > 0 ? core_words : words),
    main_title_key: normalize_title({ title: spaced_text }).title_key,
    title_keys: new Set([...list_word_sequences(words), ...list_word_sequences(core_words)])
  }
}
