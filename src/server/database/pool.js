// Connections: the pool that serves requests, and single clients for long tasks.

import pg from 'pg'

// Together under the app's 10 s timeout, so that an unresponsive database gives a 503.
const CONNECTION_TIMEOUT_MS = 3000
const QUERY_TIMEOUT_MS = 6000

// A lost connection rejects its query and leaves the pool. Unhandled, its `error` event would also end the process.
const ignore_error = () => {}

const get_connection_options = (database_url) => ({ connectionString: database_url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })

/** Resolves with a client that has no query timeout. The caller ends it. */
export const connect_client = async ({ database_url }) => {
  const client = new pg.Client(get_connection_options(database_url)).on('error', ignore_error)
  await client.connect()
  return client
}

export const create_pool = ({ database_url }) =>
  new pg.Pool({ ...get_connection_options(database_url), query_timeout: QUERY_TIMEOUT_MS })
    .on('error', ignore_error)
    .on('connect', (client) => client.on('error', ignore_error))

/** Calls `run_queries(client)` in a transaction and resolves with its result after the commit. */
export const run_transaction = async ({ pool, run_queries }) => {
  const client = await pool.connect()
  let is_committed = false
  try {
    // The timeout releases the locks of a process that a network failure has cut off.
    await client.query(`BEGIN; SET LOCAL idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`)
    const result = await run_queries(client)
    await client.query('COMMIT')
    is_committed = true
    return result
  } finally {
    // Closing the connection rolls back, also where a ROLLBACK statement would hang.
    client.release(!is_committed)
  }
}
