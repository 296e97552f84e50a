// Space, size and type tokens, in points.

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 }

export const TOUCH_TARGET_PT = 44

/** Bounds line length on tablets. */
export const CONTENT_MAX_WIDTH_PT = 720

/** PostScript names of the bundled fonts. Each weight is its own family, so styles never set `fontWeight`. */
export const FONTS = {
  regular: 'CommitMono-400Regular',
  bold: 'CommitMono-700Regular',
  display: 'DepartureMono-Regular'
}

/** The advance of every Commit Mono glyph. */
export const GLYPH_WIDTH_EM = 0.6

export const TEXT_VARIANTS = {
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  secondary_strong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  caption_strong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  display: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.display, fontSize: 27, lineHeight: 34 },
  numeral: { fontFamily: FONTS.display, fontSize: 33, lineHeight: 40 }
}

/** Large variants grow more slowly than body text, as the platforms' own do: to about 35 points. */
export const MAX_FONT_SCALES = { heading: 1.8, display: 1.5, title: 1.3, numeral: 1.15 }

/** Caps text scaling in bars whose items share one row, as the platforms' own bars do. */
export const BAR_MAX_FONT_SCALE = 1.3

/** The longest time from the first touch of a double tap to the second. */
export const DOUBLE_TAP_INTERVAL_MS = 400
