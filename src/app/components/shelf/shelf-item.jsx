// One book on the shelf. It subscribes to its own position, so a checkpoint renders no other book.

import { memo } from 'react'
import { View } from 'react-native'

import { format_author } from '#app/common/format.js'
import { BookCover } from '#app/components/common/cover.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { CheckMark } from '#app/components/common/toggles.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useBookProgress } from '#app/hooks/use-book-progress.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { format_progress, NO_AUDIO_LABEL } from '#app/library/progress-display.js'
import { SPACE } from '#app/styles/metrics.js'

import { PROGRESS_HEIGHT_PT } from './shelf-layout.js'

const ACCESSIBILITY_ACTIONS = [{ name: 'menu', label: 'More actions' }]

/** `geometry` comes from `compute_shelf_layout`. `is_selected` is undefined outside selection mode. */
export const ShelfItem = memo(function ShelfItem ({ book, geometry, is_selected, on_press, on_long_press }) {
  const styles = useStyles()
  const { is_grid, width, height, cover_size } = geometry
  const { position_ms, speed, fraction } = useBookProgress(book)
  const progress_text = format_progress({ book, position_ms, speed })
  const is_selecting = is_selected !== undefined

  return (
    <Touchable
      role={is_selecting ? 'checkbox' : 'button'}
      aria-checked={is_selected}
      label={[book.title, format_author(book.author), progress_text, !book.hasAudio && NO_AUDIO_LABEL].filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => on_long_press(book)}
      on_press={() => on_press(book)}
      on_long_press={() => on_long_press(book)}
      style={[is_grid ? styles.cell : styles.row, { width, height }]}
    >
      {is_selecting && <View style={is_grid && styles.floating_check}><CheckMark is_checked={is_selected} /></View>}
      <View style={!book.hasAudio && styles.dimmed}><BookCover book={book} size={cover_size} /></View>
      <View style={is_grid ? styles.cell_details : styles.row_details}>
        <ProgressBar fraction={fraction} height={PROGRESS_HEIGHT_PT} />
        <View>
          <Text variant='secondary_strong' numberOfLines={2}>{book.title}</Text>
          <Text variant='caption' color='text_muted' numberOfLines={1}>{format_author(book.author)}</Text>
          <Text variant='caption' color='text_muted' numberOfLines={1}>{book.hasAudio || is_grid ? progress_text : NO_AUDIO_LABEL}</Text>
        </View>
      </View>
      {is_grid && !book.hasAudio && (
        <View style={[styles.badge_area, { width: cover_size, height: cover_size }]}>
          <Text variant='caption' style={styles.badge}>{NO_AUDIO_LABEL}</Text>
        </View>
      )}
    </Touchable>
  )
})

const useStyles = create_styles_hook((tokens) => ({
  cell: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, borderBottomWidth: 1, borderColor: tokens.border },
  cell_details: { gap: SPACE.xs },
  row_details: { flex: 1, flexDirection: 'column-reverse', gap: SPACE.xs },
  floating_check: { position: 'absolute', zIndex: 1, top: 20, right: 12, borderWidth: 1, borderColor: tokens.background },
  dimmed: { opacity: 0.55 },
  badge_area: { position: 'absolute', top: SPACE.sm, justifyContent: 'flex-end', padding: 7 },
  badge: { padding: SPACE.xs, textAlign: 'center', backgroundColor: tokens.background_inset }
}))
