import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

// Text longer than this fills more than the collapsed lines at any supported width.
const COLLAPSE_MIN_LENGTH = 480
const COLLAPSED_LINE_COUNT = 5

/** Shows the start of a long `text`, with "Read more" for the rest. Other props go to `Text`. */
export const ExpandableText = ({ text, ...props }) => {
  const [is_expanded, set_is_expanded] = useState(false)
  const is_long = text.length > COLLAPSE_MIN_LENGTH || text.split('\n').length > 2 * COLLAPSED_LINE_COUNT
  const label = is_expanded ? 'Show less' : 'Read more'
  return (
    <View>
      <Text {...props} numberOfLines={is_long && !is_expanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {is_long && (
        <Touchable label={label} aria-expanded={is_expanded} on_press={() => set_is_expanded(!is_expanded)} style={styles.toggle}>
          <Text variant='secondary_strong'>{label}</Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_TARGET_PT, justifyContent: 'center' }
})
