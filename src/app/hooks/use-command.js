import { useCallback, useState } from 'react'
import { useDispatch } from 'react-redux'

import { run_command } from '#app/store/run-command.js'

/** Returns `run_command(command, params)` bound to the store. */
export const useCommand = () => {
  const dispatch = useDispatch()
  return useCallback((command, params) => dispatch(run_command(command, params)), [dispatch])
}

/** Returns `run_command`, and `is_busy`, which is true until that command has settled. */
export const useBusyCommand = () => {
  const dispatch_command = useCommand()
  const [is_busy, set_is_busy] = useState(false)

  const run_tracked_command = async (command, params) => {
    set_is_busy(true)
    const result = await dispatch_command(command, params)
    set_is_busy(false)
    return result
  }

  return { is_busy, run_command: run_tracked_command }
}
