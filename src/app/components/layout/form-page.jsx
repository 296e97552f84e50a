import { Button } from '#app/components/common/button.jsx'
import { useWindowClass } from '#app/hooks/use-window-class.js'

import { Page } from './page.jsx'

/** A page for a Formik `form`. In a low window "Save" moves to the header, which leaves room above the keyboard. */
export const FormPage = ({ form, on_save, ...props }) => {
  const button = <Button label='Save' variant='primary' is_disabled={form.isSubmitting} on_press={on_save} />
  const slot_props = useWindowClass().is_short ? { actions: button } : { footer: button }
  return <Page {...props} {...slot_props} has_back_button has_unsaved_changes={form.dirty} />
}
