import { StyleSheet, View } from 'react-native'

import { Segments } from '#app/components/common/segments.jsx'
import { SearchField } from '#app/components/common/text-field.jsx'
import { STATUS_LABELS } from '#app/library/progress-display.js'
import { SPACE } from '#app/styles/metrics.js'

const FILTER_OPTIONS = Object.entries({ all: 'All', ...STATUS_LABELS }).map(([value, label]) => ({ value, label }))

/** The search field and the status filter, side by side where they fit. */
export const ShelfControls = ({ query, filter, on_query_change, on_filter_change }) => (
  <View style={styles.controls}>
    <SearchField label='Search title or author' value={query} on_change={on_query_change} style={styles.control} />
    <View style={styles.control}><Segments label='Filter' options={FILTER_OPTIONS} value={filter} on_change={on_filter_change} /></View>
  </View>
)

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACE.md, rowGap: SPACE.sm, paddingTop: 1 },
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 340 }
})
