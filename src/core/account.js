// The services of one signed-in account. They hold that account's token and storage alone, so
// nothing of it can reach the next person who signs in on this phone.

import { createApi } from './api/api.js'
import { createAppLock } from './app-lock/app-lock.js'
import { createBackup } from './backup/backup.js'
import { createCache } from './cache/cache.js'
import { createFilesView } from './files/files-view.js'
import { createFolderLocks } from './folder-locks/folder-locks.js'
import { createLive } from './live/live.js'
import { createNotifications } from './notifications/notifications.js'
import { createOffline } from './offline/offline.js'
import { createOutbox } from './outbox/outbox.js'
import { createQueryClient } from './queries/query-client.js'
import { createRefresher } from './queries/refresher.js'
import { createSavedQueries } from './queries/saved-queries.js'
import { createProfile } from './session/profile.js'
import { accountWiped } from './store.js'
import { createUploads } from './uploads/uploads.js'

// Each is handed the account, and may use the services above it. It may have `start`, which never
// waits for the network, `stop`, and `wipe`, which must work without `start`.
const SERVICES = {
  live: createLive,
  profile: createProfile,
  savedQueries: createSavedQueries,
  refresher: createRefresher,
  filesView: createFilesView,
  cache: createCache,
  offline: createOffline,
  outbox: createOutbox,
  uploads: createUploads,
  backup: createBackup,
  folderLocks: createFolderLocks,
  appLock: createAppLock,
  notifications: createNotifications
}

export function createAccount ({ device, store, user, token, justSignedIn, saveUser, onSignedOut }) {
  const storages = []
  const services = []

  function openStorage (name) {
    const storage = device.storage.open(`${user.uid}-${name}`)
    storages.push(storage)

    return storage
  }

  async function start () {
    await Promise.all(services.map((service) => service.start?.()))
  }

  async function stop () {
    await Promise.all(services.map((service) => service.stop?.()))
    account.queryClient.clear()
  }

  async function wipe () {
    await Promise.all(services.map((service) => service.wipe?.()))
    await Promise.all(storages.map((storage) => storage.clear()))
    store.dispatch(accountWiped())
  }

  const readGrants = () => Object.values(store.getState().folderLocks.grants)
  const account = {
    uid: user.uid,
    userAtOpening: user,
    justSignedIn,
    token,
    device,
    store,
    api: createApi({ device, token, readGrants, onSignedOut }),
    queryClient: createQueryClient({ store }),
    openStorage,
    saveUser,
    start,
    stop,
    wipe
  }

  for (const [name, createService] of Object.entries(SERVICES)) {
    account[name] = createService(account)
    services.push(account[name])
  }

  return account
}
