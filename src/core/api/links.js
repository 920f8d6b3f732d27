// The calls for public links and short links.

export function linkCalls ({ request }) {
  return {
    list: ({ fileId, cursor, signal }) => request({ path: '/links', query: { fileId, cursor }, signal }),
    create: ({ fileId, expiresAt }) => request({ method: 'POST', path: '/links', body: { fileId, expiresAt } }),
    disable: ({ id }) => request({ method: 'DELETE', path: `/links/${id}` }),
    shorten: ({ url }) => request({ method: 'POST', path: '/short', body: { url } })
  }
}
