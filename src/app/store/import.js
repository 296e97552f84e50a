// Mirrors the state of the import controller.

import { createSlice } from '@reduxjs/toolkit'

import { IDLE_IMPORT_STATE } from '#app/importer/import-state.js'

export const import_slice = createSlice({
  name: 'import',
  initialState: IDLE_IMPORT_STATE,
  reducers: { set_import_state: (state, { payload }) => payload }
})

export const mirror_importer = ({ importer, store }) =>
  importer.subscribe((state) => store.dispatch(import_slice.actions.set_import_state(state)))
