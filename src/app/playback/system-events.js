// Connects the lock screen, headsets, calls and the app's lifecycle to the playback commands.

// iOS can report the pause that an interruption causes just before the interruption itself.
const INTERRUPTION_PAUSE_WINDOW_MS = 1000

export const subscribe_system_events = ({ audio_player, app_lifecycle, clock, on_error, get_state, transport, commands }) => {
  let system_paused_at_ms = -Infinity
  let interrupted_book_id = null

  const pause_remotely = () => {
    interrupted_book_id = null
    commands.pause_playback()
  }

  const remote_commands = {
    play: () => { if (!get_state().is_playing) commands.play_book() },
    pause: pause_remotely,
    stop: pause_remotely,
    toggle: commands.toggle_playback,
    skip_back: commands.skip_back,
    skip_forward: commands.skip_forward,
    previous: commands.skip_back,
    next: commands.skip_forward
  }

  const event_handlers = {
    remote_command: ({ command }) => remote_commands[command](),
    system_pause: () => {
      if (get_state().is_playing) system_paused_at_ms = clock.get_monotonic_ms()
      commands.pause_playback()
      transport.engine.resend_play_state()
    },
    interruption_began: () => {
      const was_playing = get_state().is_playing || clock.get_monotonic_ms() - system_paused_at_ms < INTERRUPTION_PAUSE_WINDOW_MS
      interrupted_book_id = was_playing ? get_state().book_id : null
      commands.pause_playback()
    },
    interruption_ended: ({ should_resume }) => {
      const { book_id, has_played_out } = get_state()
      if (should_resume && interrupted_book_id === book_id && !has_played_out) commands.play_book()
      interrupted_book_id = null
      // iOS resumes by itself, even after a pause by the listener.
      transport.engine.resend_play_state()
    }
  }

  audio_player.subscribe_events((event) => {
    try {
      if (get_state().book_id !== null) event_handlers[event.type]?.(event)
    } catch (error) {
      on_error(error)
    }
  })
  transport.subscribe(({ type }) => { if (type === 'resume') interrupted_book_id = null })
  app_lifecycle.subscribe_foreground((is_foreground) => { if (!is_foreground) transport.engine.flush_progress() })
}
