// A list of a query's items. It loads the next page near the end, pulls to refresh, and has a
// loading, an empty, an error and an offline state.

import { useMemo } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { recordsOf } from '#core/queries/paged-query.js'
import { common } from '#strings/common.js'
import { errorText } from '#strings/errors.js'
import { useRefreshControl } from '#views/hooks/use-refresh-control.jsx'

import { List } from './list.jsx'
import { LoadingState } from './loading-state.jsx'
import { Notice } from './notice.jsx'
import { QueryState } from './query-state.jsx'

export function PagedList ({ query, items, empty, ...listProps }) {
  const rows = useMemo(() => items ?? recordsOf(query.data), [items, query.data])
  const refreshControl = useRefreshControl(query.refetch)

  // Asking for a page would cancel a refetch under way and leave stale rows, so that goes first.
  async function loadMore () {
    const latest = query.isRefetching ? await query.refetch({ cancelRefetch: false }) : query
    if (latest.hasNextPage) await latest.fetchNextPage({ cancelRefetch: false })
  }

  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.state}
      >
        {query.data ? empty : <QueryState query={query} />}
      </ScrollView>
    )
  }

  return (
    <List
      data={rows}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      ListFooterComponent={<NextPageState query={query} onRetry={loadMore} />}
      {...listProps}
    />
  )
}

function NextPageState ({ query, onRetry }) {
  if (query.isFetchingNextPage) return <LoadingState />
  if (!query.isFetchNextPageError) return null

  return <Notice text={errorText(query.error)} action={{ label: common.retry, onPress: onRetry }} />
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 }
})
