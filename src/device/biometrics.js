// Asks for a face or a fingerprint. The keychain has no call for just that, so this saves a guarded
// marker and reads it back: Android prompts on the save, and iOS on the read.

import { Platform } from 'react-native'
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE
} from 'react-native-keychain'

import { common } from '#strings/common.js'

const service = 'app.khizana.lock'
const MARKER = 'recognised'
const ANDROID_11 = 30

// Android 9 and 10 refuse a prompt that takes both strong biometrics and the passcode.
const canAskForPasscode = () => Platform.OS === 'ios' || Platform.Version >= ANDROID_11

async function confirm ({ title, allowPasscode }) {
  const options = {
    service,
    authenticationPrompt: { title, cancel: common.cancel },
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    accessControl: allowPasscode && canAskForPasscode()
      ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
      : ACCESS_CONTROL.BIOMETRY_ANY,
    // Left to choose, an Android phone with no biometrics would store the marker unguarded.
    storage: STORAGE_TYPE.AES_GCM
  }

  try {
    // An older marker's key may have been voided by a change of the screen lock.
    await resetGenericPassword({ service })
    await setGenericPassword(MARKER, MARKER, options)

    return Boolean(await getGenericPassword(options))
  } catch (error) {
    // A cancel, a lockout and a sensor's failure all mean that nobody was recognised.
    if (Object.values(ERROR_CODE).includes(error.code)) return false

    throw error
  }
}

export const biometrics = {
  // iOS also answers false while too many failed tries have locked the sensor.
  isEnrolled: async () => Boolean(await getSupportedBiometryType()),
  hasPasscode: async () => canAskForPasscode() && isPasscodeAuthAvailable(),
  confirm
}
