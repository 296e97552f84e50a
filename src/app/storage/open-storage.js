// Opens device storage: checks its schema version and builds one table per definition.

import { UserError } from '#app/common/user-error.js'

import { create_singleton_table, create_table } from './create-table.js'
import { TABLE_DEFINITIONS } from './tables.js'
import { write_item } from './write-item.js'

export const STORAGE_SCHEMA_VERSION = 1

const SCHEMA_VERSION_KEY = 'schema_version'

const check_schema_version = (instance) => {
  const stored_version = instance.get_item(SCHEMA_VERSION_KEY)
  if (stored_version === null) {
    write_item({ instance, key: SCHEMA_VERSION_KEY, text: String(STORAGE_SCHEMA_VERSION) })
  } else if (Number(stored_version) > STORAGE_SCHEMA_VERSION) {
    throw new UserError({ code: 'storage_too_new', message: 'Your library was saved by a newer version of Flyleaf. Update the app to open it. Nothing has been changed.' })
  }
}

const group_ids_by_table = (keys) => {
  const ids_by_table = new Map(Object.keys(TABLE_DEFINITIONS).map((name) => [name, []]))
  for (const key of keys) {
    const separator_index = key.indexOf('/')
    if (separator_index > 0) ids_by_table.get(key.slice(0, separator_index))?.push(key.slice(separator_index + 1))
  }
  return ids_by_table
}

/** Resolves with an object that has one property per table, and `list_corrupt_keys`. */
export const open_storage = async ({ key_value_store }) => {
  const [library, checkpoints] = await Promise.all(['library', 'checkpoints'].map((name) => key_value_store.open_instance({ name })))
  check_schema_version(library)

  const instances = { library, checkpoints }
  const ids_by_table = group_ids_by_table([...library.initial_keys, ...checkpoints.initial_keys])
  const corrupt_keys = []

  const tables = Object.entries(TABLE_DEFINITIONS).map(([name, { is_singleton, instance_name = 'library', ...definition }]) => [
    name,
    (is_singleton ? create_singleton_table : create_table)({
      ...definition,
      name,
      instance: instances[instance_name],
      initial_ids: ids_by_table.get(name),
      on_corrupt_record: (key) => corrupt_keys.push(key)
    })
  ])

  return { ...Object.fromEntries(tables), list_corrupt_keys: () => [...corrupt_keys] }
}
