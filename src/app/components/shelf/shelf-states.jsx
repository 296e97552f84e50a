// What the shelf says when it is empty, when nothing matches, and when a record is unreadable.

import LibraryIcon from 'lucide-react-native/icons/library'
import PlusIcon from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { format_count } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { SPACE } from '#app/styles/metrics.js'

const EMPTY_FILTER_TEXTS = {
  inProgress: { title: 'Nothing in progress', message: 'Books appear here once you start listening.' },
  finished: { title: 'Nothing finished yet', message: 'Books appear here when you reach the end or mark them finished.' },
  notStarted: { title: 'Nothing waiting', message: 'You have started every book on your shelf.' }
}

export const EmptyShelf = ({ on_import }) => (
  <Placeholder
    icon={LibraryIcon}
    title='Your shelf is empty'
    message='Flyleaf plays audiobooks that you already own. Bring your DRM-free M4B, M4A, MP3, AAC or FLAC files, or a ZIP of them.'
  >
    <Button label='Import' icon={PlusIcon} variant='primary' on_press={on_import} />
  </Placeholder>
)

export const NoMatchingBooks = ({ query, filter, on_show_all }) => {
  const search_texts = {
    title: 'No books match',
    message: filter === 'all' ? 'Try other words from the title, author, narrator or series.' : 'A filter is on, so only part of your shelf was searched.'
  }
  return (
    <Placeholder {...(query.trim() === '' ? EMPTY_FILTER_TEXTS[filter] : search_texts)}>
      {filter !== 'all' && <Button label={query.trim() === '' ? 'Show all books' : 'Search all books'} on_press={on_show_all} />}
    </Placeholder>
  )
}

export const CorruptRecordsNotice = () => {
  const corrupt_count = useAppContext().storage.list_corrupt_keys().length
  const [dismissed_count, set_dismissed_count] = useState(0)
  const message = `Flyleaf could not read ${format_count(corrupt_count, 'saved item')}, so a book or its notes may be missing. ` +
    'Nothing was deleted. If you have an export, restore it in Settings.'
  return corrupt_count > dismissed_count && (
    <Notice is_error message={message} style={styles.notice}>
      <Button label='Hide this notice' on_press={() => set_dismissed_count(corrupt_count)} />
    </Notice>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACE.sm }
})
