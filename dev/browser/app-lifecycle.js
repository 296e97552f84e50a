// `AppLifecycle` for browsers: page visibility, with Escape as Android's back button.

import { create_emitter } from '#app/common/emitter.js'

export const create_app_lifecycle = () => {
  const foreground_emitter = create_emitter()
  const back_listeners = new Set()
  const press_back = () => [...back_listeners].reverse().some((listener) => listener())

  document.addEventListener('visibilitychange', () => foreground_emitter.emit(!document.hidden))
  addEventListener('keydown', (event) => {
    // As on Android, a native modal (rendered outside the root element) handles the key itself.
    const has_native_modal = document.querySelector('[aria-modal]:not(#root *)') !== null
    if (event.key === 'Escape' && !has_native_modal) press_back()
  }, { capture: true })

  return {
    app_lifecycle: {
      subscribe_foreground: foreground_emitter.subscribe,
      subscribe_back_press: (listener) => {
        back_listeners.add(listener)
        return () => { back_listeners.delete(listener) }
      }
    },
    press_back,
    set_foreground: foreground_emitter.emit
  }
}
