// Brings the phone in line with what is kept: drops what was withdrawn, lists the folders that
// changed, and downloads what is missing. It tries again by itself after a passing failure.

import { SECOND_MS } from '@khizana/common/time.js'

import { isPassingFailure } from '#core/api/api-error.js'
import { reportUnexpected } from '#core/report-unexpected.js'
import { createTurns } from '#core/turns.js'

import { createFolderFollower } from './folder-follower.js'
import { createSaveQueue } from './save-queue.js'

const RETRY_MS = 30 * SECOND_MS

export function createKeeper (account, { kept, copies, onChange }) {
  const { api, device, store } = account
  const report = reportUnexpected(device)
  const inTurn = createTurns()
  const follower = createFolderFollower(account, { kept, onAdded: refill, onFailure })
  const queue = createSaveQueue(account, { kept, copies, onChange, onFailure })
  /** Item id → why it could not be listed or downloaded. */
  const failures = new Map()
  let cancelRetry = null
  let stopped = false

  function onFailure ({ itemId, error }) {
    if (stopped) return

    report(error)
    failures.set(itemId, error)
    if (isPassingFailure(error)) cancelRetry ??= device.clock.after(RETRY_MS, () => resume().catch(report))
  }

  function refill () {
    if (!stopped) queue.refill({ skip: failures })
  }

  // Strays go only after every folder is listed, so that a file which moved between two keeps its copy.
  function catchUp (folderIds = []) {
    folderIds.forEach(follower.markStale)
    refill()

    return inTurn(async () => {
      if (stopped || !store.getState().connection.online) return

      await follower.catchUp()
      await dropStrays()
    })
  }

  /** Goes on after the network or the server was away. */
  function resume (folderIds = []) {
    cancelRetry?.()
    cancelRetry = null

    const interruptedIds = [...failures.keys()].filter((id) => isPassingFailure(failures.get(id)))
    for (const id of interruptedIds) failures.delete(id)

    return catchUp([...folderIds, ...interruptedIds.filter((id) => kept.get(id)?.item.type === 'folder')])
  }

  async function drop (records) {
    for (const { item } of records) failures.delete(item.id)

    const dropping = copies.drop(records)
    refill()
    await dropping
  }

  const dropStrays = () => drop(kept.strays())

  /** Of these records, drops those that were deleted, revoked or put under a lock. */
  async function dropWithdrawn (records) {
    const withdrawnIds = await api.sharing.withdrawn(records.map((record) => record.item.id))
    if (withdrawnIds.length === 0) return

    await drop(withdrawnIds.map(kept.get).filter(Boolean))
    await dropStrays()
  }

  function stop () {
    stopped = true
    cancelRetry?.()
    follower.stop()
    queue.stop()
  }

  return { failures, receivedBytes: queue.receivedBytes, catchUp, resume, dropStrays, dropWithdrawn, stop }
}
