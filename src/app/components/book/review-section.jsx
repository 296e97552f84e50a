// The latest rating and review of a book, and the buttons that rate and finish it.

import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { useRecord } from '#app/hooks/use-storage.js'
import { get_book_path, ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

import { create_finish_action } from './book-menus.jsx'
import { RatingRow } from './book-rows.jsx'

export const ReviewSection = ({ book, open_dialog }) => {
  const navigate = useNavigate()
  const rating = useRecord('ratings', book.id).at(-1)
  const finish_action = create_finish_action({ book, open_dialog })
  return (
    <>
      <ButtonRow style={styles.actions}>
        <Button label='Rate and review' on_press={() => navigate(get_book_path(ROUTES.rate_book, book.id))} style={styles.button} />
        <Button label={finish_action.label} on_press={finish_action.on_press} style={styles.button} />
      </ButtonRow>
      {rating && <Section label={rating.review ? 'Your review' : 'Your rating'} content_style={styles.content}><RatingRow rating={rating} /></Section>}
    </>
  )
}

const styles = StyleSheet.create({
  // Halves the page's gap, which groups these buttons with the play buttons above.
  actions: { marginTop: -SPACE.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  content: { paddingTop: 0, paddingBottom: SPACE.xs }
})
