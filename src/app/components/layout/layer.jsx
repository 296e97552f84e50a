import { StyleSheet, View } from 'react-native'

/** Fills its parent. While hidden it stays mounted, so its content keeps its scroll position and input. */
export const Layer = ({ is_visible, is_interactive = is_visible, role, children }) => (
  <View
    role={role}
    collapsable={false}
    aria-hidden={!is_interactive}
    inert={!is_interactive}
    style={[StyleSheet.absoluteFill, !is_visible && styles.hidden]}
  >
    {children}
  </View>
)

const styles = StyleSheet.create({
  // `display: 'none'` would unmount the native views and lose their scroll offsets.
  hidden: { opacity: 0, visibility: 'hidden', pointerEvents: 'none' }
})
