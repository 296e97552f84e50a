// Moves the screen reader's focus into a screen or dialog, and back to the control that the listener left it from.

import { createContext, useContext, useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'

import { Text } from './text.jsx'
import { press_emitter } from './touchable.jsx'

const HeadingRefContext = createContext(null)

export const FocusScope = ({ is_active, children }) => {
  const heading_ref = useRef(null)
  const pressed_ref = useRef(null)

  useEffect(() => {
    if (!is_active) return
    const target = pressed_ref.current?.isConnected ? pressed_ref.current : heading_ref.current
    if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus')
    // The focus never returns to a tab that navigated away from this scope.
    return press_emitter.subscribe(({ element, role }) => { pressed_ref.current = role === 'tab' ? null : element })
  }, [is_active])

  return <HeadingRefContext value={heading_ref}>{children}</HeadingRefContext>
}

/** The heading that names its scope and takes the focus on entry. */
export const ScopeHeading = (props) => <Text ref={useContext(HeadingRefContext)} role='heading' {...props} />
