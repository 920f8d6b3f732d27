// The app lock as the screens see it.

import { createSlice } from '@reduxjs/toolkit'

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState: {
    // The account asks for the lock, and this phone can do it.
    enabled: false,
    locked: false,
    // The app is in the background.
    away: false,
    // The phone has a face or a fingerprint to check against.
    enrolled: false,
    // The last prompt ended without recognising the person.
    failed: false
  },
  reducers: {
    appLockChanged: (state, { payload: changes }) => ({ ...state, ...changes })
  }
})

export const { appLockChanged } = appLockSlice.actions
