// The rows of a book's chapters, tracks and ratings. Pressing Play renders Book Detail
// before the engine starts, so the chapter and track rows are memoized.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { format_bytes, format_date, format_position } from '#app/common/format.js'
import { ExpandableText } from '#app/components/common/expandable-text.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { usePlaybackCommands } from '#app/hooks/use-playback.js'
import { SPACE } from '#app/styles/metrics.js'

import { ChapterRow } from './chapter-row.jsx'
import { Stars } from './star-rating.jsx'

export const PlayableChapterRow = memo(function PlayableChapterRow ({ chapter, ...props }) {
  const { play_book } = usePlaybackCommands()
  return <ChapterRow {...props} on_press={() => play_book({ book_id: chapter.bookId, position_ms: chapter.startMs })} />
})

export const TrackRow = memo(function TrackRow ({ track }) {
  const description = `${track.format.toUpperCase()} · ${format_bytes(track.sizeBytes)}`
  return <ListRow title={track.fileName} description={description} value={format_position(track.durationMs)} />
})

export const RatingRow = ({ rating }) => (
  <View style={styles.rating}>
    <View style={styles.rating_header}>
      <Stars value={rating.stars} />
      <Text variant='secondary' color='text_muted'>{format_date(rating.ratedAt)}</Text>
    </View>
    {Boolean(rating.review) && <ExpandableText text={rating.review} />}
  </View>
)

const styles = StyleSheet.create({
  rating: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  rating_header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACE.md }
})
