// Chooses a rating in half stars: by tap or drag, by the two step buttons, by arrow keys, or as an adjustable element.

import MinusIcon from 'lucide-react-native/icons/minus'
import PlusIcon from 'lucide-react-native/icons/plus'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { clamp_number } from '#app/common/ranges.js'
import { get_adjustable_props } from '#app/components/common/adjustable-props.js'
import { IconButton } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { MAX_STARS, STAR_STEP } from '#app/library/rate-book.js'
import { BAR_MAX_FONT_SCALE, SPACE } from '#app/styles/metrics.js'

import { format_stars, Star, STAR_NUMBERS } from './star-rating.jsx'

// Five cells fit between the margins of a 320-point screen.
const CELL_SIZE_PT = 56
const STAR_SIZE_PT = 46

/** A `value` of 0 means that no rating is chosen yet. */
export const StarInput = ({ value, on_change }) => {
  const gesture_ref = useRef(null)
  const value_text = value === 0 ? 'Not rated' : format_stars(value)

  const set_value = (stars) => on_change(clamp_number(stars, { min: STAR_STEP, max: MAX_STARS }))
  const actions = {
    increment: () => set_value(value + STAR_STEP),
    decrement: () => set_value(value - STAR_STEP),
    minimize: () => set_value(STAR_STEP),
    maximize: () => set_value(MAX_STARS)
  }

  const track_touch = (event) => {
    const stars = (event.nativeEvent.pageX - gesture_ref.current.origin_x) / CELL_SIZE_PT
    set_value(Math.ceil(stars / STAR_STEP) * STAR_STEP)
  }

  const start_gesture = (event) => {
    gesture_ref.current = { initial_value: value, origin_x: event.nativeEvent.pageX - event.nativeEvent.locationX }
    track_touch(event)
  }

  return (
    <View style={styles.input}>
      <View
        {...get_adjustable_props({ label: 'Rating', value: value / STAR_STEP, max_value: MAX_STARS / STAR_STEP, value_text, actions })}
        onStartShouldSetResponder={() => true}
        onResponderGrant={start_gesture}
        onResponderMove={track_touch}
        // The page took the touch over to scroll.
        onResponderTerminate={() => on_change(gesture_ref.current.initial_value)}
        style={styles.stars}
      >
        {STAR_NUMBERS.map((number) => <Star key={number} number={number} value={value} size={STAR_SIZE_PT} />)}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          variant='outline'
          label='Half a star less'
          is_disabled={value <= STAR_STEP}
          on_press={actions.decrement}
        />
        <Text
          aria-hidden
          variant='display'
          color={value === 0 ? 'text_muted' : 'text'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.value}
        >
          {value_text}
        </Text>
        <IconButton
          icon={PlusIcon}
          variant='outline'
          label='Half a star more'
          is_disabled={value === MAX_STARS}
          on_press={actions.increment}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  input: { width: MAX_STARS * CELL_SIZE_PT, alignSelf: 'center', gap: SPACE.sm },
  stars: {
    height: CELL_SIZE_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    cursor: 'pointer',
    userSelect: 'none'
  },
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  value: { flex: 1, textAlign: 'center' }
})
