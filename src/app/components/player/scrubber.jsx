// The position within the current chapter, or within a book that has no chapters.

import { useRef, useState } from 'react'
import { View } from 'react-native'

import { format_position } from '#app/common/format.js'
import { clamp_fraction } from '#app/common/ranges.js'
import { get_adjustable_props } from '#app/components/common/adjustable-props.js'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { BarText } from '#app/components/common/text.jsx'
import { useCurrentChapter, usePlayback, usePlaybackCommands, useTimeLeft } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

/**
 * Returns `drag`, null or `{ range, position_ms }`, and the props of the track.
 * A drag keeps its range if the chapter changes meanwhile.
 */
const useScrubGesture = ({ range, on_seek }) => {
  const [drag, set_drag] = useState(null)
  const gesture_ref = useRef({ width: 1 })

  const measure_drag = ({ nativeEvent }) => {
    const { left, width, range } = gesture_ref.current
    const fraction = clamp_fraction((nativeEvent.pageX - left) / width)
    return { range, position_ms: Math.min(range.endMs - 1, Math.round(range.startMs + fraction * (range.endMs - range.startMs))) }
  }

  const track_props = {
    onLayout: (event) => { gesture_ref.current.width = event.nativeEvent.layout.width },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => {
      Object.assign(gesture_ref.current, { range, left: event.nativeEvent.pageX - event.nativeEvent.locationX })
      set_drag(measure_drag(event))
      // Keeps the enclosing scroll view from taking the gesture on Android.
      return true
    },
    onResponderMove: (event) => set_drag(measure_drag(event)),
    onResponderTerminate: () => set_drag(null),
    onResponderRelease: (event) => {
      on_seek(measure_drag(event).position_ms)
      set_drag(null)
    }
  }
  return { drag, track_props }
}

export const Scrubber = ({ book }) => {
  const styles = useStyles()
  const { jump_to_position, skip_back, skip_forward } = usePlaybackCommands()
  const current_range = useCurrentChapter().chapter ?? { startMs: 0, endMs: book.durationMs }
  const current_ms = usePlayback((state) => state.position_ms)
  const time_left = useTimeLeft(book)
  const seek_to = (position_ms) => jump_to_position({ position_ms, reason: 'scrub' })
  const { drag, track_props } = useScrubGesture({ range: current_range, on_seek: seek_to })

  const { range, position_ms } = drag ?? { range: current_range, position_ms: current_ms }
  const length_ms = range.endMs - range.startMs
  const elapsed_ms = Math.min(length_ms, position_ms - range.startMs)
  const length_sec = Math.floor(length_ms / 1000)
  const elapsed_sec = Math.floor(elapsed_ms / 1000)

  const adjustable_props = get_adjustable_props({
    label: 'Position',
    value: elapsed_sec,
    max_value: length_sec,
    value_text: `${format_position(elapsed_ms)} of ${format_position(length_ms)}`,
    actions: {
      increment: skip_forward,
      decrement: skip_back,
      minimize: () => seek_to(range.startMs),
      maximize: () => seek_to(range.endMs - 1)
    }
  })

  return (
    <View style={styles.scrubber}>
      <View {...track_props} {...adjustable_props} style={styles.track}>
        <ProgressBar fraction={elapsed_ms / length_ms} />
        <View style={[styles.thumb, drag && styles.dragged_thumb, { left: `${100 * elapsed_ms / length_ms}%` }]} />
      </View>
      <View style={styles.labels}>
        <BarText variant='secondary'>{format_position(elapsed_ms)}</BarText>
        <BarText variant='secondary' color='text_muted' style={styles.time_left}>{time_left}</BarText>
        <BarText variant='secondary'>{`-${format_position((length_sec - elapsed_sec) * 1000)}`}</BarText>
      </View>
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  scrubber: { userSelect: 'none' },
  track: { height: TOUCH_TARGET_PT, justifyContent: 'center', cursor: 'pointer', pointerEvents: 'box-only' },
  thumb: {
    position: 'absolute',
    width: 8,
    height: 20,
    marginLeft: -4,
    backgroundColor: tokens.accent,
    boxShadow: `0 0 8px ${tokens.glow}`
  },
  dragged_thumb: { height: 32 },
  labels: { flexDirection: 'row', gap: SPACE.sm, marginTop: -SPACE.sm, pointerEvents: 'none' },
  time_left: { flex: 1, textAlign: 'center' }
}))
