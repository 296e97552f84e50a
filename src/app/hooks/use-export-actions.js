// The four exports, as Journal's menu and Settings both offer them.

import ArchiveIcon from 'lucide-react-native/icons/archive'
import BookUpIcon from 'lucide-react-native/icons/book-up'
import FileTextIcon from 'lucide-react-native/icons/file-text'
import TableIcon from 'lucide-react-native/icons/table'
import { useState } from 'react'

import { yield_thread } from '#app/common/yield-thread.js'
import { export_goodreads, export_journal, export_library, export_ratings } from '#app/journal/exports.js'

import { useCommand } from './use-command.js'

const EXPORTS = [
  {
    label: 'Export library (JSON)',
    description: 'A backup that Flyleaf can restore, without audio or covers',
    icon: ArchiveIcon,
    command: export_library
  },
  {
    label: 'Export ratings (CSV)',
    description: 'Every rating and review, for a spreadsheet',
    icon: TableIcon,
    command: export_ratings
  },
  {
    label: 'Export journal (Markdown)',
    description: 'Reviews, quotes and bookmarks, for a notes app',
    icon: FileTextIcon,
    command: export_journal
  },
  {
    label: 'Export for Goodreads',
    description: 'A file to import into Goodreads or StoryGraph',
    icon: BookUpIcon,
    command: export_goodreads
  }
]

/** Returns `export_actions` as `ActionMenu` items, and `busy_label`: the label of the export in progress, or null. */
export const useExportActions = () => {
  const run_command = useCommand()
  const [busy_label, set_busy_label] = useState(null)

  const run_export = async ({ label, command }) => {
    set_busy_label(label)
    await yield_thread()
    await run_command(command)
    set_busy_label(null)
  }

  return {
    busy_label,
    export_actions: EXPORTS.map(({ command, ...item }) => ({ ...item, on_press: () => run_export({ label: item.label, command }) }))
  }
}
