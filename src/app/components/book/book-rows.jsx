// The rows of a book's chapters, tracks and ratings.

import { StyleSheet, View } from 'react-native'

import { format_bytes, format_date, format_position } from '#app/common/format.js'
import { ExpandableText } from '#app/components/common/expandable-text.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { usePlaybackCommands } from '#app/hooks/use-playback.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { Stars } from './star-rating.jsx'

/** Plays from the start of `chapter`. `number_text` is padded by the caller, which aligns the titles. */
export const ChapterRow = ({ chapter, number_text, is_current, style }) => {
  const { play_book } = usePlaybackCommands()
  const start_text = format_position(chapter.startMs)
  const secondary_props = is_current ? { variant: 'secondary_strong', color: 'accent' } : { variant: 'secondary', color: 'text_muted' }
  return (
    <Touchable
      label={`${chapter.title}, ${start_text}${is_current ? ', current chapter' : ''}`}
      on_press={() => play_book({ book_id: chapter.bookId, position_ms: chapter.startMs })}
      style={[styles.chapter, style]}
    >
      <Text {...secondary_props}>{number_text}</Text>
      <Text variant={is_current ? 'strong' : 'body'} color={is_current ? 'accent' : 'text'} numberOfLines={2} style={styles.title}>{chapter.title}</Text>
      <Text {...secondary_props}>{start_text}</Text>
    </Touchable>
  )
}

export const TrackRow = ({ track }) => (
  <ListRow title={track.fileName} description={`${track.format.toUpperCase()} · ${format_bytes(track.sizeBytes)}`} value={format_position(track.durationMs)} />
)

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
  chapter: { minHeight: TOUCH_TARGET_PT, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACE.xs },
  title: { flex: 1 },
  rating: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  rating_header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' }
})
