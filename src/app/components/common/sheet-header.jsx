import XIcon from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { BAR_MAX_FONT_SCALE, SPACE } from '#app/styles/metrics.js'

import { IconButton } from './button.jsx'
import { ScopeHeading } from './focus-scope.jsx'

/** The title and "Close" button of a sheet, menu or list that rises from the bottom edge. */
export const SheetHeader = ({ title, on_dismiss }) => (
  <>
    <View style={styles.header}>
      <ScopeHeading aria-level={2} variant='strong' numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.title}>
        {title}
      </ScopeHeading>
      <IconButton icon={XIcon} label='Close' on_press={on_dismiss} />
    </View>
    <Divider />
  </>
)

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: SPACE.md },
  title: { flex: 1, marginVertical: SPACE.sm }
})
