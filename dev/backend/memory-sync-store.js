// The sync store on in-memory maps, with the contract of src/server/sync/postgres-store.js.

import { create_group_full_error, create_unauthorized_error, create_unknown_code_error } from '#server/sync/errors.js'
import { is_newer_entry, MAX_KEYS_PER_GROUP } from '#shared/sync-api.js'

/** A group is its map from sync key to entry. */
const merge_entries = ({ group, entries }) => {
  if (group.size + entries.filter(([sync_key]) => !group.has(sync_key)).length > MAX_KEYS_PER_GROUP) throw create_group_full_error()
  for (const [sync_key, entry] of entries) if (is_newer_entry(entry, group.get(sync_key))) group.set(sync_key, entry)
}

export const create_memory_sync_store = () => {
  const groups_by_token_hash = new Map()
  const pairing_codes = new Map()
  const request_counters = new Map()

  const get_group = (token_hash) => {
    if (!groups_by_token_hash.has(token_hash)) throw create_unauthorized_error()
    return groups_by_token_hash.get(token_hash)
  }

  return {
    check_health: async () => {},
    increment_counters: async ({ increments, time_ms, window_ms }) => increments.map(({ counter_key, increment }) => {
      const counter = request_counters.get(counter_key)
      const next_counter = counter?.window_end_ms > time_ms
        ? { ...counter, request_count: counter.request_count + increment }
        : { request_count: increment, window_end_ms: time_ms + window_ms }
      request_counters.set(counter_key, next_counter)
      return next_counter
    }),
    delete_expired_counters: async ({ time_ms }) => {
      for (const [counter_key, counter] of request_counters) if (counter.window_end_ms <= time_ms) request_counters.delete(counter_key)
    },
    create_device: async ({ token_hash }) => { groups_by_token_hash.set(token_hash, new Map()) },
    count_devices: async ({ token_hash }) => {
      const group = get_group(token_hash)
      return [...groups_by_token_hash.values()].filter((other_group) => other_group === group).length
    },
    delete_device: async ({ token_hash }) => {
      if (!groups_by_token_hash.delete(token_hash)) throw create_unauthorized_error()
    },
    create_pairing_code: async ({ token_hash, code_hash, expiry_ms }) => {
      get_group(token_hash)
      pairing_codes.set(code_hash, { token_hash, expiry_ms })
    },
    redeem_pairing_code: async ({ token_hash, code_hash, time_ms }) => {
      const source_group = get_group(token_hash)
      const pairing_code = pairing_codes.get(code_hash)
      const target_group = groups_by_token_hash.get(pairing_code?.token_hash)
      if (target_group === undefined || pairing_code.expiry_ms <= time_ms) throw create_unknown_code_error()
      merge_entries({ group: target_group, entries: [...source_group] })
      groups_by_token_hash.set(token_hash, target_group)
      pairing_codes.delete(code_hash)
    },
    get_positions: async ({ token_hash, sync_keys }) =>
      Object.fromEntries([...get_group(token_hash)].filter(([sync_key]) => sync_keys?.includes(sync_key) ?? true)),
    put_positions: async ({ token_hash, positions }) => merge_entries({ group: get_group(token_hash), entries: Object.entries(positions) })
  }
}
