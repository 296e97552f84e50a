// Listening time per week. Skia draws the bars; the labels are text, so they scale and follow the theme.

import { Canvas, Rect } from '@shopify/react-native-skia'
import { format } from 'date-fns/format'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { format_duration } from '#app/common/format.js'
import { clamp_number } from '#app/common/ranges.js'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useTokens } from '#app/hooks/use-styles.js'
import { SPACE } from '#app/styles/metrics.js'

const PLOT_HEIGHT_PT = 128
const BAR_WIDTH_FRACTION = 0.76
// The shortest listen still shows above the axis.
const MIN_BAR_HEIGHT_PT = 3
const AXIS_STEPS_MS = [5, 15, 30, 60, 120, 180, 300, 480, 600, 900, 1200, 1800, 3000].map((minutes) => minutes * 60_000)
const TICK_FRACTIONS = [1, 0.5, 0]

/** Returns the smallest round maximum of two axis steps that holds every week. */
const get_axis_max_ms = (weeks) => {
  const max_ms = Math.max(...weeks.map((week) => week.listened_ms))
  return 2 * (AXIS_STEPS_MS.find((step_ms) => 2 * step_ms >= max_ms) ?? max_ms / 2)
}

const Plot = ({ weeks, axis_max_ms, selected_index, width }) => {
  const tokens = useTokens()
  const column_width = width / weeks.length
  return (
    <Canvas style={{ width, height: PLOT_HEIGHT_PT }}>
      {[0, PLOT_HEIGHT_PT / 2].map((y) => <Rect key={y} x={0} y={y} width={width} height={1} color={tokens.border} />)}
      <Rect x={0} y={PLOT_HEIGHT_PT - 1} width={width} height={1} color={tokens.control_border} />
      {weeks.map(({ start_ms, listened_ms }, index) => {
        const height = listened_ms === 0 ? 1 : Math.max(MIN_BAR_HEIGHT_PT, Math.round(PLOT_HEIGHT_PT * listened_ms / axis_max_ms))
        return (
          <Rect
            key={start_ms}
            x={Math.round(column_width * (index + (1 - BAR_WIDTH_FRACTION) / 2))}
            y={PLOT_HEIGHT_PT - height}
            width={Math.round(column_width * BAR_WIDTH_FRACTION)}
            height={height}
            color={index === selected_index ? tokens.accent : tokens.control_border}
          />
        )
      })}
    </Canvas>
  )
}

/** `weeks` are `{ start_ms, listened_ms }`, the current week last. Touching a bar shows its value. */
export const WeeklyChart = ({ weeks }) => {
  const last_index = weeks.length - 1
  const [width, set_width] = useState(0)
  const [selected_index, set_selected_index] = useState(last_index)
  const axis_max_ms = get_axis_max_ms(weeks)
  const week_labels = weeks.map(({ start_ms, listened_ms }, index) => (
    `${index === last_index ? 'This week' : `Week of ${format(start_ms, 'd MMM')}`}: ${format_duration(listened_ms)}`
  ))

  const select_week = ({ nativeEvent }) => {
    const index = Math.floor(nativeEvent.locationX / width * weeks.length)
    set_selected_index(clamp_number(index, { min: 0, max: last_index }))
  }

  return (
    <Section label={`Last ${weeks.length} weeks`} content_style={styles.chart}>
      <View aria-hidden style={styles.value_axis}>
        {TICK_FRACTIONS.map((fraction) => (
          <Text key={fraction} variant='caption' color='text_muted'>{fraction === 0 ? '0' : format_duration(axis_max_ms * fraction)}</Text>
        ))}
      </View>
      <View style={styles.plot_column}>
        <View
          accessible
          role='img'
          aria-label={`Listening time per week. ${week_labels.join('. ')}`}
          onLayout={({ nativeEvent }) => set_width(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderMove={select_week}
          onResponderRelease={select_week}
          style={styles.plot}
        >
          {width > 0 && <Plot weeks={weeks} axis_max_ms={axis_max_ms} selected_index={selected_index} width={width} />}
        </View>
        <View style={styles.week_axis}>
          <Text aria-hidden variant='caption' color='text_muted'>{format(weeks[0].start_ms, 'd MMM')}</Text>
          <Text variant='caption_strong' color='accent'>{week_labels[selected_index]}</Text>
        </View>
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.sm },
  // Half a line beyond each end of the plot centers the labels on their grid lines.
  value_axis: { height: PLOT_HEIGHT_PT + 2 * SPACE.sm, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot_column: { flex: 1 },
  plot: { height: PLOT_HEIGHT_PT, marginVertical: SPACE.sm, overflow: 'hidden', pointerEvents: 'box-only' },
  week_axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm }
})
