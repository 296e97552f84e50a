// Builds the browser stand-ins.

import { add_storage_faults } from '#dev/storage-faults.js'

import { create_app_lifecycle } from './app-lifecycle.js'
import { create_archive_extractor } from './archive-extractor.js'
import { create_audio_player } from './audio-player.js'
import { create_file_system } from './file-system.js'
import { image_resizer } from './image-resizer.js'
import { create_key_value_store } from './key-value-store.js'
import { create_network_monitor } from './network-monitor.js'
import { create_pickers } from './pickers.js'
import { share_sheet } from './share-sheet.js'
import { create_source_registry } from './source-registry.js'
import { create_url_handler } from './url-handler.js'

/** Resolves with the `services` for `create_app`, and the `controls` that simulate the device around it. */
export const create_browser_services = async ({ device_name }) => {
  const source_registry = create_source_registry()
  const { file_system, key_value_store, ...storage_controls } = add_storage_faults({
    file_system: await create_file_system({ device_name, source_registry }),
    key_value_store: create_key_value_store({ device_name })
  })
  const { app_lifecycle, ...lifecycle_controls } = create_app_lifecycle()
  const { audio_player, ...audio_controls } = create_audio_player({ file_system })
  const { network_monitor, ...network_controls } = create_network_monitor()
  const { url_handler, ...url_controls } = create_url_handler({ source_registry })

  return {
    services: {
      app_lifecycle,
      archive_extractor: create_archive_extractor({ file_system, source_registry }),
      audio_player,
      device_info: { get_device_id: async () => (localStorage[`flyleaf-${device_name}-id`] ??= crypto.randomUUID()) },
      file_system,
      image_resizer,
      key_value_store,
      network_monitor,
      share_sheet,
      url_handler,
      ...create_pickers({ source_registry })
    },
    controls: { ...audio_controls, ...lifecycle_controls, ...network_controls, ...storage_controls, ...url_controls }
  }
}
