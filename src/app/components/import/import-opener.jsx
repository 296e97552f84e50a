// Keeps Import on screen while an import is open: after a file arrives from another app, and after a remount.

import { useEffect, useEffectEvent } from 'react'
import { useLocation, useNavigate } from 'react-router-native'

import { useImportField } from '#app/hooks/use-importer.js'
import { ROUTES, TAB_PATHS } from '#app/routes.js'

export const ImportOpener = () => {
  const is_open = useImportField('phase') !== 'idle'
  const { pathname } = useLocation()
  const navigate = useNavigate()

  const open_import = useEffectEvent(() => {
    if (pathname !== ROUTES.import) navigate(ROUTES.import, { state: { has_interrupted_screen: !TAB_PATHS.includes(pathname) } })
  })
  useEffect(() => { if (is_open) open_import() }, [is_open])

  return null
}
