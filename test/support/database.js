// Scratch databases on the PostgreSQL server of dev/database-url.js.

import { randomBytes } from 'node:crypto'

import pg from 'pg'

import { DATABASE_URL } from '#dev/database-url.js'

/** Runs `text` on a connection of its own and resolves with the rows. */
export const query_database = async ({ database_url, text, values }) => {
  const client = new pg.Client({ connectionString: database_url })
  await client.connect()
  try {
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

/** Creates an empty database. The caller closes its connections and then calls `drop_database`. */
export const create_test_database = async () => {
  const name = `flyleaf_test_${randomBytes(8).toString('hex')}`
  await query_database({ database_url: DATABASE_URL, text: `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'` })
  return {
    database_url: DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop_database: () => query_database({ database_url: DATABASE_URL, text: `DROP DATABASE ${name} WITH (FORCE)` })
      // FORCE is refused while an autovacuum worker, which a plain DROP stops itself, is connected.
      .catch(() => query_database({ database_url: DATABASE_URL, text: `DROP DATABASE ${name}` }))
  }
}
