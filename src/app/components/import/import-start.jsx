// The first step of an import: the two pickers, and what they accept.

import FileAudioIcon from 'lucide-react-native/icons/file-music'
import FolderOpenIcon from 'lucide-react-native/icons/folder-open'
import LockIcon from 'lucide-react-native/icons/lock'
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { useCommand } from '#app/hooks/use-command.js'

const pick_sources = ({ document_picker, is_directory }) =>
  is_directory ? document_picker.pick_directory() : document_picker.pick_files({ kind: 'audio' })

export const SourceButtons = ({ is_primary = false }) => {
  const run_command = useCommand()
  const [is_picking, set_is_picking] = useState(false)

  const choose_sources = async (is_directory) => {
    // A picker rejects a second call while it is open.
    set_is_picking(true)
    const { value: sources = [] } = await run_command(pick_sources, { is_directory })
    set_is_picking(false)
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

export const ImportGuide = () => (
  <>
    <Section label='What you can add'>
      <ListRow icon={FileAudioIcon} title='Audio files' description='M4B, M4A, MP3, AAC or FLAC, or a ZIP of them. Choose as many as you like.' />
      <ListRow icon={FolderOpenIcon} title='Folders' description='One book, a set of discs, or your whole collection. You pick which books to copy.' />
    </Section>
    <Section label='Good to know'>
      <ListRow icon={ShieldCheckIcon} title='Your originals stay put' description='Flyleaf makes its own copy, which plays without a connection.' />
      <ListRow icon={LockIcon} title='DRM-free only' description='Copy-protected books from stores and subscriptions will not play.' />
    </Section>
  </>
)

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 220 }
})
