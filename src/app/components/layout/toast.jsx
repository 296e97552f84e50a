import CheckIcon from 'lucide-react-native/icons/check'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import XIcon from 'lucide-react-native/icons/x'
import { useEffect, useRef } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { Button, IconButton } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { BarTextScale, Text } from '#app/components/common/text.jsx'
import { press_emitter } from '#app/components/common/touchable.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { hide_toast } from '#app/store/toast.js'
import { SPACE } from '#app/styles/metrics.js'

const CONFIRMATION_DURATION_MS = 4000
// An error or an action needs time to be read and answered.
const EXTENDED_DURATION_MS = 10_000
// Beneath a page's header. A short window has no room there, but has it between the header's buttons.
const FLOATING_TOP_PT = 60

/** Announces the toast and hides it in time. A change of `view_key` also hides a confirmation, unless the same input caused both. */
export const useToastLifetime = (view_key) => {
  const { app_lifecycle } = useAppContext()
  const dispatch = useDispatch()
  const toast = useSelector((state) => state.toast)
  const is_stale_ref = useRef(false)

  useEffect(() => {
    is_stale_ref.current = false
    if (toast === null) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const mark_stale = () => { is_stale_ref.current = !toast.is_error }
    const duration_ms = toast.is_error || toast.action ? EXTENDED_DURATION_MS : CONFIRMATION_DURATION_MS
    const timeout_id = setTimeout(() => dispatch(hide_toast()), duration_ms)
    const cleanups = [press_emitter.subscribe(mark_stale), app_lifecycle.subscribe_back_press(mark_stale), () => clearTimeout(timeout_id)]
    return () => cleanups.forEach((cleanup) => cleanup())
  }, [toast, dispatch, app_lifecycle])

  useEffect(() => { if (is_stale_ref.current) dispatch(hide_toast()) }, [view_key, dispatch])
}

/** The current toast: a bar in the layout flow, or with `is_floating` a card beneath the header. */
export const Toast = ({ is_floating = false }) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { is_short } = useWindowClass()
  const dispatch = useDispatch()
  const toast = useSelector((state) => state.toast)
  if (toast === null) return null

  const run_action = () => {
    dispatch(hide_toast())
    toast.action.on_press()
  }

  const frame_style = is_floating
    ? [styles.floating_frame, { top: insets.top + (is_short ? 0 : FLOATING_TOP_PT) }]
    : [styles.bar, { paddingLeft: insets.left, paddingRight: insets.right }]

  return (
    <View style={frame_style}>
      <View role={toast.is_error ? 'alert' : 'status'} style={[styles.toast, is_floating && styles.card]}>
        <BarTextScale>
          <Icon icon={toast.is_error ? TriangleAlertIcon : CheckIcon} size={18} color={toast.is_error ? 'error' : 'success'} />
          <Text variant='secondary' style={styles.message}>{toast.message}</Text>
          {toast.action && <Button label={toast.action.label} on_press={run_action} />}
          <IconButton icon={XIcon} size={18} label='Dismiss message' on_press={() => dispatch(hide_toast())} />
        </BarTextScale>
      </View>
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  bar: { borderTopWidth: 1, borderColor: tokens.control_border, backgroundColor: tokens.background_overlay },
  floating_frame: { position: 'absolute', right: SPACE.md, left: SPACE.md, alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    maxWidth: 480,
    borderWidth: 1,
    borderColor: tokens.control_border,
    backgroundColor: tokens.background_overlay,
    boxShadow: `0 4px 16px ${tokens.shadow}`
  },
  toast: { width: '100%', flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: SPACE.md },
  message: { flex: 1, padding: SPACE.sm }
}))
