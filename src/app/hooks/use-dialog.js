import { createElement, useCallback, useState } from 'react'

/**
 * Holds the one dialog or menu that a screen has open. Render `dialog`, and call `open_dialog(Component, props)`.
 * The component also receives `on_dismiss`, and `open_dialog` to replace itself with another.
 */
export const useDialog = () => {
  const [entry, set_entry] = useState(null)
  const open_dialog = useCallback((component, props) => set_entry({ component, props }), [])
  const on_dismiss = () => set_entry((current_entry) => current_entry === entry ? null : current_entry)
  return { open_dialog, dialog: entry && createElement(entry.component, { ...entry.props, open_dialog, on_dismiss }) }
}
