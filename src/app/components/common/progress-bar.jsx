import { View } from 'react-native'

import { useTokens } from '#app/hooks/use-styles.js'

/** A determinate bar for a `fraction` from 0 to 1. Without a `label` it is decorative. */
export const ProgressBar = ({ fraction, label, height = 3, style }) => {
  const tokens = useTokens()
  const percent = Math.min(1, Math.max(0, fraction)) * 100
  const accessibility_props = label === undefined
    ? { 'aria-hidden': true }
    : { accessible: true, role: 'progressbar', 'aria-label': label, 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': Math.floor(percent) }
  return (
    <View {...accessibility_props} style={[{ height, backgroundColor: tokens.border }, style]}>
      <View style={{ height, width: `${percent.toFixed(1)}%`, backgroundColor: tokens.accent }} />
    </View>
  )
}
