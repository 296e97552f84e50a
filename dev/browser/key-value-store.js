// `KeyValueStore` for browsers: a snapshot and the changes since it, in IndexedDB. IndexedDB commits
// asynchronously, so each write also goes to localStorage until its transaction has completed.

import { pack_snapshot, read_snapshot } from './item-snapshot.js'

const STORE_NAMES = ['snapshots', 'changes']
const SNAPSHOT_KEY = 'latest'
// Each changed key is one more record to load at start-up.
const MAX_UNCOMPACTED_KEY_COUNT = 500

const await_request = (request) => new Promise((resolve, reject) => {
  request.onsuccess = () => resolve(request.result)
  request.onerror = () => reject(request.error)
})

const open_database = (database_name) => {
  const request = indexedDB.open(database_name)
  request.onupgradeneeded = () => STORE_NAMES.forEach((name) => request.result.createObjectStore(name))
  return await_request(request)
}

const read_items = async (transaction) => {
  const change_store = transaction.objectStore('changes')
  const requests = [transaction.objectStore('snapshots').get(SNAPSHOT_KEY), change_store.getAllKeys(), change_store.getAll()]
  const [snapshot, keys, values] = await Promise.all(requests.map(await_request))
  const changes = new Map(keys.map((key, index) => [key, values[index]]))
  return { changes, ...read_snapshot({ snapshot, changes }) }
}

/** Merges the stored changes into the snapshot, in one transaction. */
const compact_database = async (database) => {
  const transaction = database.transaction(STORE_NAMES, 'readwrite')
  const { list_keys, get_item } = await read_items(transaction)
  transaction.objectStore('snapshots').put(pack_snapshot(list_keys().map((key) => [key, get_item(key)])), SNAPSHOT_KEY)
  transaction.objectStore('changes').clear()
}

const open_instance = async (database_name) => {
  const database = await open_database(database_name)
  const { changes, list_keys, get_item } = await read_items(database.transaction(STORE_NAMES))
  const uncompacted_keys = new Set(changes.keys())
  const log_prefix = `${database_name}:`
  let unflushed_items = new Map()

  const flush_items = () => {
    const batch = unflushed_items
    unflushed_items = new Map()
    const transaction = database.transaction('changes', 'readwrite')
    for (const [key, value] of batch) transaction.objectStore('changes').put(value, key)
    transaction.oncomplete = () => {
      for (const [key, value] of batch) if (changes.get(key) === value) localStorage.removeItem(log_prefix + key)
    }
    transaction.commit()
    if (uncompacted_keys.size <= MAX_UNCOMPACTED_KEY_COUNT) return
    uncompacted_keys.clear()
    compact_database(database)
  }

  const apply_write = (key, value) => {
    changes.set(key, value)
    uncompacted_keys.add(key)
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

export const create_key_value_store = ({ device_name }) => ({ open_instance: ({ name }) => open_instance(`flyleaf-${device_name}-${name}`) })
