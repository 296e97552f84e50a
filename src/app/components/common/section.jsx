import { View } from 'react-native'

import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE } from '#app/styles/metrics.js'

import { Text } from './text.jsx'

/** A hairline frame with `label`, and optionally `count`, set into its top border. */
export const Section = ({ label, count, style, content_style, children }) => {
  const styles = useStyles()
  return (
    <View style={style}>
      <View style={styles.header}>
        <View style={styles.left_corner}><View style={[styles.stroke, styles.left_stroke]} /></View>
        <Text role='heading' aria-level={2} variant='label' color='text_muted' style={styles.label}>
          {count === undefined ? label : `${label} · ${count}`}
        </Text>
        <View style={styles.right_corner}><View style={[styles.stroke, styles.right_stroke]} /></View>
      </View>
      <View style={[styles.content, content_style]}>{children}</View>
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  header: { flexDirection: 'row', gap: 6 },
  label: { flexShrink: 1 },
  left_corner: { width: 12 },
  right_corner: { flexGrow: 1, minWidth: 12 },
  stroke: { position: 'absolute', top: '50%', right: 0, bottom: 0, left: 0, borderTopWidth: 1, borderColor: tokens.border },
  left_stroke: { borderLeftWidth: 1 },
  right_stroke: { borderRightWidth: 1 },
  content: { paddingHorizontal: 12, paddingTop: SPACE.xs, paddingBottom: 12, borderWidth: 1, borderTopWidth: 0, borderColor: tokens.border }
}))
