// Mirrors the sync controller.

import { createSlice } from '@reduxjs/toolkit'

import { INITIAL_SYNC_STATE } from '#app/sync/create-sync.js'

export const sync_slice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: { set_sync_state: (state, { payload }) => payload }
})

export const mirror_sync = ({ sync, store }) => {
  const mirror_state = (state) => store.dispatch(sync_slice.actions.set_sync_state(state))
  mirror_state(sync.get_state())
  sync.subscribe(mirror_state)
}
