// The row of secondary controls on Player.

import BookmarkPlusIcon from 'lucide-react-native/icons/bookmark-plus'
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered'
import MoonIcon from 'lucide-react-native/icons/moon'
import QuoteIcon from 'lucide-react-native/icons/quote'
import { View } from 'react-native'

import { format_speed } from '#app/common/format.js'
import { ArtworkOverlay } from '#app/components/common/artwork-overlay.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { NoteEditor } from '#app/components/notes/note-editor.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useDialog } from '#app/hooks/use-dialog.js'
import { useCurrentChapter, usePlayback } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { ChapterSheet } from './chapter-lists.jsx'
import { SleepDialog } from './sleep-dialog.jsx'
import { SpeedDialog } from './speed-dialog.jsx'

// Up to this scale, the five captions share a row on a small phone.
const MAX_FONT_SCALE = 1.15

const Tool = ({ label, caption = label, children, ...props }) => {
  const styles = useStyles()
  return (
    <ArtworkOverlay artwork={children} artwork_style={styles.symbol} style={styles.tool}>
      <Touchable {...props} label={label} style={styles.button}>
        <Text variant='caption' numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>{caption}</Text>
      </Touchable>
    </ArtworkOverlay>
  )
}

export const PlayerTools = ({ book }) => {
  const styles = useStyles()
  const { playback } = useAppContext()
  const speed_text = usePlayback((state) => format_speed(state.speed))
  const has_sleep_timer = usePlayback((state) => state.sleep_timer !== null)
  const { chapter } = useCurrentChapter()
  const { dialog, open_dialog } = useDialog()

  const add_note = (kind) => open_dialog(NoteEditor, { kind, book_id: book.id, position_ms: playback.capture_position() })

  return (
    <View style={styles.row}>
      <Tool label='Speed' accessibilityHint={speed_text} on_press={() => open_dialog(SpeedDialog)}>
        <Text variant='strong' maxFontSizeMultiplier={MAX_FONT_SCALE}>{speed_text}</Text>
      </Tool>
      {chapter && <Tool label='Chapters' on_press={() => open_dialog(ChapterSheet)}><Icon icon={ListOrderedIcon} /></Tool>}
      <Tool label='Sleep timer' caption='Sleep' on_press={() => open_dialog(SleepDialog)}>
        <Icon icon={MoonIcon} is_filled={has_sleep_timer} />
      </Tool>
      <Tool label='Add bookmark' caption='Bookmark' on_press={() => add_note('bookmark')}><Icon icon={BookmarkPlusIcon} /></Tool>
      <Tool label='Add quote' caption='Quote' on_press={() => add_note('quote')}><Icon icon={QuoteIcon} /></Tool>
      {dialog}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  row: { flexDirection: 'row', paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: tokens.border },
  tool: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET_PT },
  symbol: { alignItems: 'center', paddingTop: 6 },
  button: { alignItems: 'center', paddingTop: SPACE.xl, paddingBottom: 6 }
}))
