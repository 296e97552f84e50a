import { useWindowDimensions } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { COMPACT_HEIGHT_PT } from '#app/styles/metrics.js'

import { Page } from './page.jsx'

/** A page for a Formik `form`. In a low window "Save" moves to the header, which leaves room above the keyboard. */
export const FormPage = ({ form, on_save, ...props }) => {
  const button = <Button label='Save' variant='primary' is_disabled={form.isSubmitting} on_press={on_save} />
  const slot_props = useWindowDimensions().height < COMPACT_HEIGHT_PT ? { actions: button } : { footer: button }
  return <Page {...props} {...slot_props} has_back_button has_unsaved_changes={form.dirty} />
}
