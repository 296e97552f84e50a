// The modal layer beneath dialogs and menus. An overlay is open while it is mounted.

import { createContext, useContext, useEffect, useId } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useBackPress } from '#app/hooks/use-back-press.js'
import { useScreenActive } from '#app/hooks/use-screen-active.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { SPACE } from '#app/styles/metrics.js'

import { FocusScope } from './focus-scope.jsx'

const MAX_WIDTH_PT = 480
const LANDSCAPE_MAX_WIDTH_PT = 600

/** Holds `overlay_ids`, those of the open overlays with the top one last, and `set_overlay_ids`. */
export const OverlayStackContext = createContext(null)

// Renders inside the portal, where the insets are those of the window and not of the screen above the tabs.
const OverlayModal = ({ label, is_bottom_aligned = false, is_covered, on_dismiss, children }) => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const { is_narrow, is_short } = useWindowClass()
  const padding = is_bottom_aligned ? 0 : is_narrow || is_short ? SPACE.xs : SPACE.md
  // On iOS, Paper applies `maxWidth` to an inner view, which would not be centered.
  const width = Math.min(useWindowDimensions().width - 2 * padding, is_short ? LANDSCAPE_MAX_WIDTH_PT : MAX_WIDTH_PT)
  return (
    <Modal
      visible
      onDismiss={() => on_dismiss()}
      overlayAccessibilityLabel='Dismiss'
      style={[styles.wrapper, is_bottom_aligned ? styles.bottom_wrapper : { padding }]}
      contentContainerStyle={[styles.container, { width }]}
    >
      <View
        role='dialog'
        aria-modal
        aria-label={label}
        inert={is_covered}
        importantForAccessibility={is_covered ? 'no-hide-descendants' : 'auto'}
        style={[styles.surface, is_bottom_aligned && [styles.bottom_surface, { paddingBottom: bottom }]]}
      >
        <FocusScope is_active={!is_covered}>{children}</FocusScope>
      </View>
    </Modal>
  )
}

export const Overlay = (props) => {
  const id = useId()
  const is_active = useScreenActive()
  const { overlay_ids, set_overlay_ids } = useContext(OverlayStackContext)
  useBackPress({ on_press: props.on_dismiss })

  useEffect(() => {
    if (!is_active) return
    set_overlay_ids((ids) => [...ids, id])
    return () => set_overlay_ids((ids) => ids.filter((open_id) => open_id !== id))
  }, [id, is_active, set_overlay_ids])

  return is_active && <Portal><OverlayModal {...props} is_covered={overlay_ids.slice(0, -1).includes(id)} /></Portal>
}

const useStyles = create_styles_hook((tokens) => ({
  wrapper: { alignItems: 'center' },
  bottom_wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACE.md },
  container: { maxHeight: '100%' },
  surface: {
    flexShrink: 1,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: tokens.control_border,
    backgroundColor: tokens.background_overlay,
    boxShadow: `0 8px 24px ${tokens.shadow}`
  },
  bottom_surface: { borderBottomWidth: 0 }
}))
