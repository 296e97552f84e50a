// The preview of a restore, its progress, and the retry after a failed write.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { format_date_time, format_duration, format_integer } from '#app/common/format.js'
import { yield_thread } from '#app/common/yield-thread.js'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmDialog, Dialog } from '#app/components/common/dialog.jsx'
import { ErrorText } from '#app/components/common/notice.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useCommand } from '#app/hooks/use-command.js'
import { useToast } from '#app/hooks/use-toast.js'
import { plan_restore, restore_library } from '#app/journal/restore.js'
import { SPACE } from '#app/styles/metrics.js'

const COUNT_LABELS = {
  new_books: 'New books',
  returning_books: 'Removed books put back',
  updated_books: 'Books brought up to date',
  older_positions: 'Earlier positions',
  bookmarks: 'Bookmarks',
  quotes: 'Quotes',
  ratings: 'Ratings',
  completions: 'Finish dates',
  removed_books: 'Books in History only',
  listened_ms: 'Listening time'
}

const CountRow = ({ label, value }) => (
  <View accessible role='group' aria-label={`${label}: ${value}`} style={styles.row}>
    <Text style={styles.label}>{label}</Text>
    <Text variant='strong'>{value}</Text>
  </View>
)

export const RestoreDialog = ({ library_export, on_dismiss }) => {
  const context = useAppContext()
  const run_command = useCommand()
  const show_toast = useToast()
  const count_changes = () => plan_restore({ ...context, library_export }).counts
  const [counts, set_counts] = useState(count_changes)
  const [progress, set_progress] = useState(null)
  const [has_failed, set_has_failed] = useState(false)
  const count_names = Object.keys(COUNT_LABELS).filter((name) => counts[name] > 0)
  const has_known_books = counts.new_books < library_export.books.length

  const run_restore = async () => {
    set_progress(0)
    await yield_thread()
    const { is_ok } = await run_command(restore_library, { library_export, on_progress: set_progress })
    if (is_ok) {
      show_toast({ message: 'Your library is restored' })
      return on_dismiss()
    }
    set_counts(count_changes())
    set_has_failed(true)
    set_progress(null)
  }

  if (progress !== null) {
    return (
      <Dialog title='Restoring…' message='Keep Flyleaf open.' on_dismiss={() => {}}>
        <ProgressBar label='Restore progress' fraction={progress} />
      </Dialog>
    )
  }

  if (count_names.length === 0) {
    const actions = <Button label='Done' on_press={on_dismiss} />
    return (
      <Dialog
        title='Nothing to restore'
        message='Everything in this export is already in your library.'
        actions={actions}
        on_dismiss={on_dismiss}
      />
    )
  }

  return (
    <ConfirmDialog
      title='Restore this export?'
      message={`Exported ${format_date_time(library_export.exportedAt)}. It adds the following, and overwrites nothing newer.`}
      confirm_label={has_failed ? 'Try again' : 'Restore'}
      on_confirm={run_restore}
      on_dismiss={on_dismiss}
    >
      {has_failed && <ErrorText message='The restore stopped part of the way through. Nothing was lost, and trying again adds the rest.' />}
      <View>
        {count_names.map((name) => (
          <CountRow
            key={name}
            label={COUNT_LABELS[name]}
            value={(name === 'listened_ms' ? format_duration : format_integer)(counts[name])}
          />
        ))}
      </View>
      {has_known_books && counts.bookmarks + counts.quotes > 0 && (
        <Text variant='secondary' color='text_muted'>This includes any bookmarks and quotes that you have deleted since the export.</Text>
      )}
      {counts.new_books + counts.returning_books > 0 && (
        <Text variant='secondary' color='text_muted'>
          An export holds no audio. Import a book’s files again to carry on where you left off.
        </Text>
      )}
    </ConfirmDialog>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm, paddingVertical: 2 },
  label: { flexShrink: 1 }
})
