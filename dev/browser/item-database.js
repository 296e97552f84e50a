// The IndexedDB database of one key-value instance: a snapshot, and one record per key changed since it.

import { pack_snapshot, read_snapshot } from './item-snapshot.js'

export const CHANGE_STORE_NAME = 'changes'

const STORE_NAMES = ['snapshots', CHANGE_STORE_NAME]
const SNAPSHOT_KEY = 'latest'
// Each changed key is one more record to load at start-up.
const MAX_CHANGE_COUNT = 500

const await_request = (request) => new Promise((resolve, reject) => {
  request.onsuccess = () => resolve(request.result)
  request.onerror = () => reject(request.error)
})

export const open_database = (database_name) => {
  const request = indexedDB.open(database_name)
  request.onupgradeneeded = () => STORE_NAMES.forEach((name) => request.result.createObjectStore(name))
  return await_request(request)
}

/** Resolves with the parameters of `read_snapshot`. Many changes are merged into the stored snapshot, in the same transaction. */
export const load_database = async (database_name) => {
  const transaction = (await open_database(database_name)).transaction(STORE_NAMES, 'readwrite')
  const [snapshot_store, change_store] = STORE_NAMES.map((name) => transaction.objectStore(name))
  const requests = [snapshot_store.get(SNAPSHOT_KEY), change_store.getAllKeys(), change_store.getAll()]
  const [snapshot = pack_snapshot([]), keys, values] = await Promise.all(requests.map(await_request))
  const changes = new Map(keys.map((key, index) => [key, values[index]]))
  if (changes.size > MAX_CHANGE_COUNT) {
    const { list_keys, get_item } = read_snapshot({ snapshot, changes })
    snapshot_store.put(pack_snapshot(list_keys().map((key) => [key, get_item(key)])), SNAPSHOT_KEY)
    change_store.clear()
    // An aborted merge leaves the database as it was read.
    await new Promise((resolve) => { transaction.oncomplete = transaction.onabort = resolve })
  }
  return { snapshot, changes }
}
