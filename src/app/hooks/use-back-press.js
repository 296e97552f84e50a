import { useEffect, useEffectEvent } from 'react'

import { useAppContext } from './use-app-context.js'
import { useScreenActive } from './use-screen-active.js'

/** Replaces the action of Android's back button with `on_press` while `is_enabled` and the screen is active. */
export const useBackPress = ({ on_press, is_enabled = true }) => {
  const { app_lifecycle } = useAppContext()
  const is_subscribed = useScreenActive() && is_enabled
  const handle_press = useEffectEvent(on_press)

  useEffect(() => {
    if (!is_subscribed) return
    return app_lifecycle.subscribe_back_press(() => {
      handle_press()
      return true
    })
  }, [app_lifecycle, is_subscribed])
}
