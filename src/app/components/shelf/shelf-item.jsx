// One book on the shelf. It subscribes to its own position, so a checkpoint renders no other book.

import { memo } from 'react'
import { View } from 'react-native'

import { format_author } from '#app/common/format.js'
import { ArtworkOverlay } from '#app/components/common/artwork-overlay.jsx'
import { BookCover } from '#app/components/common/cover.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { BarText, Text } from '#app/components/common/text.jsx'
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
  const author = format_author(book.author)
  // The first is the visible one: a row has no room for the badge.
  const statuses = book.hasAudio ? [progress_text] : is_grid ? [progress_text, NO_AUDIO_LABEL] : [NO_AUDIO_LABEL, progress_text]

  const artwork = (
    <View style={{ width: cover_size }}>
      <BookCover book={book} size={cover_size} />
      {is_grid && !book.hasAudio && <BarText variant='caption' style={styles.badge}>{NO_AUDIO_LABEL}</BarText>}
      {is_selecting && <View style={styles.check}><CheckMark is_checked={is_selected} /></View>}
    </View>
  )

  return (
    <ArtworkOverlay artwork={artwork} artwork_style={is_grid ? styles.cell_artwork : styles.row_artwork}>
      <Touchable
        role={is_selecting ? 'checkbox' : 'button'}
        aria-checked={is_selected}
        label={[book.title, author, ...statuses].join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => on_long_press(book)}
        on_press={() => on_press(book)}
        on_long_press={() => on_long_press(book)}
        style={[{ width, height }, is_grid ? { paddingTop: cover_size + SPACE.md } : [styles.row, { paddingLeft: cover_size + 12 }]]}
      >
        <View style={is_grid ? styles.cell_details : styles.row_details}>
          <ProgressBar fraction={fraction} height={PROGRESS_HEIGHT_PT} />
          <View>
            <Text variant='secondary_strong' numberOfLines={2} style={styles.text}>{book.title}</Text>
            <Text variant='caption' color='text_muted' numberOfLines={1} style={styles.text}>{author}</Text>
            <Text variant='caption' color='text_muted' numberOfLines={1}>{statuses[0]}</Text>
          </View>
        </View>
      </Touchable>
    </ArtworkOverlay>
  )
})

const useStyles = create_styles_hook((tokens) => ({
  row: { justifyContent: 'center', borderBottomWidth: 1, borderColor: tokens.border },
  cell_artwork: { paddingTop: SPACE.sm },
  row_artwork: { justifyContent: 'center' },
  cell_details: { gap: SPACE.xs },
  row_details: { flexDirection: 'column-reverse', gap: SPACE.xs },
  text: { textAlign: 'left' },
  check: { position: 'absolute', top: 0, right: 0, borderWidth: 2, borderColor: tokens.background },
  badge: {
    position: 'absolute',
    right: 7,
    bottom: 7,
    left: 7,
    padding: SPACE.xs,
    textAlign: 'center',
    backgroundColor: tokens.background_inset
  }
}))
