// Takes over Android's back button and gesture. The handler that was enabled last is the one run.

import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useInFront } from './use-in-front.js'

export function useBackPress (handler, enabled = true) {
  const listening = useInFront() && enabled && Platform.OS === 'android'
  const onBackPress = useEffectEvent(handler)

  useEffect(() => {
    if (!listening) return

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress()
      return true
    })
    return () => subscription.remove()
  }, [listening])
}
