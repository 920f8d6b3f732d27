// The file that the Viewer shows. It is drawn at once from what the phone already knows, and the
// server's answer then renames it or takes it away.

import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useLocation, useParams } from 'react-router-native'

import { fileQuery } from '#core/files/queries.js'
import { isRefusal } from '#core/queries/query-client.js'
import { useAccount } from '#views/hooks/use-core.js'

export function useViewedFile () {
  const { api, offline } = useAccount()
  const params = useParams()
  const [listed, show] = useState(useLocation().state?.file)
  const fileId = listed?.id ?? params.fileId

  // A listed file is saved with its list. Saved alone too, a long swipe would push every listing out.
  const query = useQuery({ ...fileQuery({ api, fileId }), meta: { persist: !listed } })
  const refusal = useLastRefusal(query)
  const offlineIsLoaded = useSelector((state) => state.offline.loaded)
  const someLockIsOpen = useSelector((state) => Object.keys(state.folderLocks.grants).length > 0)

  const kept = offlineIsLoaded ? offline.recordOf(fileId)?.item : null
  const known = query.data ?? listed ?? kept
  const isHidden = refusal || (known?.underLock && !someLockIsOpen)

  return { file: isHidden ? null : known, refusal, query, show }
}

// React Query forgets an error as soon as it asks again, and the file must stay hidden meanwhile.
function useLastRefusal (query) {
  const [refusal, setRefusal] = useState(null)

  if (isRefusal(query.error) && query.error !== refusal) setRefusal(query.error)
  if (query.isSuccess && refusal) setRefusal(null)

  return refusal
}
