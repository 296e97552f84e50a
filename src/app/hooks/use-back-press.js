import { createContext, useContext, useEffect, useEffectEvent } from 'react'

import { useScreenActive } from './use-screen-active.js'

/** Holds the set of handlers that replace going back. The newest one runs. */
export const BackHandlersContext = createContext(null)

/** Replaces the action of the back button or swipe with `on_press` while `is_enabled` and the screen is active. */
export const useBackPress = ({ on_press, is_enabled = true }) => {
  const back_handlers = useContext(BackHandlersContext)
  const is_subscribed = useScreenActive() && is_enabled
  const handle_press = useEffectEvent(on_press)

  useEffect(() => {
    if (!is_subscribed) return
    const handler = () => handle_press()
    back_handlers.add(handler)
    return () => { back_handlers.delete(handler) }
  }, [back_handlers, is_subscribed])
}
