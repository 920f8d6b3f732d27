// One page of the pager: a picture that a pinch or a double tap enlarges.

import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'
import { ResumableZoom } from 'react-native-zoom-toolkit'

import { Slide } from './slide.jsx'
import { useOriginal } from './use-original.js'
import { usePageDrag } from './use-page-drag.js'
import { WhyBlurred } from './why-blurred.jsx'

// About where a camera's original runs out of pixels.
const LARGEST_ZOOM = 4

export function ZoomPage ({ file, place, position, isInView, stage, onTurn }) {
  const zoom = useRef(null)
  const [wasZoomed, setWasZoomed] = useState(false)
  const original = useOriginal({ file, wasZoomed })
  const drag = usePageDrag({ place, position, onTurn })

  useEffect(() => {
    if (isInView || !wasZoomed) return

    zoom.current.reset()
    setWasZoomed(false)
  }, [isInView, wasZoomed])

  return (
    <Animated.View
      aria-hidden={!isInView}
      style={[StyleSheet.absoluteFill, styles.page, !isInView && styles.aside, drag.style]}
    >
      <ResumableZoom
        {...drag.handlers}
        extendGestures
        ref={zoom}
        maxScale={LARGEST_ZOOM}
        onPinchStart={() => setWasZoomed(true)}
        onDoubleTapStart={() => setWasZoomed(true)}
      >
        <Slide file={file} stage={stage} originalUri={original.uri} />
      </ResumableZoom>
      {original.isAwaited && <WhyBlurred error={original.error} />}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  aside: { pointerEvents: 'none' }
})
