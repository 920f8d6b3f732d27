// The calls about the account as a whole: its devices, its deletion and its return.

export function accountCalls ({ request }) {
  return {
    devices: ({ cursor, signal }) => request({ path: '/me/devices', query: { cursor }, signal }),
    signOutDevice: (deviceId) => request({ method: 'DELETE', path: `/me/devices/${deviceId}` }),
    remove: ({ requestId, code }) => request({ method: 'DELETE', path: '/me', body: { requestId, code } }),
    restore: () => request({ method: 'POST', path: '/me/restore' }),
    startOver: () => request({ method: 'POST', path: '/me/start-over' })
  }
}
