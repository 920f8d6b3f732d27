// Whether an open page is showing saved data because the server could not be reached.

import { notifyManager, useQueryClient } from '@tanstack/react-query'
import { useCallback, useSyncExternalStore } from 'react'

import { isPassingFailure } from '#core/api/api-error.js'

import { useAction } from './use-action.js'

const NOT_REFRESHED = {
  type: 'active',
  predicate: ({ state }) => state.data !== undefined && isPassingFailure(state.error)
}

export function useFailedRefresh () {
  const queryClient = useQueryClient()
  const cache = queryClient.getQueryCache()

  const subscribe = useCallback((listener) => cache.subscribe(notifyManager.batchCalls(listener)), [cache])
  const failed = useSyncExternalStore(subscribe, () => cache.findAll(NOT_REFRESHED).length > 0)
  const retry = useAction({ run: () => queryClient.refetchQueries(NOT_REFRESHED) })

  return { failed, retry }
}
