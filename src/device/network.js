// The phone's connection. A listener may hear the same state more than once.

import NetInfo from '@react-native-community/netinfo'

import { appState } from './app-state.js'

function describe ({ type, details }) {
  return {
    // Android starts as 'unknown' and not connected, and a request is then worth trying.
    connected: type !== 'none',
    unmeteredWifi: type === 'wifi' && !details.isConnectionExpensive
  }
}

export function createNetwork () {
  // Left on, the library polls a Google address. The app asks its own server when it needs to know.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  // No event comes when a person marks their Wi-Fi as metered in the phone's settings.
  appState.subscribe((state) => {
    if (state === 'active') NetInfo.refresh()
  })

  return {
    current: async () => describe(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(describe(state)))
  }
}
