// Dialogs. Each is open while it is mounted.

import { ScrollView, StyleSheet } from 'react-native'

import { SPACE } from '#app/styles/metrics.js'

import { Button, ButtonRow } from './button.jsx'
import { Overlay } from './overlay.jsx'
import { Text } from './text.jsx'

/** `children` scroll beneath the title and `message`; `actions` are buttons that stay visible. */
export const Dialog = ({ title, message, actions, on_dismiss, children }) => (
  <Overlay label={title} on_dismiss={on_dismiss}>
    <ScrollView tabIndex={0} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
      <Text role='heading' aria-level={2} variant='heading'>{title}</Text>
      {Boolean(message) && <Text color='text_muted'>{message}</Text>}
      {children}
    </ScrollView>
    <ButtonRow style={styles.actions}>{actions}</ButtonRow>
  </Overlay>
)

export const ConfirmDialog = ({ confirm_label, cancel_label = 'Cancel', is_destructive = false, is_busy, on_confirm, on_dismiss, ...props }) => (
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
  <ConfirmDialog title='Discard your changes?' message='What you entered has not been saved.' confirm_label='Discard' cancel_label='Keep editing' is_destructive {...props} />
)

const styles = StyleSheet.create({
  content: { gap: 12, padding: SPACE.md },
  actions: { justifyContent: 'flex-end', padding: SPACE.md, paddingTop: SPACE.sm }
})
