import { useEffect, useReducer } from 'react'

import { list_book_listening, list_weekly_listening } from '#app/journal/statistics.js'

import { useAppContext } from './use-app-context.js'
import { useScreenActive } from './use-screen-active.js'

/**
 * Returns the last 12 `weeks` and the `book_totals`. They are read again when the screen is shown, when a session
 * is stored, and when the app returns to the foreground, possibly in another week or time zone.
 */
export const useListeningTime = () => {
  const { storage, clock, app_lifecycle } = useAppContext()
  const is_active = useScreenActive()
  const [, request_render] = useReducer((count) => count + 1, 0)

  useEffect(() => {
    if (!is_active) return
    const subscriptions = [storage.sessions.subscribe, storage.open_session.subscribe, app_lifecycle.subscribe_foreground]
      .map((subscribe) => subscribe(request_render))
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [storage, app_lifecycle, is_active])

  return { weeks: list_weekly_listening({ storage, time_ms: clock.get_time_ms() }), book_totals: list_book_listening({ storage }) }
}
