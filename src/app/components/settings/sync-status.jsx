import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert'
import CloudCheckIcon from 'lucide-react-native/icons/cloud-check'
import CloudOffIcon from 'lucide-react-native/icons/cloud-off'
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload'
import RefreshIcon from 'lucide-react-native/icons/refresh-cw'
import { useSelector } from 'react-redux'

import { format_date_time } from '#app/common/format.js'
import { IconButton } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'

const STATUS_DISPLAYS = {
  off: { title: 'Off', icon: CloudOffIcon, color: 'text_muted' },
  syncing: { title: 'Syncing…', icon: CloudUploadIcon, color: 'accent' },
  synced: { title: 'Synced', icon: CloudCheckIcon, color: 'success' },
  waiting: { title: 'Waiting for connection', icon: CloudAlertIcon, color: 'error' }
}

const describe_status = ({ status, failure, synced_at }) => {
  if (status === 'off') return 'Your positions stay on this device.'
  if (failure !== null) return failure.code === 'offline' ? 'Your positions will be sent when you are back online.' : failure.message
  return status === 'synced' && synced_at !== null ? format_date_time(synced_at) : 'Contacting the server'
}

export const SyncStatus = ({ synced_at, can_sync }) => {
  const { sync } = useAppContext()
  const { status, failure } = useSelector((state) => state.sync)
  const { title, icon, color } = STATUS_DISPLAYS[status]
  return (
    <ListRow
      leading={<Icon icon={icon} size={20} color={color} />}
      title={title}
      description={describe_status({ status, failure, synced_at })}
      trailing={can_sync && (
        <IconButton icon={RefreshIcon} size={18} label='Sync now' is_disabled={status === 'syncing'} on_press={sync.sync_now} />
      )}
    />
  )
}
