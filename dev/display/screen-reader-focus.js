// Maps the screen reader's focus, for which react-native-web has no API, to the browser's keyboard focus.

import { AccessibilityInfo } from 'react-native'

export const simulate_screen_reader_focus = () => {
  AccessibilityInfo.sendAccessibilityEvent = (element) => {
    // On a phone, a text input keeps its caret when the screen reader's focus moves.
    if (document.activeElement.matches(':is(input, textarea):not([inert] *)')) return
    if (!element.hasAttribute('tabindex')) element.tabIndex = -1
    element.focus({ preventScroll: true })
  }
}
