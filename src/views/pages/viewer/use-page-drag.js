// What a drag past a picture's edge does: sideways it turns the page, and downwards it leaves the
// Viewer. As in an Arabic book, the next page lies to the left.

import { useWindowDimensions } from 'react-native'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { space } from '#styles/tokens.js'
import { useGoBack } from '#views/hooks/use-go-back.js'

const DIRECTION_IS_CLEAR_AFTER = 8
const PULL_TO_LEAVE = 96
// A flick counts for as far as its speed would carry the page in this time.
const FLICK_SECONDS = 0.4

/** Gives the page's `style`, and `handlers` for its ResumableZoom. */
export function usePageDrag ({ place, position, onTurn }) {
  const goBack = useGoBack()
  const pageWidth = useWindowDimensions().width + space.md
  const isZoomed = useSharedValue(false)
  const dragKind = useSharedValue(null)
  const pulled = useSharedValue(0)

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - place) * pageWidth }, { translateY: pulled.get() }]
  }))

  const onUpdate = ({ scale }) => {
    'worklet'
    isZoomed.set(scale > 1)
  }

  const onOverPanning = (across, down) => {
    'worklet'
    if (dragKind.get() === null) {
      const isPull = !isZoomed.get() && down > Math.abs(across)
      const distance = isPull ? down : Math.abs(across)
      if (distance > DIRECTION_IS_CLEAR_AFTER) dragKind.set(isPull ? 'pull' : 'swipe')
    }

    if (dragKind.get() === 'swipe') position.set(place + across / pageWidth)
    if (dragKind.get() === 'pull') pulled.set(Math.max(0, down))
  }

  function onPanEnd ({ velocityX }) {
    if (dragKind.get() === 'swipe') endSwipe(velocityX)
    if (dragKind.get() === 'pull') endPull()
    dragKind.set(null)
  }

  // Someone who flicks around a zoomed picture meets its edge without meaning to turn.
  function endSwipe (velocityX) {
    const flick = isZoomed.get() ? 0 : velocityX * FLICK_SECONDS / pageWidth
    const pagesMoved = position.get() - place + flick

    onTurn(place + Math.sign(Math.round(pagesMoved)))
  }

  function endPull () {
    if (pulled.get() > PULL_TO_LEAVE) goBack()
    else pulled.set(withTiming(0))
  }

  return { style, handlers: { onUpdate, onOverPanning, onPanEnd } }
}
