// The phone's own state, a slice for each domain. What the server knows lives in React Query.

import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit'

import { appLockSlice } from './app-lock/slice.js'
import { backupSlice } from './backup/slice.js'
import { connectionSlice } from './connection/slice.js'
import { filesViewSlice } from './files/slice.js'
import { folderLocksSlice } from './folder-locks/slice.js'
import { offlineSlice } from './offline/slice.js'
import { sessionSlice } from './session/slice.js'
import { toastsSlice } from './toasts/slice.js'
import { uploadsSlice } from './uploads/slice.js'

export const accountWiped = createAction('accountWiped')

const reduceSlices = combineSlices(
  appLockSlice,
  backupSlice,
  connectionSlice,
  filesViewSlice,
  folderLocksSlice,
  offlineSlice,
  sessionSlice,
  toastsSlice,
  uploadsSlice
)

function reducer (state, action) {
  if (!accountWiped.match(action)) return reduceSlices(state, action)

  return reduceSlices({ session: state.session, connection: state.connection }, action)
}

export function createStore () {
  return configureStore({
    reducer,
    // A toast carries its button's callback, and the checks would walk thousands of queued files.
    middleware: (getDefault) => getDefault({ serializableCheck: false, immutableCheck: false })
  })
}
