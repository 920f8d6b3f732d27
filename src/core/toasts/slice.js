// The short message at the foot of the screen. A new one takes the place of the last.

import { createSlice, nanoid } from '@reduxjs/toolkit'

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: { current: null },
  reducers: {
    /** `action` is `{ label, onPress }`, for Undo and the like. */
    showToast: {
      prepare: ({ id = nanoid(), text, action = null }) => ({ payload: { id, text, action } }),
      reducer: (state, { payload: toast }) => {
        state.current = toast
      }
    },
    dismissToast: (state, { payload: id }) => {
      if (state.current?.id === id) state.current = null
    }
  }
})

export const { showToast, dismissToast } = toastsSlice.actions
