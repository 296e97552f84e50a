// The virtualized grid or list of books.

import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'

import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { SPACE } from '#app/styles/metrics.js'

import { ShelfItem } from './shelf-item.jsx'
import { compute_shelf_layout, ITEM_GAP_PT } from './shelf-layout.js'

// Below this height the controls scroll with the books, which would otherwise have little room.
const FIXED_CONTROLS_MIN_HEIGHT_PT = 600
// In viewport heights: two above the visible rows and two below.
const WINDOW_SIZE = 5

/** Returns to the top when `scroll_key` changes. `selected_ids` is null outside selection mode. */
export const ShelfList = ({ books, layout, scroll_key, selected_ids, controls, empty_state, on_press, on_long_press }) => {
  const { height, fontScale: font_scale } = useWindowDimensions()
  const { content_width, margin_style } = usePageLayout({ is_wide: true })
  const { is_short } = useWindowClass()
  const geometry = useMemo(
    () => compute_shelf_layout({ layout, content_width, font_scale, is_short }),
    [layout, content_width, font_scale, is_short]
  )
  const [header_height, set_header_height] = useState(SPACE.sm)
  const list_ref = useRef(null)
  const has_fixed_controls = height >= FIXED_CONTROLS_MIN_HEIGHT_PT * font_scale

  useEffect(() => { list_ref.current.scrollToOffset({ offset: 0, animated: false }) }, [scroll_key])

  const render_item = useCallback(({ item }) => (
    <ShelfItem book={item} geometry={geometry} is_selected={selected_ids?.has(item.id)} on_press={on_press} on_long_press={on_long_press} />
  ), [geometry, selected_ids, on_press, on_long_press])

  return (
    <>
      {has_fixed_controls && <View style={margin_style}>{controls}</View>}
      <FlatList
        // `numColumns` cannot change on a mounted list.
        key={geometry.column_count}
        ref={list_ref}
        data={books}
        renderItem={render_item}
        numColumns={geometry.column_count}
        columnWrapperStyle={geometry.column_count > 1 ? styles.columns : undefined}
        getItemLayout={(_, index) => ({ index, length: geometry.height, offset: header_height + index * geometry.height })}
        initialNumToRender={Math.ceil(height / geometry.height)}
        maxToRenderPerBatch={3}
        windowSize={WINDOW_SIZE}
        // In react-native-web, `keyboardDismissMode` also blurs the focused input when the list scrolls by itself.
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps='handled'
        ListHeaderComponent={
          <View onLayout={(event) => set_header_height(event.nativeEvent.layout.height)} style={styles.header}>
            {!has_fixed_controls && controls}
          </View>
        }
        ListEmptyComponent={empty_state}
        contentContainerStyle={[styles.content, margin_style]}
      />
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACE.md },
  header: { paddingBottom: SPACE.sm },
  columns: { gap: ITEM_GAP_PT }
})
