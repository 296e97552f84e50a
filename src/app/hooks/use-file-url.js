import { useEffect, useState } from 'react'

import { useAppContext } from './use-app-context.js'

/** Returns the URL of the stored file at `path`: undefined while it resolves, and null when there is none. */
export const useFileUrl = (path) => {
  const { file_system } = useAppContext()
  const [result, set_result] = useState(null)

  useEffect(() => {
    if (path === null) return
    let is_current = true
    file_system.get_file_url({ path }).catch(() => null).then((url) => { if (is_current) set_result({ path, url }) })
    return () => { is_current = false }
  }, [file_system, path])

  if (path === null) return null
  return result?.path === path ? result.url : undefined
}
