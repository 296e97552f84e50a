// Subscriptions to stored records. A hidden screen is unsubscribed, and reads
// the current values when it is shown again.

import { useCallback, useSyncExternalStore } from 'react'

import { useAppContext } from './use-app-context.js'
import { useScreenActive } from './use-screen-active.js'

/** Returns `select_value(table)`, which must keep its identity while the table is unchanged. */
export const useTableValue = (table_name, select_value) => {
  const table = useAppContext().storage[table_name]
  const is_active = useScreenActive()
  const subscribe_table = useCallback((listener) => is_active ? table.subscribe(listener) : () => {}, [table, is_active])
  return useSyncExternalStore(subscribe_table, () => select_value(table))
}

/** Returns one record, or the table's default value. A singleton table takes no `id`. */
export const useRecord = (table_name, id) => useTableValue(table_name, (table) => table.get(id))

export const useRecords = (table_name) => useTableValue(table_name, (table) => table.list_records())
