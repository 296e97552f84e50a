// The dialog that adds a bookmark or a quote at `position_ms`, or edits `note`. It is open while it is mounted.

import PauseIcon from 'lucide-react-native/icons/pause'
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw'
import { useEffect, useState } from 'react'

import { format_position } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { FormDialog } from '#app/components/common/dialog.jsx'
import { ErrorText } from '#app/components/common/notice.jsx'
import { DialogTextField } from '#app/components/common/text-field.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useCommand } from '#app/hooks/use-command.js'
import { usePlayback, usePlaybackCommands } from '#app/hooks/use-playback.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { useToast } from '#app/hooks/use-toast.js'
import { get_note_text, save_note, validate_note_text } from '#app/journal/notes.js'
import { find_chapter } from '#app/playback/timeline.js'

const TEXTS_BY_KIND = {
  bookmark: { field_label: 'Note', placeholder: 'Why this moment? (optional)', saved_message: 'Bookmark saved' },
  quote: { field_label: 'Quote', placeholder: 'The words you want to keep', saved_message: 'Quote saved' }
}

const ReplayButton = ({ book_id, position_ms }) => {
  const commands = usePlaybackCommands()
  const is_playing = usePlayback((state) => state.is_playing)
  const error_message = usePlayback((state) => state.book_id === book_id ? state.error_message : null)
  return (
    <>
      {is_playing
        ? <Button label='Stop replay' icon={PauseIcon} on_press={commands.pause_playback} />
        : <Button label='Replay last 15 seconds' icon={RotateCcwIcon} on_press={() => commands.replay_excerpt({ book_id, position_ms })} />}
      {error_message !== null && <ErrorText message={error_message} />}
    </>
  )
}

export const NoteEditor = ({ kind, note, book_id = note.bookId, position_ms = note.positionMs, on_dismiss }) => {
  const { playback } = useAppContext()
  const run_command = useCommand()
  const show_toast = useToast()
  const has_audio = useRecord('books', book_id)?.hasAudio
  const chapter = find_chapter({ chapters: useRecord('chapters', book_id), position_ms })
  const stored_text = get_note_text({ kind, note })
  const [text, set_text] = useState(stored_text)
  const [has_submitted, set_has_submitted] = useState(false)
  const { field_label, placeholder, saved_message } = TEXTS_BY_KIND[kind]
  const error = validate_note_text({ kind, text })

  useEffect(() => kind === 'quote' ? playback.suspend_playback() : undefined, [kind, playback])

  const save_text = async () => {
    set_has_submitted(true)
    if (error !== null) return
    const { is_ok } = await run_command(save_note, { kind, book_id, note_id: note?.id, position_ms, text })
    if (!is_ok) return
    show_toast({ message: saved_message })
    on_dismiss()
  }

  return (
    <FormDialog
      title={`${note ? 'Edit' : 'New'} ${kind}`}
      message={[format_position(position_ms), chapter?.title].filter(Boolean).join(' · ')}
      confirm_label='Save'
      has_unsaved_changes={text.trim() !== stored_text.trim()}
      on_confirm={save_text}
      on_dismiss={on_dismiss}
    >
      <DialogTextField
        label={field_label}
        placeholder={placeholder}
        value={text}
        on_change={set_text}
        error={has_submitted || text.trim() !== '' ? error : null}
        multiline
        autoFocus={kind === 'quote' || Boolean(note)}
      />
      {kind === 'quote' && has_audio && position_ms > 0 && <ReplayButton book_id={book_id} position_ms={position_ms} />}
    </FormDialog>
  )
}
