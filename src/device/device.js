// The phone as the app sees it: one small adapter for each native library. dev/stand-ins/ builds
// the same shape, and docs/phone.md describes it.

import Clipboard from '@react-native-clipboard/clipboard'
import { Platform } from 'react-native'
import uuid from 'react-native-uuid'

import { freeBilling } from '#core/billing/free-billing.js'
import { createSocketPush } from '#core/notifications/socket-push.js'

import { appState } from './app-state.js'
import { createBackground } from './background.js'
import { biometrics } from './biometrics.js'
import { camera } from './camera.js'
import { clock } from './clock.js'
import { createCrashReports } from './crash-reports.js'
import { fileSystem } from './file-system.js'
import { gallery } from './gallery.js'
import { fetchText } from './http.js'
import { Scanner, Video, WebView } from './lazy-components.jsx'
import { createLinking } from './linking.js'
import { createNetwork } from './network.js'
import { createNotifications } from './notifications.js'
import { picker } from './picker.js'
import { screenPrivacy } from './screen-privacy.js'
import { secrets } from './secrets.js'
import { checkedServerUrl } from './server-url.js'
import { shareSheet } from './share-sheet.js'
import { storage } from './storage.js'
import { transfer } from './transfer.js'

function phoneName () {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone'

  return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
}

export function createDevice ({ serverUrl }) {
  const crashReports = createCrashReports()

  return {
    platform: Platform.OS,
    name: phoneName(),
    serverUrl: checkedServerUrl({ serverUrl, isRelease: !globalThis.__DEV__ }),
    newId: () => uuid.v4(),
    fetch: fetchText,
    openSocket: (url) => new WebSocket(url),
    clipboard: { copy: (text) => Clipboard.setString(text) },
    linking: createLinking(),
    network: createNetwork(),
    notifications: createNotifications(),
    background: createBackground({ crashReports }),
    billing: freeBilling,
    createPushService: createSocketPush,
    appState,
    biometrics,
    camera,
    clock,
    crashReports,
    fileSystem,
    gallery,
    picker,
    screenPrivacy,
    secrets,
    shareSheet,
    storage,
    transfer,
    Scanner,
    Video,
    WebView
  }
}
