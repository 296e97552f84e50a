// Two-state controls: the check mark, and rows with a checkbox or a switch.

import CheckIcon from 'lucide-react-native/icons/check'
import { View } from 'react-native'

import { create_styles_hook } from '#app/hooks/use-styles.js'

import { Icon } from './icon.jsx'
import { ListRow } from './list-row.jsx'

/** The box alone, for use inside a control that carries the role and state. */
export const CheckMark = ({ is_checked }) => {
  const styles = useStyles()
  return (
    <View style={[styles.box, is_checked && styles.checked]}>{is_checked && <Icon icon={CheckIcon} size={16} color='on_accent' />}</View>
  )
}

export const CheckboxRow = ({ is_checked, on_change, ...props }) => (
  <ListRow
    {...props}
    role='checkbox'
    aria-checked={is_checked}
    on_press={() => on_change(!is_checked)}
    leading={<CheckMark is_checked={is_checked} />}
  />
)

export const SwitchRow = ({ is_checked, on_change, ...props }) => {
  const styles = useStyles()
  const track = (
    <View style={[styles.track, is_checked && styles.checked]}><View style={[styles.thumb, is_checked && styles.checked_thumb]} /></View>
  )
  return <ListRow {...props} role='switch' aria-checked={is_checked} on_press={() => on_change(!is_checked)} trailing={track} />
}

const useStyles = create_styles_hook((tokens) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: tokens.control_border,
    backgroundColor: tokens.background
  },
  track: { width: 46, padding: 3, borderWidth: 1, borderColor: tokens.control_border },
  checked: { borderColor: tokens.accent, backgroundColor: tokens.accent },
  thumb: { width: 18, height: 18, backgroundColor: tokens.control_border },
  checked_thumb: { alignSelf: 'flex-end', backgroundColor: tokens.on_accent }
}))
