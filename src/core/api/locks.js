// The calls that set, open and remove folder passwords.

export function lockCalls ({ request, requestHeaders }) {
  /** Gives the number of public links that the lock disabled. */
  async function setPassword ({ folderId, password, currentPassword }) {
    const headers = await requestHeaders({
      method: 'PUT',
      path: `/folders/${folderId}/password`,
      body: { password, currentPassword }
    })

    return Number(headers.get('Links-Disabled'))
  }

  return {
    setPassword,
    removePassword: ({ folderId, currentPassword }) =>
      request({ method: 'DELETE', path: `/folders/${folderId}/password`, body: { currentPassword } }),
    unlock: ({ folderId, password }) =>
      request({ method: 'POST', path: `/folders/${folderId}/unlock`, body: { password } }),
    deleteUnread: ({ folderId, requestId, code }) =>
      request({ method: 'POST', path: `/folders/${folderId}/delete-locked`, body: { requestId, code } }),
    lockedFolders: ({ cursor, signal }) => request({ path: '/locked-folders', query: { cursor }, signal })
  }
}
