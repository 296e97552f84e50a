import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { show_toast } from '#app/store/toast.js'

/** Returns `show_toast({ message, action })` bound to the store. */
export const useToast = () => {
  const dispatch = useDispatch()
  return useCallback((toast) => { dispatch(show_toast(toast)) }, [dispatch])
}
