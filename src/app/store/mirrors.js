// Slices that mirror the state of the controllers, so that screens can select from it.

import { createSlice } from '@reduxjs/toolkit'

import { IDLE_IMPORT_STATE } from '#app/importer/import-state.js'
import { INITIAL_PLAYBACK_STATE } from '#app/playback/create-playback.js'
import { INITIAL_SYNC_STATE } from '#app/sync/create-sync.js'

const create_mirror_slice = (name, initialState) =>
  createSlice({ name, initialState, reducers: { set_state: (state, { payload }) => payload } })

export const import_slice = create_mirror_slice('import', IDLE_IMPORT_STATE)
export const playback_slice = create_mirror_slice('playback', INITIAL_PLAYBACK_STATE)
export const sync_slice = create_mirror_slice('sync', INITIAL_SYNC_STATE)

export const mirror_controller = ({ store, slice, controller }) => {
  const mirror_state = (state) => store.dispatch(slice.actions.set_state(state))
  mirror_state(controller.get_state())
  controller.subscribe(mirror_state)
}
