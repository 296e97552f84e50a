// The browser's lock screen: Media Session, and the same data for the dev panel.

const COMMANDS_BY_ACTION = {
  play: 'play',
  pause: 'pause',
  stop: 'stop',
  seekbackward: 'skip_back',
  seekforward: 'skip_forward',
  previoustrack: 'previous',
  nexttrack: 'next'
}

export const create_media_session = ({ file_system, on_command }) => {
  let lock_screen = { now_playing: null, artwork_url: null, skip_intervals: null }

  for (const [action, command] of Object.entries(COMMANDS_BY_ACTION)) {
    navigator.mediaSession.setActionHandler(action, () => on_command(command))
  }
  // Without a handler, the browser's own scrubber would seek the audio element.
  navigator.mediaSession.setActionHandler('seekto', () => {})

  const resolve_artwork_url = async (path) => {
    if (path === lock_screen.now_playing?.artwork_path) return lock_screen.artwork_url
    URL.revokeObjectURL(lock_screen.artwork_url)
    return path ? file_system.get_file_url({ path }).catch(() => null) : null
  }

  return {
    get_lock_screen: () => lock_screen,
    set_skip_intervals: async (skip_intervals) => { lock_screen = { ...lock_screen, skip_intervals } },
    set_now_playing: async (now_playing) => {
      const artwork_url = await resolve_artwork_url(now_playing?.artwork_path)
      lock_screen = { ...lock_screen, now_playing, artwork_url }
      const artwork = artwork_url ? [{ src: artwork_url }] : []
      navigator.mediaSession.metadata = now_playing && new MediaMetadata({ ...now_playing, artwork })
    }
  }
}
