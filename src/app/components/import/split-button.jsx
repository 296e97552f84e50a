// Divides a draft into several books: by a property of its tracks, or at one track.

import { useState } from 'react'

import { format_count } from '#app/common/format.js'
import { ActionMenu } from '#app/components/common/action-menu.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ListDialog } from '#app/components/common/list-dialog.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { useCommand } from '#app/hooks/use-command.js'
import { list_split_options } from '#app/importer/drafts.js'

import { describe_track } from './track-list.jsx'

const OPTION_LABELS = {
  by_directory: 'One book per folder',
  by_album: 'One book per album',
  by_format: 'One book per format',
  by_file: 'One book per track'
}

export const SplitButton = ({ draft: { id, tracks, has_several_directories }, ...button_props }) => {
  const run_command = useCommand()
  const [step, set_step] = useState(null)

  const split_book = (track_groups) => {
    set_step(null)
    run_command(({ importer }) => importer.split_book({ draft_id: id, track_groups }))
  }

  const list_menu_items = () => [
    { label: 'At a track', description: 'Choose where the second book starts', on_press: () => set_step('track') },
    ...list_split_options(tracks).map(({ name, track_groups }) => (
      {
        label: OPTION_LABELS[name],
        description: `Makes ${format_count(track_groups.length, 'book')}`,
        on_press: () => split_book(track_groups)
      }
    ))
  ]

  const render_track = ({ item: track, index }) => (
    <ListRow
      title={track.name}
      description={describe_track({ track, has_several_directories })}
      on_press={() => split_book([tracks.slice(0, index + 1), tracks.slice(index + 1)])}
    />
  )

  return (
    <>
      <Button {...button_props} on_press={() => set_step('menu')} />
      {step === 'menu' && <ActionMenu title='Split book' items={list_menu_items()} on_dismiss={() => set_step(null)} />}
      {step === 'track' && (
        <ListDialog title='Start a new book at' data={tracks.slice(1)} renderItem={render_track} on_dismiss={() => set_step(null)} />
      )}
    </>
  )
}
