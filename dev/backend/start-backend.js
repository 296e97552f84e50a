// The stand-in backend: the production routes on loopback, with switchable failure modes.

import { z } from 'zod'

import { create_server } from '#server/create-server.js'
import { parse_input } from '#server/http-error.js'
import { create_postgres_stores } from '#server/postgres-stores.js'

import { BACKEND_MODES } from './failure-modes.js'
import { create_memory_sync_store } from './memory-sync-store.js'
import { create_sample_catalog_store, register_sample_cover_route } from './sample-catalog.js'

const MODE_PATH = '/dev/mode'

const mode_body_schema = z.object({ mode: z.enum(Object.keys(BACKEND_MODES)) })

const create_memory_stores = async ({ get_base_url }) => ({
  catalog_store: await create_sample_catalog_store({ get_base_url }),
  sync_store: create_memory_sync_store()
})

/**
 * Uses the PostgreSQL stores when `database_url` is given. `set_mode` takes a key of `BACKEND_MODES`.
 * `get_proxy_url` returns the address at which browsers reach this backend, where that is not its own.
 */
export const start_backend = async ({ database_url, get_proxy_url } = {}) => {
  const postgres = database_url ? create_postgres_stores({ database_url }) : null
  await postgres?.prepare_database()
  const get_base_url = () => get_proxy_url?.() ?? server.listeningOrigin
  const server = create_server(postgres?.stores ?? await create_memory_stores({ get_base_url }))
  let mode = 'normal'

  const set_mode = (next_mode) => { mode = parse_input({ schema: mode_body_schema, value: { mode: next_mode } }).mode }

  server.addHook('onRequest', async (request, reply) => {
    if (request.url !== MODE_PATH) await BACKEND_MODES[mode].handle_request(request, reply)
  })
  register_sample_cover_route(server)
  server.get(MODE_PATH, async () => ({ mode }))
  server.put(MODE_PATH, async ({ body }) => {
    set_mode(body?.mode)
    return { mode }
  })

  const close = async () => {
    const closing = server.close()
    // Requests that the timeout mode hijacked never finish.
    server.server.closeAllConnections()
    await closing
    await postgres?.close_stores()
  }

  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), set_mode, close }
}
