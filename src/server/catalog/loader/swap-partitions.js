// The last step of a load: exchanges the live partitions for the built ones.

import { setTimeout as sleep } from 'node:timers/promises'

// Searches queue behind a waiting exclusive lock, so while a backup holds the table the loader times out and retries.
const LOCK_TIMEOUT_MS = 250
const LOCK_RETRY_DELAY_MS = 1000
const LOCK_NOT_AVAILABLE_CODE = '55P03'

const build_swap_sql = (source_name) => `
  DROP TABLE catalog_books_${source_name};
  ALTER TABLE catalog_books_${source_name}_next RENAME TO catalog_books_${source_name};
  ALTER TABLE catalog_books ATTACH PARTITION catalog_books_${source_name} FOR VALUES IN ('${source_name}');`

/** Runs inside the load's transaction, which must commit immediately afterwards. `on_blocked` is called before each retry. */
export const swap_partitions = async ({ client, source_names, on_blocked }) => {
  await client.query(`SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}; SAVEPOINT before_swap`)
  while (true) {
    try {
      return await client.query(`${source_names.map(build_swap_sql).join('')} REFRESH MATERIALIZED VIEW catalog_suggestions`)
    } catch (error) {
      if (error.code !== LOCK_NOT_AVAILABLE_CODE) throw error
      await client.query('ROLLBACK TO SAVEPOINT before_swap')
      on_blocked()
      await sleep(LOCK_RETRY_DELAY_MS)
    }
  }
}
