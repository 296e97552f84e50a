import { StyleSheet, View } from 'react-native'

import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** A row with a title, a description and a value. It is a control when it has `on_press`. Separate rows with Paper's `Divider`. */
export const ListRow = ({ title, title_line_count, description, value, icon, color = 'text', leading, trailing, style, ...props }) => {
  const Container = props.on_press ? Touchable : View
  const control_props = props.on_press && { label: value ? `${title}, ${value}` : title, accessibilityHint: description }
  return (
    <Container {...control_props} {...props} style={[styles.row, style]}>
      {leading}
      {icon && <Icon icon={icon} size={20} color={color} />}
      <View style={styles.text}>
        <Text color={color} numberOfLines={title_line_count}>{title}</Text>
        {Boolean(description) && <Text variant='secondary' color='text_muted'>{description}</Text>}
      </View>
      {Boolean(value) && <Text variant='secondary' color='text_muted' style={styles.value}>{value}</Text>}
      {trailing}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_PT + SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACE.sm },
  text: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' }
})
