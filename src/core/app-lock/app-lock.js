// Locks the screens behind a face or a fingerprint, at launch and after a minute away. The setting
// belongs to the account, so signing out and in again does not get round it.

import { MINUTE_MS } from '@khizana/common/time.js'

import { reportUnexpected } from '#core/report-unexpected.js'
import { appLockStrings } from '#strings/app-lock.js'

import { hideFromSwitcher } from './hide-from-switcher.js'
import { createSensor } from './sensor.js'
import { appLockChanged } from './slice.js'

const MAX_AWAY_MS = MINUTE_MS

export function createAppLock ({ device, store, openStorage, profile, userAtOpening, justSignedIn }) {
  const { appState, biometrics, clock } = device
  const sensor = createSensor({ biometrics, storage: openStorage('app-lock') })
  const report = reportUnexpected(device)
  const current = () => store.getState().appLock

  let subscriptions = []
  let stopped = false
  let sensorState = null
  let leftAt = null
  let openPrompt = null
  let promptIsDue = false
  // From a sign-in until the first minute away, the phone's passcode opens the lock too. That is
  // the way in for someone whose sensor has broken.
  let passcodePasses = justSignedIn

  let onOpened
  const firstOpening = new Promise((resolve) => { onOpened = resolve })

  async function start () {
    await checkSensor()
    subscriptions = [
      appState.subscribe(onAppState),
      store.subscribe(followSetting),
      hideFromSwitcher({ device, store })
    ]

    if (current().enabled) lock()
    else onOpened()

    onAppState(appState.current())
  }

  function stop () {
    stopped = true
    for (const unsubscribe of subscriptions) unsubscribe()
  }

  // A prompt may be answered after a sign-out, when the store belongs to the next account.
  function change (changes) {
    if (!stopped) store.dispatch(appLockChanged(changes))
  }

  async function checkSensor () {
    sensorState = await sensor.check()
    change({ enrolled: sensorState.enrolled })
    followSetting()
  }

  function followSetting () {
    const user = store.getState().session.user ?? userAtOpening
    const enabled = Boolean(user.biometricLock) && sensorState.canLock

    if (enabled !== current().enabled) change({ enabled })
  }

  function lock () {
    promptIsDue = true
    change({ locked: true, failed: false })
  }

  function onAppState (state) {
    if (state === 'background') onLeave()
    if (state !== 'active') return

    if (leftAt !== null) onReturn()
    if (promptIsDue) unlock().catch(report)
  }

  function onLeave () {
    leftAt ??= clock.now()
    // Android's passcode prompt is a screen of its own, and coming back from it must not reopen it.
    promptIsDue = current().locked && !openPrompt
    change({ away: true })
  }

  function onReturn () {
    const awayMs = clock.now() - leftAt
    leftAt = null

    // A clock that was set back could hide any length of time.
    if (awayMs > MAX_AWAY_MS || awayMs < 0) {
      passcodePasses = false
      if (current().enabled) lock()
    }
    change({ away: false })
    checkSensor().catch(report)
  }

  function recognise (title) {
    openPrompt ??= biometrics
      .confirm({ title, allowPasscode: passcodePasses || sensorState.unsure })
      .finally(() => { openPrompt = null })

    return openPrompt
  }

  async function unlock () {
    promptIsDue = false
    // A prompt that breaks counts as a failed one, which offers to sign out.
    const recognised = await recognise(appLockStrings.unlockPrompt).catch(report)
    change({ locked: !recognised, failed: !recognised })
    if (!recognised) return

    onOpened()
    if (!sensorState.unsure) return

    await sensor.settleAfterPasscode()
    await checkSensor()
  }

  // Turning it on asks too, so that nobody locks the app behind a face that is not theirs.
  async function setEnabled (enabled) {
    const title = enabled ? appLockStrings.turnOnPrompt : appLockStrings.turnOffPrompt

    if (await recognise(title)) await profile.update({ biometricLock: enabled })
  }

  // Any other prompt of the system would cancel the lock's, so it waits for `firstOpening`.
  return { start, stop, unlock, setEnabled, firstOpening }
}
