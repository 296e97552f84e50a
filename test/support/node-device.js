// The version-1 device on Node: the app's real start-up and controllers, on real files, in-memory records and an in-process server.

import { mkdir, readdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { setImmediate as yield_event_loop } from 'node:timers/promises'

import { create_emitter } from '#app/common/emitter.js'
import { start_context } from '#app/start-context.js'
import { prepare_directories } from '#app/storage/paths.js'
import { create_memory_sync_store } from '#dev/backend/memory-sync-store.js'
import { create_node_services } from '#dev/node/import-paths.js'
import { add_storage_faults } from '#dev/storage-faults.js'
import { create_server } from '#server/create-server.js'
import { create_fake_audio_player } from '#test/fakes/audio-player.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'
import { create_fake_network } from '#test/fakes/network.js'

import { create_scratch_directory } from './scratch-file-system.js'
import { build_fixture_items, FIXTURE_FILES, TRACK_DURATION_MS } from './storage-fixture.js'
import { SERVER_URL } from './sync-cluster.js'

/** The caller mocks `setTimeout`, which keeps sync from retrying by itself. `texts_by_key` replaces stored text. */
export const create_node_device = async (test_context, texts_by_key) => {
  const root_directory = await create_scratch_directory(test_context)
  await Promise.all(FIXTURE_FILES.map(async ([path]) => {
    await mkdir(dirname(join(root_directory, path)), { recursive: true })
    await writeFile(join(root_directory, path), '')
  }))
  const items = build_fixture_items(texts_by_key)
  const clock = create_fake_clock()
  const server = create_server({ sync_store: create_memory_sync_store() })
  const network = create_fake_network({ get_server: () => server, server_clock: clock })
  const services = create_node_services({ root_directory })
  await prepare_directories(services)
  const faults = add_storage_faults({ ...services, key_value_store: create_memory_key_value_store(items) })
  const errors = []

  /** Resolves with the app context, after its first sync. */
  const launch_app = async () => {
    const foreground_emitter = create_emitter()
    const context = {
      ...services,
      ...faults,
      ...network,
      clock,
      config: { server_url: SERVER_URL },
      app_lifecycle: { subscribe_foreground: foreground_emitter.subscribe },
      audio_player: create_fake_audio_player({ clock, get_track_duration: () => TRACK_DURATION_MS }),
      device_info: { get_device_id: async () => 'node-device' },
      url_handler: { subscribe_incoming_files: () => {} },
      on_error: (error) => errors.push(error)
    }
    await start_context({ context, store: { dispatch: () => {} } })
    await context.sync.sync_now()
    await yield_event_loop()
    return { ...context, set_foreground: foreground_emitter.emit }
  }

  return {
    errors,
    network,
    launch_app,
    set_storage_mode: faults.set_storage_mode,
    read_items: () => Object.fromEntries([...items.library, ...items.checkpoints]),
    list_media_paths: async () => (await readdir(root_directory, { recursive: true })).filter((path) => /\.(mp3|jpg)$/.test(path)).sort()
  }
}
