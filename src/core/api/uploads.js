// The server calls behind uploads and the gallery backup. `options` is passed on to the client:
// `signal`, `grants`, and for bytes `file` and `onProgress`.

import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'

export function uploadCalls (client) {
  return {
    checkHealth: (options) => client.request({ method: 'GET', path: '/health', ...options }),

    knownHashes: ({ hashes, ...options }) =>
      client.request({ method: 'POST', path: '/files/known', body: { hashes }, ...options }),

    deletedHashes: ({ cursor }) =>
      client.request({ method: 'GET', path: '/files/deleted-hashes', query: { cursor, limit: MAX_PAGE_SIZE } }),

    sendWhole: ({ id, fields, ...options }) =>
      client.upload({ path: `/uploads/${id}`, query: fields, ...options }),

    open: ({ id, fields, ...options }) =>
      client.request({ method: 'POST', path: '/uploads', body: { id, ...fields }, ...options }),

    sendPart: ({ id, number, ...options }) =>
      client.upload({ path: `/uploads/${id}/parts/${number}`, ...options }),

    complete: ({ id, ...options }) =>
      client.request({ method: 'POST', path: `/uploads/${id}/complete`, ...options }),

    discard: ({ id }) => client.request({ method: 'DELETE', path: `/uploads/${id}` })
  }
}
