import { useEffect, useMemo } from 'react'
import { Appearance, KeyboardAvoidingView, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useKeyboardVisible } from '#app/hooks/use-keyboard-visible.js'
import { dark_theme, light_theme } from '#app/styles/themes.js'

/** Applies the `appearance` setting and keeps `children` above the keyboard. */
export const ThemedRoot = ({ appearance = 'system', children }) => {
  const system_scheme = useColorScheme()
  const theme = (appearance === 'system' ? system_scheme : appearance) === 'dark' ? dark_theme : light_theme
  const window_insets = useSafeAreaInsets()
  const is_keyboard_visible = useKeyboardVisible()
  // The keyboard covers the home bar.
  const insets = useMemo(() => is_keyboard_visible ? { ...window_insets, bottom: 0 } : window_insets, [is_keyboard_visible, window_insets])
  // Native pickers, text menus and the share sheet follow the setting too.
  useEffect(() => { Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance) }, [appearance])
  return (
    <KeyboardAvoidingView behavior='padding' style={{ flex: 1, backgroundColor: theme.tokens.background }}>
      <PaperProvider theme={theme}><SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext></PaperProvider>
    </KeyboardAvoidingView>
  )
}
