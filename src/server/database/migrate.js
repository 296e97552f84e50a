import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'
import pg from 'pg'

import { get_connection_options, ignore_error } from './pool.js'

const MIGRATION_OPTIONS = {
  dir: fileURLToPath(new URL('migrations', import.meta.url)),
  direction: 'up',
  migrationsTable: 'schema_migrations',
  singleTransaction: true,
  advisoryLockMode: 'wait',
  log: () => {}
}

/** Applies the pending migrations in one transaction. Processes that start together wait on an advisory lock. */
export const migrate_database = async ({ database_url }) => {
  const client = new pg.Client(get_connection_options(database_url)).on('error', ignore_error)
  try {
    await client.connect()
    await runner({ ...MIGRATION_OPTIONS, dbClient: client })
  } finally {
    await client.end()
  }
}
