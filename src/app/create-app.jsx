// The composition root. An entry point calls `create_app` once, at module scope: Android
// remounts React while JavaScript keeps running, so nothing is set up on mount.

import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { App } from '#app/app.jsx'
import { system_clock } from '#app/common/clock.js'
import { StartErrorScreen } from '#app/components/layout/recovery-screen.jsx'
import { ThemedRoot } from '#app/components/layout/themed-root.jsx'
import { AppContext } from '#app/hooks/use-app-context.js'
import { start_context } from '#app/start-context.js'
import { create_store } from '#app/store/create-store.js'
import { report_error } from '#app/store/run-command.js'

/**
 * `services` implements services.js, and `config` is `{ server_url }`.
 * `start_app` resolves with the app context; it starts the app once, and again only after a failure.
 */
export const create_app = ({ services, config }) => {
  const context = { clock: system_clock, ...services, config, on_error: (error) => store.dispatch(report_error(error)) }
  const store = create_store({ context })
  let start_promise = null

  const start_app = () => (start_promise ??= start_context({ context, store }).then(() => context, (error) => {
    start_promise = null
    throw error
  }))

  const Root = () => {
    const [start_result, set_start_result] = useState(null)

    useEffect(() => {
      if (start_result === null) {
        start_app().then(() => set_start_result({ is_ok: true }), (error) => set_start_result({ is_ok: false, error }))
      }
    }, [start_result])

    const render_start_state = () => (
      <ThemedRoot>
        {start_result !== null && <StartErrorScreen error={start_result.error} on_retry={() => set_start_result(null)} />}
      </ThemedRoot>
    )

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StoreProvider store={store}>
            <AppContext value={context}>{start_result?.is_ok ? <App /> : render_start_state()}</AppContext>
          </StoreProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  }

  return { Root, start_app }
}
