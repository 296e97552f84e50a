// A swipe from the left edge. An arrow follows the finger, and is fully visible once a release would count.

import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left'
import { useState } from 'react'
import { Animated, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '#app/components/common/icon.jsx'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

// The direction that first exceeds this distance decides between a swipe and a scroll.
const DIRECTION_THRESHOLD_PT = 10
const MIN_DISTANCE_PT = 80
// A flick counts with the distance that it would cover in this time.
const PROJECTION_SEC = 0.15

/** VoiceOver's escape gesture also calls `on_swipe`. */
export const EdgeSwipe = ({ is_enabled, on_swipe, children }) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [distance] = useState(() => new Animated.Value(0))
  const translateX = distance.interpolate({
    inputRange: [0, MIN_DISTANCE_PT],
    outputRange: [-TOUCH_TARGET_PT, insets.left],
    extrapolate: 'clamp'
  })

  const gesture = Gesture.Pan()
    .withTestId('edge-swipe')
    .enabled(is_enabled)
    .runOnJS(true)
    .hitSlop({ left: 0, width: insets.left + SPACE.lg })
    .activeOffsetX(DIRECTION_THRESHOLD_PT)
    .failOffsetY([-DIRECTION_THRESHOLD_PT, DIRECTION_THRESHOLD_PT])
    .onUpdate(({ translationX }) => distance.setValue(translationX))
    .onFinalize(({ translationX, velocityX }, has_ended) => {
      distance.setValue(0)
      if (has_ended && translationX + velocityX * PROJECTION_SEC >= MIN_DISTANCE_PT) on_swipe()
    })

  return (
    <GestureDetector gesture={gesture}>
      <View onAccessibilityEscape={() => on_swipe()} style={styles.fill}>
        {children}
        <Animated.View style={[styles.arrow, { transform: [{ translateX }] }]}>
          <Icon icon={ArrowLeftIcon} color='on_accent' />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  fill: { flex: 1 },
  arrow: {
    position: 'absolute',
    top: '50%',
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tokens.accent,
    pointerEvents: 'none'
  }
}))
