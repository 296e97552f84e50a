// Runs the app in this window, on the browser stand-ins.

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb.js'
import wasm_url from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'
import { parseBuffer } from 'music-metadata'
import { createRoot } from 'react-dom/client'

import { create_browser_services } from './browser/create-services.js'
import { acquire_device_lock } from './browser/device-lock.js'

// music-metadata fetches each parser on first use, which would fail offline. A phone's bundle holds them all.
const load_tag_parsers = () =>
  Promise.allSettled(['mp3', 'm4a', 'flac'].map((extension) => parseBuffer(new Uint8Array(), { path: `empty.${extension}` })))

/** Each `device_name` has its own storage. An empty `server_url` is a build without a server address. */
export const mount_app = async ({ device_name, server_url, storage_mode }) => {
  // Fonts load up front, as a phone's bundled fonts do. Skia captures CanvasKit on import, so the app is imported afterwards.
  await Promise.all([LoadSkiaWeb({ locateFile: () => wasm_url }), load_tag_parsers(), ...[...document.fonts].map((font) => font.load())])
  const { create_app } = await import('#app/create-app.jsx')

  await acquire_device_lock({ device_name })
  const { services, controls } = await create_browser_services({ device_name })
  controls.set_storage_mode(storage_mode)
  const { Root, start_app } = create_app({ services, config: { server_url: server_url || null } })
  createRoot(document.getElementById('root')).render(<Root />)

  // The dev panel, browser tests and benchmarks drive the app through this object.
  window.flyleaf = { services, controls, context: await start_app().catch(() => null) }
}
