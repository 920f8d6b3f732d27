// What the screens show of the files that are being uploaded by hand.

import { createSelector, createSlice } from '@reduxjs/toolkit'

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: { transfers: [], finished: { count: 0, bytes: 0 }, waitReason: null },
  reducers: {
    transfersChanged: (state, action) => action.payload
  }
})

export const { transfersChanged } = uploadsSlice.actions

export const selectUploadSummary = createSelector([(state) => state.uploads], (uploads) => {
  const { transfers, finished, waitReason } = uploads
  const open = transfers.filter((transfer) => transfer.status !== 'failed')
  const sum = (field) => open.reduce((total, transfer) => total + (transfer[field] ?? 0), finished.bytes)

  // A gallery item has no size until its turn comes, so until then it counts as an equal share.
  const measuredCount = open.filter((transfer) => transfer.sizeBytes !== null).length
  const measuredShare = (measuredCount + finished.count) / (open.length + finished.count)

  return {
    openCount: open.length,
    failedCount: transfers.length - open.length,
    fraction: sum('sizeBytes') > 0 ? measuredShare * sum('sentBytes') / sum('sizeBytes') : 0,
    waitReason
  }
})
