// The dialogs that take a pairing code, a server address and the confirmation to unlink.

import { useFormik } from 'formik'
import { useState } from 'react'

import { set_server_address } from '#app/api/server-url.js'
import { get_user_message } from '#app/common/user-error.js'
import { ConfirmDialog, DiscardDialog } from '#app/components/common/dialog.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useCommand, useToast } from '#app/hooks/use-command.js'

/** A dialog with one field, which takes the remaining props. A failure of `on_submit(text)` appears beneath the field. */
const FieldDialog = ({ title, message, confirm_label, initial_text = '', confirms_discard = false, on_submit, on_dismiss, ...field_props }) => {
  const [is_confirming_discard, set_is_confirming_discard] = useState(false)
  const form = useFormik({
    initialValues: { text: initial_text },
    onSubmit: async ({ text }, { setFieldError }) => {
      try {
        await on_submit(text)
        on_dismiss()
      } catch (error) {
        setFieldError('text', get_user_message(error))
      }
    }
  })
  const submit_form = () => { if (!form.isSubmitting) form.submitForm() }

  if (is_confirming_discard) return <DiscardDialog on_confirm={on_dismiss} on_dismiss={() => set_is_confirming_discard(false)} />

  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirm_label={confirm_label}
      is_busy={form.isSubmitting}
      on_confirm={submit_form}
      on_dismiss={confirms_discard && form.dirty ? () => set_is_confirming_discard(true) : on_dismiss}
    >
      {/* A portal renders one update late, which would move the caret of a controlled input. */}
      <TextField
        {...field_props}
        autoFocus
        autoCorrect={false}
        autoComplete='off'
        enterKeyHint='done'
        defaultValue={form.values.text}
        error={form.errors.text}
        on_change={(text) => form.setFieldValue('text', text)}
        onSubmitEditing={submit_form}
      />
    </ConfirmDialog>
  )
}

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
  const run_command = useCommand()
  const show_toast = useToast()
  const [is_busy, set_is_busy] = useState(false)
  const server_effect = registration.deviceCount > 1
    ? 'the server forgets this device. It deletes your positions when the last device is unlinked.'
    : 'the server deletes this device and your positions.'

  const unlink_device = async () => {
    set_is_busy(true)
    const { is_ok, value: failed_urls } = await run_command(({ sync }) => sync.unlink_device())
    set_is_busy(false)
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
