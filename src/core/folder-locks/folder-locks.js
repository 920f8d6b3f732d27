// Opens locked folders, and closes them again when the app leaves the screen. The server enforces
// the lock; this side only makes sure that nothing seen under it stays in memory.

import { recordsOf } from '#core/queries/paged-query.js'

import { foldersRelocked, folderUnlocked } from './slice.js'

export function createFolderLocks ({ api, device, queryClient, store }) {
  const relockListeners = new Set()
  let stopWatching = null

  async function unlock ({ folderId, password }) {
    const { grant } = await api.locks.unlock({ folderId, password })
    // The answer may arrive after the app has left the screen.
    if (device.appState.current() === 'background') return

    store.dispatch(folderUnlocked({ folderId, grant }))
    await refetchEverything()
  }

  /** Gives the number of public links that the lock disabled. */
  async function setPassword ({ folderId, password, currentPassword }) {
    const linksDisabled = await api.locks.setPassword({ folderId, password, currentPassword })
    relock([folderId])
    await refetchEverything()

    return linksDisabled
  }

  async function removePassword ({ folderId, currentPassword }) {
    await api.locks.removePassword({ folderId, currentPassword })
    store.dispatch(foldersRelocked([folderId]))
    await refetchEverything()
  }

  async function deleteUnread ({ folderId, requestId, code }) {
    await api.locks.deleteUnread({ folderId, requestId, code })
    await refetchEverything()
  }

  // A first fetch that is under way would not be restarted, and was sent under the old locks.
  async function refetchEverything () {
    await queryClient.cancelQueries()
    queryClient.invalidateQueries()
  }

  function relock (folderIds) {
    store.dispatch(foldersRelocked(folderIds))

    // A request that is still on its way carries the old grants.
    queryClient.cancelQueries()
    queryClient.resetQueries({ predicate: (query) => showsLockedContents({ query, folderIds }) })
    for (const listener of relockListeners) listener()
  }

  function onAppState (state) {
    const openFolderIds = Object.keys(store.getState().folderLocks.grants)

    if (state === 'background' && openFolderIds.length > 0) relock(openFolderIds)
  }

  function subscribe (listener) {
    relockListeners.add(listener)

    return () => { relockListeners.delete(listener) }
  }

  return {
    unlock,
    setPassword,
    removePassword,
    deleteUnread,
    subscribe,
    start () { stopWatching = device.appState.subscribe(onAppState) },
    stop: () => stopWatching?.()
  }
}

function showsLockedContents ({ query, folderIds }) {
  const [kind, id] = query.queryKey
  if (kind === 'items' && folderIds.includes(id)) return true

  return recordsOf(query.state.data).some((record) => record.underLock || record.item?.underLock)
}
