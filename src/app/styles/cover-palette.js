// Colors of typographic covers, which are the same in every theme.

export const COVER_TEXT_COLOR = '#f6edd8'

const COVER_BACKGROUND_COLORS = [
  '#24383b', '#23527c', '#8c3a4c', '#3a5639', '#94401c', '#3b2f5c', '#7a1f24', '#4a3b2a', '#1f5c57', '#6b5316'
]

export const get_cover_color = (title) => {
  const hash = [...title].reduce((total, character) => (total * 31 + character.codePointAt(0)) % 65_521, 0)
  return COVER_BACKGROUND_COLORS[hash % COVER_BACKGROUND_COLORS.length]
}
