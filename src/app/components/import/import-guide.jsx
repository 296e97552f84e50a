// What the first step of an import says about the files that it accepts.

import FileAudioIcon from 'lucide-react-native/icons/file-music'
import FolderOpenIcon from 'lucide-react-native/icons/folder-open'
import LockIcon from 'lucide-react-native/icons/lock'
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check'

import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'

export const ImportGuide = () => (
  <>
    <Section label='What you can add'>
      <ListRow
        icon={FileAudioIcon}
        title='Audio files'
        description='M4B, M4A, MP3, AAC or FLAC, or a ZIP of them. Choose as many as you like.'
      />
      <ListRow
        icon={FolderOpenIcon}
        title='Folders'
        description='One book, a set of discs, or your whole collection. You pick which books to copy.'
      />
    </Section>
    <Section label='Good to know'>
      <ListRow
        icon={ShieldCheckIcon}
        title='Your originals stay put'
        description='Flyleaf makes its own copy, which plays without a connection.'
      />
      <ListRow icon={LockIcon} title='DRM-free only' description='Copy-protected books from stores and subscriptions will not play.' />
    </Section>
  </>
)
