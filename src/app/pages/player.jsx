// Player: the cover above the controls on a phone, and beside them on a tablet or in landscape.

import HeadphonesIcon from 'lucide-react-native/icons/headphones'
import { useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { BookCover } from '#app/components/common/cover.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'
import { NearbyChapters } from '#app/components/player/chapter-lists.jsx'
import { PlayerHeader } from '#app/components/player/player-header.jsx'
import { PlayerTitles } from '#app/components/player/player-titles.jsx'
import { PlayerTools } from '#app/components/player/player-tools.jsx'
import { ErrorPrompt, FinishPrompt, SleepPrompt, SyncPrompt } from '#app/components/player/prompts.jsx'
import { Scrubber } from '#app/components/player/scrubber.jsx'
import { TransportButtons } from '#app/components/player/transport-buttons.jsx'
import { useLoadedBook } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

const TABLET_MIN_WIDTH_PT = 700
const COMPACT_MAX_HEIGHT_PT = 700
// Where prompts or large text leave less room than this, the cover is omitted.
const MIN_COVER_SIZE_PT = 56
// The row of transport buttons.
const CONTROLS_MIN_WIDTH_PT = 288

/** The largest square cover that fits the remaining space. */
const FittedCover = ({ book }) => {
  const styles = useStyles()
  const [{ width, height }, set_layout] = useState({ width: 0, height: 0 })
  const size = Math.floor(Math.min(width, height))
  return (
    <View onLayout={(event) => set_layout(event.nativeEvent.layout)} style={[styles.cover_area, width > 0 && { maxHeight: width }]}>
      <View style={styles.cover}>{size >= MIN_COVER_SIZE_PT && <BookCover book={book} size={size} />}</View>
    </View>
  )
}

const PlayerContent = ({ book }) => {
  const styles = useStyles()
  const { width, height } = useWindowDimensions()
  const is_side_by_side = width > height || width >= TABLET_MIN_WIDTH_PT
  const is_compact = height < COMPACT_MAX_HEIGHT_PT

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scroll_content}>
      <View style={[styles.content, is_side_by_side && styles.row, is_compact && styles.compact_content]}>
        <View style={[styles.artwork, is_side_by_side && styles.artwork_column]}>
          <FittedCover book={book} />
          <ErrorPrompt />
          <SyncPrompt book={book} />
          <SleepPrompt book={book} />
          {book.status === 'finished' && <FinishPrompt book={book} />}
        </View>
        <View style={[styles.controls, is_side_by_side && styles.controls_column, is_compact && styles.compact_controls]}>
          <PlayerTitles book={book} is_compact={is_compact} />
          <Scrubber book={book} />
          <TransportButtons is_compact={is_compact} />
          <PlayerTools book={book} />
        </View>
      </View>
      {is_side_by_side && height > width && <NearbyChapters style={styles.chapters} />}
    </ScrollView>
  )
}

export const PlayerPage = () => {
  const styles = useStyles()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const navigate = useNavigate()
  const book = useLoadedBook()
  return (
    <View style={[styles.page, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
      <PlayerHeader book={book} />
      {book && <PlayerContent book={book} />}
      {book === null && (
        <Placeholder icon={HeadphonesIcon} title='Nothing is playing' message='Choose a book from your shelf.'>
          <Button label='Go to Shelf' variant='primary' on_press={() => navigate(ROUTES.shelf)} />
        </Placeholder>
      )}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  page: { flex: 1, backgroundColor: tokens.background },
  scroll_content: { flexGrow: 1 },
  chapters: { marginHorizontal: SPACE.xl, marginBottom: 2 * SPACE.xl },
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 40, paddingHorizontal: SPACE.xl, paddingBottom: 52 },
  compact_content: { rowGap: 12, columnGap: SPACE.lg, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  artwork: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  // The bases are in the ratio of the growth. A `minWidth` would skew it, because Yoga counts that as a basis.
  artwork_column: { flexGrow: 1.1, flexShrink: 1, flexBasis: 1.1 * CONTROLS_MIN_WIDTH_PT, maxWidth: 600 },
  cover_area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  cover: { position: 'absolute' },
  controls: { justifyContent: 'center', gap: SPACE.lg },
  controls_column: { flexGrow: 1, flexBasis: CONTROLS_MIN_WIDTH_PT, maxWidth: 440 },
  compact_controls: { gap: SPACE.sm }
}))
