// The calls about the account as a whole: its devices, its deletion and its return.

export function accountCalls ({ request }) {
  async function signOutDevice (deviceId) {
    try {
      await request({ method: 'DELETE', path: `/me/devices/${deviceId}` })
    } catch (error) {
      // This is the answer for a device that is signed out already, as after a lost reply.
      if (error.code !== 'no_access') throw error
    }
  }

  return {
    devices: ({ cursor, signal }) => request({ path: '/me/devices', query: { cursor }, signal }),
    signOutDevice,
    remove: ({ requestId, code }) => request({ method: 'DELETE', path: '/me', body: { requestId, code } }),
    restore: () => request({ method: 'POST', path: '/me/restore' }),
    startOver: () => request({ method: 'POST', path: '/me/start-over' })
  }
}
