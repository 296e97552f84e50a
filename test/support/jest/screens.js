// Drives the rendered app by role and accessible name.

import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

const WAIT_OPTIONS = { timeout: 20_000 }
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } }, persist: () => {} }

export const find_by_role = (role, name) => screen.findByRole(role, { name }, WAIT_OPTIONS)

export const wait_for_text = (text) => screen.findAllByText(text, {}, WAIT_OPTIONS)

/** On iOS a tab and a menu item are buttons. */
export const press_control = async (name, role = 'button') => {
  const [control] = await screen.findAllByRole(Platform.OS === 'ios' ? 'button' : role, { name, disabled: false }, WAIT_OPTIONS)
  await act(async () => fireEvent.press(control))
}

/** Jest computes no layout, and some views render only once they are measured. */
export const report_layouts = () => act(async () => {
  const measured_views = screen.root.findAll((node) => typeof node.type === 'string' && node.props.onLayout !== undefined)
  for (const view of measured_views) view.props.onLayout(LAYOUT_EVENT)
})
