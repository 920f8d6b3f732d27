// Importing this replaces the gesture libraries in a screen test, where Reanimated is slow to compile
// and nothing can be swiped. test/e2e/photo-gestures.test.js drives the real ones.

import { useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

const mockLibrary = {
  GestureHandlerRootView: View,
  ResumableZoom,
  View,
  useAnimatedStyle: () => null,
  useSharedValue: () => useState({ set () {} })[0],
  withTiming: (value) => value
}

jest.mock('react-native-gesture-handler', () => mockLibrary)
jest.mock('react-native-reanimated', () => mockLibrary)
jest.mock('react-native-zoom-toolkit', () => mockLibrary)

function ResumableZoom ({ children, ref }) {
  useImperativeHandle(ref, () => ({ reset () {} }), [])

  return children
}
