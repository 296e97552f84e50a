// A loopback TCP proxy in front of a test database, which simulates its outages.

import { once } from 'node:events'
import { connect, createServer } from 'node:net'

import pg from 'pg'

/** `set_mode` takes `forward`, `reset` (connections are dropped) or `stall` (queries are held back until the next `forward`). */
export const start_database_proxy = async ({ database_url }) => {
  const { host, port, user, password, database } = new pg.Client({ connectionString: database_url })
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const sockets = new Set()
  const stalled_writes = []
  let mode = 'forward'

  const server = createServer({ noDelay: true }, (client_socket) => {
    if (mode === 'reset') return client_socket.destroy()
    const database_socket = connect({ ...target, noDelay: true })
    sockets.add(client_socket)
    client_socket.on('data', (chunk) => {
      if (mode === 'stall') stalled_writes.push(() => database_socket.write(chunk))
      else database_socket.write(chunk)
    })
    database_socket.pipe(client_socket)
    for (const event_name of ['error', 'close']) {
      client_socket.on(event_name, () => database_socket.destroy())
      database_socket.on(event_name, () => client_socket.destroy())
    }
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const set_mode = (next_mode) => {
    mode = next_mode
    if (mode === 'reset') sockets.forEach((socket) => socket.destroy())
    if (mode === 'forward') stalled_writes.splice(0).forEach((write_chunk) => write_chunk())
  }

  const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`
  return {
    database_url: `postgres://${credentials}@127.0.0.1:${server.address().port}/${database}`,
    set_mode,
    has_stalled_query: () => stalled_writes.length > 0,
    close_proxy: () => {
      set_mode('reset')
      server.close()
    }
  }
}
