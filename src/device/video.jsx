// The system's video player, with its own controls.

import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'
import Player from 'react-native-video'

import { appState } from './app-state.js'

export function Video (props) {
  const player = useRef(null)

  // On Android, a video paused with the controls would play again on the person's return, and the
  // full screen is a window of its own that would stay over the app lock.
  useEffect(() => appState.subscribe((state) => {
    if (Platform.OS !== 'android' || state !== 'background') return

    player.current.pause()
    player.current.setFullScreen(false)
  }), [])

  return <Player controls resizeMode='contain' ignoreSilentSwitch='ignore' {...props} ref={player} />
}
