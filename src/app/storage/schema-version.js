// The schema version of device storage, and the migrations between versions. See docs/data-formats.md.

import { UserError } from '#app/common/user-error.js'

import { quarantine_item, write_item } from './write-item.js'

export const SCHEMA_VERSION_KEY = 'schema_version'

/** The entry at index N takes `{ library, checkpoints }` from version N + 1 to the next. A kill repeats it, so it must be idempotent. */
const MIGRATIONS = []

export const STORAGE_SCHEMA_VERSION = MIGRATIONS.length + 1

const TOO_NEW_MESSAGE = 'Your library was saved by a newer version of Flyleaf. Update the app to open it. Nothing has been changed.'

const write_version = ({ library }, version) => write_item({ instance: library, key: SCHEMA_VERSION_KEY, text: String(version) })

/** Returns 1 for a corrupt version: every migration then runs, and leaves the records that it has already migrated. */
const resolve_version = ({ instances, latest_version, on_corrupt_key }) => {
  const text = instances.library.get_item(SCHEMA_VERSION_KEY)
  if (/^[1-9]\d*$/.test(text)) return Number(text)
  if (text !== null) {
    on_corrupt_key(SCHEMA_VERSION_KEY)
    quarantine_item({ instance: instances.library, key: SCHEMA_VERSION_KEY })
  }
  const version = instances.library.initial_keys.length === 0 ? latest_version : 1
  write_version(instances, version)
  return version
}

const open_instances = async (key_value_store) => {
  const [library, checkpoints] = await Promise.all(['library', 'checkpoints'].map((name) => key_value_store.open_instance({ name })))
  return { library, checkpoints }
}

/** Resolves with the instances by name, at the latest version. It rejects, before any write, when their version is higher. */
export const open_migrated_instances = async ({ key_value_store, on_corrupt_key, migrations = MIGRATIONS }) => {
  const latest_version = migrations.length + 1
  let instances = await open_instances(key_value_store)
  const stored_version = resolve_version({ instances, latest_version, on_corrupt_key })
  if (stored_version > latest_version) throw new UserError({ code: 'storage_too_new', message: TOO_NEW_MESSAGE })

  for (let version = stored_version; version < latest_version; version += 1) {
    migrations[version - 1](instances)
    write_version(instances, version + 1)
    // Refreshes `initial_keys`.
    instances = await open_instances(key_value_store)
  }
  return instances
}
