import CheckIcon from 'lucide-react-native/icons/check'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import XIcon from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button, IconButton } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { hide_toast } from '#app/store/toast.js'
import { SPACE } from '#app/styles/metrics.js'

const CONFIRMATION_DURATION_MS = 4000
// An error or an action needs time to be read and answered.
const EXTENDED_DURATION_MS = 10_000

/** The current toast. `position_style` sets its distance from the top or bottom edge. */
export const Toast = ({ position_style }) => {
  const styles = useStyles()
  const dispatch = useDispatch()
  const toast = useSelector((state) => state.toast)

  useEffect(() => {
    if (toast === null) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeout_id = setTimeout(() => dispatch(hide_toast()), toast.is_error || toast.action ? EXTENDED_DURATION_MS : CONFIRMATION_DURATION_MS)
    return () => clearTimeout(timeout_id)
  }, [toast, dispatch])

  if (toast === null) return null

  const run_action = () => {
    dispatch(hide_toast())
    toast.action.on_press()
  }

  return (
    <View style={[styles.wrapper, position_style]}>
      <View role={toast.is_error ? 'alert' : 'status'} style={styles.toast}>
        <Icon icon={toast.is_error ? TriangleAlertIcon : CheckIcon} size={18} color={toast.is_error ? 'error' : 'success'} />
        <Text variant='secondary' style={styles.message}>{toast.message}</Text>
        {toast.action && <Button label={toast.action.label} on_press={run_action} />}
        <IconButton icon={XIcon} size={18} label='Dismiss message' on_press={() => dispatch(hide_toast())} />
      </View>
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  wrapper: { position: 'absolute', right: SPACE.md, left: SPACE.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: 480, flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: 12, borderWidth: 1, borderColor: tokens.control_border, backgroundColor: tokens.background_overlay, boxShadow: `0 4px 16px ${tokens.shadow}` },
  message: { flex: 1, padding: SPACE.sm }
}))
