import { useRef } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { create_emitter } from '#app/common/emitter.js'
import { useTokens } from '#app/hooks/use-styles.js'

/** `tab` and `menuitem` have no trait on iOS, where VoiceOver would announce them as plain text. */
export const get_platform_role = (role) => Platform.OS === 'ios' && ['tab', 'menuitem'].includes(role) ? 'button' : role

/** Emits `{ element, role }` for each press of any control, before the control's own callback runs. */
export const press_emitter = create_emitter()

/**
 * The base of every control: press feedback, a role and an accessible `label`. Its callbacks receive no arguments.
 * `accessible_ref` is the descendant that represents it to assistive technology, if there is one.
 */
export const Touchable = ({
  label, role = 'button', on_press, on_long_press, is_disabled = false, accessible_ref, style, children, ...props
}) => {
  const { pressed } = useTokens()
  const ref = useRef(null)

  const create_handler = (callback) => () => {
    press_emitter.emit({ element: (accessible_ref ?? ref).current, role })
    callback()
  }

  return (
    <TouchableRipple
      {...props}
      ref={ref}
      role={get_platform_role(role)}
      aria-label={label}
      disabled={is_disabled}
      onPress={create_handler(on_press)}
      onLongPress={on_long_press && create_handler(on_long_press)}
      rippleColor={pressed}
      underlayColor={pressed}
      style={[style, is_disabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 }
})
