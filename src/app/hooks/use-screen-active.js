import { createContext, useContext } from 'react'

export const ScreenActiveContext = createContext(true)

/** False while the calling screen is mounted beneath another screen or in a hidden tab. */
export const useScreenActive = () => useContext(ScreenActiveContext)
