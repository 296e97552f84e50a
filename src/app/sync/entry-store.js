// The entries that this device holds for each sync key: the newest seen on the server, and the queued one.

import { is_newer_entry } from '#shared/sync-api.js'

export const is_same_entry = (entry, other_entry) =>
  entry.updatedAt === other_entry?.updatedAt && entry.positionMs === other_entry.positionMs

/** Returns the winner of `entries`, which can include nulls, or null when there is none. */
export const find_newest_entry = (entries) =>
  entries.reduce((newest, entry) => entry && is_newer_entry(entry, newest) ? entry : newest, null)

export const create_entry_store = ({ storage }) => {
  // A push that failed can still reach the server. Its entries are remembered so that they are not treated as another device's.
  const sent_entries_by_key = new Map()

  const get_newest_entry = (sync_key) => find_newest_entry([storage.sync_remote.get(sync_key)?.entry, storage.sync_queue.get(sync_key)])

  const is_own_entry = ({ sync_key, entry }) =>
    [storage.sync_queue.get(sync_key), ...sent_entries_by_key.get(sync_key) ?? []].some((own_entry) => is_same_entry(entry, own_entry))

  /** Records that the server holds `entry` or a newer one. A newer queued entry stays queued. */
  const store_remote_entry = ({ sync_key, entry }) => {
    if (is_newer_entry(entry, storage.sync_remote.get(sync_key)?.entry)) {
      storage.sync_remote.set(sync_key, { entry, isPending: !is_own_entry({ sync_key, entry }) })
    }
    const queued_entry = storage.sync_queue.get(sync_key)
    if (queued_entry !== null && is_newer_entry(queued_entry, entry)) return
    storage.sync_queue.remove(sync_key)
    sent_entries_by_key.delete(sync_key)
  }

  /** Merges the response to a pull of `sync_keys`, or of all keys when that is null. */
  const merge_remote_entries = ({ entries_by_key, sync_keys }) => {
    for (const [sync_key, entry] of Object.entries(entries_by_key)) store_remote_entry({ sync_key, entry })
    // A new group, another server or a restored database lacks entries that the previous one held.
    for (const sync_key of sync_keys ?? storage.sync_remote.list_ids()) {
      const entry = get_newest_entry(sync_key)
      const is_missing = entry !== null && is_newer_entry(entry, entries_by_key[sync_key])
      if (is_missing && !is_same_entry(entry, storage.sync_queue.get(sync_key))) storage.sync_queue.set(sync_key, entry)
    }
  }

  const queue_entry = ({ sync_key, entry }) => {
    if (is_newer_entry(entry, get_newest_entry(sync_key))) storage.sync_queue.set(sync_key, entry)
  }

  /** Calls `send_entries` with the queued entries of `sync_keys`, and acknowledges exactly those. */
  const push_entries = async ({ sync_keys, send_entries }) => {
    const pairs = sync_keys.map((sync_key) => [sync_key, storage.sync_queue.get(sync_key)]).filter(([, entry]) => entry !== null)
    if (pairs.length === 0) return
    for (const [sync_key, entry] of pairs) sent_entries_by_key.set(sync_key, (sent_entries_by_key.get(sync_key) ?? new Set()).add(entry))
    await send_entries(Object.fromEntries(pairs))
    for (const [sync_key, entry] of pairs) store_remote_entry({ sync_key, entry })
  }

  return { get_newest_entry, merge_remote_entries, queue_entry, push_entries }
}
