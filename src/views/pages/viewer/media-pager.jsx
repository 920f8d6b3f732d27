// Pictures side by side: swipe to the next, and pinch or double-tap to zoom.

import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Gallery } from 'react-native-zoom-toolkit'

import { space } from '#styles/tokens.js'

import { Slide } from './slide.jsx'

// The one in view and one on each side, whose previews are then there before the swipe.
const SLIDES_MOUNTED = 3

const idOf = (file) => file.id

export function MediaPager ({ files, index, onShow }) {
  const gallery = useRef(null)
  const indexInView = useRef(index)
  const [stage, setStage] = useState(null)

  // The arrows change the index from outside.
  useEffect(() => {
    if (index !== indexInView.current) gallery.current.setIndex(index)
    indexInView.current = index
  }, [index])

  function onIndexChange (swipedTo) {
    if (swipedTo === indexInView.current) return

    indexInView.current = swipedTo
    onShow(files[swipedTo])
  }

  const renderItem = useCallback((file) => <Slide file={file} stage={stage} />, [stage])

  return (
    <GestureHandlerRootView
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <Gallery
        rtl
        ref={gallery}
        data={files}
        initialIndex={index}
        keyExtractor={idOf}
        renderItem={renderItem}
        windowSize={SLIDES_MOUNTED}
        gap={space.md}
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
      />
    </GestureHandlerRootView>
  )
}
