// The loaded book, above the tabs.

import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { ArtworkOverlay } from '#app/components/common/artwork-overlay.jsx'
import { BookCover } from '#app/components/common/cover.jsx'
import { PlayerTheme } from '#app/components/common/player-theme.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { BarTextScale, Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useCurrentChapter, useLoadedBook, usePlayback, usePlaybackCommands, useTimeLeft } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { ROUTES } from '#app/routes.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { ErrorPrompt, FinishPrompt, SyncPrompt } from './prompts.jsx'
import { PlayButton, SkipButton } from './transport-buttons.jsx'

// Finer steps are invisible, and would render the bar every second.
const PROGRESS_STEP_COUNT = 1000
const COVER_SIZE_PT = 46
const SMALL_COVER_SIZE_PT = 38

const BookProgress = ({ book }) => {
  const step_index = usePlayback((state) => Math.floor(PROGRESS_STEP_COUNT * state.position_ms / book.durationMs))
  return <ProgressBar fraction={step_index / PROGRESS_STEP_COUNT} height={2} />
}

const OpenPlayerButton = ({ book }) => {
  const styles = useStyles()
  const navigate = useNavigate()
  const { is_narrow, is_short } = useWindowClass()
  const { chapter, chapter_index } = useCurrentChapter()
  const time_left = useTimeLeft(book)
  const status = chapter && book.status !== 'finished' && !is_narrow ? `Ch ${chapter_index + 1} · ${time_left}` : time_left
  const cover_size = is_short || is_narrow ? SMALL_COVER_SIZE_PT : COVER_SIZE_PT
  return (
    <ArtworkOverlay artwork={<BookCover book={book} size={cover_size} />} artwork_style={styles.cover} style={styles.fill}>
      <Touchable
        label={`Open player, ${book.title}, ${status}`}
        on_press={() => navigate(ROUTES.player)}
        style={{ paddingLeft: cover_size + SPACE.lg, paddingVertical: is_short ? SPACE.xs : 10 }}
      >
        <BarTextScale>
          <Text variant='strong' numberOfLines={1} style={styles.title}>{book.title}</Text>
          <Text variant='secondary' color='text_muted' numberOfLines={1}>{status}</Text>
        </BarTextScale>
      </Touchable>
    </ArtworkOverlay>
  )
}

const MiniPlayerBar = ({ book }) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const has_played_out = usePlayback((state) => state.has_played_out)
  const { dismiss_notice } = usePlaybackCommands()
  return (
    <View role='region' aria-label='Now playing' style={[styles.bar, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ErrorPrompt style={styles.prompt} />
      <SyncPrompt book={book} style={styles.prompt} />
      {has_played_out && <FinishPrompt book={book} on_dismiss={dismiss_notice} style={styles.prompt} />}
      <BookProgress book={book} />
      <View style={styles.row}>
        <OpenPlayerButton book={book} />
        <SkipButton size={TOUCH_TARGET_PT} />
        <PlayButton size={TOUCH_TARGET_PT} />
      </View>
    </View>
  )
}

export const MiniPlayer = () => {
  const book = useLoadedBook()
  return book && <PlayerTheme><MiniPlayerBar book={book} /></PlayerTheme>
}

const useStyles = create_styles_hook((tokens) => ({
  bar: { backgroundColor: tokens.background },
  prompt: { borderWidth: 0, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingRight: 12 },
  fill: { flex: 1 },
  cover: { justifyContent: 'center', paddingLeft: 12 },
  title: { textAlign: 'left' }
}))
