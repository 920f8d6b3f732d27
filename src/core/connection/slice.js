// What kind of network the phone has now.

import { createSlice } from '@reduxjs/toolkit'

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, unmeteredWifi: false },
  reducers: {
    networkChanged: (state, { payload: { connected, unmeteredWifi } }) => {
      state.online = connected
      state.unmeteredWifi = unmeteredWifi
    }
  }
})

export const { networkChanged } = connectionSlice.actions
