// The dev entry point: the dev panel in a wide window, else the app alone.

import './base.css'

const PANEL_MIN_WIDTH_PX = 900

const query = new URLSearchParams(location.search)

if (query.get('frame') !== 'off' && innerWidth >= PANEL_MIN_WIDTH_PX) {
  const { mount_panel } = await import('./panel/panel.jsx')
  mount_panel()
} else {
  const [{ mount_app }, { simulate_display }] = await Promise.all([import('./mount-app.jsx'), import('./display/simulate-display.js')])
  simulate_display(query)
  await mount_app({
    device_name: query.get('device') ?? 'first',
    server_url: query.get('server') ?? `${location.origin}/api`,
    storage_mode: query.get('storage') ?? 'normal'
  })
}
