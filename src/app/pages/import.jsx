// Import: choose sources, choose books, follow the progress, review, and add to the shelf.

import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useLocation, useNavigate } from 'react-router-native'

import { format_count } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { DiscardDialog } from '#app/components/common/dialog.jsx'
import { BookChecklist } from '#app/components/import/book-checklist.jsx'
import { ImportGuide } from '#app/components/import/import-guide.jsx'
import { ImportReview } from '#app/components/import/import-review.jsx'
import { SourceButtons } from '#app/components/import/source-buttons.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useBackPress } from '#app/hooks/use-back-press.js'
import { useCommand } from '#app/hooks/use-command.js'
import { useImporter, useImportField } from '#app/hooks/use-importer.js'
import { useToast } from '#app/hooks/use-toast.js'
import { reveal_books } from '#app/library/reveal-books.js'
import { ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

export const ImportPage = () => {
  const importer = useImporter()
  const run_command = useCommand()
  const show_toast = useToast()
  const navigate = useNavigate()
  const has_interrupted_screen = useLocation().state?.has_interrupted_screen
  const phase = useImportField('phase')
  const checklist = useImportField('checklist')
  const has_edits = useImportField('has_edits')
  const [is_confirming_cancel, set_is_confirming_cancel] = useState(false)

  const cancel_import = () => {
    run_command(importer.cancel_import)
    navigate(-1)
  }

  // The back gesture is easy to make by accident, so it always asks.
  useBackPress({ on_press: () => set_is_confirming_cancel(true), is_enabled: phase !== 'idle' })

  const confirm_import = async () => {
    const { value: { commits = [], is_cancelled } = {} } = await run_command(importer.confirm_import)
    if (commits.length > 0) show_toast({ message: `${format_count(commits.length, 'book')} added to your shelf` })
    run_command(reveal_books, { commits })
    if (is_cancelled || importer.get_state().phase !== 'idle') return
    // Going to Shelf would close an interrupted screen and lose its input.
    navigate(has_interrupted_screen ? -1 : ROUTES.shelf)
  }

  const request_cancel = () => has_edits ? set_is_confirming_cancel(true) : cancel_import()
  const page_props = {
    title: 'Import',
    actions: <Button variant='plain' label='Cancel' on_press={request_cancel} style={styles.cancel_button} />
  }

  const render_step = () => {
    if (phase === 'idle') return <Page {...page_props} footer={<SourceButtons is_primary />}><ImportGuide /></Page>
    if (phase === 'choosing') return <BookChecklist key={checklist.id} {...page_props} checklist={checklist} />
    return <ImportReview {...page_props} phase={phase} on_confirm={confirm_import} />
  }

  return (
    <>
      {render_step()}
      {is_confirming_cancel && (
        <DiscardDialog
          title='Discard this import?'
          message='These books will not be added to your shelf. Your original files are not affected.'
          cancel_label='Keep importing'
          on_confirm={cancel_import}
          on_dismiss={() => set_is_confirming_cancel(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  cancel_button: { marginRight: -SPACE.sm }
})
