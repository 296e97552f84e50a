// The app's frame: the mounted screens, the mini-player, the tabs and the toast.

import { memo, useLayoutEffect, useMemo, useState } from 'react'
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native'
import { Portal, ThemeProvider, useTheme } from 'react-native-paper'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { matchRoutes, useRoutes } from 'react-router-native'

import { FocusScope } from '#app/components/common/focus-scope.jsx'
import { OverlayStackContext } from '#app/components/common/overlay.jsx'
import { MiniPlayer } from '#app/components/player/mini-player.jsx'
import { useDoubleTapGuard } from '#app/hooks/use-double-tap-guard.jsx'
import { useKeyboardVisible } from '#app/hooks/use-keyboard-visible.js'
import { ScreenActiveContext } from '#app/hooks/use-screen-active.js'
import { useScreenStack } from '#app/hooks/use-screen-stack.js'

import { BackNavigation } from './back-navigation.jsx'
import { Layer } from './layer.jsx'
import { TabBar } from './tab-bar.jsx'
import { Toast, useToastLifetime } from './toast.jsx'

const Screen = memo(function Screen ({ screen_routes, location, is_active }) {
  return (
    <Layer role='main' is_visible={is_active}>
      <ScreenActiveContext value={is_active}>{useRoutes(screen_routes, location)}</ScreenActiveContext>
    </Layer>
  )
})

/** `screen_routes` are route objects with the optional fields `is_full_screen`, `has_back_swipe` and `theme`. */
export const Shell = ({ screen_routes }) => {
  const app_theme = useTheme()
  const insets = useSafeAreaInsets()
  const is_keyboard_visible = useKeyboardVisible()
  const { screens, tab_path, stack_depth } = useScreenStack()
  const [overlay_ids, set_overlay_ids] = useState([])
  const overlay_stack = useMemo(() => ({ overlay_ids, set_overlay_ids }), [overlay_ids])
  const insets_above_bars = useMemo(() => ({ ...insets, bottom: 0 }), [insets])
  const { root_props, tap_blocker, block_second_tap } = useDoubleTapGuard()

  const routed_screens = screens.map((screen) => ({ ...screen, route: matchRoutes(screen_routes, screen.location)[0].route }))
  const active_screen = routed_screens.find((screen) => screen.is_active)
  const { is_full_screen = false, has_back_swipe = true, theme = app_theme } = active_screen?.route ?? {}
  const has_overlay = overlay_ids.length > 0
  const has_floating_toast = is_full_screen || has_overlay
  const view_key = [active_screen?.key, ...overlay_ids].join()

  // A hidden screen's input would otherwise keep the keyboard open. A passive effect could blur an input of the new screen.
  useLayoutEffect(() => () => Keyboard.dismiss(), [active_screen?.key])
  useLayoutEffect(block_second_tap, [block_second_tap, view_key])
  useToastLifetime(view_key)

  const render_screens = (layer_screens) => layer_screens.map(({ key, location, is_active }) => (
    <FocusScope key={key} is_active={is_active && !has_overlay}>
      <Screen screen_routes={screen_routes} location={location} is_active={is_active} />
    </FocusScope>
  ))

  return (
    <OverlayStackContext value={overlay_stack}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <View {...root_props} style={styles.fill}>
        <BackNavigation tab_path={tab_path} stack_depth={stack_depth} has_back_swipe={has_back_swipe}>
          <Portal.Host>
            <Layer is_visible={!is_full_screen} is_interactive={!is_full_screen && !has_overlay}>
              <SafeAreaInsetsContext value={insets_above_bars}>
                <View style={styles.fill}>{render_screens(routed_screens.filter(({ route }) => !route.is_full_screen))}</View>
              </SafeAreaInsetsContext>
              {!has_floating_toast && <Toast />}
              {!is_keyboard_visible && <MiniPlayer />}
              {!is_keyboard_visible && <TabBar tab_path={tab_path} />}
            </Layer>
            <Layer is_visible={is_full_screen} is_interactive={is_full_screen && !has_overlay}>
              {render_screens(routed_screens.filter(({ route }) => route.is_full_screen))}
            </Layer>
          </Portal.Host>
        </BackNavigation>
        {has_floating_toast && <ThemeProvider theme={theme}><Toast is_floating /></ThemeProvider>}
        {tap_blocker}
      </View>
    </OverlayStackContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
