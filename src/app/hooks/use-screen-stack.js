// Derives the mounted screens from router history. Visited tabs and the screens beneath
// the top one stay mounted, which preserves their scroll position and input.

import { useState } from 'react'
import { useLocation, useNavigationType } from 'react-router-native'

import { TAB_PATHS } from '#app/routes.js'

const apply_navigation = ({ state, location, navigation_type }) => {
  if (TAB_PATHS.includes(location.pathname)) {
    return { location, tab_path: location.pathname, tab_locations: { ...state.tab_locations, [location.pathname]: location }, stack: [] }
  }
  const retained_count = {
    PUSH: state.stack.length,
    REPLACE: state.stack.length - 1,
    POP: state.stack.findIndex((entry) => entry.key === location.key)
  }[navigation_type]
  return { ...state, location, stack: [...state.stack.slice(0, Math.max(0, retained_count)), location] }
}

/** Returns the selected `tab_path`, the `stack_depth` above it, and `screens`: `{ key, location, is_active }` for each mounted screen. */
export const useScreenStack = () => {
  const location = useLocation()
  const navigation_type = useNavigationType()
  const [state, set_state] = useState({ location: null, tab_path: TAB_PATHS[0], tab_locations: {}, stack: [] })
  if (state.location !== location) set_state(apply_navigation({ state, location, navigation_type }))

  const keyed_locations = [...Object.entries(state.tab_locations), ...state.stack.map((entry) => [entry.key, entry])]
  return {
    tab_path: state.tab_path,
    stack_depth: state.stack.length,
    screens: keyed_locations.map(([key, entry]) => ({ key, location: entry, is_active: entry === state.location }))
  }
}
