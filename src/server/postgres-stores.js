// The PostgreSQL stores for `create_server`.

import { create_postgres_catalog_store, install_starter_catalog } from './catalog/postgres-store.js'
import { migrate_database } from './database/migrate.js'
import { create_pool } from './database/pool.js'
import { create_postgres_sync_store } from './sync/postgres-store.js'

/** Connects on first use. `stores` work once `prepare_database`, which is idempotent, has resolved. */
export const create_postgres_stores = ({ database_url }) => {
  const pool = create_pool({ database_url })
  return {
    stores: {
      catalog_store: create_postgres_catalog_store({ pool }),
      sync_store: create_postgres_sync_store({ pool })
    },
    prepare_database: async () => {
      await migrate_database({ database_url })
      await install_starter_catalog({ pool })
    },
    close_stores: () => pool.end()
  }
}
