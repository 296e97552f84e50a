import { fireEvent, render, screen } from '@testing-library/react-native'
import { ThemeProvider } from 'react-native-paper'

import { StarInput } from '#app/components/book/star-input.jsx'
import { light_theme } from '#app/styles/themes.js'

test.each([
  [0, 'increment', 0.5],
  [4, 'increment', 4.5],
  [5, 'increment', 5],
  [4, 'decrement', 3.5],
  [0.5, 'decrement', 0.5]
])('at %d stars, the screen reader action %s gives %d', (value, action_name, expected_value) => {
  const on_change = jest.fn()
  render(<ThemeProvider theme={light_theme}><StarInput value={value} on_change={on_change} /></ThemeProvider>)
  const slider = screen.getByLabelText('Rating')
  expect(slider.props.role ?? slider.props.accessibilityRole).toBe('adjustable')
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: action_name } })
  expect(on_change).toHaveBeenCalledWith(expected_value)
})
