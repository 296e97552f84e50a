// The loaded book, above the tabs.

import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { BookCover } from '#app/components/common/cover.jsx'
import { PlayerTheme } from '#app/components/common/player-theme.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useCurrentChapter, useLoadedBook, usePlayback, usePlaybackCommands, useTimeLeft } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { ROUTES } from '#app/routes.js'
import { BAR_MAX_FONT_SCALE, SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { ErrorPrompt, FinishPrompt, SyncPrompt } from './prompts.jsx'
import { PlayButton, SkipButton } from './transport-buttons.jsx'

// Finer steps are invisible, and would render the bar every second.
const PROGRESS_STEP_COUNT = 1000

const BookProgress = ({ book }) => {
  const step_index = usePlayback((state) => Math.floor(PROGRESS_STEP_COUNT * state.position_ms / book.durationMs))
  return <ProgressBar fraction={step_index / PROGRESS_STEP_COUNT} height={2} />
}

const BookStatus = ({ book }) => {
  const { chapter, chapter_index } = useCurrentChapter()
  const time_left = useTimeLeft(book)
  return (
    <Text variant='secondary' color='text_muted' numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
      {chapter && book.status !== 'finished' ? `Ch ${chapter_index + 1} · ${time_left}` : time_left}
    </Text>
  )
}

const MiniPlayerBar = ({ book }) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigate = useNavigate()
  const has_played_out = usePlayback((state) => state.has_played_out)
  const { dismiss_notice } = usePlaybackCommands()
  return (
    <View role='region' aria-label='Now playing' style={[styles.bar, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ErrorPrompt style={styles.prompt} />
      <SyncPrompt book={book} style={styles.prompt} />
      {has_played_out && <FinishPrompt book={book} on_dismiss={dismiss_notice} style={styles.prompt} />}
      <BookProgress book={book} />
      <View style={styles.row}>
        <Touchable label='Open player' accessibilityHint={book.title} on_press={() => navigate(ROUTES.player)} style={styles.summary}>
          <BookCover book={book} size={46} />
          <View style={styles.titles}>
            <Text variant='strong' numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>{book.title}</Text>
            <BookStatus book={book} />
          </View>
        </Touchable>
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
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 12, paddingVertical: SPACE.sm },
  titles: { flex: 1 }
}))
