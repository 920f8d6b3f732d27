// The calls about notifications.

export function notificationCalls ({ request }) {
  return {
    list: ({ cursor } = {}) => request({ path: '/notifications', query: { cursor } }),
    markRead: (ids) => request({ method: 'POST', path: '/notifications/read', body: { ids } }),
    savePushToken: (token) => request({ method: 'PUT', path: '/me/push-token', body: { token } })
  }
}
