// A virtualized list for a `Sheet`. Its rows have one height, so it opens at any index without measuring.

import { useRef } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { FlatList } from 'react-native-actions-sheet'

import { Touchable } from '#app/components/common/touchable.jsx'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE, TEXT_VARIANTS } from '#app/styles/metrics.js'

const MAX_HEIGHT_FRACTION = 0.66

export const SheetRow = ({ style, ...props }) => <Touchable {...props} style={[useStyles().row, style]} />

/** Opens with `centered_index` in the middle. `render_row(item, index)` returns a `SheetRow` of at most two lines. */
export const SheetList = ({ items, centered_index = 0, render_row }) => {
  const { height: window_height, fontScale } = useWindowDimensions()
  const row_height = Math.ceil(2 * TEXT_VARIANTS.body.lineHeight * fontScale) + 12
  const height = Math.min(items.length * row_height, window_height * MAX_HEIGHT_FRACTION)
  const visible_count = Math.ceil(height / row_height)
  const initial_index_ref = useRef(Math.max(0, Math.min(centered_index - Math.floor((visible_count - 1) / 2), items.length - Math.floor(height / row_height))))

  return (
    <FlatList
      data={items}
      style={{ height, flexGrow: 0 }}
      initialScrollIndex={initial_index_ref.current}
      initialNumToRender={visible_count}
      windowSize={7}
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({ index, length: row_height, offset: index * row_height })}
      renderItem={({ item, index }) => <View style={{ height: row_height }}>{render_row(item, index)}</View>}
    />
  )
}

const useStyles = create_styles_hook((tokens) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SPACE.md, borderBottomWidth: 1, borderColor: tokens.border }
}))
