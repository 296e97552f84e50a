// `KeyValueStore` for browsers: a Map over IndexedDB. IndexedDB commits asynchronously,
// so each write also goes to localStorage until its transaction has completed.

const OBJECT_STORE_NAME = 'items'

const await_request = (request) => new Promise((resolve, reject) => {
  request.onsuccess = () => resolve(request.result)
  request.onerror = () => reject(request.error)
})

const open_database = (database_name) => {
  const request = indexedDB.open(database_name)
  request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME)
  return await_request(request)
}

const open_instance = async (database_name) => {
  const database = await open_database(database_name)
  const object_store = database.transaction(OBJECT_STORE_NAME).objectStore(OBJECT_STORE_NAME)
  const [keys, values] = await Promise.all([object_store.getAllKeys(), object_store.getAll()].map(await_request))
  const items = new Map(keys.map((key, index) => [key, values[index]]))
  const log_prefix = `${database_name}:`
  let unflushed_items = new Map()

  const flush_items = () => {
    const batch = unflushed_items
    unflushed_items = new Map()
    const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite')
    for (const [key, value] of batch) {
      if (value === null) transaction.objectStore(OBJECT_STORE_NAME).delete(key)
      else transaction.objectStore(OBJECT_STORE_NAME).put(value, key)
    }
    transaction.oncomplete = () => {
      for (const [key, value] of batch) if ((items.get(key) ?? null) === value) localStorage.removeItem(log_prefix + key)
    }
    transaction.commit()
  }

  const apply_write = (key, value) => {
    if (value === null) items.delete(key)
    else items.set(key, value)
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

  return { initial_keys: [...items.keys()], get_item: (key) => items.get(key) ?? null, set_item: write_item, remove_item: (key) => write_item(key, null) }
}

export const create_key_value_store = ({ device_name }) => ({ open_instance: ({ name }) => open_instance(`flyleaf-${device_name}-${name}`) })
