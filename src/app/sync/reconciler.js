// Brings each book and the entries held for its keys to one position. Every step is
// derived from stored records and can be repeated, so a kill between two writes loses nothing.

import { is_newer_entry } from '#shared/sync-api.js'

import { get_entry_position, get_local_position } from './convert-position.js'
import { find_newest_entry } from './entry-store.js'
import { compute_entry, find_stamped_entry, find_unstamped_position, is_listener_move } from './stamps.js'

export const create_reconciler = ({ storage, clock, playback, key_index, entry_store }) => {
  // Where the playing book started: its `entry`, or its `position` until that has been stamped.
  let playback_start = null

  const is_playing = (book_id) => playback.get_state().is_playing && playback.get_state().book_id === book_id

  const get_held_entry = (book_id) => find_newest_entry(key_index.list_usable_keys(book_id).map(entry_store.get_newest_entry))

  const record_playback_start = (book_id) => {
    const position = storage.positions.get(book_id)
    playback_start = { position, entry: position && find_stamped_entry({ storage, position }) }
  }

  /** Runs at a server response, before its entries are merged. */
  const stamp_moves = ({ book_ids, server_time_ms }) => {
    const device_time_ms = clock.get_time_ms()
    const stamp_position = (position) => {
      const newest_entry = find_newest_entry([get_held_entry(position.bookId), storage.sync_stamps.get(position.bookId)?.entry])
      const positionMs = get_entry_position({ book: storage.books.get(position.bookId), position_ms: position.positionMs })
      return compute_entry({ position: { ...position, positionMs }, newest_entry, server_time_ms, device_time_ms })
    }
    if (playback_start?.position) playback_start.entry ??= stamp_position(playback_start.position)
    for (const book_id of book_ids) {
      const position = find_unstamped_position({ storage, book_id })
      if (position !== null) storage.sync_stamps.set(book_id, { position, entry: stamp_position(position) })
    }
  }

  const apply_entry = ({ book_id, entry, book_entry }) => {
    if (entry.positionMs !== book_entry?.positionMs) {
      const position_ms = get_local_position({ storage, entry_store, book_id, entry })
      playback.apply_external_position({ book_id, position_ms, updated_at: entry.updatedAt, reason: 'sync' })
    }
    storage.sync_stamps.set(book_id, { position: storage.positions.get(book_id), entry })
  }

  /** Another device's entry that the book is not at goes into position history, and is offered if playback started from an older one. */
  const resolve_pending_entry = ({ book_id, sync_key, book_entry }) => {
    const { entry, isPending: is_pending } = storage.sync_remote.get(sync_key) ?? {}
    if (!is_pending) return
    if (entry.positionMs !== book_entry?.positionMs) {
      const position_ms = get_local_position({ storage, entry_store, book_id, entry })
      playback.record_position_history({ book_id, position_ms, reason: 'sync' })
      if (is_playing(book_id) && is_newer_entry(entry, playback_start?.entry)) playback.offer_position({ book_id, position_ms })
    }
    storage.sync_remote.patch(sync_key, { isPending: false })
  }

  const reconcile_book = (book_id) => {
    const position = storage.positions.get(book_id)
    const held_entry = get_held_entry(book_id)
    let book_entry = position && find_stamped_entry({ storage, position })
    // An unstamped position waits for the server's time, unless it is not a move and loses whatever that time is.
    const is_unstamped = position !== null && book_entry === null
    if (is_unstamped && (is_listener_move(position) || is_newer_entry(position, held_entry))) return

    if (held_entry !== null && is_newer_entry(held_entry, book_entry) && !is_playing(book_id)) {
      apply_entry({ book_id, entry: held_entry, book_entry })
      book_entry = held_entry
    }
    for (const sync_key of key_index.list_usable_keys(book_id)) {
      resolve_pending_entry({ book_id, sync_key, book_entry })
      if (book_entry !== null) entry_store.queue_entry({ sync_key, entry: book_entry })
    }
  }

  return { record_playback_start, stamp_moves, reconcile_book }
}
