import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CONTENT_MAX_WIDTH_PT, SPACE } from '#app/styles/metrics.js'

/** Returns the `content_width` of a page and the `margin_style` that centers it; a list puts that in its `contentContainerStyle`. */
export const usePageLayout = ({ is_wide = false } = {}) => {
  const { width } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const min_margin = SPACE.md + Math.max(insets.left, insets.right)
  const margin = is_wide ? min_margin : Math.max(min_margin, (width - CONTENT_MAX_WIDTH_PT) / 2)
  return { content_width: width - 2 * margin, margin_style: { paddingHorizontal: margin } }
}
