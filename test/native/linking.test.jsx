// The adapter for links into the app.

import { Linking } from 'react-native'

import { mockNativeModules } from './support/native-modules.js'

mockNativeModules()
const { createDevice } = require('#device/device.js')

const LINK = 'khizana://folders/1'

function launchAndReceiveLink () {
  const { linking } = createDevice({ serverUrl: 'https://khizana.test' })
  for (const [, hear] of Linking.addEventListener.mock.calls) hear({ url: LINK })

  return linking
}

test('a link that comes before any screen is kept for the first listener', () => {
  const linking = launchAndReceiveLink()
  const listener = jest.fn()

  linking.subscribe(listener)

  expect(listener.mock.calls).toEqual([[LINK]])
})

test('a kept link is not told to the next listener', () => {
  const linking = launchAndReceiveLink()
  const next = jest.fn()
  linking.subscribe(() => {})

  linking.subscribe(next)

  expect(next).not.toHaveBeenCalled()
})
