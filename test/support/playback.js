// A playback controller on in-memory storage and the fake engine.

import { MINUTE_MS } from '#app/common/clock.js'
import { create_emitter } from '#app/common/emitter.js'
import { create_playback } from '#app/playback/create-playback.js'
import { complete_track_resize } from '#app/playback/resize-track.js'
import { recover_open_session } from '#app/playback/session-recorder.js'
import { get_book_position } from '#app/playback/timeline.js'
import { open_storage } from '#app/storage/open-storage.js'
import { create_fake_audio_player } from '#test/fakes/audio-player.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'

import { store_book } from './records.js'

/** Drops every write after `write_budget.count` more of them, as a full disk or a killed process does. */
const limit_writes = ({ key_value_store, write_budget }) => ({
  open_instance: async (params) => {
    const instance = await key_value_store.open_instance(params)
    const limit_write = (write_item) => (...args) => { if ((write_budget.count -= 1) >= 0) write_item(...args) }
    return { ...instance, set_item: limit_write(instance.set_item), remove_item: limit_write(instance.remove_item) }
  }
})

const launch_player = async (device) => {
  const { clock, key_value_store, file_durations_ms } = device
  const write_budget = { count: Infinity }
  const storage = await open_storage({ key_value_store: limit_writes({ key_value_store, write_budget }) })
  const audio_player = create_fake_audio_player({ clock, get_track_duration: (path) => file_durations_ms.get(path) ?? null })
  const foreground_emitter = create_emitter()
  const errors = []
  complete_track_resize({ storage })
  recover_open_session({ storage })
  const app_lifecycle = { subscribe_foreground: foreground_emitter.subscribe }
  const on_error = (error) => errors.push(error)
  const playback = create_playback({ storage, clock, audio_player, app_lifecycle, device_id: 'device', on_error })

  return {
    ...device,
    storage,
    playback,
    audio_player,
    errors,
    write_budget,
    engine: audio_player.engine,
    advance_playback: audio_player.advance_playback,
    set_foreground: foreground_emitter.emit,
    /** Abandons this controller and resolves with a new one on the same storage. */
    force_quit: () => launch_player(device),
    add_book: (fields) => {
      const { id } = store_book({ storage, track_durations_ms: [10 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS], ...fields })
      for (const track of storage.tracks.get(id)) file_durations_ms.set(track.filePath, track.durationMs)
      return id
    },
    get_stored_position: (book_id = device.book_id) => storage.positions.get(book_id)?.positionMs,
    get_engine_position: () => get_book_position({ tracks: storage.tracks.get(playback.get_state().book_id), ...audio_player.engine }),
    list_sessions: () => storage.sessions.list_records().flat()
  }
}

/** Starts a player with one book, `book_id`, which by default has three tracks and chapters of ten minutes. */
export const start_player = async (book_fields) => {
  const device = {
    book_id: 'first',
    clock: create_fake_clock(),
    key_value_store: create_memory_key_value_store(),
    file_durations_ms: new Map()
  }
  const player = await launch_player(device)
  player.add_book({ id: device.book_id, ...book_fields })
  return player
}
