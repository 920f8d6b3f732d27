// Keeps chosen files and folders on the phone, and tells the screens how far that has come.

import { ApiError } from '#core/api/api-error.js'
import { watchConnection } from '#core/connection/watch-connection.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { reportUnexpected } from '#core/report-unexpected.js'

import { createCopies } from './copies.js'
import { createKeeper } from './keeper.js'
import { createKeptItems } from './kept-items.js'
import { keptListing } from './kept-listing.js'
import { keptChanged } from './slice.js'
import { summarize, totalOf } from './summary.js'

const PUBLISH_EVERY_MS = 250

const folderIdsOf = (records) => records.filter(({ item }) => item.type === 'folder').map(({ item }) => item.id)

export function createOffline (account) {
  const { device, live, queryClient, store } = account
  const report = reportUnexpected(device)
  const kept = createKeptItems(account.openStorage('offline'))
  const copies = createCopies(account, kept)
  const keeper = createKeeper(account, { kept, copies, onChange: publishSoon })
  let subscriptions = []
  let loaded = null
  let cancelPublish = null
  let stopped = false

  /** Resolves once the choice is stored. Asking again retries what failed, over any network. */
  async function keep (item) {
    if (item.locked || item.underLock) throw new ApiError({ code: 'folder_locked' })

    await loaded
    const beneath = kept.heldBy(item.id).flatMap(kept.treeOf).filter((record) => !record.copy)
    const asked = [{ item, chosen: true }, ...beneath]
    for (const record of asked) keeper.failures.delete(record.item.id)
    await kept.save(asked.map((record) => ({ ...record, waitsForWifi: false, listedAt: null })))

    keeper.catchUp(folderIdsOf(asked)).catch(report)
    publish()
  }

  async function unchoose (isMeant) {
    await loaded
    await kept.save(kept.chosen().filter(isMeant).map(({ item }) => ({ item, chosen: false })))
    await keeper.dropStrays()
    publish()
  }

  async function onLiveEvent ({ kind, folderId }) {
    await loaded

    if (kind === 'folderChanged') {
      const isInIt = ({ item }) => (item.type === 'file' ? item.folderId : item.parentId) === folderId
      await keeper.dropWithdrawn(Object.values(store.getState().offline.kept).filter(isInIt))
      if (kept.get(folderId)) await keeper.catchUp([folderId])
    }

    if (kind === 'ready' || kind === 'sharesChanged') {
      // A background run is too short to download in.
      if (device.appState.current() !== 'background') refreshAll()
      await keeper.dropWithdrawn(kept.all())
    }
  }

  function refreshAll () {
    loaded.then(() => keeper.resume(folderIdsOf(kept.all()))).catch(report)
  }

  // No kept folder lists a chosen item, so its name and place come from the lists that are opened.
  function onQueryEvent ({ action, query }) {
    if (action?.type !== 'success' || action.manual) return

    const changed = recordsOf(query.state.data).filter((item) => kept.isOutdated(item) && !item.underLock)
    if (changed.length > 0) kept.save(changed.map((item) => ({ item }))).then(publish, report)
  }

  function publishSoon () {
    if (!stopped) cancelPublish ??= device.clock.after(PUBLISH_EVERY_MS, publish)
  }

  function publish () {
    cancelPublish?.()
    cancelPublish = null
    if (stopped) return

    const { failures, receivedBytes } = keeper
    const { connection } = store.getState()
    const summaries = kept.chosen().map((record) => {
      const summary = summarize({ records: kept.treeOf(record), failures, receivedBytes, connection })

      return [record.item.id, { item: record.item, ...summary }]
    })
    const totalBytes = totalOf(kept.all(), ({ copy }) => copy?.sizeBytes ?? 0)

    store.dispatch(keptChanged({ kept: Object.fromEntries(summaries), totalBytes }))
  }

  function start () {
    loaded = kept.load().then(copies.matchRecords).then(publish)
    subscriptions = [
      live.subscribe(onLiveEvent),
      watchConnection(store, refreshAll),
      device.appState.subscribe((state) => state === 'active' && refreshAll()),
      queryClient.getQueryCache().subscribe(onQueryEvent)
    ]

    if (device.appState.current() === 'background') loaded.catch(report)
    else refreshAll()
  }

  async function stop () {
    stopped = true
    cancelPublish?.()
    for (const unsubscribe of subscriptions) unsubscribe()
    keeper.stop()
    copies.close()

    await kept.close()
  }

  return {
    keep,
    remove: (item) => unchoose((record) => record.item.id === item.id),
    clear: () => unchoose(() => true),
    find: copies.find,
    recordOf: kept.get,
    listing: (options) => keptListing(kept, options),
    start,
    stop,
    wipe: copies.wipe
  }
}
