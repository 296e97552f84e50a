import { useMemo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { sum_by } from '#app/common/collections.js'
import { format_duration, format_integer } from '#app/common/format.js'
import { Text } from '#app/components/common/text.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useListeningTime } from '#app/hooks/use-listening-time.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { useRecords, useTableValue } from '#app/hooks/use-storage.js'
import { count_books_in_progress, count_books_not_started, get_average_rating } from '#app/journal/statistics.js'
import { SPACE } from '#app/styles/metrics.js'

import { FinishedByMonth } from './finished-by-month.jsx'
import { TimePerBook } from './time-per-book.jsx'
import { WeeklyChart } from './weekly-chart.jsx'

const Figure = ({ label, value }) => (
  <View accessible role='group' aria-label={`${label}: ${value ?? 'none'}`} style={styles.figure}>
    <Text variant='display'>{value ?? '–'}</Text>
    <Text variant='caption' color='text_muted'>{label}</Text>
  </View>
)

const LibraryFigures = () => {
  const books = useRecords('books')
  const rating_lists = useRecords('ratings')
  const average_rating = useMemo(() => get_average_rating(rating_lists), [rating_lists])
  const in_progress_count = useTableValue('positions', (positions) => count_books_in_progress({ books, positions }))
  const not_started_count = useTableValue('positions', (positions) => count_books_not_started({ books, positions }))
  return (
    <View style={styles.figures}>
      <Figure label='Average rating' value={average_rating?.toFixed(1)} />
      <Figure label='In progress' value={format_integer(in_progress_count)} />
      <Figure label='Not started' value={format_integer(not_started_count)} />
    </View>
  )
}

export const StatisticsSegment = () => {
  const { clock } = useAppContext()
  const { weeks, book_totals } = useListeningTime()
  const total_time = format_duration(sum_by(book_totals, (total) => total.listened_ms))
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, usePageLayout().margin_style]}>
      <View accessible role='group' aria-label={`Total listening time: ${total_time}`}>
        <Text variant='label' color='text_muted'>Total listening time</Text>
        <Text variant='numeral'>{total_time}</Text>
      </View>
      <WeeklyChart weeks={weeks} />
      <LibraryFigures />
      <FinishedByMonth today={new Date(clock.get_time_ms())} />
      <TimePerBook book_totals={book_totals} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  figure: { flexGrow: 1 }
})
