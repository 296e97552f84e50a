// The cover on Edit Book. A new cover is stored at once, as Cover Search stores it.

import ImageIcon from 'lucide-react-native/icons/image'
import SearchIcon from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { BookCover } from '#app/components/common/cover.jsx'
import { ConfirmDialog } from '#app/components/common/dialog.jsx'
import { useBusyCommand, useCommand } from '#app/hooks/use-command.js'
import { useToast } from '#app/hooks/use-toast.js'
import { clear_book_cover, pick_book_cover } from '#app/library/set-cover.js'
import { get_book_path, ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

const COVER_SIZE_PT = 112

export const CoverEditor = ({ book }) => {
  const navigate = useNavigate()
  const run_command = useCommand()
  const show_toast = useToast()
  const { is_busy: is_picking, run_command: run_picker } = useBusyCommand()
  const [is_confirming, set_is_confirming] = useState(false)

  const pick_cover = async () => {
    const { value: is_changed } = await run_picker(pick_book_cover, { book_id: book.id })
    if (is_changed) show_toast({ message: 'Cover saved' })
  }

  const clear_cover = () => {
    set_is_confirming(false)
    run_command(clear_book_cover, { book_id: book.id })
  }

  return (
    <View style={styles.editor}>
      <BookCover book={book} size={COVER_SIZE_PT} />
      <View style={styles.actions}>
        <Button label='From photos' icon={ImageIcon} is_busy={is_picking} on_press={pick_cover} />
        <Button label='Find cover' icon={SearchIcon} on_press={() => navigate(get_book_path(ROUTES.cover_search, book.id))} />
        {book.coverPath !== null && <Button label='Delete cover' variant='plain' on_press={() => set_is_confirming(true)} />}
      </View>
      {is_confirming && (
        <ConfirmDialog
          title='Delete this cover?'
          message='The book gets a plain cover with its title.'
          confirm_label='Delete'
          is_destructive
          on_confirm={clear_cover}
          on_dismiss={() => set_is_confirming(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  editor: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'center', gap: SPACE.md },
  actions: { flexGrow: 1, flexShrink: 1, gap: SPACE.sm }
})
