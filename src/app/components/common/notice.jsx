import InfoIcon from 'lucide-react-native/icons/info'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import { View } from 'react-native'

import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE } from '#app/styles/metrics.js'

import { ButtonRow } from './button.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

const IconMessage = ({ icon, color, role, message }) => {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={18} color={color} />
      <Text role={role} aria-live='polite' variant='secondary' color={color} style={styles.message}>{message}</Text>
    </View>
  )
}

export const ErrorText = ({ message }) => <IconMessage icon={TriangleAlertIcon} color='error' role='alert' message={message} />

/** A framed message; `children` are the buttons that resolve it. */
export const Notice = ({ message, icon = InfoIcon, is_error = false, style, children }) => {
  const styles = useStyles()
  return (
    <View style={[styles.notice, style]}>
      {is_error ? <ErrorText message={message} /> : <IconMessage icon={icon} color='text' role='status' message={message} />}
      {Boolean(children) && <ButtonRow>{children}</ButtonRow>}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  notice: { gap: SPACE.sm, padding: 12, borderWidth: 1, borderColor: tokens.border, backgroundColor: tokens.background_inset },
  row: { flexDirection: 'row', gap: SPACE.sm },
  message: { flex: 1 }
}))
