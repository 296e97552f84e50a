// The app's frame: the mounted screens, the mini-player, the tabs and the toast.

import { memo, useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react'
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native'
import { Portal, ThemeProvider, useTheme } from 'react-native-paper'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { matchRoutes, useNavigate, useRoutes } from 'react-router-native'

import { OverlayCountContext } from '#app/components/common/overlay.jsx'
import { MiniPlayer } from '#app/components/player/mini-player.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useKeyboardVisible } from '#app/hooks/use-keyboard-visible.js'
import { ScreenActiveContext } from '#app/hooks/use-screen-active.js'
import { useScreenStack } from '#app/hooks/use-screen-stack.js'
import { ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

import { Layer } from './layer.jsx'
import { TabBar } from './tab-bar.jsx'
import { Toast } from './toast.jsx'
import { useDoubleTapGuard } from './use-double-tap-guard.jsx'

// On a full screen the toast appears beneath the header, clear of the controls at the bottom.
const FULL_SCREEN_TOAST_TOP_PT = 68

const Screen = memo(function Screen ({ screen_routes, location, is_active }) {
  return (
    <Layer role='main' is_visible={is_active}>
      <ScreenActiveContext value={is_active}>{useRoutes(screen_routes, location)}</ScreenActiveContext>
    </Layer>
  )
})

const useDefaultBackPress = ({ tab_path, stack_depth }) => {
  const { app_lifecycle } = useAppContext()
  const navigate = useNavigate()
  const handle_press = useEffectEvent(() => {
    if (stack_depth > 0) navigate(-1)
    else if (tab_path !== ROUTES.shelf) navigate(ROUTES.shelf, { replace: true })
    else return false
    return true
  })
  // A layout effect subscribes before any screen does, which gives this listener the lowest priority.
  useLayoutEffect(() => app_lifecycle.subscribe_back_press(() => handle_press()), [app_lifecycle])
}

/** `screen_routes` are route objects with the optional fields `is_full_screen` and `theme`. */
export const Shell = ({ screen_routes }) => {
  const app_theme = useTheme()
  const insets = useSafeAreaInsets()
  const is_keyboard_visible = useKeyboardVisible()
  const { screens, tab_path, stack_depth } = useScreenStack()
  const [overlay_count, set_overlay_count] = useState(0)
  const [bars_height, set_bars_height] = useState(0)
  const insets_above_bars = useMemo(() => ({ ...insets, bottom: 0 }), [insets])
  const { root_props, tap_blocker, block_second_tap } = useDoubleTapGuard()
  useDefaultBackPress({ tab_path, stack_depth })

  const routed_screens = screens.map((screen) => ({ ...screen, route: matchRoutes(screen_routes, screen.location)[0].route }))
  const active_screen = routed_screens.find((screen) => screen.is_active)
  const { is_full_screen = false, theme = app_theme } = active_screen?.route ?? {}

  // A hidden screen's input would otherwise keep the keyboard open.
  useEffect(() => () => Keyboard.dismiss(), [active_screen?.key])
  useLayoutEffect(block_second_tap, [block_second_tap, active_screen?.key])

  const update_overlay_count = useCallback((get_next_count) => {
    set_overlay_count(get_next_count)
    block_second_tap()
  }, [block_second_tap])

  const render_screens = (layer_screens) => layer_screens.map(({ key, location, is_active }) => <Screen key={key} screen_routes={screen_routes} location={location} is_active={is_active} />)

  return (
    <OverlayCountContext value={update_overlay_count}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <View {...root_props} style={styles.fill}>
        <Portal.Host>
          <Layer is_visible={!is_full_screen} is_interactive={!is_full_screen && overlay_count === 0}>
            <SafeAreaInsetsContext value={insets_above_bars}>
              <View style={styles.fill}>{render_screens(routed_screens.filter(({ route }) => !route.is_full_screen))}</View>
            </SafeAreaInsetsContext>
            <View onLayout={(event) => set_bars_height(event.nativeEvent.layout.height)}>
              {!is_keyboard_visible && <MiniPlayer />}
              {!is_keyboard_visible && <TabBar tab_path={tab_path} />}
            </View>
          </Layer>
          <Layer is_visible={is_full_screen} is_interactive={is_full_screen && overlay_count === 0}>
            {render_screens(routed_screens.filter(({ route }) => route.is_full_screen))}
          </Layer>
        </Portal.Host>
        <ThemeProvider theme={theme}>
          <Toast position_style={is_full_screen || overlay_count > 0 ? { top: insets.top + FULL_SCREEN_TOAST_TOP_PT } : { bottom: bars_height + SPACE.sm }} />
        </ThemeProvider>
        {tap_blocker}
      </View>
    </OverlayCountContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
