// Fails `npm test` at once, with one line, when Chromium or PostgreSQL is missing.

import pg from 'pg'

import { DATABASE_URL } from '#dev/database-url.js'
import { find_chromium } from '#test/support/chromium.js'

const exit_with_error = (message) => {
  console.error(message)
  process.exit(1)
}

if (find_chromium() === undefined) exit_with_error('Chromium was not found: put it on PATH or set CHROMIUM_PATH.')

const client = new pg.Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 3000 })
await client.connect().catch((error) => {
  const cause = `PostgreSQL is not usable at ${client.host}:${client.port} (${error.message || error.code})`
  exit_with_error(`${cause}: start it, or set DATABASE_URL to a role that can create databases.`)
})
await client.end()
