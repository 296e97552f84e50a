// Injects one fault into the file, archive and storage operations of a set of services.

import { ServiceError } from '#app/services.js'

// These fail after they have written, as a real failure leaves partial output.
const PARTIAL_OPERATION_NAMES = ['copy_source', 'extract_entries', 'write_file']

/**
 * In `mode` "error", only the operation at `operation_index` fails. In `mode` "kill", no later one has any effect.
 * Operations count from the start of `run_task`, which resolves when its task has ended or was killed.
 */
export const inject_fault = ({ services, mode, operation_index }) => {
  const operation_names = []
  const started_operations = []
  let on_kill = null
  let is_killed = false

  const is_next_failing = (name) => {
    if (on_kill === null || operation_names.push(name) - 1 !== operation_index) return false
    is_killed = mode === 'kill'
    if (is_killed) on_kill()
    return true
  }

  const wrap_service = (service) => Object.fromEntries(Object.entries(service).map(([name, run_operation]) => [name, async (params) => {
    if (is_killed) return new Promise(() => {})
    const is_failing = is_next_failing(name)
    const result_promise = !is_failing || PARTIAL_OPERATION_NAMES.includes(name) ? run_operation(params) : null
    started_operations.push(result_promise)
    const result = await result_promise
    if (is_failing) throw new ServiceError({ code: 'io_error', message: `Injected failure of ${name}` })
    return result
  }]))

  // A failed write is silent, as it is on a phone.
  const open_instance = async (params) => {
    const instance = await services.key_value_store.open_instance(params)
    const wrap_write = (name) => (key, value) => { if (!is_killed && !is_next_failing(name)) instance[name](key, value) }
    return { ...instance, set_item: wrap_write('set_item'), remove_item: wrap_write('remove_item') }
  }

  return {
    operation_names,
    services: {
      ...services,
      file_system: wrap_service(services.file_system),
      archive_extractor: wrap_service(services.archive_extractor),
      key_value_store: { open_instance }
    },
    run_task: async (start_task) => {
      const kill_promise = new Promise((resolve) => { on_kill = resolve })
      const result = await Promise.race([kill_promise, start_task()])
      await Promise.allSettled(started_operations)
      return result
    }
  }
}
