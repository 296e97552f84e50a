import { useWindowDimensions, View } from 'react-native'

import { sum_by } from '#app/common/collections.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { BAR_MAX_FONT_SCALE, GLYPH_WIDTH_EM, SPACE, TEXT_VARIANTS, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { BarText } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** Underlined tabs within a page. `options` are `{ value, label }`. Labels that do not fit take the page's margins, and then two rows. */
export const Segments = ({ label, options, value, on_change }) => {
  const styles = useStyles()
  const { width, fontScale } = useWindowDimensions()
  const variant = useWindowClass().is_narrow ? 'caption' : 'secondary'
  const glyph_width = GLYPH_WIDTH_EM * TEXT_VARIANTS[variant].fontSize * Math.min(fontScale, BAR_MAX_FONT_SCALE)
  const row_width = sum_by(options, (option) => Math.max(TOUCH_TARGET_PT, option.label.length * glyph_width + SPACE.md))
  const has_two_rows = row_width > width
  const is_full_width = !has_two_rows && row_width > width - 2 * SPACE.md

  const render_segment = (option) => {
    const is_selected = option.value === value
    const text_props = is_selected ? { variant: `${variant}_strong`, color: 'accent' } : { variant, color: 'text_muted' }
    const style = [styles.segment, has_two_rows && styles.half_row, is_selected && styles.selected]
    return (
      <Touchable
        key={option.value}
        role='tab'
        label={option.label}
        aria-selected={is_selected}
        on_press={() => on_change(option.value)}
        style={style}
      >
        <BarText {...text_props}>{option.label}</BarText>
      </Touchable>
    )
  }

  return (
    <View role='tablist' aria-label={label} style={[styles.list, is_full_width && styles.full_width]}>{options.map(render_segment)}</View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  full_width: { marginHorizontal: -SPACE.md },
  half_row: { flexBasis: '50%' },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_PT,
    minHeight: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderColor: tokens.border
  },
  selected: { paddingBottom: 0, borderBottomWidth: 2, borderColor: tokens.accent }
}))
