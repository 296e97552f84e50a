const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const ACTION_NAMES_BY_KEY = {
  ArrowRight: 'increment',
  ArrowUp: 'increment',
  ArrowLeft: 'decrement',
  ArrowDown: 'decrement',
  Home: 'minimize',
  End: 'maximize'
}

/**
 * Returns the props that make a view a slider for screen readers and keyboards. `value` and `max_value` are integers,
 * as the native accessibility value requires. `actions` holds the functions `increment`, `decrement`, `minimize` and `maximize`.
 */
export const get_adjustable_props = ({ label, value, max_value, value_text, actions }) => ({
  accessible: true,
  tabIndex: 0,
  // VoiceOver cannot adjust `role='slider'`.
  accessibilityRole: 'adjustable',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': max_value,
  'aria-valuenow': value,
  'aria-valuetext': value_text,
  accessibilityActions: ACCESSIBILITY_ACTIONS,
  onAccessibilityAction: (event) => actions[event.nativeEvent.actionName]?.(),
  onKeyDown: (event) => {
    const action_name = ACTION_NAMES_BY_KEY[event.nativeEvent.key]
    if (action_name === undefined) return
    event.preventDefault()
    actions[action_name]()
  }
})
