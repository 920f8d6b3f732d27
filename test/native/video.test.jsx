// The video player.

import { render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { mockAppState } from './support/app-state.js'
import { mockNativeModules } from './support/native-modules.js'

// The library names its view to the native side by a tag, which no view has under Jest.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({ findNodeHandle: () => 1 }))

const native = mockNativeModules()
const setAppState = mockAppState()
const { Video } = require('#device/video.jsx')

const source = { uri: 'https://khizana.test/clip', headers: { Authorization: 'Bearer token' } }

test("a stream's headers reach the native player", () => {
  render(<Video testID='player' source={source} />)

  expect(screen.getByTestId('player').props.src.requestHeaders).toEqual([{ key: 'Authorization', value: 'Bearer token' }])
})

if (Platform.OS === 'android') {
  test('leaving the app pauses the video', () => {
    render(<Video source={source} />)

    setAppState('background')

    expect(native.VideoManager.setPlayerPauseStateCmd).toHaveBeenCalledWith(1, true)
  })

  test('leaving the app ends the full screen', () => {
    render(<Video source={source} />)

    setAppState('background')

    expect(native.VideoManager.setFullScreenCmd).toHaveBeenCalledWith(1, false)
  })
}
