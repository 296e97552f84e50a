import LockOpenIcon from 'lucide-react-native/icons/lock-open'
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check'
import { Divider } from 'react-native-paper'

import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'

export const AboutSettings = () => (
  <Section label='About Flyleaf'>
    <ListRow
      icon={LockOpenIcon}
      title='Your own audiobooks'
      description='Flyleaf plays only DRM-free files. It does not unlock protected audiobooks or give access to subscriptions.'
    />
    <Divider />
    <ListRow
      icon={ShieldCheckIcon}
      title='Private'
      description='No account, no analytics and no crash reports. Your books and journal stay on this device.'
    />
  </Section>
)
