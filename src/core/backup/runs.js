// When the backup runs: on opening, on a return to the foreground, when the connection comes back,
// and in the background task. A run that is asked for during another joins it.

import { SECOND_MS } from '@khizana/common/time.js'
import { reportUnexpected } from '#core/report-unexpected.js'
import { createProgress } from './progress.js'
import { createProgressNotice } from './progress-notice.js'
import { publishBackup } from './slice.js'

const TIME_TO_STOP_MS = 2 * SECOND_MS

export function createRuns (account, parts) {
  const { device } = account
  const { queue, serverWatch, onChange, subscribe, whenStarted } = account.uploads.shared
  const { lifetime, settings, galleryUploads, feeders, scanner, recheck, room, waitReason } = parts
  const progress = createProgress(account, parts)
  const notice = createProgressNotice(account)
  const report = reportUnexpected(device)
  const waiters = []
  let loaded = null
  let wasConnected = true
  let wasAway = device.appState.current() !== 'active'
  let unsubscribers = []

  const isBusy = () => [scanner, queue, room, recheck, ...feeders].some((part) => part.isBusy())
  const releaseWaiters = () => waiters.splice(0).forEach((resolve) => resolve())

  function review () {
    for (const feeder of feeders) feeder.review()
    publishBackup(account.store, progress())
    notice.review()

    if (!isBusy()) releaseWaiters()
  }

  /** Resolves when everything is stored, or when what is left has to wait. */
  async function run () {
    await loaded
    await serverWatch.refresh()
    if (lifetime.aborted) return

    queue.wake()
    scanner.request()
    room.check()
    const mayRecheck = settings.current().isOn && !waitReason()
    if (mayRecheck && recheck.isDue()) recheck.all().catch(report)

    await new Promise((resolve) => {
      waiters.push(resolve)
      onChange()
    })
  }

  function within (ms, work) {
    return new Promise((resolve, reject) => {
      const cancelTimer = device.clock.after(ms, resolve)
      work.then(resolve, reject).finally(cancelTimer)
    })
  }

  async function runFor ({ ms }) {
    await within(ms - TIME_TO_STOP_MS, run())
    if (device.appState.current() === 'active' || notice.isShown()) return

    queue.rest()
    await within(TIME_TO_STOP_MS, queue.whenTripsEnd())
  }

  function onAppState (state) {
    if (state === 'background') wasAway = true
    if (state !== 'active') return

    if (wasAway) run().catch(report)
    else queue.wake()
    wasAway = false
  }

  function onNetwork ({ connected, unmeteredWifi }) {
    const isConnected = settings.current().wifiOnly ? unmeteredWifi : connected
    if (isConnected && !wasConnected) run().catch(report)
    wasConnected = isConnected
  }

  // The first screen waits for the settings alone.
  async function start () {
    await settings.load()
    publishBackup(account.store, progress())

    loaded = Promise.all([whenStarted(), galleryUploads.load()])
    unsubscribers = [
      subscribe(review),
      device.appState.subscribe(onAppState),
      device.network.subscribe(onNetwork),
      account.live.subscribe(room.check)
    ]
    run().catch(report)
  }

  function stop () {
    for (const unsubscribe of unsubscribers) unsubscribe()
    for (const feeder of feeders) feeder.review()
    scanner.cancel()
    room.stop()
    notice.end()
    releaseWaiters()
  }

  return { start, stop, run, runFor }
}
