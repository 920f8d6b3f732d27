// A folder with its path and rights, or undefined until they are known.

import { useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { folderQuery } from '#core/files/queries.js'
import { ROOT_ID } from '#core/files/root-id.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { useAccount } from '#views/hooks/use-core.js'

// The top is the same for everyone, so it needs no request and is there offline.
const TOP = { id: ROOT_ID, path: [], can: { upload: true, own: true } }

/** `listedAt` is when the list of its items last arrived. */
export function useFolder ({ folderId, listedAt }) {
  const { api, queryClient } = useAccount()
  const query = useQuery({ ...folderQuery({ api, folderId }), enabled: folderId !== ROOT_ID })

  // Retry and pull to refresh belong to the list, so a folder that failed with it follows it.
  const retryIfFailed = useEffectEvent(() => query.isError && query.refetch())
  useEffect(() => { retryIfFailed() }, [listedAt])

  if (folderId === ROOT_ID) return TOP
  return query.data ?? asItsParentListsIt({ queryClient, folderId })
}

// So that the breadcrumb is there at once, and still leads back if the folder never loads.
function asItsParentListsIt ({ queryClient, folderId }) {
  for (const [[, parentId], listing] of queryClient.getQueriesData({ queryKey: ['items'] })) {
    const parent = parentId === ROOT_ID ? TOP : queryClient.getQueryData(['folder', parentId])
    const folder = recordsOf(listing?.pages[0]).find(({ id }) => id === folderId)

    if (parent && folder) return { ...folder, path: [...parent.path, { id: folder.id, name: folder.name }] }
  }
}
