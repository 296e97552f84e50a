// Sample cover art as SVG. The title selects the palette, the motif and the shape.

// Each palette is a background, two darker shades and a highlight.
const PALETTES = [
  ['#24393b', '#182a2c', '#0f1b1d', '#e9e2c6'],
  ['#2a5b86', '#1f486d', '#15334f', '#e6eef2'],
  ['#b5566a', '#974357', '#743043', '#f6e3d6'],
  ['#6b8756', '#4c6b45', '#31503a', '#e3dcae'],
  ['#b04a22', '#943a19', '#6e2911', '#f7dfb5'],
  ['#3d2c5a', '#2f2147', '#201633', '#f0cf6b'],
  ['#86202a', '#6a1821', '#4b1018', '#f1dcc3'],
  ['#2f6558', '#255247', '#193b34', '#dfe8cf'],
  ['#a8772b', '#80571f', '#553915', '#f8ecc9']
]
const HEIGHT = 600
const WIDTHS = [600, 410]
const MAX_TITLE_LINE_COUNT = 5
// The mean glyph width of the widest serif that a system is likely to substitute.
const GLYPH_WIDTH_EM = 0.6

const repeat_shape = (count, draw_shape) => Array.from({ length: count }, (_, index) => draw_shape(index)).join('')

const MOTIFS = [
  ({ width, dark, highlight }) =>
    `<circle cx="${width * 0.7}" cy="140" r="72" fill="${highlight}"/><path d="M0 380L${width} 300V600H0Z" fill="${dark}"/>`,
  ({ width, shade }) =>
    repeat_shape(8, (index) => `<circle cx="${width / 2}" cy="0" r="${50 + index * 88}" fill="none" stroke="${shade}" stroke-width="44"/>`),
  ({ width, shade, dark, highlight }) =>
    `<path d="M0 0H${width}V230L0 70Z" fill="${highlight}"/><path d="M0 170L${width} 330V600H0Z" fill="${shade}"/>` +
    `<path d="M0 260L${width} 420V600H0Z" fill="${dark}"/>`,
  ({ width, shade, highlight }) =>
    repeat_shape(18, (index) =>
      `<path d="M0 0L800 -70V70Z" fill="${shade}" transform="translate(${width / 2} 160) rotate(${index * 20})"/>`) +
    `<circle cx="${width / 2}" cy="160" r="46" fill="${highlight}"/>`,
  ({ width, shade, dark, highlight }) =>
    `<circle cx="${width * 0.32}" cy="170" r="84" fill="${highlight}"/>` +
    repeat_shape(2, (index) =>
      `<path d="M${-50 * index} ${205 + index * 60}q50 -36 100 0${'t100 0'.repeat(6)}V600H-50Z" fill="${[shade, dark][index]}"/>`),
  ({ width, shade, dark, highlight }) =>
    `<circle cx="${width * 0.8}" cy="96" r="38" fill="${highlight}"/>` +
    `<path d="M-160 600L${width * 0.36} 90L${width + 120} 600Z" fill="${shade}"/>` +
    `<path d="M-60 600L${width * 0.76} 210L${width + 320} 600Z" fill="${dark}"/>`,
  ({ width, background, shade, dark, highlight }) =>
    `<path d="M${width / 2 - 160} 600V210a160 160 0 0 1 320 0V600Z" fill="${shade}"/>` +
    `<circle cx="${width / 2}" cy="170" r="58" fill="${highlight}"/>` +
    `<circle cx="${width / 2 + 26}" cy="154" r="50" fill="${shade}"/>` +
    `<path d="M0 300H${width}V600H0Z" fill="${dark}" stroke="${background}"/>`
]

const escape_xml = (text) => text.replace(/\p{C}/gu, ' ').replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`)

const wrap_words = ({ text, line_length }) =>
  text.match(new RegExp(`\\S.{0,${line_length - 1}}(?=\\s|$)|\\S{1,${2 * line_length}}`, 'gu')) ?? []

/** Each `variant`, an integer from 0, is another design for the same book. */
export const draw_cover = ({ title, author, variant = 0 }) => {
  const design_index = [...title].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 1_000_003, 0) + variant
  const [background, shade, dark, highlight] = PALETTES[design_index % PALETTES.length]
  const width = WIDTHS[design_index % WIDTHS.length]
  const margin = width * 0.08
  const fit_font_size = (max_size, lines) =>
    Math.min(max_size, ...lines.map((line) => (width - 2 * margin) / (line.length * GLYPH_WIDTH_EM)))
  const draw_text = (text, y, size) => `<text x="${margin}" y="${y}" font-size="${size}">${escape_xml(text)}</text>`

  const main_title = title.replace(/(?<=\w)(:| \(| - ).*/, '')
  const line_length = Math.max(Math.round(width / 38), Math.ceil(main_title.length / 3))
  const title_lines = wrap_words({ text: main_title, line_length }).slice(0, MAX_TITLE_LINE_COUNT)
  const title_size = fit_font_size(title_lines.length > 3 ? 50 : 68, title_lines)

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${background}"/>
    ${MOTIFS[design_index % MOTIFS.length]({ width, background, shade, dark, highlight })}
    <g font-family="Georgia, 'DejaVu Serif', serif" fill="${highlight}">
      ${title_lines.toReversed().map((line, index) => draw_text(line, 496 - index * title_size * 1.15, title_size)).join('')}
      ${draw_text(author, 552, fit_font_size(28, [author]))}
    </g>
  </svg>`
}
