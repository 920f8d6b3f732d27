// A folder with its path and rights, or undefined until they are known.

import { useQuery } from '@tanstack/react-query'

import { folderQuery } from '#core/files/queries.js'
import { ROOT_ID } from '#core/files/root-id.js'
import { useAccount } from '#views/hooks/use-core.js'

// The top is the same for everyone, so it needs no request and is there offline.
const TOP = { id: ROOT_ID, path: [], can: { upload: true, own: true } }

export function useFolder (folderId) {
  const { api } = useAccount()
  const { data } = useQuery({ ...folderQuery({ api, folderId }), enabled: folderId !== ROOT_ID })

  return folderId === ROOT_ID ? TOP : data
}
