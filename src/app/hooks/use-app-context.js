import { createContext, useContext } from 'react'

export const AppContext = createContext(null)

/** Returns the services, storage and controllers that `start_context` assembled. */
export const useAppContext = () => useContext(AppContext)
