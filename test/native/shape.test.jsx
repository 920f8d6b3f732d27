// The real device beside the stand-in that every other test runs on.

import { Platform } from 'react-native'

import { createStandInComponents } from '#dev/stand-ins/components.jsx'
import { createStandInDevice } from '#dev/stand-ins/device.js'

import { mockNativeModules } from './support/native-modules.js'

mockNativeModules()
const device = require('#device/device.js').createDevice({ serverUrl: 'https://khizana.test' })

function shapeOf (part) {
  if (typeof part !== 'object') return typeof part

  return Object.fromEntries(Object.entries(part).map(([name, value]) => [name, shapeOf(value)]))
}

test('every adapter has the shape of its stand-in', () => {
  const { components } = createStandInComponents()
  const standIn = createStandInDevice({ platform: Platform.OS, serverUrl: device.serverUrl, components })

  expect(shapeOf(device)).toEqual(shapeOf(standIn.device))
})
