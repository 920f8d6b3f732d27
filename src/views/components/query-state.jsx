// Stands in for a query that has no data yet: it is offline, has failed, or is loading.

import { common } from '#strings/common.js'
import { useOnline } from '#views/hooks/use-online.js'

import { EmptyState } from './empty-state.jsx'
import { ErrorState } from './error-state.jsx'
import { LoadingState } from './loading-state.jsx'

export function QueryState ({ query }) {
  const online = useOnline()

  if (!online) return <EmptyState icon='wifi-off' title={common.offlineTitle} hint={common.offlineHint} />
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />

  return <LoadingState />
}
