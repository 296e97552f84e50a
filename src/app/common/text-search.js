// Search that ignores case and accents and matches words in any order.

// Letters and punctuation that Unicode decomposition leaves unchanged.
const CHARACTER_FOLDS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', þ: 'th', ı: 'i', ς: 'σ', '’': '', '‘': '', "'": '' }

export const fold_text = (text) => text
  .normalize('NFKD')
  .toLowerCase()
  .replace(/[\u0300-\u036f]|[ßæœøđðłþıς’‘']/g, (character) => CHARACTER_FOLDS[character] ?? '')

/** Returns a predicate over `fold_text` output that is true when it contains every word of `query`. */
export const create_text_matcher = (query) => {
  const words = fold_text(query).split(/[\s\p{P}]+/u).filter(Boolean)
  return (folded_text) => words.every((word) => folded_text.includes(word))
}
