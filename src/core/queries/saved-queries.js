// Keeps listings on the phone, so that screens draw before the network answers and without it.
// Each is stored under its own key and read only when a screen asks for it.

import { partialMatchKey } from '@tanstack/react-query'

import { ROOT_ID } from '#core/files/root-id.js'
import { reportUnexpected } from '#core/report-unexpected.js'
import { createTurns } from '#core/turns.js'

import { recordsOf } from './paged-query.js'
import { isRefusal } from './query-client.js'

const MAX_SAVED_QUERIES = 400
// Android cannot read back a value of more than about 2 MB.
const MAX_SAVED_RECORDS = 1000
const INDEX_KEY = 'index'
const KEYED_BY_ITEM = ['folder', 'items', 'file']

export function createSavedQueries ({ api, device, live, openStorage, queryClient }) {
  const storage = openStorage('queries')
  const queryCache = queryClient.getQueryCache()
  const report = reportUnexpected(device)
  const inTurn = createTurns()
  let subscriptions = []
  /** Query hash → ids of the folders and files that it tells about, least recently saved first. */
  let index = new Map()

  async function start () {
    subscriptions = [queryCache.subscribe(onCacheEvent), live.subscribe(onLiveEvent)]

    await inTurn(async () => {
      index = new Map(await storage.get(INDEX_KEY))
    })
  }

  async function stop () {
    for (const unsubscribe of subscriptions) unsubscribe()

    // With an empty index, a check that is still on its way has nothing to write.
    await inTurn(() => index.clear())
  }

  function onCacheEvent ({ type, action, query }) {
    if (query.meta?.persist === false) return

    if (type === 'added') inTurn(() => restore(query)).catch(report)
    if (action?.type === 'success' && !action.manual) inTurn(() => save(query)).catch(report)
    if (isRefusal(action?.error)) inTurn(() => forget([query.queryHash])).catch(report)
  }

  async function onLiveEvent ({ kind }) {
    if (kind === 'ready' || kind === 'sharesChanged') await forgetWithdrawn()
  }

  async function restore (query) {
    if (!index.has(query.queryHash)) return

    const data = await storage.get(query.queryHash)
    const answered = query.state.data !== undefined || isRefusal(query.state.error)
    if (data && !answered) queryClient.setQueryData(query.queryKey, data, { updatedAt: 0 })
  }

  /** The data last saved under any key that starts with `keyStart`, or null. */
  function latest (keyStart) {
    return inTurn(() => {
      const hash = [...index.keys()].reverse().find((saved) => partialMatchKey(JSON.parse(saved), keyStart))

      return hash ? storage.get(hash) : null
    })
  }

  async function save ({ queryHash, queryKey, state }) {
    const data = firstPages(state.data)
    const records = recordsOf(data)
    if (!data || records.length > MAX_SAVED_RECORDS || records.some(isUnderLock)) return forget([queryHash])

    index.delete(queryHash)
    index.set(queryHash, idsToldAbout({ queryKey, records }))
    await storage.setMany({ [INDEX_KEY]: [...index], [queryHash]: data })

    await forget([...index.keys()].slice(0, -MAX_SAVED_QUERIES))
  }

  async function forget (hashes) {
    const saved = hashes.filter((hash) => index.has(hash))
    if (saved.length === 0) return

    await storage.removeMany(saved)
    for (const hash of saved) index.delete(hash)
    await storage.set(INDEX_KEY, [...index])
  }

  // After a revoke, a deletion or a new folder password, the names leave the phone too.
  async function forgetWithdrawn () {
    const ids = await inTurn(() => new Set([...index.values()].flat()))
    const withdrawn = new Set(await api.sharing.withdrawn([...ids]))
    const hashes = [...index.keys()].filter((hash) => index.get(hash).some((id) => withdrawn.has(id)))

    queryClient.removeQueries({ type: 'inactive', predicate: (query) => hashes.includes(query.queryHash) })
    await inTurn(() => forget(hashes))
  }

  return { start, stop, latest }
}

function isUnderLock (record) {
  return record.underLock || record.item?.underLock
}

function firstPages (data) {
  if (!data?.pages) return data

  const pageCount = Math.floor(MAX_SAVED_RECORDS / Math.max(1, data.pages[0].items.length))

  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
}

function idsToldAbout ({ queryKey: [kind, id], records }) {
  if (KEYED_BY_ITEM.includes(kind)) return id === ROOT_ID ? [] : [id]

  const ids = records.map((record) => record.folderId ?? record.fileId ?? record.itemId)

  return [...new Set(ids.filter(Boolean))]
}
