import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'

import { get_connection_options } from './pool.js'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url))

/** Applies the pending migrations in one transaction. Processes that start together wait on an advisory lock. */
export const migrate_database = ({ database_url }) => runner({
  databaseUrl: get_connection_options(database_url),
  dir: MIGRATIONS_DIRECTORY,
  direction: 'up',
  migrationsTable: 'schema_migrations',
  singleTransaction: true,
  advisoryLockMode: 'wait',
  log: () => {}
})
