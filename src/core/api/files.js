// The calls for folders, files, search and Trash.

import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'

import { inBatches } from '#core/batches.js'
import { ROOT_ID } from '#core/files/root-id.js'

const pathOf = (item) => `/${item.type}s/${item.id}`

// A path names the top 'root', and a body names it null.
const idInBody = (folderId) => (folderId === ROOT_ID ? null : folderId)

export function fileCalls ({ request }) {
  function move ({ item, folderId }) {
    const field = item.type === 'folder' ? 'parentId' : 'folderId'

    return request({ method: 'PATCH', path: pathOf(item), body: { [field]: idInBody(folderId) } })
  }

  // Whether these items, or anything inside them, are shared or have a public link.
  async function exposure (items) {
    const found = { hasShares: false, hasLinks: false }
    for (const ids of inBatches(items.map((item) => item.id), MAX_PAGE_SIZE)) {
      const answer = await request({ method: 'POST', path: '/items/exposure', body: { ids } })
      found.hasShares ||= answer.hasShares
      found.hasLinks ||= answer.hasLinks
    }

    return found
  }

  return {
    folder: (folderId) => request({ path: `/folders/${folderId}` }),
    file: (fileId) => request({ path: `/files/${fileId}` }),
    items: ({ folderId, signal, ...query }) => request({ path: `/folders/${folderId}/items`, query, signal }),

    createFolder: ({ name, parentId }) =>
      request({ method: 'POST', path: '/folders', body: { name, parentId: idInBody(parentId) } }),
    rename: ({ item, name }) => request({ method: 'PATCH', path: pathOf(item), body: { name } }),
    move,
    remove: (item) => request({ method: 'DELETE', path: pathOf(item) }),
    exposure,

    search: ({ query, cursor, signal }) => request({ path: '/search', query: { q: query, cursor }, signal }),
    recents: ({ cursor, signal }) => request({ path: '/recents', query: { cursor }, signal }),

    trash: ({ cursor, signal }) => request({ path: '/trash', query: { cursor }, signal }),
    restore: (item) => request({ method: 'POST', path: `/trash/${item.id}/restore` }),
    purge: (item) => request({ method: 'DELETE', path: `/trash/${item.id}` }),
    emptyTrash: () => request({ method: 'DELETE', path: '/trash' })
  }
}
