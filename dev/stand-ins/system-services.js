// The stand-ins that only remember what they were asked: clipboard, links, camera permission,
// background wake-ups, the app switcher's cover and crash reports.

import { createChannel } from './channel.js'

export function createClipboardStandIn () {
  let copied = null

  return {
    open: () => ({ copy (text) { copied = text } }),
    controls: { text: () => copied }
  }
}

export function createLinkingStandIn () {
  const arrivals = createChannel()
  const opened = []

  return {
    open: (run) => ({
      subscribe: (listener) => run.listen(arrivals, listener),
      ...run.nativeCalls({
        initialUrl: () => run.launch.url ?? null,
        open (url) { opened.push(url) },
        openSettings () { opened.push('settings') }
      })
    }),
    controls: { opened, arrive: arrivals.emit }
  }
}

export function createCameraStandIn ({ platform, appState }) {
  let status = 'undetermined'
  let promptAnswer = 'granted'

  return {
    open: (run) => run.nativeCalls({
      // Android says 'denied' before it has ever been asked.
      permission: () => platform === 'android' && status === 'undetermined' ? 'denied' : status,

      async requestPermission () {
        if (status !== 'granted') await appState.showSystemScreen()
        if (status === 'undetermined') status = promptAnswer

        return status
      }
    }),
    reinstall () { status = 'undetermined' },
    controls: {
      setPermission (newStatus) { status = newStatus },
      answerWith (answer) { promptAnswer = answer }
    }
  }
}

export function createBackgroundStandIn ({ changed }) {
  let wakeTask = null
  let isWoken = false

  async function wake () {
    isWoken = true
    changed.emit()

    try {
      await wakeTask()
    } finally {
      isWoken = false
    }
  }

  return {
    open () {
      isWoken = false

      return { onWake (task) { wakeTask = task } }
    },
    isWoken: () => isWoken,
    controls: { wake }
  }
}

export function createScreenPrivacyStandIn () {
  let hidden = false

  return {
    open (run) {
      hidden = false

      return {
        setHidden (isHidden) {
          if (run.isAlive()) hidden = isHidden
        }
      }
    },
    controls: { isHidden: () => hidden }
  }
}

export function createCrashReportsStandIn () {
  const recorded = []

  return {
    open: () => ({ record (error) { recorded.push(error) } }),
    controls: { recorded }
  }
}
