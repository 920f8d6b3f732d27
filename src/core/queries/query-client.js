// One account's cache of what the server knows.

import { QueryCache, QueryClient } from '@tanstack/react-query'

import { isPassingFailure } from '#core/api/api-error.js'

const RETRIES = 2

export function createQueryClient ({ store }) {
  function retry (failures, error) {
    return failures < RETRIES && isPassingFailure(error) && store.getState().connection.online
  }

  // React Query would go on showing the last data beside the error.
  function dropRefusedData (error, query) {
    if (isRefusal(error)) query.setState({ data: undefined })
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: dropRefusedData }),
    defaultOptions: {
      // With no network a call fails at once and its screen says so, where the default would wait.
      queries: { networkMode: 'always', retry },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  })
}

export function isRefusal (error) {
  return error?.code === 'no_access' || error?.code === 'folder_locked'
}

export function markStale (queryClient, queryKeys) {
  for (const queryKey of queryKeys) queryClient.invalidateQueries({ queryKey })
}
