import XIcon from 'lucide-react-native/icons/x'
import { View } from 'react-native'

import { IconButton } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { BarText } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

const PromptAction = ({ label, on_press, style }) => {
  const styles = useStyles()
  return (
    <Touchable label={label} on_press={on_press} style={[styles.action, style]}>
      <BarText variant='secondary_strong' style={styles.action_label}>{label}</BarText>
    </Touchable>
  )
}

/** A compact message on the player's display. `actions` and `inline_action` are `{ label, on_press }`. */
export const Prompt = ({
  icon, message, role = 'status', actions = [], inline_action, dismiss_label = 'Dismiss notice', on_dismiss, style
}) => {
  const styles = useStyles()
  return (
    <View style={[styles.prompt, style]}>
      <View style={styles.message_row}>
        <Icon icon={icon} size={18} />
        <BarText role={role} aria-live={role === 'timer' ? 'off' : 'polite'} variant='secondary' style={styles.message}>{message}</BarText>
        {inline_action && <PromptAction {...inline_action} />}
        {on_dismiss && <IconButton icon={XIcon} size={18} label={dismiss_label} on_press={on_dismiss} />}
      </View>
      <View style={styles.action_row}>
        {actions.map((action) => <PromptAction key={action.label} {...action} style={styles.row_action} />)}
      </View>
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  prompt: { borderWidth: 1, borderColor: tokens.control_border, backgroundColor: tokens.background_inset },
  message_row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  message: { flex: 1, paddingHorizontal: SPACE.sm, paddingVertical: 12 },
  // The first action's left border lies on the frame's.
  action_row: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1 },
  action: { minHeight: TOUCH_TARGET_PT, maxWidth: '100%', justifyContent: 'center', padding: SPACE.sm },
  row_action: { flexGrow: 1, borderTopWidth: 1, borderLeftWidth: 1, borderColor: tokens.control_border },
  action_label: { textAlign: 'center' }
}))
