// The PostgreSQL stores for `create_server`.

import { migrate_database } from './database/migrate.js'
import { create_pool } from './database/pool.js'
import { create_postgres_sync_store } from './sync/postgres-store.js'

/** Connects on first use. `stores` work once `prepare_database`, which is idempotent, has resolved. */
export const create_postgres_stores = ({ database_url }) => {
  const pool = create_pool({ database_url })
  return {
    stores: {
      sync_store: create_postgres_sync_store({ pool })
    },
    prepare_database: async () => {
      await migrate_database({ database_url })
    },
    close_stores: () => pool.end()
  }
}
