import { useFormik } from 'formik'

import { get_user_message } from '#app/common/user-error.js'

import { FormDialog } from './dialog.jsx'
import { DialogTextField } from './text-field.jsx'

/** A dialog with one field, which takes the remaining props. A failure of `on_submit(text)` appears beneath the field. */
export const FieldDialog = ({
  title, message, confirm_label, initial_text = '', confirms_discard = false, on_submit, on_dismiss, ...field_props
}) => {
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

  return (
    <FormDialog
      title={title}
      message={message}
      confirm_label={confirm_label}
      is_busy={form.isSubmitting}
      has_unsaved_changes={confirms_discard && form.dirty}
      on_confirm={submit_form}
      on_dismiss={on_dismiss}
    >
      <DialogTextField
        {...field_props}
        autoFocus
        autoCorrect={false}
        autoComplete='off'
        enterKeyHint='done'
        value={form.values.text}
        error={form.errors.text}
        on_change={(text) => form.setFieldValue('text', text)}
        onSubmitEditing={submit_form}
      />
    </FormDialog>
  )
}
