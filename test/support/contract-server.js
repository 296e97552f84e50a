// The loopback HTTP server that contracts download from, and that serves their page to Chromium.

import { once } from 'node:events'
import { createServer } from 'node:http'

/** `/bytes?count=N` is N bytes, `/stalled` never ends, `/truncated` breaks off, and `/` is an empty page. */
export const start_contract_server = async () => {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost')
    if (pathname === '/') response.setHeader('Content-Type', 'text/html').end('<!doctype html><meta charset="utf-8"><body></body>')
    else if (pathname === '/bytes') response.end(Buffer.alloc(Number(searchParams.get('count')), 7))
    else if (pathname === '/stalled') response.write(Buffer.alloc(Number(searchParams.get('count') ?? 1)))
    else if (pathname === '/truncated') response.setHeader('Content-Length', 100).write('partial', () => response.destroy())
    else response.writeHead(404).end('Not found')
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => {
      server.close()
      server.closeAllConnections()
    }
  }
}
