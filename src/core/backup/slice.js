// What the screens show of the gallery backup.

import { createSlice } from '@reduxjs/toolkit'
import { replaceEqualDeep } from '@tanstack/react-query'
import { DEFAULT_SETTINGS } from './settings.js'

/**
 * `phase` is 'off', 'denied', 'scanning', 'scanFailed', 'running', 'done', 'incomplete' (done but
 * for failures), or what it waits for: 'offline', 'serverDown', 'needsWifi' or 'storageFull'.
 */
const initialState = {
  ...DEFAULT_SETTINGS,
  phase: 'off',
  isLimited: false,
  doneCount: 0,
  totalCount: 0,
  deletedCount: 0,
  failedCount: 0,
  failures: [],
  waitingAssets: [],
  current: null,
  timeLeftMs: null
}

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupChanged: (state, action) => action.payload
  }
})

// Parts that did not change keep their identity, so a moving byte count redraws only itself.
export function publishBackup (store, progress) {
  const shown = store.getState().backup
  const next = replaceEqualDeep(shown, progress)

  if (next !== shown) store.dispatch(backupSlice.actions.backupChanged(next))
}
