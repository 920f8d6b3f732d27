// The adapter that asks for a face or a fingerprint.

import { Platform } from 'react-native'

import { nativeError } from './support/native-files.js'
import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { biometrics } = require('#device/biometrics.js')

test('reading the guarded marker recognises the person', async () => {
  expect(await biometrics.confirm({ title: 'فتح' })).toBe(true)
})

test.each(['E_AUTH_CANCELED', 'E_BIOMETRIC_LOCKOUT'])('%s recognises nobody', async (code) => {
  native.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(nativeError(code))

  expect(await biometrics.confirm({ title: 'فتح' })).toBe(false)
})

test('a marker that the keychain cannot find recognises nobody', async () => {
  native.RNKeychainManager.getGenericPasswordForOptions.mockResolvedValueOnce(false)

  expect(await biometrics.confirm({ title: 'فتح' })).toBe(false)
})

if (Platform.OS === 'android') {
  test('Android 10 is never asked for the passcode prompt that it would refuse', async () => {
    const version = jest.replaceProperty(Platform.constants, 'Version', 29)

    await biometrics.confirm({ title: 'فتح', allowPasscode: true })
    version.restore()

    const [{ accessControl }] = native.RNKeychainManager.getGenericPasswordForOptions.mock.lastCall
    expect(accessControl).toBe('BiometryAny')
  })
}
