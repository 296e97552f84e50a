// The events of storage, playback and the device that start an exchange.

export const subscribe_triggers = ({ storage, playback, app_lifecycle, network_monitor, replica, scheduler }) => {
  const is_enabled = () => storage.settings.get().syncEnabled
  let playing_book_id = null

  storage.positions.subscribe((book_id) => {
    if (!is_enabled() || !replica.handle_position_write(book_id)) return
    if (book_id === playing_book_id) scheduler.handle_checkpoint()
    else scheduler.handle_change()
  })

  storage.books.subscribe((book_id) => {
    if (replica.handle_book_write(book_id)) scheduler.handle_change()
  })

  playback.subscribe(({ book_id, is_playing }) => {
    const previous_book_id = playing_book_id
    playing_book_id = is_playing ? book_id : null
    if (playing_book_id === previous_book_id) return
    if (is_playing) replica.handle_playback_start(book_id)
    if (!is_enabled()) return
    // A book that was paused before it moved takes the newer entry that arrived meanwhile.
    if (previous_book_id !== null) replica.reconcile_later([previous_book_id])
    scheduler.request_exchange()
  })

  app_lifecycle.subscribe_foreground((is_foreground) => scheduler.request_exchange({ is_full: is_foreground }))

  // Offline, the exchange fails before any request and updates the status.
  network_monitor.subscribe_connectivity(() => scheduler.request_exchange({ is_full: true }))
}
