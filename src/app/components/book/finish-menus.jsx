// The choices that "Mark finished" and "Mark unfinished" offer.

import CalendarIcon from 'lucide-react-native/icons/calendar'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import RepeatIcon from 'lucide-react-native/icons/repeat'
import UndoIcon from 'lucide-react-native/icons/undo-2'

import { format_count, format_date } from '#app/common/format.js'
import { ActionMenu } from '#app/components/common/action-menu.jsx'
import { DateDialog } from '#app/components/common/date-dialog.jsx'
import { useCommand } from '#app/hooks/use-command.js'
import { usePlaybackCommands } from '#app/hooks/use-playback.js'
import { useToast } from '#app/hooks/use-toast.js'

const mark_books_finished = ({ playback, books, finished_at }) => {
  for (const book of books) playback.mark_finished({ book_id: book.id, finished_at })
}

const FinishDateDialog = ({ on_save, on_dismiss }) => {
  const save_date = (finished_at) => {
    on_dismiss()
    on_save(finished_at)
  }
  return <DateDialog title='Finished on' on_save={save_date} on_dismiss={on_dismiss} />
}

export const MarkFinishedMenu = ({ books, open_dialog, on_done, on_dismiss }) => {
  const run_command = useCommand()
  const show_toast = useToast()
  const { return_to_finish } = usePlaybackCommands()

  const mark_finished = async (finished_at) => {
    if (!(await run_command(mark_books_finished, { books, finished_at })).is_ok) return
    // Replaces the last book's toast, whose "Undo" would apply to that book only.
    if (books.length > 1) show_toast({ message: `${format_count(books.length, 'book')} marked finished` })
    on_done?.()
  }

  const items = [
    { label: 'Today', icon: CircleCheckIcon, on_press: mark_finished },
    { label: 'Choose a date', icon: CalendarIcon, on_press: () => open_dialog(FinishDateDialog, { on_save: mark_finished }) },
    // Playing a quote or a chapter of a finished book puts it in progress, without being another listen.
    books.length === 1 && books[0].finishedAt !== null && {
      label: 'Keep the earlier date',
      description: `Finished ${format_date(books[0].finishedAt)}. Nothing is added to your history.`,
      icon: UndoIcon,
      on_press: () => return_to_finish({ book_id: books[0].id }).then(on_done)
    }
  ]
  const subject = books.length === 1 ? 'it' : `these ${format_count(books.length, 'book')}`
  return <ActionMenu title={`When did you finish ${subject}?`} items={items} on_dismiss={on_dismiss} />
}

export const MarkUnfinishedMenu = ({ book, on_dismiss }) => {
  const commands = usePlaybackCommands()
  const mark_unfinished = (keep_completion) => commands.mark_unfinished({ book_id: book.id, keep_completion })
  const items = [
    {
      label: 'Listen again',
      description: 'Start over. This finish stays in your history.',
      icon: RepeatIcon,
      on_press: () => mark_unfinished(true)
    },
    {
      label: "I didn't finish it",
      description: 'Go back to where you were. This finish leaves your history.',
      icon: UndoIcon,
      on_press: () => mark_unfinished(false)
    }
  ]
  return <ActionMenu title='Mark unfinished' items={items} on_dismiss={on_dismiss} />
}
