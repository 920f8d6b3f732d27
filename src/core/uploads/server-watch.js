// Knows whether the server can be reached, and whose fault a failure was. While it cannot be
// reached uploads wait, so that a tunnel or an outage uses up no file's attempts.

import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { withWatchdog } from './watchdog.js'

const HEALTH_TIMEOUT_MS = 15 * SECOND_MS
const FIRST_WAIT_MS = 2 * SECOND_MS
const LONGEST_WAIT_MS = MINUTE_MS
const TRY_LATER = ['unavailable', 'rate_limited']

export function createServerWatch ({ device, api }, { onChange }) {
  const { clock } = device
  const lifetime = new AbortController()
  let network = { connected: false, unmeteredWifi: false }
  let isServerDown = false
  let waitMs = FIRST_WAIT_MS
  let cancelProbe = null
  let unsubscribe = null

  function serverAnswers () {
    const limits = { clock, signal: lifetime.signal, quietMs: HEALTH_TIMEOUT_MS }
    const health = withWatchdog(limits, ({ signal }) => api.uploads.checkHealth({ signal }))

    return health.then(() => true, () => false)
  }

  function probeLater () {
    cancelProbe?.()
    if (lifetime.signal.aborted || !network.connected) return

    cancelProbe = clock.after(waitMs, async () => {
      if (await serverAnswers()) stopWaiting()
      else if (isServerDown) probeLater()
    })
    waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS)
  }

  function waitForServer () {
    if (isServerDown) return

    isServerDown = true
    probeLater()
    onChange()
  }

  function stopWaiting () {
    cancelProbe?.()
    isServerDown = false
    onChange()
  }

  function noteSuccess () {
    waitMs = FIRST_WAIT_MS
  }

  function noteNetwork ({ connected, unmeteredWifi }) {
    if (connected === network.connected && unmeteredWifi === network.unmeteredWifi) return

    network = { connected, unmeteredWifi }
    waitMs = FIRST_WAIT_MS
    stopWaiting()
  }

  /** True when a request failed through no fault of its file. Uploads then wait for the server. */
  async function excuses (error) {
    if (!TRY_LATER.includes(error.code) && await serverAnswers()) return false

    waitForServer()
    return true
  }

  function waitReason () {
    if (!network.connected) return 'offline'
    return isServerDown ? 'serverDown' : null
  }

  // A suspended app hears of no change, so each wake asks again. A change that is heard while
  // asking is newer than the answer.
  async function refresh () {
    const known = network
    const answer = await device.network.current()
    if (network === known) noteNetwork(answer)

    stopWaiting()
  }

  async function start () {
    unsubscribe = device.network.subscribe(noteNetwork)
    await refresh()
  }

  function stop () {
    unsubscribe?.()
    cancelProbe?.()
    lifetime.abort()
  }

  return { start, stop, refresh, excuses, waitForServer, noteSuccess, waitReason, network: () => network }
}
