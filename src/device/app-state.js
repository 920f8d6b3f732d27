// Whether the app is on screen: 'active', 'inactive' (iOS, under a prompt) or 'background'.

import { AppState } from 'react-native'

export const appState = {
  current: () => AppState.currentState,

  subscribe (listener) {
    const subscription = AppState.addEventListener('change', listener)

    return () => subscription.remove()
  }
}
