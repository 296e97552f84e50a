// Serves the dev entry point on loopback, with a backend under /api.

import { fileURLToPath } from 'node:url'

import { createServer, preview } from 'vite'

import { start_backend } from './backend/start-backend.js'

const CONFIG_PATH = fileURLToPath(new URL('vite.config.js', import.meta.url))
const API_PREFIX = '/api'

/**
 * Serves the sources with hot reload, or with `is_prebuilt` the output of `npm run build:browser`. `port` 0 selects a free port.
 * The backend is the server at `backend_url`, or else a new stand-in, which uses `database_url` when that is given.
 */
export const start_dev_server = async ({ port = 0, is_prebuilt = false, backend_url, database_url } = {}) => {
  const get_url = () => `http://localhost:${server.httpServer.address().port}`
  const backend = backend_url ? null : await start_backend({ database_url, get_proxy_url: () => get_url() + API_PREFIX })
  const proxy = { [`${API_PREFIX}/`]: { target: backend_url ?? backend.url, rewrite: (path) => path.slice(API_PREFIX.length) } }
  const options = { host: '127.0.0.1', port, strictPort: true, proxy }
  const server = is_prebuilt
    ? await preview({ configFile: CONFIG_PATH, preview: options })
    : await (await createServer({ configFile: CONFIG_PATH, server: options })).listen()

  const close = async () => {
    await server.close()
    await backend?.close()
  }

  return { url: get_url(), backend, close }
}
