// The calls that sign a device in and out, and read or change who is signed in.

export function sessionCalls ({ request }) {
  return {
    requestCode: (email) => request({ method: 'POST', path: '/auth/code', body: { email } }),
    signIn: ({ requestId, code, deviceName }) =>
      request({ method: 'POST', path: '/auth/signin', body: { requestId, code, deviceName } }),
    signOut: () => request({ method: 'POST', path: '/auth/signout' }),
    me: () => request({ path: '/me' }),
    updateMe: (changes) => request({ method: 'PATCH', path: '/me', body: changes })
  }
}
