import { useWindowDimensions, View } from 'react-native'

import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

// Up to this scale, two chips share a row on a small phone.
const MAX_FONT_SCALE = 1.6

/** A wrapping radio group. `options` are `{ value, label }`; `min_width` sets how many chips fit in a row. */
export const ChoiceChips = ({ label, options, value, on_change, min_width = 88 }) => {
  const styles = useStyles()
  const size_style = { flexBasis: min_width * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale) }
  return (
    <View role='radiogroup' aria-label={label} style={styles.group}>
      {options.map((option) => {
        const is_selected = option.value === value
        const text_props = is_selected ? { variant: 'secondary_strong', color: 'on_accent' } : { variant: 'secondary' }
        return (
          <Touchable
            key={option.label}
            role='radio'
            label={option.label}
            aria-checked={is_selected}
            on_press={() => on_change(option.value)}
            style={[styles.chip, size_style, is_selected && styles.selected]}
          >
            <Text {...text_props} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>{option.label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: tokens.control_border
  },
  selected: { borderColor: tokens.accent, backgroundColor: tokens.accent },
  label: { textAlign: 'center' }
}))
