// Makes Jest's React Native a right-to-left phone whose screen has a size.

import '@testing-library/react-native/dont-cleanup-after-each'

import { timeoutManager } from '@tanstack/react-query'
import { cleanupAsync, configure } from '@testing-library/react-native'

jest.mock('react-native/Libraries/ReactNative/NativeI18nManager', () => ({
  __esModule: true,
  default: { getConstants: () => ({ isRTL: true, doLeftAndRightSwapInRTL: true }) }
}))

// React Native's own test double, in which every animation ends at once.
jest.mock('react-native/Libraries/Animated/AnimatedExports', () => ({
  __esModule: true,
  default: Object.assign(
    jest.requireActual('react-native/Libraries/Animated/AnimatedExports').default,
    jest.requireActual('react-native/Libraries/Animated/AnimatedMock').default
  )
}))

jest.mock('react-native-safe-area-context', () => {
  return require('react-native-safe-area-context/jest/mock').default
})

// Nothing is laid out under Jest, so FlashList is told the size of its window and its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const frame = (height) => () => ({ x: 0, y: 0, width: 400, height })

  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: frame(900),
    measureFirstChildLayout: frame(900),
    measureItemLayout: frame(64)
  }
})

// An answer that arrives after its test has ended starts a five-minute timer in React Query, which
// must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, ms) => setTimeout(task, ms).unref(),
  clearTimeout,
  setInterval,
  clearInterval
})

// The app changes whenever the real server answers, which no act() can enclose. So React schedules
// its work as it does on a phone, and tests wait for what they expect.
global.IS_REACT_ACT_ENVIRONMENT = false

configure({ asyncUtilTimeout: 20000 })

afterEach(cleanupAsync)
