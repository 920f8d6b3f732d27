// Lets a finger drag a sheet or a page away. A short drag springs back.

import { useEffect, useRef, useState } from 'react'
import { Animated, PanResponder } from 'react-native'

const STARTS_AFTER = 8
const AWAY_AFTER = 80

/**
 * `distanceOf(gesture)` is how far a PanResponder gesture has gone in the direction that counts,
 * and `canStart(gesture)` may turn it down.
 */
export function useDragAway (options) {
  const latest = useRef(options)
  useEffect(() => { latest.current = options })

  // A responder holds the gesture under way, so it must outlive renders.
  const [drag] = useState(() => createDrag(latest))
  return drag
}

function createDrag (latest) {
  const distance = new Animated.Value(0)

  function springBack () {
    Animated.spring(distance, { toValue: 0, overshootClamping: true, useNativeDriver: true }).start()
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture (_event, gesture) {
      const { distanceOf, canStart = () => true } = latest.current
      return distanceOf(gesture) > STARTS_AFTER && canStart(gesture)
    },
    onPanResponderMove (_event, gesture) {
      distance.setValue(Math.max(0, latest.current.distanceOf(gesture)))
    },
    onPanResponderRelease (_event, gesture) {
      if (latest.current.distanceOf(gesture) > AWAY_AFTER) latest.current.onAway()
      springBack()
    },
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: springBack
  })

  return { distance, handlers: panHandlers }
}
