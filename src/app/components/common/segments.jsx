import { useWindowDimensions, View } from 'react-native'

import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

// In a narrower window, four labels stay apart only with smaller text and the page's margins.
const NARROW_WIDTH_PT = 360

/** Underlined tabs within a page. `options` are `{ value, label }`. */
export const Segments = ({ label, options, value, on_change }) => {
  const styles = useStyles()
  const is_narrow = useWindowDimensions().width < NARROW_WIDTH_PT
  const variant = is_narrow ? 'caption' : 'secondary'
  return (
    <View role='tablist' aria-label={label} style={[styles.list, is_narrow && styles.narrow_list]}>
      {options.map((option) => {
        const is_selected = option.value === value
        return (
          <Touchable key={option.value} role='tab' label={option.label} aria-selected={is_selected} on_press={() => on_change(option.value)} style={[styles.segment, is_selected && styles.selected]}>
            <Text variant={is_selected ? `${variant}_strong` : variant} color={is_selected ? 'accent' : 'text_muted'}>{option.label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  narrow_list: { marginHorizontal: -SPACE.md },
  segment: { flexGrow: 1, minWidth: TOUCH_TARGET_PT, minHeight: TOUCH_TARGET_PT, alignItems: 'center', justifyContent: 'center', paddingBottom: 1, borderBottomWidth: 1, borderColor: tokens.border },
  selected: { paddingBottom: 0, borderBottomWidth: 2, borderColor: tokens.accent }
}))
