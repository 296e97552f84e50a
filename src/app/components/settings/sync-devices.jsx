// The devices that share this one's positions, and the two ways to link another.

import DevicesIcon from 'lucide-react-native/icons/tablet-smartphone'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { format_count } from '#app/common/format.js'
import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { useCommand } from '#app/hooks/use-command.js'
import { useDialog } from '#app/hooks/use-dialog.js'
import { SPACE } from '#app/styles/metrics.js'

import { ShowCodeDialog } from './sync-code-dialog.jsx'
import { EnterCodeDialog } from './sync-dialogs.jsx'

const dismiss_link_request = ({ storage }) => storage.sync_registration.patch({ needsLink: false })

export const SyncDevices = ({ registration }) => {
  const run_command = useCommand()
  const { dialog, open_dialog } = useDialog()
  const other_device_count = registration.deviceCount - 1

  return (
    <>
      <ListRow
        icon={DevicesIcon}
        title={other_device_count > 0 ? `Linked with ${format_count(other_device_count, 'other device')}` : 'No other device linked'}
        description={other_device_count === 0 && 'Show a code on one device and type it on the other.'}
      />
      <View style={styles.actions}>
        {registration.needsLink && (
          <Notice message='The server has registered this device as a new one. Link your devices again to share positions.'>
            <Button label='Not now' on_press={() => run_command(dismiss_link_request)} />
          </Notice>
        )}
        <ButtonRow>
          <Button label='Link another device' style={styles.button} on_press={() => open_dialog(ShowCodeDialog)} />
          <Button label='Enter a code' style={styles.button} on_press={() => open_dialog(EnterCodeDialog)} />
        </ButtonRow>
      </View>
      <Divider />
      {dialog}
    </>
  )
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.sm, paddingBottom: 12 },
  button: { flexGrow: 1 }
})
