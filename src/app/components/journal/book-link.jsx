// A book as a line of the journal: it opens Book Detail, or is tagged "removed".

import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { format_author } from '#app/common/format.js'
import { ArtworkOverlay } from '#app/components/common/artwork-overlay.jsx'
import { BookCover } from '#app/components/common/cover.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { get_journal_book } from '#app/journal/journal-books.js'
import { get_book_path, ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

const COVER_SIZE_PT = 48
const COVER_GAP_PT = 12

/** Aligns text beneath a `BookLink` with its title. */
export const BOOK_LINK_INDENT_PT = COVER_SIZE_PT + COVER_GAP_PT

export const BookLink = ({ book_id, style }) => {
  const styles = useStyles()
  const { storage } = useAppContext()
  const navigate = useNavigate()
  const book = useRecord('books', book_id) ?? get_journal_book({ storage, book_id })
  const author = format_author(book.author)

  const Container = book.is_removed ? View : Touchable
  const control_props = !book.is_removed && {
    label: `${book.title}, ${author}`,
    on_press: () => navigate(get_book_path(ROUTES.book_detail, book_id))
  }
  return (
    <ArtworkOverlay artwork={<BookCover book={book} size={COVER_SIZE_PT} />} style={style}>
      <Container {...control_props} style={styles.details}>
        <Text variant='strong' numberOfLines={2} style={styles.title}>{book.title}</Text>
        <View style={styles.byline}>
          <Text variant='secondary' color='text_muted' numberOfLines={1}>{author}</Text>
          {book.is_removed && <Text variant='caption' color='text_muted' style={styles.tag}>removed</Text>}
        </View>
      </Container>
    </ArtworkOverlay>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  details: { minHeight: COVER_SIZE_PT, justifyContent: 'center', paddingLeft: BOOK_LINK_INDENT_PT },
  title: { textAlign: 'left' },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  tag: { paddingHorizontal: SPACE.xs, borderWidth: 1, borderColor: tokens.border, backgroundColor: tokens.background_inset }
}))
