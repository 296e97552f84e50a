// The buttons that open the file picker and the directory picker.

import FileAudioIcon from 'lucide-react-native/icons/file-music'
import FolderOpenIcon from 'lucide-react-native/icons/folder-open'
import { StyleSheet } from 'react-native'

import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { useBusyCommand, useCommand } from '#app/hooks/use-command.js'

const pick_sources = ({ document_picker, is_directory }) =>
  is_directory ? document_picker.pick_directory() : document_picker.pick_files({ kind: 'audio' })

export const SourceButtons = ({ is_primary = false }) => {
  const run_command = useCommand()
  // A picker rejects a second call while it is open.
  const { is_busy: is_picking, run_command: run_picker } = useBusyCommand()

  const choose_sources = async (is_directory) => {
    const { value: sources = [] } = await run_picker(pick_sources, { is_directory })
    await run_command(({ importer }) => importer.add_sources({ sources }))
  }

  const files_variant = is_primary ? 'primary' : 'outline'
  const button_props = { is_disabled: is_picking, style: styles.button }
  return (
    <ButtonRow>
      <Button {...button_props} label='Choose files' icon={FileAudioIcon} variant={files_variant} on_press={() => choose_sources(false)} />
      <Button {...button_props} label='Choose a folder' icon={FolderOpenIcon} on_press={() => choose_sources(true)} />
    </ButtonRow>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 220 }
})
