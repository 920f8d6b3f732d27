// The queries behind Files, Search and Trash.

import { pagedQuery } from '#core/queries/paged-query.js'

// What a change in any folder makes stale, besides that folder's own listing.
export const ACROSS_FOLDERS_KEYS = [
  'folder', 'file', 'photos', 'search', 'recents', 'trash', 'shares', 'links', 'lockedFolders', 'me'
].map((name) => [name])

// What is stale once an item has been renamed, moved, deleted or restored.
export const TREE_KEYS = [['items'], ...ACROSS_FOLDERS_KEYS]

export function folderQuery ({ api, folderId }) {
  return { queryKey: ['folder', folderId], queryFn: () => api.files.folder(folderId) }
}

export function fileQuery ({ api, fileId }) {
  return { queryKey: ['file', fileId], queryFn: () => api.files.file(fileId) }
}

export function itemsQuery ({ api, folderId, sort = 'name', order = 'asc' }) {
  return pagedQuery({
    queryKey: ['items', folderId, sort, order],
    fetchPage: (page) => api.files.items({ folderId, sort, order, ...page })
  })
}

// A listing puts folders first, so the first file ends it.
export function subfoldersQuery ({ api, folderId }) {
  async function fetchPage (page) {
    const { items, nextCursor } = await api.files.items({ folderId, ...page })
    const folders = items.filter((item) => item.type === 'folder')

    return { items: folders, nextCursor: folders.length === items.length ? nextCursor : null }
  }

  return pagedQuery({ queryKey: ['items', folderId, 'folders'], fetchPage, meta: { persist: false } })
}

export function searchQuery ({ api, text }) {
  return pagedQuery({
    queryKey: ['search', text],
    fetchPage: (page) => api.files.search({ query: text, ...page }),
    meta: { persist: false }
  })
}

export function recentsQuery ({ api }) {
  return pagedQuery({ queryKey: ['recents'], fetchPage: api.files.recents })
}

export function trashQuery ({ api }) {
  return pagedQuery({ queryKey: ['trash'], fetchPage: api.files.trash, meta: { persist: false } })
}
