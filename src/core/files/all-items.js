// Everything directly in a folder, however many pages that takes.

import { fetchEveryPage } from '#core/queries/paged-query.js'

export function allItems ({ api, folderId, signal }) {
  return fetchEveryPage((page) => api.files.items({ folderId, signal, ...page }))
}
