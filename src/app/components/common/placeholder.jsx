// What a page or list shows in place of content: empty, error, offline and loading states.

import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useTokens } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { SPACE } from '#app/styles/metrics.js'

import { ButtonRow } from './button.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

/** Says what belongs here; `children` are the buttons that fill it. */
export const Placeholder = ({ icon, title, message, children }) => (
  <View style={styles.container}>
    {!useWindowClass().is_short && icon && <Icon icon={icon} size={40} color='text_muted' />}
    <Text role='heading' aria-level={2} variant='display' style={styles.text}>{title}</Text>
    {Boolean(message) && <Text color='text_muted' style={styles.text}>{message}</Text>}
    {Boolean(children) && <ButtonRow style={styles.actions}>{children}</ButtonRow>}
  </View>
)

export const LoadingPlaceholder = ({ label }) => (
  <View style={styles.container}>
    <ActivityIndicator aria-label={label} size='large' color={useTokens().accent} />
    <Text aria-hidden variant='secondary' color='text_muted' style={styles.text}>{label}</Text>
  </View>
)

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  text: { width: '100%', maxWidth: 480, textAlign: 'center' },
  actions: { maxWidth: '100%', justifyContent: 'center' }
})
