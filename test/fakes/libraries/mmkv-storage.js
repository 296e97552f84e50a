// The JSI functions of react-native-mmkv-storage, after MMKVStorage.mm and rnmmkv-adapter.cpp.

import { NativeModules } from 'react-native'

/** After `remaining_write_count` writes, as on a full disk or in a killed process, a write is lost but still returns true. */
export const mmkv = {}

const is_indexed_by_instance = new Map()

const get_items = (instance_id) => {
  if (!mmkv.items_by_instance.has(instance_id)) mmkv.items_by_instance.set(instance_id, new Map())
  return mmkv.items_by_instance.get(instance_id)
}

const run_write = (instance_id, apply_write) => {
  if (mmkv.remaining_write_count-- > 0) apply_write(get_items(instance_id))
  return true
}

// An indexed instance has one more key per value type.
const create_setter = (index_key) => (key, value, instance_id) => run_write(instance_id, (items) => {
  if (is_indexed_by_instance.get(instance_id)) items.set(index_key, '')
  items.set(key, value)
})

const JSI_FUNCTIONS = {
  setupMMKVInstance: (instance_id, mode, key, path, is_indexed) => Boolean(is_indexed_by_instance.set(instance_id, is_indexed)),
  setStringMMKV: create_setter('stringIndex'),
  setBoolMMKV: create_setter('boolIndex'),
  getStringMMKV: (key, instance_id) => get_items(instance_id).get(key) ?? null,
  containsKeyMMKV: (key, instance_id) => get_items(instance_id).has(key),
  getAllKeysMMKV: (instance_id) => [...get_items(instance_id).keys()].reverse(),
  removeValueMMKV: (key, instance_id) => run_write(instance_id, (items) => items.delete(key))
}

NativeModules.MMKVStorage = { install: () => Boolean(Object.assign(globalThis, JSI_FUNCTIONS)) }

beforeEach(() => { Object.assign(mmkv, { items_by_instance: new Map(), remaining_write_count: Infinity }) })
