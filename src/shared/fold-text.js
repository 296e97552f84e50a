// Letters and punctuation that Unicode decomposition leaves unchanged.
const CHARACTER_FOLDS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', þ: 'th', ı: 'i', ς: 'σ', '’': '', '‘': '', "'": '' }

/** Removes case, accents and apostrophes from `text`, for comparison in a search. */
export const fold_text = (text) => text
  .normalize('NFKD')
  .toLowerCase()
  .replace(/[\u0300-\u036f]|[ßæœøđðłþıς’‘']/g, (character) => CHARACTER_FOLDS[character] ?? '')
