import { useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

const subscribe_keyboard = (listener) => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event_name) => Keyboard.addListener(event_name, listener))
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

export const useKeyboardVisible = () => useSyncExternalStore(subscribe_keyboard, () => Keyboard.isVisible())
