// The camera's permission, and the QR reader.

import { render } from '@testing-library/react-native'

import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { camera } = require('#device/camera.js')
const { Scanner } = require('#device/scanner.jsx')

test('a permission that reads as denied is still asked for', async () => {
  native.CameraView.getCameraPermissionStatus.mockReturnValue('denied')

  expect(await camera.requestPermission()).toBe('granted')
})

test('a permission that was given is not asked for again', async () => {
  native.CameraView.getCameraPermissionStatus.mockReturnValue('granted')

  await camera.requestPermission()

  expect(native.CameraView.requestCameraPermission).not.toHaveBeenCalled()
})

test('the reader fails on a phone with no back camera', () => {
  const onError = jest.fn()

  render(<Scanner active onError={onError} />)

  expect(onError).toHaveBeenCalledTimes(1)
})
