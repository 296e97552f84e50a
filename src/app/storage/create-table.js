// A table of validated JSON records, one per key `<table>/<id>`. Records are parsed on
// first read and cached, so a record keeps its identity until it is replaced.

import { z } from 'zod'

import { create_emitter } from '#app/common/emitter.js'

import { quarantine_item, write_item } from './write-item.js'

const CORRUPT = Symbol('corrupt')

/** A corrupt record reads as the result of `recover_record` if that is valid, and otherwise as `default_value`. */
export const create_table = ({ name, schema, default_value = null, instance, initial_ids, recover_record, on_corrupt_key }) => {
  const cache = new Map()
  const recovered_records = new Map()
  const emitter = create_emitter()
  let id_set = null
  let record_list = null
  let revision = 0
  let compiled_schema = null

  // Built on first use, because start-up reads few of the tables.
  const get_ids = () => (id_set ??= new Set(initial_ids))
  const get_key = (id) => `${name}/${id}`

  // A compiled schema parses about four times as fast; only the tables in use pay for compilation.
  const parse_record = (value) => (compiled_schema ??= z.compile(schema)).parse(value)

  const load_record = (id) => {
    if (!cache.has(id)) {
      try {
        cache.set(id, parse_record(JSON.parse(instance.get_item(get_key(id)))))
      } catch {
        cache.set(id, CORRUPT)
        on_corrupt_key(get_key(id))
      }
    }
    return cache.get(id)
  }

  const is_corrupt = (id) => get_ids().has(id) && load_record(id) === CORRUPT

  const load_recovered_record = (id) => {
    if (!recovered_records.has(id)) {
      const record = recover_record({ id, schema, default_value, text: instance.get_item(get_key(id)) ?? '' })
      recovered_records.set(id, schema.safeParse(record).data ?? default_value)
    }
    return recovered_records.get(id)
  }

  const write_record = (id, record) => {
    if (is_corrupt(id)) quarantine_item({ instance, key: get_key(id) })
    write_item({ instance, key: get_key(id), text: record === undefined ? null : JSON.stringify(record) })
    if (record === undefined) {
      get_ids().delete(id)
      cache.delete(id)
    } else {
      get_ids().add(id)
      cache.set(id, record)
    }
    record_list = null
    revision += 1
    emitter.emit(id)
    return record
  }

  const get = (id) => {
    const record = get_ids().has(id) ? load_record(id) : default_value
    return record === CORRUPT ? load_recovered_record(id) : record
  }

  const set = (id, record) => write_record(id, parse_record(record))

  return {
    get,
    set,
    is_corrupt,
    /** True also for a corrupt record, for which `get` can return the default value. */
    has: (id) => get_ids().has(id),
    update: (id, get_next_record) => set(id, get_next_record(get(id))),
    patch: (id, fields) => set(id, { ...get(id), ...fields }),
    remove: (id) => { if (get_ids().has(id)) write_record(id, undefined) },
    list_ids: () => [...get_ids()],
    /** Returns the readable records; the array keeps its identity until the table changes. */
    list_records: () => (record_list ??= [...get_ids()].map(get).filter((record) => record !== null)),
    /** Returns the number of writes since the table was opened. */
    get_revision: () => revision,
    /** The listener receives the id of each written or removed record. */
    subscribe: emitter.subscribe
  }
}

const SINGLETON_ID = 'value'

/** Creates a table of one record, whose functions take no id. */
export const create_singleton_table = (params) => {
  const table = create_table(params)
  const bound_functions = ['get', 'set', 'has', 'is_corrupt', 'update', 'patch', 'remove']
    .map((name) => [name, table[name].bind(null, SINGLETON_ID)])
  return { ...Object.fromEntries(bound_functions), subscribe: table.subscribe }
}
