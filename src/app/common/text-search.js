// Search that ignores case and accents and matches words in any order.

import { fold_text } from '#shared/fold-text.js'

/** Returns a predicate over `fold_text` output that is true when it contains every word of `query`. */
export const create_text_matcher = (query) => {
  const words = fold_text(query).split(/[\s\p{P}]+/u).filter(Boolean)
  return (folded_text) => words.every((word) => folded_text.includes(word))
}
