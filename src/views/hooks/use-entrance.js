// An animated value that travels once, when its component appears.

import { useEffect, useState } from 'react'
import { Animated, Easing } from 'react-native'

import { ENTRANCE_MS } from '#styles/tokens.js'

export function useEntrance ({ from, to }) {
  const [value] = useState(() => new Animated.Value(from))

  useEffect(() => {
    const easing = Easing.out(Easing.cubic)
    Animated.timing(value, { toValue: to, duration: ENTRANCE_MS, easing, useNativeDriver: true }).start()
  }, [value, to])

  return value
}
