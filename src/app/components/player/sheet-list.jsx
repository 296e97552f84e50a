// A virtualized list for a `Sheet`. Its rows have one height, so it opens at any index without measuring.

import { useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { FlatList } from 'react-native-actions-sheet'

import { get_slice_start } from '#app/common/ranges.js'
import { Touchable } from '#app/components/common/touchable.jsx'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useFixedRowHeight } from '#app/hooks/use-window-class.js'
import { SPACE } from '#app/styles/metrics.js'

const MAX_HEIGHT_FRACTION = 0.66

export const SheetRow = ({ style, ...props }) => <Touchable {...props} style={[useStyles().row, { height: useFixedRowHeight() }, style]} />

/** Opens with `centered_index` in the middle. `render_row(item, index)` returns a `SheetRow`. */
export const SheetList = ({ items, centered_index = 0, render_row }) => {
  const row_height = useFixedRowHeight()
  const height = Math.min(items.length * row_height, useWindowDimensions().height * MAX_HEIGHT_FRACTION)
  const whole_row_count = Math.floor(height / row_height)
  const [initial_index] = useState(get_slice_start({
    index: centered_index,
    leading_count: Math.floor(whole_row_count / 2),
    slice_length: whole_row_count,
    item_count: items.length
  }))

  return (
    <FlatList
      data={items}
      style={{ height, flexGrow: 0 }}
      initialScrollIndex={initial_index}
      initialNumToRender={whole_row_count + 1}
      windowSize={7}
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({ index, length: row_height, offset: index * row_height })}
      renderItem={({ item, index }) => render_row(item, index)}
    />
  )
}

const useStyles = create_styles_hook((tokens) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 1,
    borderColor: tokens.border
  }
}))
