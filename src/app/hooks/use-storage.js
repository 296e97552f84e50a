// Subscriptions to stored records. A hidden screen is unsubscribed, and reads
// the current values when it is shown again.

import { useCallback, useEffect, useState, useSyncExternalStore } from 'react'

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

/** Returns every readable record. React batches its state updates, so a bulk write rebuilds the list once and not per record. */
export const useRecords = (table_name) => {
  const table = useAppContext().storage[table_name]
  const is_active = useScreenActive()
  const [, set_revision] = useState(table.get_revision)

  useEffect(() => {
    if (!is_active) return
    const update_revision = () => set_revision(table.get_revision())
    update_revision()
    return table.subscribe(update_revision)
  }, [table, is_active])

  return table.list_records()
}
