import { TouchableRipple } from 'react-native-paper'

import { useTokens } from '#app/hooks/use-styles.js'

const DISABLED_STYLE = { opacity: 0.4 }

/** The base of every control: press feedback, a role and an accessible `label`. Its callbacks receive no arguments. */
export const Touchable = ({ label, role = 'button', on_press, on_long_press, is_disabled = false, style, children, ...props }) => (
  <TouchableRipple
    {...props}
    role={role}
    aria-label={label}
    disabled={is_disabled}
    onPress={() => on_press()}
    onLongPress={on_long_press && (() => on_long_press())}
    rippleColor={useTokens().pressed}
    underlayColor={useTokens().pressed}
    style={[style, is_disabled && DISABLED_STYLE]}
  >
    <>{children}</>
  </TouchableRipple>
)
