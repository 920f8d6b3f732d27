// Takes the place of the gesture libraries in screen tests, where Reanimated is slow to compile and
// nothing can be swiped. test/e2e/photo-gestures.test.js drives the real ones.

import { useImperativeHandle, useState } from 'react'

export { View as GestureHandlerRootView } from 'react-native'

export function Gallery ({ data, initialIndex, renderItem, ref }) {
  const [index, setIndex] = useState(initialIndex)
  useImperativeHandle(ref, () => ({ setIndex }), [])

  return renderItem(data[index])
}
