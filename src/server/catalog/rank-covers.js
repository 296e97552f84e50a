// Ranks candidate books by their word overlap with a query, and lists their covers.

const MAX_RESULT_COUNT = 24

// Initials, track numbers and bracketed remarks say little about which book is meant.
const MINOR_WORD_WEIGHT = 0.3
const MINOR_WORD_PATTERN = /^(?:[a-z]|\d{1,3})$/

const SCORE_WEIGHTS = { query_coverage: 2, title_coverage: 1, full_title_coverage: 0.25, has_title: 0.5, has_author: 0.5 }

// A book matches when it explains this much of the query; its whole title needs to explain less.
const MIN_QUERY_COVERAGE = 0.6
const MIN_QUERY_COVERAGE_WITH_TITLE = 0.3
// Omits an author's other books once the requested one is found.
const MIN_FRACTION_OF_BEST_SCORE = 0.7

const get_word_weight = (word) => MINOR_WORD_PATTERN.test(word) ? MINOR_WORD_WEIGHT : 1

/** Returns the weighted fraction of `words` that `known_words` contains. */
const compute_coverage = ({ words, known_words, get_weight = get_word_weight }) => {
  let covered_weight = 0
  let total_weight = 0
  for (const word of words) {
    const weight = get_weight(word)
    total_weight += weight
    if (known_words.has(word)) covered_weight += weight
  }
  return covered_weight / total_weight
}

/** Returns 0 for a book that does not match. */
const compute_score = ({ book, query }) => {
  const key_words = book.title_key.split(' ')
  const title_words = book.title_text.split(' ')
  const features = {
    query_coverage: compute_coverage({
      words: query.words,
      known_words: new Set([...title_words, ...book.author_text.split(' ')]),
      get_weight: (word) => query.core_words.has(word) ? get_word_weight(word) : MINOR_WORD_WEIGHT
    }),
    title_coverage: compute_coverage({ words: key_words, known_words: query.words }),
    full_title_coverage: compute_coverage({ words: title_words, known_words: query.words }),
    has_title: query.title_keys.has(book.title_key),
    has_author: query.words.has(book.author_key)
  }
  const is_match = features.has_title
    ? features.has_author || book.title_key === query.main_title_key || features.query_coverage >= MIN_QUERY_COVERAGE_WITH_TITLE
    : features.query_coverage >= MIN_QUERY_COVERAGE
  return is_match ? Object.entries(SCORE_WEIGHTS).reduce((score, [name, weight]) => score + weight * features[name], 0) : 0
}

// With `default=false`, a missing image is a 404 and not a blank image.
const get_open_library_url = (cover_id, size) => `https://covers.openlibrary.org/b/id/${cover_id}-${size}.jpg?default=false`

const list_book_covers = ({ cover_ids, thumbnail_url, image_url }) => cover_ids
  ? cover_ids.map((cover_id) => ({ thumbUrl: get_open_library_url(cover_id, 'M'), imageUrl: get_open_library_url(cover_id, 'L') }))
  : [{ thumbUrl: thumbnail_url, imageUrl: image_url }]

/** Returns the first cover of each matching book, best match first, and then their other covers. `query` comes from `parse_query`. */
export const rank_covers = ({ books, query }) => {
  const matches = books
    .map((book) => ({ book, score: compute_score({ book, query }) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score || right.book.priority - left.book.priority)
  const cover_lists = matches
    .filter(({ book, score }) => score >= MIN_FRACTION_OF_BEST_SCORE * matches[0].score || book.title_key === query.main_title_key)
    .map(({ book }) => list_book_covers(book))
  const covers = [...cover_lists.map(([first_cover]) => first_cover), ...cover_lists.flatMap((cover_list) => cover_list.slice(1))]
  return [...new Map(covers.map((cover) => [cover.imageUrl, cover])).values()].slice(0, MAX_RESULT_COUNT)
}
