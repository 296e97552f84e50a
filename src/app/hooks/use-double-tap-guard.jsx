// Screens and dialogs change without a transition, so the second tap of a double tap would press whatever
// has appeared beneath the finger. The guard covers that point until the double-tap interval has passed.

import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { DOUBLE_TAP_INTERVAL_MS, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { useAppContext } from './use-app-context.js'

/**
 * Spread `root_props` on a view that fills the window, render `tap_blocker` last in it,
 * and call `block_second_tap` when its content changes.
 */
export const useDoubleTapGuard = () => {
  const { clock } = useAppContext()
  const last_tap_ref = useRef(null)
  const [blocked_tap, set_blocked_tap] = useState(null)

  const record_tap = ({ nativeEvent: { pageX, pageY } }) => {
    const position_style = { left: pageX - TOUCH_TARGET_PT / 2, top: pageY - TOUCH_TARGET_PT / 2 }
    last_tap_ref.current = { position_style, expiry_ms: clock.get_monotonic_ms() + DOUBLE_TAP_INTERVAL_MS }
    return false
  }

  const block_second_tap = useCallback(() => {
    if (last_tap_ref.current?.expiry_ms > clock.get_monotonic_ms()) set_blocked_tap(last_tap_ref.current)
  }, [clock])

  useEffect(() => {
    if (blocked_tap === null) return
    const timeout_id = setTimeout(() => set_blocked_tap(null), blocked_tap.expiry_ms - clock.get_monotonic_ms())
    return () => clearTimeout(timeout_id)
  }, [blocked_tap, clock])

  return {
    block_second_tap,
    root_props: { onStartShouldSetResponderCapture: record_tap },
    tap_blocker: blocked_tap && <View onStartShouldSetResponder={() => true} style={[styles.blocker, blocked_tap.position_style]} />
  }
}

const styles = StyleSheet.create({
  blocker: { position: 'absolute', width: TOUCH_TARGET_PT, height: TOUCH_TARGET_PT, userSelect: 'none' }
})
