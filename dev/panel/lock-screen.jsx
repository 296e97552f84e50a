// A lock screen for the first device. It sends the same remote events as a phone's.

import { useEffect, useState } from 'react'

import './lock-screen.css'

// Polling also follows a device whose frame has reloaded.
const POLL_INTERVAL_MS = 300

const NowPlaying = ({ now_playing, artwork_url, skip_intervals, is_playing, send_command }) => (
  <div className='lock-screen'>
    <div className='now-playing'>
      {artwork_url && <img src={artwork_url} alt='' />}
      <div><strong>{now_playing.title}</strong><span>{now_playing.artist}</span></div>
    </div>
    <div className='remote-buttons'>
      <button aria-label='Skip back' onClick={() => send_command('skip_back')}>-{skip_intervals?.back_sec}</button>
      <button onClick={() => send_command(is_playing ? 'pause' : 'play')}>{is_playing ? 'Pause' : 'Play'}</button>
      <button aria-label='Skip forward' onClick={() => send_command('skip_forward')}>+{skip_intervals?.forward_sec}</button>
    </div>
  </div>
)

export const LockScreen = ({ get_device }) => {
  const [lock_screen, set_lock_screen] = useState(null)
  const get_controls = () => get_device().controls

  useEffect(() => {
    const interval_id = setInterval(() => set_lock_screen(get_device()?.controls.get_lock_screen()), POLL_INTERVAL_MS)
    return () => clearInterval(interval_id)
  }, [get_device])

  return (
    <fieldset>
      <legend>Lock screen</legend>
      {lock_screen?.now_playing
        ? <NowPlaying {...lock_screen} send_command={(command) => get_controls().send_remote_command(command)} />
        : <p>Play a book to see it here.</p>}
      <label>
        Locked
        <input type='checkbox' name='locked' onChange={(event) => get_controls().set_foreground(!event.target.checked)} />
      </label>
      <label>
        In a call
        <input type='checkbox' onChange={(event) => event.target.checked ? get_controls().begin_call() : get_controls().end_call()} />
      </label>
      <button onClick={() => get_controls().unplug_headphones()}>Unplug headphones</button>
    </fieldset>
  )
}
