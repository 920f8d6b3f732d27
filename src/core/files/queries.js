// The queries behind Files, Search and Trash.

import { pagedQuery } from '#core/queries/paged-query.js'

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
