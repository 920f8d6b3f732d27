// The grants that open locked folders, by folder id. They are never written to the phone.

import { createSlice } from '@reduxjs/toolkit'

export const folderLocksSlice = createSlice({
  name: 'folderLocks',
  initialState: { grants: {} },
  reducers: {
    folderUnlocked: (state, { payload: { folderId, grant } }) => {
      state.grants[folderId] = grant
    },
    foldersRelocked: (state, { payload: folderIds }) => {
      for (const folderId of folderIds) delete state.grants[folderId]
    }
  }
})

export const { folderUnlocked, foldersRelocked } = folderLocksSlice.actions
