// All of one of a book's lists, virtualized: a book can have 10,000 chapters.

import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { useParams } from 'react-router-native'

import { useBookList } from '#app/components/book/book-lists.jsx'
import { RouteBook } from '#app/components/book/route-book.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { useFixedRowHeight } from '#app/hooks/use-window-class.js'
import { SPACE } from '#app/styles/metrics.js'

// Rows shown above the current chapter when the list opens.
const LEADING_ROW_COUNT = 2

const BookList = ({ book }) => {
  const { list_name } = useParams()
  const { margin_style } = usePageLayout()
  const { height } = useWindowDimensions()
  const { label, items, current_index, render_item } = useBookList({ book, list_name })
  const fixed_height = useFixedRowHeight()
  // Opening at the current chapter needs rows of a known height.
  const row_height = list_name === 'chapters' ? fixed_height : undefined

  const render_row = ({ item, index }) => (
    <View style={{ height: row_height }}>
      {render_item({ item, index, style: styles.fill })}
      <Divider />
    </View>
  )

  return (
    <Page title={label} has_back_button is_scrollable={false}>
      <Text variant='secondary' color='text_muted' numberOfLines={1} style={[styles.book_title, margin_style]}>{book.title}</Text>
      <FlatList
        data={items}
        renderItem={render_row}
        getItemLayout={row_height && ((_, index) => ({ index, length: row_height, offset: index * row_height }))}
        initialScrollIndex={Math.max(0, current_index - LEADING_ROW_COUNT)}
        initialNumToRender={Math.ceil(height / fixed_height)}
        windowSize={5}
        ListEmptyComponent={
          <Placeholder title={`No ${label.toLowerCase()}`} message='Add bookmarks and quotes from the player while you listen.' />
        }
        contentContainerStyle={[styles.fill, margin_style]}
      />
    </Page>
  )
}

export const BookListPage = () => <RouteBook screen={BookList} />

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  book_title: { flexShrink: 0, paddingBottom: SPACE.sm }
})
