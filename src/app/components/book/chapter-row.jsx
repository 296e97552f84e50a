// A chapter with its number and start time, on Book Detail and on Player.

import { StyleSheet } from 'react-native'

import { format_position } from '#app/common/format.js'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

const NO_BREAK_SPACE = '\u00a0'

/** `current_color` is the text color of the current chapter. Other props go to `Container`. */
export const ChapterRow = ({ chapters, index, is_current, current_color = 'accent', Container = Touchable, style, ...props }) => {
  const { title, startMs } = chapters[index]
  const { is_stacked } = useWindowClass()
  const numbered_title = `${index + 1}. ${title}`
  const start_text = format_position(startMs)
  const title_props = is_current && { variant: 'strong', color: current_color }
  const detail_props = is_current ? { variant: 'secondary_strong', color: current_color } : { variant: 'secondary', color: 'text_muted' }
  const label = `${numbered_title}, ${start_text}${is_current ? ', current chapter' : ''}`
  return (
    <Container {...props} label={label} style={[styles.row, is_stacked && styles.stacked_row, style]}>
      {!is_stacked && <Text {...detail_props}>{String(index + 1).padStart(String(chapters.length).length, NO_BREAK_SPACE)}</Text>}
      <Text {...title_props} numberOfLines={2} style={!is_stacked && styles.title}>{is_stacked ? numbered_title : title}</Text>
      <Text {...detail_props}>{start_text}</Text>
    </Container>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_PT, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACE.xs },
  stacked_row: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', gap: 0 },
  title: { flex: 1, textAlign: 'left' }
})
