import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { run_command } from '#app/store/run-command.js'
import { show_toast } from '#app/store/toast.js'

/** Returns `run_command(command, params)` bound to the store. */
export const useCommand = () => {
  const dispatch = useDispatch()
  return useCallback((command, params) => dispatch(run_command(command, params)), [dispatch])
}

/** Returns `show_toast({ message, action })` bound to the store. */
export const useToast = () => {
  const dispatch = useDispatch()
  return useCallback((toast) => { dispatch(show_toast(toast)) }, [dispatch])
}
