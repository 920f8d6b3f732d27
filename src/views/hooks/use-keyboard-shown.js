// Whether the on-screen keyboard is up.

import { useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

const EVENTS = ['keyboardDidShow', 'keyboardDidHide']

function subscribe (listener) {
  const subscriptions = EVENTS.map((name) => Keyboard.addListener(name, listener))

  return () => subscriptions.forEach((subscription) => subscription.remove())
}

export function useKeyboardShown () {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible())
}
