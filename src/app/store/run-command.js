// The bridge from screens to domain functions.

import { get_user_message, UserError } from '#app/common/user-error.js'
import { ServiceError } from '#app/services.js'

import { show_toast } from './toast.js'

/** Shows `error` to the listener, and logs it when it is a defect and not an expected failure. */
export const report_error = (error) => (dispatch) => {
  if (!(error instanceof UserError || error instanceof ServiceError)) console.error(error)
  dispatch(show_toast({ message: get_user_message(error), is_error: true }))
}

/**
 * Calls `command` with the app context and `params` as its named parameters.
 * Resolves with `{ is_ok: true, value }`, or reports the failure and resolves with `{ is_ok: false, error }`.
 */
export const run_command = (command, params) => async (dispatch, get_state, context) => {
  try {
    return { is_ok: true, value: await command({ ...context, ...params }) }
  } catch (error) {
    dispatch(report_error(error))
    return { is_ok: false, error }
  }
}
