// A choice among many values, on the platform's picker.

import { Picker } from '@react-native-picker/picker'
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { FONTS, SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { Icon } from './icon.jsx'
import { ListRow } from './list-row.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

// iOS draws an inline wheel, which opens beneath the row. Elsewhere the picker opens its own list when tapped.
const HAS_INLINE_WHEEL = Platform.OS === 'ios'

/** `options` are `{ value, label }`. */
export const SelectField = ({ label, description, options, value, on_change }) => {
  const styles = useStyles()
  const { is_stacked } = useWindowClass()
  const [is_active, set_is_active] = useState(false)
  const value_label = options.find((option) => option.value === value)?.label

  const render_picker = (props) => (
    <Picker {...props} accessibilityLabel={label} selectedValue={value} onValueChange={(_, index) => on_change(options[index].value)}>
      {options.map((option) => <Picker.Item key={option.value} {...option} />)}
    </Picker>
  )

  const box = (
    <View aria-hidden style={[styles.box, is_active && styles.active_box]}>
      <Text>{value_label}</Text>
      <Icon icon={ChevronDownIcon} size={16} color='text_muted' />
    </View>
  )

  const control = HAS_INLINE_WHEEL
    ? (
      <Touchable label={label} aria-valuetext={value_label} aria-expanded={is_active} on_press={() => set_is_active(!is_active)}>
        {box}
      </Touchable>
      )
    : (
      <View>
        {box}
        {render_picker({
          style: [StyleSheet.absoluteFill, styles.overlay],
          onFocus: () => set_is_active(true),
          onBlur: () => set_is_active(false)
        })}
      </View>
      )

  return (
    <View>
      <ListRow title={label} description={description} trailing={!is_stacked && control} />
      {is_stacked && <View style={styles.stacked_control}>{control}</View>}
      {HAS_INLINE_WHEEL && is_active && render_picker({ itemStyle: styles.wheel_item })}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  box: {
    minWidth: 96,
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: tokens.control_border
  },
  stacked_control: { paddingBottom: 12 },
  active_box: { borderColor: tokens.accent, outlineWidth: 1, outlineStyle: 'solid', outlineColor: tokens.accent },
  // The picker receives the taps on the box. TalkBack skips a view whose opacity is 0.
  overlay: {
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    color: tokens.text,
    backgroundColor: tokens.background_overlay
  },
  wheel_item: { color: tokens.text, fontFamily: FONTS.regular }
}))
