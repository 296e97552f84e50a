// Chooses the drafts to join with one draft.

import { useState } from 'react'

import { format_author, format_count, format_duration } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { ListDialog } from '#app/components/common/list-dialog.jsx'
import { CheckboxRow } from '#app/components/common/toggles.jsx'
import { useCommand } from '#app/hooks/use-command.js'
import { useImportField } from '#app/hooks/use-importer.js'

export const MergeDialog = ({ draft, on_dismiss }) => {
  const run_command = useCommand()
  const drafts = useImportField('drafts')
  const [checked_ids, set_checked_ids] = useState([])

  const merge_books = async () => {
    const { is_ok } = await run_command(({ importer }) => importer.merge_books({ draft_ids: [draft.id, ...checked_ids] }))
    if (is_ok) on_dismiss()
  }

  const render_row = ({ item: { id, title, author, tracks, duration_ms } }) => (
    <CheckboxRow
      title={title.trim() || tracks[0].name}
      description={[format_author(author), format_count(tracks.length, 'track'), format_duration(duration_ms)].join(' · ')}
      is_checked={checked_ids.includes(id)}
      on_change={(is_checked) => set_checked_ids(is_checked ? [...checked_ids, id] : checked_ids.filter((checked_id) => checked_id !== id))}
    />
  )

  // The other parts of a book mostly follow it, so those drafts are listed first.
  const draft_index = drafts.findIndex(({ id }) => id === draft.id)
  const other_drafts = [...drafts.slice(draft_index + 1), ...drafts.slice(0, draft_index)]

  const actions = (
    <>
      {other_drafts.length > 1 && <Button label='Select all' on_press={() => set_checked_ids(other_drafts.map(({ id }) => id))} />}
      <Button label='Merge' variant='primary' is_disabled={checked_ids.length === 0} on_press={merge_books} />
    </>
  )

  return (
    <ListDialog
      title='Merge books'
      message={`Choose the other parts of “${draft.title}”. You can reorder the tracks afterwards.`}
      data={other_drafts}
      renderItem={render_row}
      actions={actions}
      on_dismiss={on_dismiss}
    />
  )
}
