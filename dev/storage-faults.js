// Simulates full storage above a `KeyValueStore` and a `FileSystem`.

import { ServiceError } from '#app/services.js'
import { BOOKS_DIRECTORY } from '#app/storage/paths.js'

/** In both failure modes, files cannot be written. A record write throws, or is dropped silently as by MMKV. */
export const STORAGE_MODE_LABELS = { normal: 'Normal', throwing: 'Full (writes throw)', silent: 'Full (writes are dropped)' }

const FILE_WRITE_NAMES = ['create_directory', 'write_file', 'copy_source', 'download_file', 'open_writable']

export const add_storage_faults = ({ key_value_store, file_system }) => {
  let mode = 'normal'
  let remaining_write_count = 0
  let is_permanent = false

  const is_full = () => mode !== 'normal' && remaining_write_count <= 0

  const wrap_record_write = (write_item) => (key, value) => {
    if (!is_full()) write_item(key, value)
    else if (mode === 'throwing') throw new Error(`No space for key ${key}`)
    remaining_write_count -= 1
  }

  const open_instance = async (params) => {
    const instance = await key_value_store.open_instance(params)
    return { ...instance, set_item: wrap_record_write(instance.set_item), remove_item: wrap_record_write(instance.remove_item) }
  }

  const file_writes = FILE_WRITE_NAMES.map((name) => [name, async (params) => {
    const code = name === 'download_file' ? 'download_failed' : 'no_space'
    if (is_full()) throw new ServiceError({ code, message: `No space for path ${params.path}` })
    return file_system[name](params)
  }])

  const get_free_bytes = async () => is_full() ? 0 : file_system.get_free_bytes()

  const remove_path = async ({ path }) => {
    if (is_full() && !is_permanent && path.startsWith(`${BOOKS_DIRECTORY}/`) && await file_system.has_path({ path })) mode = 'normal'
    await file_system.remove_path({ path })
  }

  return {
    key_value_store: { open_instance },
    file_system: { ...file_system, ...Object.fromEntries(file_writes), remove_path, get_free_bytes },
    /** Failures begin after `options.write_count` more record writes. Deleting audio ends them, unless `options.is_permanent`. */
    set_storage_mode: (next_mode, options) => {
      mode = next_mode
      remaining_write_count = options?.write_count ?? 0
      is_permanent = options?.is_permanent ?? false
    }
  }
}
