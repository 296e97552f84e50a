// The cover and details at the top of Book Detail.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { format_author, format_duration } from '#app/common/format.js'
import { BookCover } from '#app/components/common/cover.jsx'
import { ScopeHeading } from '#app/components/common/focus-scope.jsx'
import { Text } from '#app/components/common/text.jsx'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { SPACE } from '#app/styles/metrics.js'

import { Stars } from './star-rating.jsx'

const MAX_COVER_SIZE_PT = 240
// With less room than this beside the cover, the details move beneath it.
const MIN_DETAILS_WIDTH_PT = 160
// Room for about four lines of heading text; a longer title gets the page's full width.
const TITLE_CHARACTERS_PER_PT = 0.3

export const BookSummary = ({ book }) => {
  const { height, fontScale } = useWindowDimensions()
  const { content_width } = usePageLayout()
  const cover_size = Math.round(Math.min(MAX_COVER_SIZE_PT, content_width * 0.34, height * 0.3))
  const is_title_long = book.title.length * fontScale > (content_width - cover_size) * TITLE_CHARACTERS_PER_PT
  const title = (
    <ScopeHeading aria-level={1} variant={is_title_long ? 'strong' : 'heading'} selectable style={styles.title}>{book.title}</ScopeHeading>
  )
  const rating = useRecord('ratings', book.id).at(-1)
  const detail_lines = [
    book.narrator && `Read by ${book.narrator}`,
    [book.series, book.seriesIndex !== null && `#${book.seriesIndex}`].filter(Boolean).join(' '),
    [book.year, format_duration(book.durationMs)].filter(Boolean).join(' · ')
  ]

  return (
    <View style={styles.summary}>
      {is_title_long && title}
      <BookCover book={book} size={cover_size} />
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH_PT * fontScale }]}>
        {!is_title_long && title}
        <Text selectable style={styles.author}>{format_author(book.author)}</Text>
        <View>
          {detail_lines.map((line, index) => Boolean(line) && <Text key={index} variant='secondary' color='text_muted'>{line}</Text>)}
        </View>
        {rating && <Stars value={rating.stars} size={18} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  title: { width: '100%', textAlign: 'left' },
  author: { textAlign: 'left' },
  details: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs }
})
