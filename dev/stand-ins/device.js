// A whole phone in memory. `device` has the shape that index.js builds from src/device/, and
// `controls` plays the person and the world around it. It runs in Node, Jest and the browser.

import { createSocketPush } from '#core/notifications/socket-push.js'

import { startAppRun } from './app-run.js'
import { createAppStateStandIn } from './app-state.js'
import { createBackgroundStandIn } from './background.js'
import { createBillingStandIn } from './billing.js'
import { createBiometricsStandIn } from './biometrics.js'
import { createCameraStandIn } from './camera.js'
import { createChannel } from './channel.js'
import { createClipboardStandIn } from './clipboard.js'
import { clockForRun, createMovableClock } from './clock.js'
import { createCrashReportsStandIn } from './crash-reports.js'
import { createDisk } from './disk.js'
import { createFileSystemStandIn } from './file-system.js'
import { createGalleryStandIn } from './gallery.js'
import { createLinkingStandIn } from './linking.js'
import { createNetworkStandIn } from './network.js'
import { createNotificationsStandIn } from './notifications.js'
import { createPickerStandIn } from './picker.js'
import { createScreenPrivacyStandIn } from './screen-privacy.js'
import { createSecretsStandIn } from './secrets.js'
import { createShareSheetStandIn } from './share-sheet.js'
import { openStandInSocket } from './socket.js'
import { createStorageStandIn } from './storage.js'
import { openTransferStandIn } from './transfer.js'

const PHONE_NAMES = { ios: 'iPhone', android: 'Google Pixel 8' }

function mapValues (object, change) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]))
}

/** Each part is `{ open(run), controls, reinstall? }`, and keeps its state between runs. */
function createParts ({ platform, clock, disk, fetch, changed }) {
  const appState = createAppStateStandIn({ platform, changed })
  const network = createNetworkStandIn({ fetch, changed })
  const gallery = createGalleryStandIn({ platform, clock, disk, appState, network })

  return {
    appState,
    network,
    gallery,
    fileSystem: createFileSystemStandIn({ platform, disk, contentOfAsset: gallery.controls.contentOf }),
    storage: createStorageStandIn(),
    secrets: createSecretsStandIn({ platform }),
    biometrics: createBiometricsStandIn({ platform, appState, changed }),
    screenPrivacy: createScreenPrivacyStandIn(),
    picker: createPickerStandIn({ platform, disk, appState }),
    shareSheet: createShareSheetStandIn({ disk, appState }),
    clipboard: createClipboardStandIn(),
    linking: createLinkingStandIn(),
    notifications: createNotificationsStandIn({ platform, appState, changed }),
    background: createBackgroundStandIn({ changed }),
    crashReports: createCrashReportsStandIn(),
    camera: createCameraStandIn({ platform, appState }),
    billing: createBillingStandIn()
  }
}

export function createStandInDevice ({
  platform = 'android',
  serverUrl,
  name = PHONE_NAMES[platform],
  clock = createMovableClock(),
  fetch = globalThis.fetch,
  WebSocket = globalThis.WebSocket,
  createPushService = createSocketPush,
  components
}) {
  const changed = createChannel()
  const disk = createDisk({ platform, clock })
  const parts = createParts({ platform, clock, disk, fetch, changed })
  const { appState, background, network, notifications } = parts
  let currentRun = null

  // Off screen, a phone runs timers only during a wake or under Android's progress notification.
  function isAwake () {
    const isOnScreen = appState.controls.current() !== 'background'

    return isOnScreen || background.isWoken() || notifications.controls.progress() !== null
  }

  function restart (launch) {
    currentRun?.end()
    disk.moveContainer()

    const run = startAppRun(launch)
    currentRun = run

    return {
      platform,
      name,
      serverUrl,
      createPushService,
      newId: () => crypto.randomUUID(),
      clock: clockForRun({ clock, run, isAwake, changed }),
      fetch: network.openFetch(run),
      openSocket: (url) => openStandInSocket({ url, WebSocket, network, run }),
      transfer: openTransferStandIn({ platform, disk, network, run }),
      ...mapValues(parts, (part) => part.open(run)),
      ...components
    }
  }

  function reinstall () {
    currentRun.end()
    disk.remove(disk.documentsDir())
    disk.remove(disk.cacheDir())
    for (const part of Object.values(parts)) part.reinstall?.()

    return restart()
  }

  const { fileSystem: files, ...controls } = mapValues(parts, (part) => part.controls)

  return {
    device: restart(),
    controls: {
      ...controls,
      files,
      clock,
      restart,
      reinstall,
      kill: () => currentRun.end(),
      onChange: changed.subscribe
    }
  }
}
