// Importing this replaces the gesture libraries in a screen test, where Reanimated is slow to compile
// and nothing can be swiped. test/e2e/photo-gestures.test.js drives the real ones.

import { useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

const mockLibrary = { Gallery, GestureHandlerRootView: View }

jest.mock('react-native-gesture-handler', () => mockLibrary)
jest.mock('react-native-worklets', () => ({}))
jest.mock('react-native-zoom-toolkit', () => mockLibrary)

function Gallery ({ data, initialIndex, renderItem, ref }) {
  const [index, setIndex] = useState(initialIndex)
  useImperativeHandle(ref, () => ({ setIndex }), [])

  return renderItem(data[index], index)
}
