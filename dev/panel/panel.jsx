// The dev panel: the app in device-sized frames, beside switches that simulate its surroundings.

import { useCallback, useRef, useState } from 'react'
import { createRoot } from 'react-dom/client'

import { STORAGE_MODE_LABELS } from '#dev/storage-faults.js'
import { VIEWPORTS } from '#dev/viewports.js'

import './panel.css'
import { BackendSection } from './backend-section.jsx'
import { DisplaySection } from './display-section.jsx'
import { LibrarySection } from './library-section.jsx'
import { LockScreen } from './lock-screen.jsx'
import { SamplesSection } from './samples-section.jsx'

const Panel = () => {
  const devices_ref = useRef(null)
  const [viewport_name, set_viewport_name] = useState('phone')
  const [has_second_device, set_has_second_device] = useState(false)
  const [query, set_query] = useState({ frame: 'off' })
  const { width, height } = VIEWPORTS[viewport_name]
  const app_url = `/?${new URLSearchParams(query)}`

  /** Returns `window.flyleaf` of a device, by default the first, which is undefined until its app has started. */
  const get_device = useCallback((index = 0) => devices_ref.current?.querySelectorAll('iframe')[index]?.contentWindow.flyleaf, [])

  return (
    <div className='workbench'>
      <div className='devices' ref={devices_ref}>
        <iframe title='Flyleaf' src={app_url} allow='autoplay' style={{ width, height }} />
        {has_second_device && (
          <iframe title='Flyleaf on a second device' src={`${app_url}&device=second`} allow='autoplay' style={{ width, height }} />
        )}
      </div>
      <aside className='panel' aria-label='Dev panel'>
        <h1>Flyleaf dev</h1>
        <SamplesSection get_device={get_device} has_second_device={has_second_device} />
        <fieldset>
          <legend>Device</legend>
          <label>
            Size
            <select value={viewport_name} onChange={(event) => set_viewport_name(event.target.value)}>
              {Object.entries(VIEWPORTS).map(([name, { label }]) => <option key={name} value={name}>{label}</option>)}
            </select>
          </label>
          <label>
            Storage
            <select onChange={(event) => get_device().controls.set_storage_mode(event.target.value)}>
              {Object.entries(STORAGE_MODE_LABELS).map(([name, label]) => <option key={name} value={name}>{label}</option>)}
            </select>
          </label>
          <label>Offline <input type='checkbox' onChange={(event) => get_device().controls.set_offline(event.target.checked)} /></label>
          <label>
            Second device
            <input type='checkbox' checked={has_second_device} onChange={(event) => set_has_second_device(event.target.checked)} />
          </label>
          <button onClick={() => get_device().controls.press_back()}>Android back (Esc)</button>
        </fieldset>
        <DisplaySection query={query} on_change={set_query} />
        <LibrarySection get_device={get_device} />
        <BackendSection />
        <LockScreen get_device={get_device} />
      </aside>
    </div>
  )
}

export const mount_panel = () => createRoot(document.getElementById('root')).render(<Panel />)
