// The server's calls for public links and short links.

export function linkCalls (client) {
  return {
    list: ({ fileId, cursor, signal }) =>
      client.request({ method: 'GET', path: '/links', query: { fileId, cursor }, signal }),

    create: ({ fileId, expiresAt }) =>
      client.request({ method: 'POST', path: '/links', body: { fileId, expiresAt } }),

    disable: ({ id }) => client.request({ method: 'DELETE', path: `/links/${id}` }),

    shorten: ({ url }) => client.request({ method: 'POST', path: '/short', body: { url } })
  }
}
