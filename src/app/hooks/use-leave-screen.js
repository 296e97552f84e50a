import { useEffect } from 'react'
import { useNavigate } from 'react-router-native'

import { useScreenActive } from './use-screen-active.js'

/** Goes back once `should_leave` is true and the calling screen is on top, so that it closes no other screen. */
export const useLeaveScreen = (should_leave) => {
  const navigate = useNavigate()
  const is_leaving = useScreenActive() && should_leave
  useEffect(() => { if (is_leaving) navigate(-1) }, [is_leaving, navigate])
}
