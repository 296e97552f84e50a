import { View } from 'react-native'

import { clamp_fraction } from '#app/common/ranges.js'
import { useTokens } from '#app/hooks/use-styles.js'

/** A determinate bar for a `fraction` from 0 to 1. Without a `label` it is decorative. */
export const ProgressBar = ({ fraction, label, height = 3, style }) => {
  const tokens = useTokens()
  const percent = clamp_fraction(fraction) * 100
  const value_props = { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': Math.floor(percent) }
  const accessibility_props = label === undefined
    ? { 'aria-hidden': true }
    : { accessible: true, role: 'progressbar', 'aria-label': label, ...value_props }
  return (
    <View {...accessibility_props} style={[{ height, backgroundColor: tokens.border }, style]}>
      <View style={{ height, width: `${percent.toFixed(1)}%`, backgroundColor: tokens.accent }} />
    </View>
  )
}
