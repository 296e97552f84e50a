import { useEffect, useEffectEvent } from 'react'

import { catalog_api } from '#app/store/catalog-api.js'

import { useAppContext } from './use-app-context.js'
import { useScreenActive } from './use-screen-active.js'

/**
 * Returns `send_request(params)` for an endpoint of `catalog_api`, and the state of the latest request only. A request
 * with `params` is sent when the screen is shown, when `params` changes identity, on reconnection after a failure, and on
 * disconnection, which yields the offline error. A hidden screen sends none.
 */
export const useCatalogQuery = ({ endpoint_name, params }) => {
  const { network_monitor } = useAppContext()
  const is_active = useScreenActive()
  const [send_request, result] = catalog_api.endpoints[endpoint_name].useLazyQuery()
  const is_loading = result.isUninitialized || result.isFetching
  const error = is_loading ? undefined : result.error

  const handle_connectivity = useEffectEvent((is_online) => {
    if (error || !is_online) send_request(params)
  })

  useEffect(() => {
    if (!is_active) return
    send_request(params)
    return network_monitor.subscribe_connectivity((is_online) => handle_connectivity(is_online))
  }, [is_active, network_monitor, params, send_request])

  return {
    data: result.currentData,
    error,
    is_loading,
    last_params: result.originalArgs,
    send_request,
    retry_request: () => send_request(result.originalArgs)
  }
}
