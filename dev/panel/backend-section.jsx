// Switches the failure mode of the stand-in backend, which both devices share.

import { useEffect, useState } from 'react'

import { BACKEND_MODES } from '#dev/backend/failure-modes.js'

const fetch_mode = async (options) => (await (await fetch('/api/dev/mode', options)).json()).mode

export const BackendSection = () => {
  const [mode, set_mode] = useState('normal')
  useEffect(() => { fetch_mode().then(set_mode) }, [])

  const handle_change = async ({ target }) =>
    set_mode(await fetch_mode({
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ mode: target.value })
    }))

  return (
    <fieldset>
      <legend>Backend</legend>
      <label>
        Mode
        <select value={mode} onChange={handle_change}>
          {Object.entries(BACKEND_MODES).map(([name, { label }]) => <option key={name} value={name}>{label}</option>)}
        </select>
      </label>
    </fieldset>
  )
}
