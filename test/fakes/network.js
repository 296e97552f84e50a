// One device's network: an axios stand-in that injects requests into a Fastify server, and a `NetworkMonitor`.

import { create_emitter } from '#app/common/emitter.js'

/**
 * `get_fault(request)` can be replaced. It resolves with nothing, `lose_request`, `lose_response`,
 * or `delay_request`, which fails at once and reaches the server with `deliver_delayed_requests`.
 */
export const create_fake_network = ({ get_server, server_clock }) => {
  const emitter = create_emitter()
  const delayed_requests = []
  let is_online = true

  const deliver_request = async ({ method, origin, path, query, body, headers }) => {
    network.delivery_count += 1
    const response = await get_server(origin).inject({ method, url: path, query, payload: body, headers })
    network.delivery_count -= 1
    const date = new Date(server_clock.get_time_ms()).toUTCString()
    return { status: response.statusCode, data: response.body && response.json(), headers: { date } }
  }

  const send_request = async ({ method, url, params, data, headers, signal }) => {
    signal.throwIfAborted()
    const { origin, pathname: path } = new URL(url)
    const request = { method, origin, path, query: params ?? undefined, body: data, headers }
    network.requests.push(request)
    const fault = await network.get_fault(request)
    if (!fault) return deliver_request(request)
    if (fault === 'delay_request') delayed_requests.push(request)
    if (fault === 'lose_response') await deliver_request(request)
    throw new Error('Network Error')
  }

  const network = {
    requests: [],
    delivery_count: 0,
    get_fault: () => {},
    http_client: { request: send_request },
    network_monitor: { is_online: async () => is_online, subscribe_connectivity: emitter.subscribe },
    set_online: (value) => emitter.emit(is_online = value),
    /** Delivers the newest request first. */
    deliver_delayed_requests: async () => {
      while (delayed_requests.length > 0) await deliver_request(delayed_requests.pop())
    }
  }
  return network
}
