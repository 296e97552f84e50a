import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'

import { connect_client } from './pool.js'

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
  const client = await connect_client({ database_url })
  try {
    await runner({ ...MIGRATION_OPTIONS, dbClient: client })
  } finally {
    await client.end()
  }
}
