// Devices with the real sync and playback controllers, around the real routes on in-memory stores, in simulated time.

import assert from 'node:assert/strict'
import { setImmediate as yield_event_loop } from 'node:timers/promises'

import { create_api_client } from '#app/api/create-api-client.js'
import { create_emitter } from '#app/common/emitter.js'
import { ServiceError } from '#app/services.js'
import { create_sync } from '#app/sync/create-sync.js'
import { create_memory_sync_store } from '#dev/backend/memory-sync-store.js'
import { create_server } from '#server/create-server.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { create_fake_network } from '#test/fakes/network.js'

import { start_player } from './playback.js'

export const SERVER_URL = 'https://sync.example.test'
export const BOOK_ID = 'first'

const TIME_STEP_MS = 1000

const create_token_file_system = (files) => ({
  read_text: async ({ path }) => files.get(path) ?? Promise.reject(new ServiceError({ code: 'not_found', message: `No file at ${path}` })),
  write_file: async ({ path, content }) => { files.set(path, content) },
  remove_path: async ({ path }) => { files.delete(path) }
})

/** A device has the fields of `start_player`, which `restart_app` replaces. */
const start_device = async ({ network, server_url }) => {
  const device = { network, files: new Map() }

  const launch_sync = (player) => {
    const foreground_emitter = create_emitter()
    // A killed process sends nothing.
    const is_online = async () => player.write_budget.count > 0 && network.network_monitor.is_online()
    const api_client = create_api_client({ ...player, ...network, config: { server_url }, network_monitor: { is_online } })
    const sync = create_sync({
      ...player,
      ...network,
      api_client,
      file_system: create_token_file_system(device.files),
      app_lifecycle: { subscribe_foreground: foreground_emitter.subscribe },
      on_error: (error) => player.errors.push(error)
    })
    return Object.assign(device, player, { sync, set_foreground: foreground_emitter.emit })
  }

  return Object.assign(launch_sync(await start_player()), {
    restart_app: async () => {
      device.write_budget.count = 0
      launch_sync(await device.force_quit())
    },
    set_sync_enabled: (syncEnabled) => device.storage.settings.patch({ syncEnabled }),
    move_to: (position_ms, book_id = BOOK_ID) => device.playback.jump_to_position({ book_id, position_ms, reason: 'scrub' }),
    get_status: () => device.sync.get_state().status,
    list_sync_history: () =>
      device.storage.position_history.get(BOOK_ID).filter(({ reason }) => reason === 'sync').map((entry) => entry.positionMs),
    list_offers: () => device.storage.position_offers.get(BOOK_ID).map((offer) => offer.positionMs)
  })
}

/** Takes a node:test context, and mocks its `setTimeout`. */
export const start_cluster = ({ mock: { timers } }) => {
  timers.enable({ apis: ['setTimeout'] })
  const server_clock = create_fake_clock()
  const servers = new Map()
  const devices = []

  const get_server = (origin) => {
    if (!servers.has(origin)) servers.set(origin, create_server({ sync_store: create_memory_sync_store(), rate_limit_per_minute: 1e9 }))
    return servers.get(origin)
  }

  const wait_until_idle = async () => {
    do await yield_event_loop()
    while (devices.some(({ network }) => network.delivery_count > 0))
    assert.deepEqual(devices.flatMap((device) => device.write_budget.count > 0 ? device.errors : []), [])
  }

  /** With `runs_timers` false, timers are suspended as in the Android background. */
  const advance_time = async (elapsed_ms, { runs_timers = true } = {}) => {
    await wait_until_idle()
    for (let remaining_ms = elapsed_ms; remaining_ms > 0; remaining_ms -= TIME_STEP_MS) {
      const step_ms = Math.min(remaining_ms, TIME_STEP_MS)
      server_clock.advance_time(step_ms)
      await Promise.all(devices.map((device) => device.advance_playback(step_ms)))
      if (runs_timers) timers.tick(step_ms)
      await wait_until_idle()
    }
  }

  const add_device = async ({ server_url = SERVER_URL, clock_error_ms = 0 } = {}) => {
    const device = await start_device({ network: create_fake_network({ get_server, server_clock }), server_url })
    device.clock.set_time(server_clock.get_time_ms() + clock_error_ms)
    devices.push(device)
    return device
  }

  const link_devices = async (issuer, device) => {
    for (const member of [issuer, device]) member.set_sync_enabled(true)
    const code_text = await new Promise((resolve, reject) => {
      issuer.sync.issue_pairing_code({ on_code: resolve, signal: AbortSignal.abort() }).catch(reject)
    })
    await device.sync.redeem_pairing_code({ code_text })
    await issuer.sync.sync_now()
  }

  /** Adds one linked device for each entry of `clock_errors_ms`. */
  const add_group = async (clock_errors_ms = [0, 0]) => {
    const members = await Promise.all(clock_errors_ms.map((clock_error_ms) => add_device({ clock_error_ms })))
    for (const member of members.slice(1)) await link_devices(members[0], member)
    return members
  }

  const sync_devices = async (...members) => {
    for (const member of members) await member.sync.sync_now()
  }

  const reset_servers = () => servers.clear()

  return { server_clock, add_device, add_group, link_devices, sync_devices, advance_time, wait_until_idle, reset_servers }
}
