// Dialogs. Each is open while it is mounted.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useKeyboardVisible } from '#app/hooks/use-keyboard-visible.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { SPACE } from '#app/styles/metrics.js'

import { Button, ButtonRow } from './button.jsx'
import { ScopeHeading } from './focus-scope.jsx'
import { FormScrollView } from './form-scroll-view.jsx'
import { Overlay } from './overlay.jsx'
import { BarTextScale, Text } from './text.jsx'

/** `children` scroll beneath the title and `message`; `actions` are buttons that stay visible. */
export const Dialog = ({ title, message, actions, on_dismiss, children }) => {
  const { is_short } = useWindowClass()
  // Above a landscape keyboard there is room for a field or a row of buttons, but not for both.
  const has_side_actions = useKeyboardVisible() && is_short
  return (
    <Overlay label={title} on_dismiss={on_dismiss}>
      <View style={[styles.dialog, has_side_actions && styles.row]}>
        <FormScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <ScopeHeading aria-level={2} variant='heading'>{title}</ScopeHeading>
          {Boolean(message) && <Text color='text_muted'>{message}</Text>}
          {children}
        </FormScrollView>
        <ButtonRow style={[styles.actions, has_side_actions && styles.side_actions]}><BarTextScale>{actions}</BarTextScale></ButtonRow>
      </View>
    </Overlay>
  )
}

export const ConfirmDialog = ({
  confirm_label, cancel_label = 'Cancel', is_destructive = false, is_busy, on_confirm, on_dismiss, ...props
}) => (
  <Dialog
    {...props}
    on_dismiss={on_dismiss}
    actions={
      <>
        <Button label={cancel_label} on_press={on_dismiss} />
        <Button label={confirm_label} variant={is_destructive ? 'destructive' : 'primary'} is_busy={is_busy} on_press={on_confirm} />
      </>
    }
  />
)

/** Asks before unsaved input is lost. */
export const DiscardDialog = (props) => (
  <ConfirmDialog
    title='Discard your changes?'
    message='What you entered has not been saved.'
    confirm_label='Discard'
    cancel_label='Keep editing'
    is_destructive
    {...props}
  />
)

/** A `ConfirmDialog` with fields. With `has_unsaved_changes`, dismissing it asks first. */
export const FormDialog = ({ has_unsaved_changes, on_dismiss, ...props }) => {
  const [is_confirming, set_is_confirming] = useState(false)
  if (is_confirming) return <DiscardDialog on_confirm={on_dismiss} on_dismiss={() => set_is_confirming(false)} />
  return <ConfirmDialog {...props} on_dismiss={has_unsaved_changes ? () => set_is_confirming(true) : on_dismiss} />
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  content: { gap: 12, padding: SPACE.md },
  actions: { justifyContent: 'flex-end', padding: SPACE.md, paddingTop: SPACE.sm },
  side_actions: { flexDirection: 'column', flexWrap: 'nowrap', paddingLeft: 0 }
})
