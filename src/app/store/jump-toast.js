// Offers "Undo" for each jump, on whichever screen is open.

import { format_position } from '#app/common/format.js'

import { run_command } from './run-command.js'
import { show_toast } from './toast.js'

const describe_jump = ({ position_ms, reason, is_finished }) => {
  if (reason === 'sync') return is_finished ? 'Finished on another device' : `Moved to ${format_position(position_ms)} by sync`
  return is_finished ? 'Marked as finished' : `Jumped to ${format_position(position_ms)}`
}

export const show_jump_toast = (jump) => (dispatch, get_state) => {
  // An error toast stays, because it can report that this jump was not saved.
  if (get_state().toast?.is_error) return
  const action = { label: 'Undo', on_press: () => dispatch(run_command(jump.undo_jump)) }
  dispatch(show_toast({ message: describe_jump(jump), action }))
}
