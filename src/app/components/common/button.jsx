import { ActivityIndicator, View } from 'react-native'

import { create_styles_hook, useTokens } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const CONTENT_COLORS = { primary: 'on_accent', outline: 'text', plain: 'text', destructive: 'error' }

/** A text button. `variant` is `primary` (one per screen), `outline`, `plain` or `destructive`. */
export const Button = ({
  label, accessible_label = label, icon, is_icon_filled, variant = 'outline', is_busy = false, is_disabled = false, style, ...props
}) => {
  const styles = useStyles()
  const tokens = useTokens()
  const { is_stacked } = useWindowClass()
  const color = CONTENT_COLORS[variant]
  return (
    <Touchable
      {...props}
      label={accessible_label}
      aria-busy={is_busy}
      is_disabled={is_disabled || is_busy}
      style={[styles.button, styles[variant], style]}
    >
      {is_busy && <ActivityIndicator aria-hidden size='small' color={tokens[color]} />}
      {!is_busy && !is_stacked && icon && <Icon icon={icon} size={16} color={color} is_filled={is_icon_filled} />}
      <Text variant={variant === 'primary' ? 'strong' : 'body'} color={color} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

/** A square button whose `label` is its accessible name only. */
export const IconButton = ({ icon, size, variant = 'plain', color = CONTENT_COLORS[variant], style, ...props }) => {
  const styles = useStyles()
  return (
    <Touchable {...props} style={[styles[variant], styles.icon_button, style]}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  )
}

/** Lays out buttons in a row that wraps on narrow screens and with large text. */
export const ButtonRow = ({ style, children }) => <View style={[useStyles().row, style]}>{children}</View>

const useStyles = create_styles_hook((tokens) => ({
  button: {
    minHeight: TOUCH_TARGET_PT,
    minWidth: TOUCH_TARGET_PT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm
  },
  icon_button: { width: TOUCH_TARGET_PT, height: TOUCH_TARGET_PT, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  primary: { backgroundColor: tokens.accent },
  outline: { borderWidth: 1, borderColor: tokens.control_border },
  plain: { paddingHorizontal: SPACE.sm },
  destructive: { borderWidth: 1, borderColor: tokens.error }
}))
