// The sync controller. It follows `syncEnabled` and the server address in the settings record.

import create_limit from 'p-limit'

import { create_api_error } from '#app/api/create-api-client.js'
import { get_timestamp } from '#app/common/clock.js'
import { create_observable_state } from '#app/common/observable-state.js'
import { get_user_message, UserError } from '#app/common/user-error.js'
import { ServiceError } from '#app/services.js'

import { create_connection } from './connection.js'
import { create_link_commands, refresh_device_count } from './link-commands.js'
import { create_replica } from './replica.js'
import { create_scheduler } from './scheduler.js'
import { subscribe_triggers } from './triggers.js'

/** `status` is `off`, `syncing`, `synced` or `waiting`. `failure` is the `{ code, message }` of the last failed exchange. */
export const INITIAL_SYNC_STATE = { status: 'off', failure: null }

export const create_sync = ({ storage, clock, playback, api_client, file_system, app_lifecycle, network_monitor, on_error }) => {
  const run_exclusively = create_limit(1)
  const replica = create_replica({ storage, clock, playback, on_error })
  const { get_state, set_state, subscribe } = create_observable_state(INITIAL_SYNC_STATE)
  let connection = null

  const set_status = (status, error) => {
    set_state({ status, failure: error ? { code: error.code, message: get_user_message(error) } : null })
  }

  const handle_first_failure = ({ error, is_full }) => {
    if (!(error instanceof UserError || error instanceof ServiceError)) on_error(error)
    // Held entries need no server: they can await a book that was imported while sync was off, or a step that a kill interrupted.
    if (is_full) replica.reconcile_later(storage.books.list_ids())
  }

  const run_exchange = async ({ is_full }) => {
    if (connection === null || (!is_full && !replica.has_changes() && get_state().status === 'synced')) return true
    const active_connection = connection
    const { send_request } = connection
    // An automatic retry keeps showing the failure.
    if (get_state().status === 'synced') set_status('syncing')
    try {
      await replica.exchange_entries({ send_request, is_full: is_full || !replica.has_changes() })
      if (is_full) await refresh_device_count({ storage, send_request })
      storage.sync_registration.patch({ syncedAt: get_timestamp(clock) })
      if (connection === active_connection) set_status('synced')
      return true
    } catch (error) {
      if (connection !== active_connection) return true
      if (get_state().status !== 'waiting') handle_first_failure({ error, is_full })
      set_status('waiting', error)
      return false
    }
  }

  const scheduler = create_scheduler({ clock, run_exclusively, run_exchange })

  /** Resolves when the exchange has ended; its outcome is in the state. */
  const sync_now = () => {
    if (connection !== null) set_status('syncing')
    return scheduler.request_exchange({ is_full: true })
  }

  const open_connection = (server_url) => create_connection({ storage, file_system, api_client, server_url })

  const apply_settings = () => {
    const is_enabled = storage.settings.get().syncEnabled
    const server_url = is_enabled ? api_client.get_server_url() : null
    if (is_enabled === (get_state().status !== 'off') && server_url === (connection?.server_url ?? null)) return
    connection?.close_connection()
    connection = server_url && open_connection(server_url)
    if (!is_enabled) set_status('off')
    else if (connection === null) set_status('waiting', create_api_error('no_server_address'))
    sync_now()
  }

  const run_connected = (run_task) => run_exclusively(() => {
    if (connection === null) throw create_api_error('no_server_address')
    return run_task(connection)
  })

  subscribe_triggers({ storage, playback, app_lifecycle, network_monitor, replica, scheduler })
  storage.settings.subscribe(apply_settings)
  apply_settings()

  return {
    ...create_link_commands({ storage, clock, run_exclusively, run_connected, open_connection, sync_now }),
    sync_now,
    get_state,
    subscribe
  }
}
