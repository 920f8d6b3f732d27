// Takes over going back: Android's button and gesture, and on iOS the drag from a page's edge.
// The handler that was enabled last is the one run.

import { createContext, useContext, useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useInFront } from './use-in-front.js'

// The set of handlers that the enclosing page's drag chooses from.
export const BackDragHandlers = createContext(null)

export function useBackPress (handler, enabled = true) {
  const listening = useInFront() && enabled
  const dragHandlers = useContext(BackDragHandlers)
  const onBackPress = useEffectEvent(handler)

  useEffect(() => {
    if (!listening) return

    function listener () {
      onBackPress()
      return true
    }

    if (Platform.OS === 'android') return BackHandler.addEventListener('hardwareBackPress', listener).remove

    dragHandlers?.add(listener)
    return () => dragHandlers?.delete(listener)
  }, [dragHandlers, listening])
}
