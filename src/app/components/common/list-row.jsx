import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { useWindowClass } from '#app/hooks/use-window-class.js'
import { SPACE, TEXT_VARIANTS, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { get_platform_role, Touchable } from './touchable.jsx'

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }]
const TOUCH_ONLY_PROPS = { role: null, tabIndex: null, accessible: false, importantForAccessibility: 'no' }
// Extends a line of text to a touch target without moving it.
const TITLE_OUTSET_PT = (TOUCH_TARGET_PT - TEXT_VARIANTS.body.lineHeight) / 2

/**
 * A row with a title, a description and a value. Separate rows with Paper's `Divider`.
 * With `on_press` the whole row takes touches, and to assistive technology its title is the control, which receives the other props.
 */
export const ListRow = ({ title, title_line_count, description, value, icon, color = 'text', leading, trailing, style, ...props }) => {
  const { on_press, role = 'button', is_disabled = false, label = value ? `${title}, ${value}` : title, ...aria_props } = props
  const { is_stacked } = useWindowClass()
  const title_ref = useRef(null)
  const render_detail = (text, style) => Boolean(text) && <Text variant='secondary' color='text_muted' style={style}>{text}</Text>

  const Container = on_press ? Touchable : View
  const touch_props = on_press && { ...TOUCH_ONLY_PROPS, accessible_ref: title_ref, is_disabled, on_press }
  const control_props = on_press && {
    accessible: true,
    role: get_platform_role(role),
    tabIndex: 0,
    'aria-label': label,
    'aria-disabled': is_disabled,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: () => is_disabled || on_press(),
    style: styles.title_control,
    ...aria_props
  }

  return (
    <Container {...touch_props} style={[styles.row, style]}>
      {leading}
      {icon && !is_stacked && <Icon icon={icon} size={20} color={color} />}
      <View style={styles.text}>
        <View ref={title_ref} {...control_props}>
          <Text color={color} numberOfLines={title_line_count} style={styles.title}>{title}</Text>
        </View>
        {render_detail(description)}
        {is_stacked && render_detail(value)}
      </View>
      {!is_stacked && render_detail(value, styles.value)}
      {trailing}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_PT + SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACE.sm },
  text: { flex: 1 },
  title: { textAlign: 'left' },
  title_control: { marginVertical: -TITLE_OUTSET_PT, paddingVertical: TITLE_OUTSET_PT },
  value: { maxWidth: '50%', textAlign: 'right' }
})
