// Stands in for src/device/notifications.js.

import { createChannel } from './channel.js'

export function createNotificationsStandIn ({ platform, appState, changed }) {
  const presses = createChannel()
  const shown = []
  let allowed = false
  let promptAnswer = true
  let progress = null

  function takeFromTray (id) {
    const position = shown.findIndex((notification) => notification.id === id)
    if (position === -1) return null

    const [{ data }] = shown.splice(position, 1)
    changed.emit()

    return { id, data }
  }

  function setProgress (notice) {
    progress = notice
    changed.emit()
  }

  const calls = {
    isAllowed: () => allowed,

    async requestPermission () {
      await appState.showSystemScreen()
      allowed = promptAnswer

      return allowed
    },

    show ({ id, title, body, data = {} }) {
      if (Object.values(data).some((value) => typeof value !== 'string')) {
        throw new Error("'notification.data' takes string values")
      }
      if (!allowed) return

      takeFromTray(id)
      shown.push({ id, title, body, data })
      changed.emit()
    },

    clearAll () {
      shown.length = 0
      changed.emit()
    },

    // Android lets only a visible app start a foreground service.
    showProgress (notice) {
      const mayShow = progress !== null || appState.controls.current() === 'active'
      if (platform === 'android' && mayShow) setProgress(notice)
    },

    endProgress: () => setProgress(null)
  }

  function open (run) {
    const launchPress = takeFromTray(run.launch.pressed)
    let untoldPress = launchPress
    let echoedPress = launchPress
    run.onEnd(() => setProgress(null))

    function initialPress () {
      const press = untoldPress
      untoldPress = null

      return press
    }

    // The tap that launched the app also arrives as an event.
    function onPress (listener) {
      if (echoedPress) Promise.resolve(echoedPress).then(presses.emit)
      echoedPress = null

      return run.listen(presses, listener)
    }

    return { ...run.nativeCalls({ ...calls, initialPress }), onPress }
  }

  return {
    open,
    reinstall () { allowed = false },

    controls: {
      shown,
      progress: () => progress,
      press: (id) => presses.emit(takeFromTray(id)),
      setAllowed (isAllowed) { allowed = isAllowed },
      answerWith (isAllowed) { promptAnswer = isAllowed }
    }
  }
}
