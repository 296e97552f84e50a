// Sorting, filtering and searching the shelf. Text is reduced once per record to keys
// that compare with `<`, because `Intl.Collator` is too slow on Hermes for thousands of books.

import { compare_keys } from '#app/common/collections.js'
import { create_text_matcher } from '#app/common/text-search.js'
import { fold_text } from '#shared/fold-text.js'

import { get_progress_fraction } from './progress-display.js'

// Numbers are padded to this width, so that "Book 2" precedes "Book 10".
const NUMBER_WIDTH = 8
// These sort before and after every character of text.
const FIELD_SEPARATOR = '\u0000'
const LAST_KEY = '\uffff'

// A record keeps its identity until it is replaced, so an edit invalidates only its own keys.
const memoize_by_book = (compute_value) => {
  const values = new WeakMap()
  return (book) => values.get(book) ?? values.set(book, compute_value(book)).get(book)
}

const compute_text_key = (text) =>
  fold_text(text).replace(/^[\s\p{P}]+/u, '').replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'))

const get_title_key = memoize_by_book((book) => compute_text_key(book.title))

const get_author_key = memoize_by_book((book) => [
  book.author === '' ? LAST_KEY : compute_text_key(book.author),
  book.series === null ? LAST_KEY : compute_text_key(book.series),
  book.seriesIndex === null ? LAST_KEY : book.seriesIndex.toFixed(3).padStart(NUMBER_WIDTH, '0'),
  get_title_key(book)
].join(FIELD_SEPARATOR))

const get_search_text = memoize_by_book((book) => fold_text([book.title, book.author, book.narrator, book.series].join('\n')))

const get_recency_key = (book) => book.lastPlayedAt !== null && book.lastPlayedAt > book.createdAt ? book.lastPlayedAt : book.createdAt

const get_progress_key = (book, storage) =>
  get_progress_fraction({ book, position_ms: book.status === 'finished' ? 0 : storage.positions.get(book.id)?.positionMs ?? 0 })

const SORT_ORDERS = {
  recent: { get_key: get_recency_key, direction: -1 },
  title: { get_key: get_title_key, direction: 1 },
  author: { get_key: get_author_key, direction: 1 },
  progress: { get_key: get_progress_key, direction: -1 }
}

/** Computes every key of `books` ahead of the first search or sort that needs it. */
export const precompute_keys = ({ storage, books }) => {
  for (const get_key of [get_search_text, get_author_key, get_progress_key]) books.forEach((book) => get_key(book, storage))
}

/** Returns `books` in the order that `sort` names. Equal keys are ordered by title and id, so the order is the same after a restart. */
export const sort_books = ({ storage, books, sort }) => {
  const { get_key, direction } = SORT_ORDERS[sort]
  // Most books tie on progress, and few on anything else.
  const get_tie_key = (entry) => (entry.tie_key ??= get_title_key(entry.book))
  return books
    .map((book) => ({ book, key: get_key(book, storage), tie_key: null }))
    .sort((left, right) => direction * compare_keys(left.key, right.key) ||
      compare_keys(get_tie_key(left), get_tie_key(right)) ||
      compare_keys(left.book.id, right.book.id))
    .map((entry) => entry.book)
}

/** Returns the `books` whose status is `filter` (or any, for 'all') and that match every word of `query`. */
export const filter_books = ({ books, filter, query }) => {
  const status_books = filter === 'all' ? books : books.filter((book) => book.status === filter)
  if (query.trim() === '') return status_books
  const matches_text = create_text_matcher(query)
  return status_books.filter((book) => matches_text(get_search_text(book)))
}
