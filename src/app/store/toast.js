// The transient message at the bottom of the screen.

import { createSlice, nanoid } from '@reduxjs/toolkit'

export const toast_slice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** Takes `{ message, is_error?, action?: { label, on_press } }`. */
    show_toast: {
      prepare: (toast) => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (state, { payload }) => payload
    },
    hide_toast: () => null
  }
})

export const { show_toast, hide_toast } = toast_slice.actions
