// This device's copy of the group's positions, and its exchange with the server: pull, stamp, merge, push.

import { create_api_error } from '#app/api/create-api-client.js'
import { group_by } from '#app/common/collections.js'
import { MAX_KEYS_PER_QUERY, MAX_KEYS_PER_REQUEST, positions_schema } from '#shared/sync-api.js'

import { create_entry_store } from './entry-store.js'
import { create_key_index } from './key-index.js'
import { create_reconciler } from './reconciler.js'
import { find_unstamped_position } from './stamps.js'

export const create_replica = ({ storage, clock, playback, on_error }) => {
  const key_index = create_key_index({ storage })
  const entry_store = create_entry_store({ storage })
  const reconciler = create_reconciler({ storage, clock, playback, key_index, entry_store })
  // Books written or started since the last pull. It need not be stored, because the first pull of a process covers every book.
  const changed_book_ids = new Set()

  const reconcile_books = (book_ids) => {
    for (const book_id of book_ids) reconciler.reconcile_book(book_id)
  }

  /** For event listeners: the code that emitted the event completes its own writes first. */
  const reconcile_later = (book_ids) => Promise.resolve(book_ids).then(reconcile_books).catch(on_error)

  /** Returns true when the position of `book_id` needs to be pushed. */
  const handle_position_write = (book_id) => {
    changed_book_ids.add(book_id)
    return find_unstamped_position({ storage, book_id }) !== null
  }

  /** Applies held entries to an imported or edited book. Returns true when the keys of `book_id` have changed. */
  const handle_book_write = (book_id) => {
    const book_ids = key_index.update_book(book_id)
    if (book_ids.length === 0 || !storage.settings.get().syncEnabled) return false
    for (const id of book_ids) changed_book_ids.add(id)
    reconcile_later(book_ids)
    return true
  }

  const handle_playback_start = (book_id) => {
    changed_book_ids.add(book_id)
    reconciler.record_playback_start(book_id)
  }

  /** Returns the keys that a push would write, or null when they are too many for one query. */
  const list_changed_keys = () => {
    const sync_keys = new Set([...storage.sync_queue.list_ids(), ...[...changed_book_ids].flatMap(key_index.list_usable_keys)])
    return sync_keys.size > MAX_KEYS_PER_QUERY ? null : [...sync_keys]
  }

  const pull_entries = async ({ send_request, sync_keys }) => {
    const query = sync_keys && { keys: sync_keys.join() }
    const { data: entries_by_key, server_time_ms } = await send_request({ path: '/positions', query, schema: positions_schema })
    if (server_time_ms === null) throw create_api_error('invalid_response')

    const book_ids = sync_keys === null ? storage.books.list_ids() : [...changed_book_ids]
    reconciler.stamp_moves({ book_ids, server_time_ms })
    entry_store.merge_remote_entries({ entries_by_key, sync_keys })
    reconcile_books([...book_ids, ...(sync_keys ?? []).map(key_index.find_book_id).filter((id) => id !== null)])
    // A book that was started or imported during the request still needs a pull of its own keys.
    const is_pulled = (sync_key) => sync_keys?.includes(sync_key) ?? true
    for (const book_id of changed_book_ids) if (key_index.list_usable_keys(book_id).every(is_pulled)) changed_book_ids.delete(book_id)
  }

  const push_queue = async ({ send_request, sync_keys }) => {
    const send_entries = (body) => send_request({ method: 'PUT', path: '/positions', body })
    // Keys that the server has go first and apart, so that a full group still accepts them.
    const keys_by_presence = group_by(sync_keys ?? storage.sync_queue.list_ids(), storage.sync_remote.has)
    for (const keys of [keys_by_presence.get(true), keys_by_presence.get(false)]) {
      while (keys?.length > 0) await entry_store.push_entries({ sync_keys: keys.splice(0, MAX_KEYS_PER_REQUEST), send_entries })
    }
  }

  /** Without `is_full`, only the changed keys are exchanged, so the cost during playback does not grow with the library. */
  const exchange_entries = async ({ send_request, is_full }) => {
    const sync_keys = is_full ? null : list_changed_keys()
    await pull_entries({ send_request, sync_keys })
    await push_queue({ send_request, sync_keys })
  }

  return {
    handle_position_write,
    handle_book_write,
    reconcile_later,
    exchange_entries,
    handle_playback_start,
    has_changes: () => list_changed_keys()?.length !== 0
  }
}
