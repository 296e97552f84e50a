import { KeyboardAvoidingView, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { dark_theme, light_theme } from '#app/styles/themes.js'

/** Applies the `appearance` setting and keeps `children` above the keyboard. */
export const ThemedRoot = ({ appearance = 'system', children }) => {
  const system_scheme = useColorScheme()
  const theme = (appearance === 'system' ? system_scheme : appearance) === 'dark' ? dark_theme : light_theme
  return (
    <KeyboardAvoidingView behavior='padding' style={{ flex: 1, backgroundColor: theme.tokens.background }}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </KeyboardAvoidingView>
  )
}
