import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import ServerIcon from 'lucide-react-native/icons/server'
import UnlinkIcon from 'lucide-react-native/icons/unlink'
import { Divider } from 'react-native-paper'

import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { SwitchRow } from '#app/components/common/toggles.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useDialog } from '#app/hooks/use-dialog.js'
import { useSettings } from '#app/hooks/use-settings.js'
import { useRecord } from '#app/hooks/use-storage.js'

import { SyncDevices } from './sync-devices.jsx'
import { ServerAddressDialog, UnlinkDialog } from './sync-dialogs.jsx'
import { SyncStatus } from './sync-status.jsx'

export const SyncSettings = () => {
  const { settings, update_settings } = useSettings()
  const registration = useRecord('sync_registration')
  const server_url = useAppContext().api_client.get_server_url()
  const { dialog, open_dialog } = useDialog()

  return (
    <Section label='Sync'>
      <SwitchRow
        title='Position sync'
        description='Continue a book on another device. Only positions are sent, so import the book on each one.'
        is_checked={settings.syncEnabled}
        on_change={(is_checked) => update_settings({ syncEnabled: is_checked })}
      />
      <Divider />
      <SyncStatus synced_at={registration.syncedAt} can_sync={settings.syncEnabled && server_url !== null} />
      <Divider />
      {settings.syncEnabled && server_url !== null && <SyncDevices registration={registration} />}
      <ListRow
        icon={ServerIcon}
        title='Server address'
        description={server_url ?? 'Not set. Sync, Discover and cover search need one.'}
        trailing={<Icon icon={ChevronRightIcon} size={18} color='text_muted' />}
        on_press={() => open_dialog(ServerAddressDialog)}
      />
      {registration.serverUrl !== null && (
        <>
          <Divider />
          <ListRow
            icon={UnlinkIcon}
            color='error'
            title='Unlink this device'
            on_press={() => open_dialog(UnlinkDialog, { registration })}
          />
        </>
      )}
      {dialog}
    </Section>
  )
}
