// The dialogs that take a pairing code, a server address and the confirmation to unlink.

import { set_server_address } from '#app/api/server-url.js'
import { ConfirmDialog } from '#app/components/common/dialog.jsx'
import { FieldDialog } from '#app/components/common/field-dialog.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useBusyCommand } from '#app/hooks/use-command.js'
import { useToast } from '#app/hooks/use-toast.js'

export const EnterCodeDialog = ({ on_dismiss }) => {
  const { sync } = useAppContext()
  const show_toast = useToast()

  const redeem_code = async (code_text) => {
    await sync.redeem_pairing_code({ code_text })
    show_toast({ message: 'Devices linked' })
  }

  return (
    <FieldDialog
      title='Enter a code'
      message='On your other device, choose “Link another device” in Settings to see a code.'
      confirm_label='Link'
      label='Code'
      placeholder='XXXXX-XXXXX'
      autoCapitalize='characters'
      on_submit={redeem_code}
      on_dismiss={on_dismiss}
    />
  )
}

export const ServerAddressDialog = ({ on_dismiss }) => {
  const { storage, config } = useAppContext()
  return (
    <FieldDialog
      title='Server address'
      message='Sync, Discover and cover search use this server. Linked devices need the same one.'
      confirm_label='Save'
      label='Address'
      hint={config.server_url ? 'Leave it empty to use the app’s own server.' : undefined}
      placeholder='books.example.com'
      autoCapitalize='none'
      inputMode='url'
      initial_text={storage.settings.get().serverUrl ?? ''}
      confirms_discard
      on_submit={(address_text) => set_server_address({ storage, address_text })}
      on_dismiss={on_dismiss}
    />
  )
}

export const UnlinkDialog = ({ registration, on_dismiss }) => {
  const { is_busy, run_command } = useBusyCommand()
  const show_toast = useToast()
  const server_effect = registration.deviceCount > 1
    ? 'the server forgets this device. It deletes your positions when the last device is unlinked.'
    : 'the server deletes this device and your positions.'

  const unlink_device = async () => {
    const { is_ok, value: failed_urls } = await run_command(({ sync }) => sync.unlink_device())
    if (!is_ok) return
    const exception_text = failed_urls.length > 0 ? `, except from ${failed_urls.join(' and ')}, which did not answer.` : ''
    show_toast({ message: `This device is unlinked${exception_text}` })
    on_dismiss()
  }

  return (
    <ConfirmDialog
      title='Unlink this device?'
      message={`Sync turns off, and ${server_effect} Nothing is removed from this device.`}
      confirm_label='Unlink'
      is_destructive
      is_busy={is_busy}
      on_confirm={unlink_device}
      on_dismiss={on_dismiss}
    />
  )
}
