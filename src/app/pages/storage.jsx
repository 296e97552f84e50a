// Storage used by each book's audio, largest first.

import HardDriveIcon from 'lucide-react-native/icons/hard-drive'
import TrashIcon from 'lucide-react-native/icons/trash'
import { useEffect, useMemo, useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { useNavigate } from 'react-router-native'

import { sort_by } from '#app/common/collections.js'
import { format_bytes, format_count } from '#app/common/format.js'
import { DeleteAudioDialog } from '#app/components/book/removal-dialogs.jsx'
import { Button, IconButton } from '#app/components/common/button.jsx'
import { BookCover } from '#app/components/common/cover.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useDialog } from '#app/hooks/use-dialog.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { useRecords } from '#app/hooks/use-storage.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { STATUS_LABELS } from '#app/library/progress-display.js'
import { summarize_storage } from '#app/library/storage-usage.js'
import { get_book_path, ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

const StorageSummary = ({ book_count, total_bytes }) => {
  const { file_system } = useAppContext()
  const pending_removals = useRecords('pending_removals')
  const [free_bytes, set_free_bytes] = useState(null)

  useEffect(() => {
    file_system.get_free_bytes().then(set_free_bytes, () => set_free_bytes(null))
  }, [file_system, total_bytes, pending_removals])

  return (
    <View style={styles.summary}>
      <Text variant='numeral'>{format_bytes(total_bytes)}</Text>
      <Text variant='secondary' color='text_muted'>
        {`Audio of ${format_count(book_count, 'book')}${free_bytes === null ? '' : ` · ${format_bytes(free_bytes)} free`}`}
      </Text>
    </View>
  )
}

export const StoragePage = () => {
  const navigate = useNavigate()
  const { margin_style } = usePageLayout()
  const { is_stacked } = useWindowClass()
  const { dialog, open_dialog } = useDialog()
  const books = useRecords('books')
  const { audio_books, total_bytes } = useMemo(() => summarize_storage(sort_by(books, (book) => -book.sizeBytes)), [books])

  const render_book = ({ item: book }) => (
    <View style={styles.row}>
      <ListRow
        leading={!is_stacked && <BookCover book={book} size={48} />}
        title={book.title}
        title_line_count={2}
        description={`${format_bytes(book.sizeBytes)} · ${STATUS_LABELS[book.status]}`}
        on_press={() => navigate(get_book_path(ROUTES.book_detail, book.id))}
        style={styles.book}
      />
      <IconButton
        icon={TrashIcon}
        size={20}
        label={`Free up space: ${book.title}`}
        on_press={() => open_dialog(DeleteAudioDialog, { book })}
      />
    </View>
  )

  const empty_state = (
    <Placeholder icon={HardDriveIcon} title='No audio stored' message='Books that you import appear here with the space they use.'>
      <Button label='Import' variant='primary' on_press={() => navigate(ROUTES.import)} />
    </Placeholder>
  )

  return (
    <Page title='Storage' has_back_button is_scrollable={false}>
      <FlatList
        data={audio_books}
        renderItem={render_book}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={audio_books.length > 0 ? <StorageSummary book_count={audio_books.length} total_bytes={total_bytes} /> : null}
        ListEmptyComponent={empty_state}
        windowSize={5}
        contentContainerStyle={[styles.content, margin_style]}
      />
      {dialog}
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACE.lg },
  summary: { paddingBottom: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  book: { flex: 1 }
})
