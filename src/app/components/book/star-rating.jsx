// The display of a rating in half stars.

import StarIcon from 'lucide-react-native/icons/star'
import { StyleSheet, View } from 'react-native'

import { clamp_fraction } from '#app/common/ranges.js'
import { Icon } from '#app/components/common/icon.jsx'

export const STAR_NUMBERS = [1, 2, 3, 4, 5]

export const format_stars = (value) => `${value} ${value === 1 ? 'star' : 'stars'}`

/** Star `number` of a rating of `value`: empty, half filled or filled. */
export const Star = ({ number, value, size }) => {
  const fill_fraction = clamp_fraction(value - number + 1)
  return (
    <View style={styles.star}>
      <Icon icon={StarIcon} size={size} color={fill_fraction > 0 ? 'accent' : 'control_border'} is_filled={fill_fraction === 1} />
      {fill_fraction > 0 && fill_fraction < 1 && (
        <View style={[styles.clip, { width: size * fill_fraction }]}>
          <View style={{ width: size }}><Icon icon={StarIcon} size={size} color='accent' is_filled /></View>
        </View>
      )}
    </View>
  )
}

export const Stars = ({ value, size = 16 }) => (
  <View accessible role='img' aria-label={format_stars(value)} style={styles.row}>
    {STAR_NUMBERS.map((number) => <Star key={number} number={number} value={value} size={size} />)}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  star: { pointerEvents: 'none' },
  clip: { position: 'absolute', overflow: 'hidden' }
})
