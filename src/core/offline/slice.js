// What the person chose to keep offline, and how far each has come.

import { createSlice } from '@reduxjs/toolkit'

export const offlineSlice = createSlice({
  name: 'offline',
  /** `kept` maps an item's id to the item with its summary (see summary.js). */
  initialState: { loaded: false, kept: {}, totalBytes: 0 },
  reducers: {
    keptChanged: (state, { payload }) => ({ loaded: true, ...payload })
  }
})

export const { keptChanged } = offlineSlice.actions

export const selectIsKept = (state, itemId) => itemId in state.offline.kept
export const selectOfflineBytes = (state) => state.offline.totalBytes
