// Who is signed in on this phone.

import { createSlice } from '@reduxjs/toolkit'

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', user: null },
  reducers: {
    signedIn: (state, { payload: user }) => ({ status: 'signedIn', user }),
    reopening: () => ({ status: 'starting', user: null }),
    userRefreshed: (state, { payload: user }) => {
      if (state.user?.uid === user.uid) state.user = user
    },
    /** `endedBy` is 'server' or 'deletion', where Sign-in should say why it is showing. */
    signedOut: (state, { payload: endedBy }) => ({ status: 'signedOut', user: null, endedBy })
  }
})

export const { signedIn, reopening, userRefreshed, signedOut } = sessionSlice.actions
