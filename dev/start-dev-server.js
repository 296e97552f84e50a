// Serves the dev entry point on loopback.

import { fileURLToPath } from 'node:url'

import { createServer, preview } from 'vite'

const CONFIG_PATH = fileURLToPath(new URL('vite.config.js', import.meta.url))

/** Serves the sources with hot reload, or with `is_prebuilt` the output of `npm run build:browser`. `port` 0 selects a free port. */
export const start_dev_server = async ({ port = 0, is_prebuilt = false } = {}) => {
  const options = { host: '127.0.0.1', port, strictPort: true }
  const server = is_prebuilt
    ? await preview({ configFile: CONFIG_PATH, preview: options })
    : await (await createServer({ configFile: CONFIG_PATH, server: options })).listen()
  return { url: `http://localhost:${server.httpServer.address().port}`, close: () => server.close() }
}
