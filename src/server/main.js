// `npm start`: the production server on PostgreSQL. See docs/server.md.

import { setTimeout as sleep } from 'node:timers/promises'

import close_with_grace from 'close-with-grace'

import { create_server } from './create-server.js'
import { create_unavailable_error } from './http-error.js'
import { create_postgres_stores } from './postgres-stores.js'
import { read_config } from './read-config.js'

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM']
const SHUTDOWN_TIMEOUT_MS = 10_000
const IDLE_CHECK_INTERVAL_MS = 100
const RETRY_INTERVAL_MS = 1000

/** True for a socket error, SQLSTATE classes 08, 53 and 57, and pg's own connection failures, which have no code. */
const is_transient_error = ({ code, message }) =>
  code ? /^(E(?!RR_)|08|53|57)/.test(code) : /connection (terminated|error)|timeout/i.test(message)

/** Lets running requests finish. npm forwards a signal that the whole process group has received, so a repeat must not abort them. */
const register_shutdown = (server) => {
  let is_closing = false
  const { close } = close_with_grace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log, skip: SHUTDOWN_SIGNALS }, async ({ err }) => {
    server.log[err ? 'fatal' : 'info']({ err }, 'Shutting down')
    // A keep-alive connection becomes idle only after its running request.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
    await server.close()
  })
  const handle_signal = () => {
    if (!is_closing) close()
    is_closing = true
  }
  for (const signal of SHUTDOWN_SIGNALS) process.on(signal, handle_signal)
}

const start_server = async () => {
  const { database_url, host, port, ...server_options } = read_config(process.env)
  const { stores, prepare_database, close_stores } = create_postgres_stores({ database_url })
  const server = create_server({ ...stores, ...server_options, logger: true })
  let is_prepared = false

  const try_prepare_database = () => prepare_database().then(() => true, (error) => {
    const reason = error.message || error.code
    if (!is_transient_error(error)) throw new Error(`The database in DATABASE_URL is not usable: ${reason}`)
    server.log.warn({ reason }, 'Waiting for the database')
    return false
  })

  server.addHook('onRequest', (request, reply, done) => done(is_prepared ? undefined : create_unavailable_error()))
  server.addHook('onClose', close_stores)
  register_shutdown(server)

  is_prepared = await try_prepare_database()
  await server.listen({ host, port })
  while (!is_prepared) is_prepared = await sleep(RETRY_INTERVAL_MS).then(try_prepare_database)
}

await start_server().catch((error) => {
  console.error(error.message)
  process.exit(1)
})
