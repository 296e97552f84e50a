// Simulates the system text size, which react-native-web fixes at 1.

import { Dimensions, StyleSheet, Text, TextInput } from 'react-native'

/** Scales as React Native does: font size and line height, subject to `allowFontScaling` and `maxFontSizeMultiplier`. */
const scale_text_style = ({ style, allowFontScaling = true, maxFontSizeMultiplier }, font_scale) => {
  const multiplier = allowFontScaling ? Math.min(font_scale, maxFontSizeMultiplier || Infinity) : 1
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  return [style, fontSize && { fontSize: fontSize * multiplier }, lineHeight && { lineHeight: lineHeight * multiplier }]
}

/** Call once, before the first render. */
export const simulate_font_scale = (font_scale) => {
  const set_font_scale = () => { Dimensions.get('window').fontScale = font_scale }
  set_font_scale()
  Dimensions.addEventListener('change', set_font_scale)

  for (const component of [Text, TextInput]) {
    const { render } = component
    component.render = (props, ref) => render({ ...props, style: scale_text_style(props, font_scale) }, ref)
  }
}
