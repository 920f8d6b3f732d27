// Moves the app on or off screen. React Native's test double keeps listeners, but never calls them.

import { AppState } from 'react-native'

export function mockAppState () {
  const listeners = new Set()

  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener)

    return { remove: () => listeners.delete(listener) }
  })
  afterEach(() => listeners.clear())

  return function setAppState (state) {
    AppState.currentState = state
    listeners.forEach((listener) => listener(state))
  }
}
