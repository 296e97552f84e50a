import { Text as NativeText } from 'react-native'

import { useTokens } from '#app/hooks/use-styles.js'
import { TEXT_VARIANTS } from '#app/styles/metrics.js'

/** Text in one of `TEXT_VARIANTS`; `color` names a role token. */
export const Text = ({ variant = 'body', color = 'text', style, ...props }) => (
  <NativeText {...props} style={[TEXT_VARIANTS[variant], { color: useTokens()[color] }, style]} />
)
