import { useWindowDimensions } from 'react-native'

import { TEXT_VARIANTS } from '#app/styles/metrics.js'

// Widths at 100% text: about 36 and 26 characters of body text between the page margins.
const NARROW_WIDTH_PT = 360
const STACKED_WIDTH_PT = 270
// A window lower than this is a phone in landscape.
const SHORT_HEIGHT_PT = 480

/**
 * Classifies the window by the room that it leaves for text at the system text size. `is_narrow` calls for shorter
 * labels, `is_stacked` for values beneath their labels, and `is_short` for lower bars.
 */
export const useWindowClass = () => {
  const { width, height, fontScale } = useWindowDimensions()
  const text_width = width / fontScale
  return { is_narrow: text_width < NARROW_WIDTH_PT, is_stacked: text_width < STACKED_WIDTH_PT, is_short: height < SHORT_HEIGHT_PT }
}

/**
 * The height of a list row with a two-line title, and a third line when stacked.
 * A list of such rows opens at any index without measuring.
 */
export const useFixedRowHeight = () => {
  const line_count = useWindowClass().is_stacked ? 3 : 2
  return Math.ceil(line_count * TEXT_VARIANTS.body.lineHeight * useWindowDimensions().fontScale) + 12
}
