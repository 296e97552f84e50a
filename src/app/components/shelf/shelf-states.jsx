// What the shelf says when it is empty, and when nothing matches.

import LibraryIcon from 'lucide-react-native/icons/library'
import PlusIcon from 'lucide-react-native/icons/plus'

import { Button } from '#app/components/common/button.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'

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
    message: filter === 'all'
      ? 'Try other words from the title, author, narrator or series.'
      : 'A filter is on, so only part of your shelf was searched.'
  }
  return (
    <Placeholder {...(query.trim() === '' ? EMPTY_FILTER_TEXTS[filter] : search_texts)}>
      {filter !== 'all' && <Button label={query.trim() === '' ? 'Show all books' : 'Search all books'} on_press={on_show_all} />}
    </Placeholder>
  )
}
