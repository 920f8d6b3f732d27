// Marks queries stale when the socket says that something changed. An event never carries data,
// so one that is repeated or lost cannot make a screen wrong.

import { SECOND_MS } from '@khizana/common/time.js'
import { partialMatchKey } from '@tanstack/react-query'

import { watchConnection } from '#core/connection/watch-connection.js'
import { ACROSS_FOLDERS_KEYS } from '#core/files/queries.js'
import { ROOT_ID } from '#core/files/root-id.js'

const EVERYTHING = []
const REST_MS = SECOND_MS

function staleKeys (event) {
  switch (event.kind) {
    case 'folderChanged':
      return [['items', event.folderId ?? ROOT_ID], ...ACROSS_FOLDERS_KEYS]
    case 'shareReceived':
      return [['shares'], ['notifications']]
    case 'linksChanged':
      return [['links']]
    default:
      return [EVERYTHING]
  }
}

export function createRefresher ({ device, live, queryClient, store }) {
  const waiting = new Map()
  let subscriptions = []
  let busy = false
  let cancelRest = null

  function markStale (keys) {
    for (const key of keys) waiting.set(key.join(), key)
    if (!busy) refetch()
  }

  // The first change shows at once. Those that follow while it loads, or in the rest after it,
  // become one more refetch, so a backup of thousands of photos cannot keep the list loading.
  async function refetch () {
    const keys = [...waiting.values()]
    waiting.clear()
    busy = keys.length > 0
    if (!busy) return

    const filters = { predicate: (query) => keys.some((key) => partialMatchKey(query.queryKey, key)) }

    // A fetch that is already on its way may have been answered before the change.
    const loading = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })
    markStale(loading.map((query) => query.queryKey))

    await queryClient.invalidateQueries(filters, { cancelRefetch: false })
    if (subscriptions.length > 0) cancelRest = device.clock.after(REST_MS, refetch)
  }

  function start () {
    subscriptions = [
      live.subscribe((event) => markStale(staleKeys(event))),
      // Some networks let no socket through.
      watchConnection(store, ({ online }) => online && markStale([EVERYTHING])),
      device.appState.subscribe((state) => state === 'active' && markStale([EVERYTHING]))
    ]
  }

  function stop () {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
    cancelRest?.()
  }

  return { start, stop }
}
