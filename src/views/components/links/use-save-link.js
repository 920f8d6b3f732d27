// Makes a file's public link, changes its expiry or tries it again: one call does all three.

import { linkOfFileQuery } from '#core/links/queries.js'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

export function useSaveLink (fileId) {
  const { api, queryClient } = useAccount()
  const { queryKey } = linkOfFileQuery({ api, fileId })

  return useAction({
    run: (expiresAt) => api.links.create({ fileId, expiresAt }),
    stale: [['links']],
    onDone: (link) => queryClient.setQueryData(queryKey, { items: [link] })
  })
}
