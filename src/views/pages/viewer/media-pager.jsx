// Pictures side by side: swipe to the next, pinch or double-tap to zoom, and pull down to leave.

import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Gallery } from 'react-native-zoom-toolkit'

import { space } from '#styles/tokens.js'

import { Slide } from './slide.jsx'
import { useOriginal } from './use-original.js'
import { usePullToLeave } from './use-pull-to-leave.js'
import { WhyBlurred } from './why-blurred.jsx'

// The one in view and one on each side, whose previews are then there before the swipe.
const SLIDES_MOUNTED = 3
// About where a camera's original runs out of pixels.
const LARGEST_ZOOM = 4

export function MediaPager ({ files, index, onShow }) {
  const gallery = useRef(null)
  const indexInView = useRef(index)
  const [stage, setStage] = useState(null)
  const [zoomedIndex, setZoomedIndex] = useState(null)
  const original = useOriginal({ file: files[index], wasZoomed: zoomedIndex === index })
  const onVerticalPull = usePullToLeave()

  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null)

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

  // The library copies all of its data to the UI thread, so it is given ids and not whole files.
  const ids = useMemo(() => files.map((file) => file.id), [files])
  const renderItem = useCallback((_id, place) => {
    return <Slide file={files[place]} stage={stage} originalUri={place === zoomedIndex && original.uri} />
  }, [files, stage, zoomedIndex, original.uri])

  return (
    <GestureHandlerRootView
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <Gallery
        rtl
        ref={gallery}
        data={ids}
        initialIndex={index}
        keyExtractor={String}
        renderItem={renderItem}
        windowSize={SLIDES_MOUNTED}
        maxScale={LARGEST_ZOOM}
        gap={space.md}
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
        onZoomBegin={setZoomedIndex}
        onVerticalPull={onVerticalPull}
      />
      {original.isAwaited && <WhyBlurred error={original.error} />}
    </GestureHandlerRootView>
  )
}
