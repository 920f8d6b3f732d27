// The phone's connection.

import NetInfo from '@react-native-community/netinfo'

function describe ({ isConnected, type, details }) {
  return {
    // It is null until the system has said, and a request is then worth trying.
    connected: isConnected !== false,
    unmeteredWifi: isConnected === true && type === 'wifi' && !details.isConnectionExpensive
  }
}

export function createNetwork () {
  // Left on, the library polls a Google address. The app asks its own server when it needs to know.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    current: async () => describe(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(describe(state)))
  }
}
