import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { format_author, format_integer } from '#app/common/format.js'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useCurrentChapter } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { get_book_path, ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

// A longer title would be cut after two lines of the larger type.
const MAX_LARGE_TITLE_LENGTH = 32

/** The current chapter and the book. Tapping them opens Book Detail. */
export const PlayerTitles = ({ book, is_compact }) => {
  const styles = useStyles()
  const navigate = useNavigate()
  const { chapters, chapter_index, chapter } = useCurrentChapter()
  const counter = chapter && `Chapter ${format_integer(chapter_index + 1)} of ${format_integer(chapters.length)}`
  const title = chapter?.title ?? book.title
  const subtitle = chapter ? book.title : format_author(book.author)
  const is_large = !is_compact && title.length <= MAX_LARGE_TITLE_LENGTH

  return (
    <Touchable
      role='link'
      label={[counter, title, subtitle].filter(Boolean).join(', ')}
      accessibilityHint='Opens the book’s details'
      on_press={() => navigate(get_book_path(ROUTES.book_detail, book.id))}
    >
      <View style={styles.titles}>
        {counter && <Text variant='label' color='text_muted'>{counter}</Text>}
        <Text variant={is_large ? 'title' : 'display'} numberOfLines={2} style={styles.title}>{title}</Text>
        <Text variant='secondary' color='text_muted' numberOfLines={1} style={styles.subtitle}>{subtitle}</Text>
      </View>
    </Touchable>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  titles: { gap: SPACE.xs },
  subtitle: { textAlign: 'left' },
  title: { textAlign: 'left', textShadowColor: tokens.glow, textShadowRadius: 6 }
}))
