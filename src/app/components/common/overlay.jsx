// The modal layer beneath dialogs and menus. An overlay is open while it is mounted.

import { createContext, useContext, useEffect } from 'react'
import { View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { useBackPress } from '#app/hooks/use-back-press.js'
import { useScreenActive } from '#app/hooks/use-screen-active.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE } from '#app/styles/metrics.js'

/** Holds the setter of the open overlay count, which hides the screens from assistive technology. */
export const OverlayCountContext = createContext(() => {})

export const Overlay = ({ label, is_bottom_aligned = false, on_dismiss, children }) => {
  const styles = useStyles()
  const is_active = useScreenActive()
  const set_overlay_count = useContext(OverlayCountContext)
  useBackPress({ on_press: on_dismiss })

  useEffect(() => {
    if (!is_active) return
    set_overlay_count((count) => count + 1)
    return () => set_overlay_count((count) => count - 1)
  }, [is_active, set_overlay_count])

  return is_active && (
    <Portal>
      <Modal visible onDismiss={() => on_dismiss()} overlayAccessibilityLabel='Dismiss' style={[styles.wrapper, is_bottom_aligned && styles.bottom_aligned]} contentContainerStyle={styles.container}>
        <View role='dialog' aria-modal aria-label={label} style={styles.surface}>{children}</View>
      </Modal>
    </Portal>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  wrapper: { alignItems: 'center', padding: SPACE.md },
  bottom_aligned: { justifyContent: 'flex-end' },
  container: { width: '100%', maxWidth: 480, maxHeight: '100%' },
  surface: { flexShrink: 1, maxHeight: '100%', borderWidth: 1, borderColor: tokens.control_border, backgroundColor: tokens.background_overlay, boxShadow: `0 8px 24px ${tokens.shadow}` }
}))
