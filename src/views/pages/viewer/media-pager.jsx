// Pictures side by side. The zoom toolkit's own Gallery cannot serve: it drops its zoom whenever it
// is drawn again.

import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSharedValue, withTiming } from 'react-native-reanimated'

import { ZoomPage } from './zoom-page.jsx'

export function MediaPager ({ files, index, onShow }) {
  const [stage, setStage] = useState(null)
  // The place in view, which is a fraction while a page turns.
  const position = useSharedValue(index)

  useEffect(() => { position.set(withTiming(index)) }, [position, index])

  function turnTo (wantedPlace) {
    const place = files[wantedPlace] ? wantedPlace : index

    position.set(withTiming(place))
    if (place !== index) onShow(files[place])
  }

  // One on each side, whose previews are then there before the swipe.
  const mountedPlaces = [index - 1, index, index + 1].filter((place) => files[place])

  return (
    <GestureHandlerRootView
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.pager]}
    >
      {mountedPlaces.map((place) => (
        <ZoomPage
          key={files[place].id}
          file={files[place]}
          place={place}
          position={position}
          isInView={place === index}
          stage={stage}
          onTurn={turnTo}
        />
      ))}
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' }
})
