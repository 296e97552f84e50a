// `AppLifecycle` on AppState and BackHandler.

import { AppState, BackHandler } from 'react-native'

// iOS is `inactive` under Control Center and in the app switcher, where the app is still visible.
const is_foreground_state = (app_state) => app_state !== 'background'

export const app_lifecycle = {
  subscribe_foreground: (listener) => {
    let is_foreground = is_foreground_state(AppState.currentState)
    const subscription = AppState.addEventListener('change', (app_state) => {
      if (is_foreground_state(app_state) === is_foreground) return
      is_foreground = !is_foreground
      listener(is_foreground)
    })
    return () => subscription.remove()
  },
  subscribe_back_press: (listener) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener)
    return () => subscription.remove()
  }
}
