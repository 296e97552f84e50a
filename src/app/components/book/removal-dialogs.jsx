// The confirmations of "Remove" and "Free up space".

import ShareIcon from 'lucide-react-native/icons/share'
import { useState } from 'react'

import { sum_by } from '#app/common/collections.js'
import { format_bytes, format_count, format_integer } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmDialog } from '#app/components/common/dialog.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useBusyCommand, useCommand } from '#app/hooks/use-command.js'
import { useToast } from '#app/hooks/use-toast.js'
import { export_journal } from '#app/journal/exports.js'
import { delete_book_audio, remove_books } from '#app/library/remove-books.js'
import { summarize_storage } from '#app/library/storage-usage.js'

const LISTED_TITLE_COUNT = 3

/** Names `books`, and on confirmation runs `command` with `params` while it shows that it is busy. */
const DeletionDialog = ({ books, command, params, success_message, on_done, on_dismiss, children, ...props }) => {
  const { is_busy, run_command } = useBusyCommand()
  const show_toast = useToast()

  const confirm_deletion = async () => {
    const { is_ok } = await run_command(command, params)
    on_dismiss()
    if (!is_ok) return
    show_toast({ message: success_message })
    on_done?.()
  }

  return (
    <ConfirmDialog {...props} is_destructive is_busy={is_busy} on_confirm={confirm_deletion} on_dismiss={() => is_busy || on_dismiss()}>
      {books.slice(0, LISTED_TITLE_COUNT).map((book) => <Text key={book.id} numberOfLines={2}>{book.title}</Text>)}
      {books.length > LISTED_TITLE_COUNT && <Text>{`and ${format_integer(books.length - LISTED_TITLE_COUNT)} more`}</Text>}
      {children}
    </ConfirmDialog>
  )
}

const describe_notes = ({ storage, book_ids }) => [['bookmark', storage.bookmarks], ['quote', storage.quotes]]
  .map(([noun, table]) => ({ noun, count: sum_by(book_ids, (book_id) => table.get(book_id).length) }))
  .filter(({ count }) => count > 0)
  .map(({ noun, count }) => format_count(count, noun))
  .join(' and ')

export const RemoveBooksDialog = ({ books, on_done, on_dismiss }) => {
  const { storage } = useAppContext()
  const run_command = useCommand()
  const book_ids = books.map((book) => book.id)
  // Read once, so that the text does not change while the removal runs.
  const [notes_text] = useState(() => describe_notes({ storage, book_ids }))
  const { audio_books, total_bytes } = summarize_storage(books)
  const audio_text = audio_books.length > 0 ? `Flyleaf’s copy of the audio (${format_bytes(total_bytes)}) and ` : ''

  return (
    <DeletionDialog
      title={books.length === 1 ? 'Remove this book?' : `Remove ${format_count(books.length, 'book')}?`}
      confirm_label='Remove'
      success_message={`${books.length === 1 ? 'Book' : format_count(books.length, 'book')} taken off your shelf`}
      books={books}
      command={remove_books}
      params={{ book_ids }}
      on_done={on_done}
      on_dismiss={on_dismiss}
    >
      <Text variant='secondary' color='text_muted'>
        {`This deletes ${audio_text}your listening position. Ratings, reviews, finish dates and listening time stay in your Journal.`}
      </Text>
      {notes_text !== '' && (
        <Notice message={`${notes_text} will be deleted too.`}>
          <Button label='Export journal (Markdown)' icon={ShareIcon} on_press={() => run_command(export_journal, { book_ids })} />
        </Notice>
      )}
    </DeletionDialog>
  )
}

export const DeleteAudioDialog = ({ book, on_dismiss }) => (
  <DeletionDialog
    title={`Free up ${format_bytes(book.sizeBytes)}?`}
    confirm_label='Delete audio'
    success_message={`${format_bytes(book.sizeBytes)} freed`}
    books={[book]}
    command={delete_book_audio}
    params={{ book_id: book.id }}
    on_dismiss={on_dismiss}
  >
    <Text variant='secondary' color='text_muted'>
      This deletes the audio only. The book, your position and your notes stay, and you can import the audio again later.
    </Text>
    <Notice message='This may be the only copy of the audio. Check that you still have the original files.' />
  </DeletionDialog>
)
