// `KeyValueStore` for browsers: a snapshot and the changes since it, in IndexedDB. IndexedDB commits
// asynchronously, so each write also goes to localStorage until its transaction has completed.

import DatabaseWorker from './item-database-worker.js?worker&inline'
import { CHANGE_STORE_NAME, open_database } from './item-database.js'
import { read_snapshot } from './item-snapshot.js'

const load_in_worker = (database_name) => {
  const worker = new DatabaseWorker()
  return new Promise((resolve, reject) => {
    worker.onmessage = (event) => resolve(event.data)
    worker.onerror = (event) => reject(new Error(`Loading database ${database_name} failed: ${event.message}`))
    worker.postMessage(database_name)
  }).finally(() => worker.terminate())
}

const open_instance = async (database_name) => {
  const [database, { snapshot, changes }] = await Promise.all([open_database(database_name), load_in_worker(database_name)])
  const { list_keys, get_item } = read_snapshot({ snapshot, changes })
  const log_prefix = `${database_name}:`
  let unflushed_items = new Map()

  const flush_items = () => {
    const batch = unflushed_items
    unflushed_items = new Map()
    const transaction = database.transaction(CHANGE_STORE_NAME, 'readwrite')
    for (const [key, value] of batch) transaction.objectStore(CHANGE_STORE_NAME).put(value, key)
    transaction.oncomplete = () => {
      for (const [key, value] of batch) if (changes.get(key) === value) localStorage.removeItem(log_prefix + key)
    }
    transaction.commit()
  }

  const apply_write = (key, value) => {
    changes.set(key, value)
    if (unflushed_items.size === 0) queueMicrotask(flush_items)
    unflushed_items.set(key, value)
  }

  const write_item = (key, value) => {
    try {
      localStorage.setItem(log_prefix + key, JSON.stringify(value))
    } catch {
      // A bulk write exceeds localStorage's quota; it reaches IndexedDB regardless, and no older entry may replace it.
      localStorage.removeItem(log_prefix + key)
    }
    apply_write(key, value)
  }

  for (const [log_key, text] of Object.entries(localStorage)) {
    if (log_key.startsWith(log_prefix)) apply_write(log_key.slice(log_prefix.length), JSON.parse(text))
  }

  return { initial_keys: list_keys(), get_item, set_item: write_item, remove_item: (key) => write_item(key, null) }
}

export const create_key_value_store = ({ device_name }) => ({
  open_instance: ({ name }) => open_instance(`flyleaf-${device_name}-${name}`)
})
