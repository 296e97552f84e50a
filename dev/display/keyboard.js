// Simulates the on-screen keyboard, whose events react-native-web never emits. display.css reserves its height.

import { DeviceEventEmitter, Keyboard } from 'react-native'

// About the duration of the keyboard's animation.
const POLL_INTERVAL_MS = 200

/** Call once, before the first render. */
export const simulate_keyboard = () => {
  const { classList } = document.documentElement
  Keyboard.isVisible = () => classList.contains('keyboard-visible')
  Keyboard.addListener = (event_name, listener) => DeviceEventEmitter.addListener(event_name, listener)

  const update_keyboard = () => {
    const is_visible = document.activeElement.matches('input, textarea')
    if (is_visible === Keyboard.isVisible()) return
    classList.toggle('keyboard-visible', is_visible)
    DeviceEventEmitter.emit(is_visible ? 'keyboardDidShow' : 'keyboardDidHide')
  }

  // Removing a focused input fires no event, so the focus is polled. The layout holds still during a press.
  setInterval(() => { if (!document.querySelector(':active')) update_keyboard() }, POLL_INTERVAL_MS)
}
