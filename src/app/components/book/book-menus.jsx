// The menus of one book: the long-press menu on Shelf, and "More actions" on Book Detail.

import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import HardDriveIcon from 'lucide-react-native/icons/hard-drive'
import ImageIcon from 'lucide-react-native/icons/image'
import PencilIcon from 'lucide-react-native/icons/pencil'
import PlayIcon from 'lucide-react-native/icons/play'
import PlusIcon from 'lucide-react-native/icons/plus'
import ShareIcon from 'lucide-react-native/icons/share'
import SquareCheckIcon from 'lucide-react-native/icons/square-check'
import TrashIcon from 'lucide-react-native/icons/trash'
import UndoIcon from 'lucide-react-native/icons/undo-2'
import { useNavigate } from 'react-router-native'

import { ActionMenu } from '#app/components/common/action-menu.jsx'
import { useCommand } from '#app/hooks/use-command.js'
import { usePlaybackCommands } from '#app/hooks/use-playback.js'
import { export_journal } from '#app/journal/exports.js'
import { get_book_path, ROUTES } from '#app/routes.js'

import { MarkFinishedMenu, MarkUnfinishedMenu } from './finish-menus.jsx'
import { DeleteAudioDialog, RemoveBooksDialog } from './removal-dialogs.jsx'

/** Returns the props of the menu item or button that changes the finished state of `book`. */
export const create_finish_action = ({ book, open_dialog }) => book.status === 'finished'
  ? { label: 'Mark unfinished', icon: UndoIcon, on_press: () => open_dialog(MarkUnfinishedMenu, { book }) }
  : { label: 'Mark finished', icon: CircleCheckIcon, on_press: () => open_dialog(MarkFinishedMenu, { books: [book] }) }

const create_remove_action = ({ book, open_dialog }) =>
  ({ label: 'Remove', icon: TrashIcon, is_destructive: true, on_press: () => open_dialog(RemoveBooksDialog, { books: [book] }) })

export const ShelfBookMenu = ({ book, open_dialog, on_select, on_dismiss }) => {
  const navigate = useNavigate()
  const { play_book } = usePlaybackCommands()
  const items = [
    book.hasAudio
      ? { label: 'Play', icon: PlayIcon, on_press: () => play_book({ book_id: book.id }) }
      : { label: 'Add audio', icon: PlusIcon, on_press: () => navigate(ROUTES.import) },
    { label: 'Edit', icon: PencilIcon, on_press: () => navigate(get_book_path(ROUTES.edit_book, book.id)) },
    create_finish_action({ book, open_dialog }),
    { label: 'Select', icon: SquareCheckIcon, on_press: on_select },
    create_remove_action({ book, open_dialog })
  ]
  return <ActionMenu title={book.title} items={items} on_dismiss={on_dismiss} />
}

export const BookDetailMenu = ({ book, open_dialog, on_dismiss }) => {
  const navigate = useNavigate()
  const run_command = useCommand()
  const items = [
    create_finish_action({ book, open_dialog }),
    { label: 'Find cover', icon: ImageIcon, on_press: () => navigate(get_book_path(ROUTES.cover_search, book.id)) },
    { label: 'Export journal (Markdown)', icon: ShareIcon, on_press: () => run_command(export_journal, { book_ids: [book.id] }) },
    book.hasAudio && { label: 'Free up space', icon: HardDriveIcon, on_press: () => open_dialog(DeleteAudioDialog, { book }) },
    create_remove_action({ book, open_dialog })
  ]
  return <ActionMenu title={book.title} items={items} on_dismiss={on_dismiss} />
}
