import { View } from 'react-native'

import { useTokens } from '#app/hooks/use-styles.js'

/** A decorative line icon. `icon` is a component from `lucide-react-native/icons/*`; `color` names a role token. */
export const Icon = ({ icon: LucideIcon, size = 22, color = 'text', is_filled = false }) => {
  const stroke_color = useTokens()[color]
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={stroke_color} fill={is_filled ? stroke_color : 'none'} strokeWidth={1.5} absoluteStrokeWidth />
    </View>
  )
}
