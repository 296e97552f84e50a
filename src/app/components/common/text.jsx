import { createContext, useContext } from 'react'
import { Text as NativeText } from 'react-native'

import { useTokens } from '#app/hooks/use-styles.js'
import { BAR_MAX_FONT_SCALE, MAX_FONT_SCALES, TEXT_VARIANTS } from '#app/styles/metrics.js'

const MaxFontScaleContext = createContext(undefined)

/** Caps the scale of all text in a bar that does not scroll, which leaves room for the content beside it. */
export const BarTextScale = ({ children }) => <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>

/** Text in one of `TEXT_VARIANTS`; `color` names a role token. */
export const Text = ({ variant = 'body', color = 'text', style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant]}
    // Unlike `View`, the native `Text` ignores `aria-live`.
    accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
    {...props}
    style={[TEXT_VARIANTS[variant], { color: useTokens()[color] }, style]}
  />
)

/** One `Text` whose scale is capped as in `BarTextScale`. */
export const BarText = (props) => <Text maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} {...props} />
