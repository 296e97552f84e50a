// The four exports, as Journal's menu and Settings both offer them.

import ArchiveIcon from 'lucide-react-native/icons/archive'
import BookUpIcon from 'lucide-react-native/icons/book-up'
import FileTextIcon from 'lucide-react-native/icons/file-text'
import TableIcon from 'lucide-react-native/icons/table'
import { useState } from 'react'

import { format_count } from '#app/common/format.js'
import { yield_thread } from '#app/common/yield-thread.js'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useCommand, useToast } from '#app/hooks/use-command.js'
import { export_goodreads, export_journal, export_library, export_ratings } from '#app/journal/exports.js'

const EXPORTS = [
  { label: 'Export library (JSON)', description: 'A backup that Flyleaf can restore, without audio or covers', icon: ArchiveIcon, command: export_library },
  { label: 'Export ratings (CSV)', description: 'Every rating and review, for a spreadsheet', icon: TableIcon, command: export_ratings },
  { label: 'Export journal (Markdown)', description: 'Reviews, quotes and bookmarks, for a notes app', icon: FileTextIcon, command: export_journal },
  { label: 'Export for Goodreads', description: 'A file to import into Goodreads or StoryGraph', icon: BookUpIcon, command: export_goodreads }
]

/** Returns `export_actions` as `ActionMenu` items, and `busy_label`: the label of the export in progress, or null. */
export const useExportActions = () => {
  const { storage } = useAppContext()
  const run_command = useCommand()
  const show_toast = useToast()
  const [busy_label, set_busy_label] = useState(null)

  const run_export = async ({ label, command }) => {
    set_busy_label(label)
    await yield_thread()
    const { is_ok } = await run_command(command)
    set_busy_label(null)
    const corrupt_count = storage.list_corrupt_keys().length
    if (is_ok && corrupt_count > 0) {
      show_toast({ message: `Flyleaf could not read ${format_count(corrupt_count, 'saved item')}, so this export may be incomplete.`, is_error: true })
    }
  }

  return { busy_label, export_actions: EXPORTS.map(({ command, ...item }) => ({ ...item, on_press: () => run_export({ label: item.label, command }) })) }
}
