// The one path for going back, whether by Android's back button or by the edge swipe of iOS.

import { useEffect, useEffectEvent, useState } from 'react'
import { Platform } from 'react-native'
import { useNavigate } from 'react-router-native'

import { useAppContext } from '#app/hooks/use-app-context.js'
import { BackHandlersContext } from '#app/hooks/use-back-press.js'
import { ROUTES } from '#app/routes.js'

import { EdgeSwipe } from './edge-swipe.jsx'

export const BackNavigation = ({ tab_path, stack_depth, has_back_swipe, children }) => {
  const { app_lifecycle } = useAppContext()
  const navigate = useNavigate()
  const [back_handlers] = useState(() => new Set())

  /** Returns false on Shelf, where Android leaves the app. */
  const go_back = () => {
    if (back_handlers.size > 0) [...back_handlers].at(-1)()
    else if (stack_depth > 0) navigate(-1)
    else if (tab_path !== ROUTES.shelf) navigate(ROUTES.shelf, { replace: true })
    else return false
    return true
  }

  const handle_press = useEffectEvent(go_back)
  useEffect(() => app_lifecycle.subscribe_back_press(() => handle_press()), [app_lifecycle])

  return (
    <BackHandlersContext value={back_handlers}>
      {Platform.OS === 'ios'
        ? <EdgeSwipe is_enabled={has_back_swipe && stack_depth > 0} on_swipe={go_back}>{children}</EdgeSwipe>
        : children}
    </BackHandlersContext>
  )
}
