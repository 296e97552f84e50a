// The playback controller. Screens, the lock screen, headsets, sync and the sleep timer all use its
// commands. They change state and storage synchronously, and the engine follows.

import { create_emitter } from '#app/common/emitter.js'
import { create_observable_state } from '#app/common/observable-state.js'

import { create_book_mover } from './book-mover.js'
import { create_play_commands } from './play-commands.js'
import { create_progress_commands } from './progress-commands.js'
import { observe_records } from './record-observer.js'
import { create_sleep_timer } from './sleep-timer.js'
import { subscribe_system_events } from './system-events.js'
import { create_transport } from './transport.js'
import { create_write_guard } from './write-guard.js'

export const INITIAL_PLAYBACK_STATE = {
  book_id: null,
  position_ms: 0,
  is_playing: false,
  is_loading: false,
  speed: 1,
  sleep_timer: null,
  error_message: null,
  has_played_out: false
}

export const create_playback = ({ storage, clock, device_id, audio_player, app_lifecycle, on_error }) => {
  const jump_emitter = create_emitter()
  const state = create_observable_state(INITIAL_PLAYBACK_STATE)
  const write_guard = create_write_guard({ storage, clock, app_lifecycle, on_error })
  const dependencies = { storage, clock, device_id, audio_player, ...state, ...write_guard }

  const transport = create_transport(dependencies)
  const mover = create_book_mover({ ...dependencies, transport, on_jump: jump_emitter.emit })
  const commands = {
    ...create_play_commands({ ...dependencies, transport, mover }),
    ...create_progress_commands({ ...dependencies, mover }),
    ...create_sleep_timer({ ...dependencies, transport, mover })
  }
  observe_records({ ...dependencies, transport })
  subscribe_system_events({ ...dependencies, app_lifecycle, on_error, transport, commands })

  const last_book = storage.books.get(storage.player.get().bookId)
  if (last_book?.hasAudio) transport.load_book(last_book.id)

  return {
    ...commands,
    dismiss_notice: () => state.set_state({ error_message: null, has_played_out: false }),
    get_state: state.get_state,
    subscribe: state.subscribe,
    /** The listener receives `{ book_id, position_ms, reason, is_finished, undo_jump }`. */
    subscribe_jumps: jump_emitter.subscribe
  }
}
