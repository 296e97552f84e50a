// Opens device storage: builds one table per definition, and collects the keys of corrupt records.

import { create_emitter } from '#app/common/emitter.js'

import { create_singleton_table, create_table } from './create-table.js'
import { RECORD_RECOVERERS } from './recover-records.js'
import { open_migrated_instances } from './schema-version.js'
import { TABLE_DEFINITIONS } from './tables.js'

const group_ids_by_table = (keys) => {
  const ids_by_table = new Map(Object.keys(TABLE_DEFINITIONS).map((name) => [name, []]))
  for (const key of keys) {
    const separator_index = key.indexOf('/')
    if (separator_index > 0) ids_by_table.get(key.slice(0, separator_index))?.push(key.slice(separator_index + 1))
  }
  return ids_by_table
}

/** Resolves with an object that has one property per table. */
export const open_storage = async ({ key_value_store }) => {
  const corruption_emitter = create_emitter()
  let corrupt_keys = []

  const on_corrupt_key = (key) => {
    corrupt_keys = [...corrupt_keys, key]
    // Deferred, because the first read of a record can be part of a render.
    Promise.resolve(key).then(corruption_emitter.emit)
  }

  const instances = await open_migrated_instances({ key_value_store, on_corrupt_key })
  const ids_by_table = group_ids_by_table([...instances.library.initial_keys, ...instances.checkpoints.initial_keys])
  const storage = {
    /** Returns the keys found corrupt since the launch; the array keeps its identity until another is found. */
    list_corrupt_keys: () => corrupt_keys,
    subscribe_corrupt_keys: corruption_emitter.subscribe
  }

  for (const [name, { is_singleton, instance_name = 'library', ...definition }] of Object.entries(TABLE_DEFINITIONS)) {
    storage[name] = (is_singleton ? create_singleton_table : create_table)({
      ...definition,
      name,
      instance: instances[instance_name],
      initial_ids: ids_by_table.get(name),
      recover_record: (params) => RECORD_RECOVERERS[name]?.({ storage, ...params }),
      on_corrupt_key
    })
  }
  return storage
}
