import { useState } from 'react'

import { format_duration, format_position } from '#app/common/format.js'
import { ConfirmDialog } from '#app/components/common/dialog.jsx'
import { DialogTextField } from '#app/components/common/text-field.jsx'
import { usePlayback, usePlaybackCommands } from '#app/hooks/use-playback.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { parse_position } from '#app/playback/parse-position.js'
import { find_chapter } from '#app/playback/timeline.js'

const describe_target = ({ chapters, position_ms }) =>
  [`${format_duration(position_ms)} into the book`, find_chapter({ chapters, position_ms })?.title].filter(Boolean).join(' · ')

export const GoToTimeDialog = ({ book, on_dismiss }) => {
  const { jump_to_position } = usePlaybackCommands()
  const chapters = useRecord('chapters', book.id)
  const current_text = usePlayback((state) => format_position(state.position_ms))
  const [text, set_text] = useState('')
  const [submitted_text, set_submitted_text] = useState(null)
  const { position_ms, error } = parse_position({ text, duration_ms: book.durationMs })

  const submit_position = () => {
    set_submitted_text(text)
    if (error) return
    jump_to_position({ position_ms, reason: 'time' })
    on_dismiss()
  }

  return (
    <ConfirmDialog
      title='Go to time'
      message={`You are at ${current_text} of ${format_position(book.durationMs)}.`}
      confirm_label='Go'
      on_confirm={submit_position}
      on_dismiss={on_dismiss}
    >
      <DialogTextField
        label='Time'
        value={text}
        on_change={set_text}
        error={text === submitted_text && error}
        hint={error ? 'Like 12:30, 1:12:30 or 1 h 12 min' : describe_target({ chapters, position_ms })}
        placeholder='h:mm:ss'
        keyboardType='numbers-and-punctuation'
        enterKeyHint='go'
        submitBehavior='submit'
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit_position}
      />
    </ConfirmDialog>
  )
}
