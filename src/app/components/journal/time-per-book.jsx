// Listening time for each book, longest first, a page at a time.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { format_duration, format_integer, format_percent } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Segments } from '#app/components/common/segments.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { is_book_finished } from '#app/journal/journal-books.js'
import { get_progress_fraction } from '#app/library/progress-display.js'
import { SPACE } from '#app/styles/metrics.js'

import { BOOK_LINK_INDENT_PT, BookLink } from './book-link.jsx'

const INITIAL_ROW_COUNT = 5
const PAGE_ROW_COUNT = 25
const FILTER_OPTIONS = [{ value: 'all', label: 'All books' }, { value: 'unfinished', label: 'Unfinished' }]

const BookTimeRow = ({ book_id, listened_ms }) => {
  const { storage } = useAppContext()
  const book = useRecord('books', book_id)
  const position_ms = useRecord('positions', book_id)?.positionMs ?? 0
  const progress_label = book === null ? 'Unfinished' : `${format_percent(get_progress_fraction({ book, position_ms }))} through`
  return (
    <View style={styles.row}>
      <BookLink book_id={book_id} />
      <Text variant='secondary' color='text_muted' style={styles.time}>
        <Text variant='secondary_strong'>{format_duration(listened_ms)}</Text>
        {` · ${is_book_finished({ storage, book_id }) ? 'Finished' : progress_label}`}
      </Text>
    </View>
  )
}

export const TimePerBook = ({ book_totals }) => {
  const { storage } = useAppContext()
  const [filter, set_filter] = useState('all')
  const [row_count, set_row_count] = useState(INITIAL_ROW_COUNT)
  const totals = filter === 'all' ? book_totals : book_totals.filter(({ book_id }) => !is_book_finished({ storage, book_id }))
  const empty_message = book_totals.length === 0
    ? 'Play a book, and the time that you spend with it adds up here.'
    : 'You have finished every book that you started.'

  return (
    <Section label='Time per book' count={format_integer(totals.length)}>
      {book_totals.length > 0 && <Segments label='Books to show' options={FILTER_OPTIONS} value={filter} on_change={set_filter} />}
      {totals.length === 0 && <Text variant='secondary' color='text_muted' style={styles.row}>{empty_message}</Text>}
      {totals.slice(0, row_count).map((total, index) => (
        <View key={total.book_id}>
          {index > 0 && <Divider />}
          <BookTimeRow {...total} />
        </View>
      ))}
      {totals.length > row_count && <Button label='Show more' on_press={() => set_row_count(row_count + PAGE_ROW_COUNT)} />}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  time: { paddingLeft: BOOK_LINK_INDENT_PT }
})
