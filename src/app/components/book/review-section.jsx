// The latest review of a book, and the buttons that rate and finish it.

import StarIcon from 'lucide-react-native/icons/star'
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
  const rate_action = { label: 'Rate and review', icon: StarIcon, on_press: () => navigate(get_book_path(ROUTES.rate_book, book.id)) }
  const finish_action = create_finish_action({ book, open_dialog })
  return (
    <>
      <ButtonRow style={styles.actions}>
        <Button {...rate_action} variant='plain' style={styles.button} />
        <Button {...finish_action} variant='plain' style={styles.button} />
      </ButtonRow>
      {Boolean(rating?.review) && <Section label='Your review' content_style={styles.content}><RatingRow rating={rating} /></Section>}
    </>
  )
}

const styles = StyleSheet.create({
  // Halves the page's gap, which groups these buttons with the play buttons above.
  actions: { rowGap: 0, marginVertical: -SPACE.sm },
  button: { flexGrow: 1, paddingHorizontal: 0 },
  content: { paddingTop: 0, paddingBottom: SPACE.xs }
})
