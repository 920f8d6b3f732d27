// Gives the pager's `onVerticalPull`, which leaves the Viewer when a picture is pulled down and let go.

import { useCallback, useEffect, useEffectEvent, useState } from 'react'
import { scheduleOnRN } from 'react-native-worklets'

import { useGoBack } from '#views/hooks/use-go-back.js'

const FAR_ENOUGH = 96

export function usePullToLeave () {
  const leave = useEffectEvent(useGoBack())
  const [wasPulled, setWasPulled] = useState(false)

  useEffect(() => {
    if (wasPulled) leave()
  }, [wasPulled])

  // It is called for every frame of the picture's way back, and the page must be left only once.
  return useCallback(({ translateY, released }) => {
    'worklet'
    if (released && translateY > FAR_ENOUGH) scheduleOnRN(setWasPulled, true)
  }, [])
}
