import { StyleSheet, View } from 'react-native'

/**
 * Draws `artwork` over the control in `children`, which leaves room for it.
 * Lettering in the artwork then stays out of the control's visible label, which its accessible name must contain.
 */
export const ArtworkOverlay = ({ artwork, artwork_style, style, children }) => (
  <View style={style}>
    {children}
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.artwork, artwork_style]}>{artwork}</View>
  </View>
)

const styles = StyleSheet.create({
  artwork: { pointerEvents: 'none' }
})
