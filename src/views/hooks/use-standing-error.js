// A query's error, kept while the query is tried again. React Query clears it at the start of each
// refetch, which would take a password prompt away from under the person's fingers.

import { useState } from 'react'

export function useStandingError (query) {
  const [lastError, setLastError] = useState(null)

  if (query.isLoading && query.errorUpdateCount > 0) return lastError
  if (query.error !== lastError) setLastError(query.error)

  return query.error
}
