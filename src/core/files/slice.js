// How the person likes Files shown: the sort, its order, and a list or a grid.

import { createSlice } from '@reduxjs/toolkit'

export const filesViewSlice = createSlice({
  name: 'filesView',
  initialState: { sort: 'name', order: 'asc', grid: false },
  reducers: {
    filesViewChanged: (state, { payload: changes }) => ({ ...state, ...changes })
  }
})

export const { filesViewChanged } = filesViewSlice.actions
