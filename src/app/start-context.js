// Start-up: opens storage, completes interrupted work and creates the long-lived
// controllers. It runs once per process, with or without a mounted screen.

import { create_api_client } from '#app/api/create-api-client.js'
import { create_importer } from '#app/importer/create-importer.js'
import { subscribe_incoming_imports } from '#app/importer/incoming-files.js'
import { recover_imports } from '#app/importer/recover-import.js'
import { detect_missing_audio } from '#app/library/missing-audio.js'
import { complete_removals } from '#app/library/remove-books.js'
import { create_playback } from '#app/playback/create-playback.js'
import { complete_track_resize } from '#app/playback/resize-track.js'
import { recover_open_session } from '#app/playback/session-recorder.js'
import { open_storage } from '#app/storage/open-storage.js'
import { clear_temporary_directory, prepare_directories } from '#app/storage/paths.js'
import { show_jump_toast } from '#app/store/jump-toast.js'
import { import_slice, mirror_controller, playback_slice, sync_slice } from '#app/store/mirrors.js'
import { create_sync } from '#app/sync/create-sync.js'

// Corrupt settings are replaced only when the listener changes one.
const store_device_id = ({ storage: { settings }, device_id }) => {
  if (!settings.is_corrupt() && settings.get().deviceId !== device_id) settings.patch({ deviceId: device_id })
}

/** Adds `storage`, `device_id` and the controllers to `context`, and mirrors controller state into `store`. */
export const start_context = async ({ context, store }) => {
  context.storage = await open_storage(context)
  await prepare_directories(context)
  context.device_id = await context.device_info.get_device_id()
  context.api_client = create_api_client(context)

  // A failed maintenance step must not keep the library closed; it runs again at the next launch.
  const run_maintenance = async (task) => {
    try {
      await task(context)
    } catch (error) {
      context.on_error(error)
    }
  }

  await run_maintenance(clear_temporary_directory)
  await run_maintenance(recover_imports)
  await run_maintenance(store_device_id)
  await run_maintenance(complete_track_resize)
  await run_maintenance(recover_open_session)
  await run_maintenance(complete_removals)

  context.importer = create_importer(context)
  mirror_controller({ store, slice: import_slice, controller: context.importer })
  subscribe_incoming_imports(context)

  context.playback = create_playback(context)
  mirror_controller({ store, slice: playback_slice, controller: context.playback })
  context.playback.subscribe_jumps((jump) => store.dispatch(show_jump_toast(jump)))

  context.sync = create_sync(context)
  mirror_controller({ store, slice: sync_slice, controller: context.sync })

  // Not awaited: the directory listing grows with the library, and Shelf does not need it.
  run_maintenance(detect_missing_audio)
}
