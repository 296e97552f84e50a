// Builds the native adapters.

import { app_lifecycle } from './app-lifecycle.js'
import { create_archive_extractor } from './archive-extractor.js'
import { create_audio_player } from './audio-player.js'
import { device_info } from './device-info.js'
import { document_picker } from './document-picker.js'
import { create_file_system } from './file-system.js'
import { image_picker } from './image-picker.js'
import { image_resizer } from './image-resizer.js'
import { key_value_store } from './key-value-store.js'
import { create_network_monitor } from './network-monitor.js'
import { create_share_sheet } from './share-sheet.js'
import { create_url_handler } from './url-handler.js'

/** Returns the `services` for `create_app`. It registers process-wide listeners, so index.js calls it once, at module scope. */
export const create_native_services = () => {
  const file_system = create_file_system()
  return {
    app_lifecycle,
    archive_extractor: create_archive_extractor(),
    audio_player: create_audio_player({ file_system }),
    device_info,
    document_picker,
    file_system,
    image_picker,
    image_resizer,
    key_value_store,
    network_monitor: create_network_monitor(),
    share_sheet: create_share_sheet(),
    url_handler: create_url_handler()
  }
}
