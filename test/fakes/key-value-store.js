/** An in-memory `KeyValueStore`. Opening it again simulates a restart; `items_by_instance` exposes the raw text. */
export const create_memory_key_value_store = (items_by_instance = { library: new Map(), checkpoints: new Map() }) => ({
  items_by_instance,
  open_instance: async ({ name }) => {
    const items = items_by_instance[name]
    return {
      initial_keys: [...items.keys()],
      get_item: (key) => items.get(key) ?? null,
      set_item: (key, value) => { items.set(key, value) },
      remove_item: (key) => { items.delete(key) }
    }
  }
})
