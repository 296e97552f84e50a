import { StyleSheet, View } from 'react-native'

import { format_integer } from '#app/common/format.js'
import { MarkFinishedMenu } from '#app/components/book/finish-menus.jsx'
import { RemoveBooksDialog } from '#app/components/book/removal-dialogs.jsx'
import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { SPACE } from '#app/styles/metrics.js'

/** The actions for `selected_books`. "Select all" adds `visible_books` to them. */
export const SelectionBar = ({ selected_books, visible_books, open_dialog, on_change, on_done }) => {
  const selected_set = new Set(selected_books)
  const unselected_books = visible_books.filter((book) => !selected_set.has(book))
  const unfinished_books = selected_books.filter((book) => book.status !== 'finished')

  const get_action_props = (component, books) => ({
    is_disabled: books.length === 0,
    on_press: () => open_dialog(component, { books, on_done }),
    style: [styles.fill, styles.action]
  })

  return (
    <ButtonRow>
      <View style={styles.summary}>
        <Text aria-live='polite' variant='strong' style={styles.fill}>{`${format_integer(selected_books.length)} selected`}</Text>
        {unselected_books.length > 0
          ? <Button label='Select all' variant='plain' on_press={() => on_change([...selected_books, ...unselected_books])} />
          : <Button label='Select none' variant='plain' on_press={() => on_change([])} />}
      </View>
      <ButtonRow style={styles.fill}>
        <Button label='Mark finished' {...get_action_props(MarkFinishedMenu, unfinished_books)} />
        <Button label='Remove' variant='destructive' {...get_action_props(RemoveBooksDialog, selected_books)} />
      </ButtonRow>
    </ButtonRow>
  )
}

const styles = StyleSheet.create({
  summary: { flexGrow: 4, flexShrink: 1, flexBasis: 280, flexDirection: 'row', alignItems: 'center' },
  action: { paddingHorizontal: SPACE.xs },
  fill: { flexGrow: 1, flexShrink: 1 }
})
