// Mirrors the playback controller, and offers "Undo" for each jump on whichever screen is open.

import { createSlice } from '@reduxjs/toolkit'

import { format_position } from '#app/common/format.js'
import { INITIAL_PLAYBACK_STATE } from '#app/playback/create-playback.js'

import { run_command } from './run-command.js'
import { show_toast } from './toast.js'

export const playback_slice = createSlice({
  name: 'playback',
  initialState: INITIAL_PLAYBACK_STATE,
  reducers: { set_playback_state: (state, { payload }) => payload }
})

const describe_jump = ({ position_ms, reason, is_finished }) => {
  if (reason === 'sync') return is_finished ? 'Finished on another device' : `Moved to ${format_position(position_ms)} by sync`
  return is_finished ? 'Marked as finished' : `Jumped to ${format_position(position_ms)}`
}

export const mirror_playback = ({ playback, store }) => {
  const mirror_state = (state) => store.dispatch(playback_slice.actions.set_playback_state(state))
  mirror_state(playback.get_state())
  playback.subscribe(mirror_state)
  playback.subscribe_jumps((jump) => {
    // The error can be that this very jump was not saved.
    if (store.getState().toast?.is_error) return
    const action = { label: 'Undo', on_press: () => store.dispatch(run_command(jump.undo_jump)) }
    store.dispatch(show_toast({ message: describe_jump(jump), action }))
  })
}
