// The owner's folders that have a password.

import { pagedQuery } from '#core/queries/paged-query.js'

export function lockedFoldersQuery ({ api }) {
  return pagedQuery({
    queryKey: ['lockedFolders'],
    fetchPage: api.locks.lockedFolders,
    meta: { persist: false }
  })
}
