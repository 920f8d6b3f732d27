// The session token, in the keychain. No biometrics guard it, so that backup runs while locked.

import {
  ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE
} from 'react-native-keychain'

const service = 'app.khizana.session'

export const secrets = {
  async readToken () {
    const credentials = await getGenericPassword({ service })

    return credentials ? credentials.password : null
  },

  saveToken: (token) => setGenericPassword('session', token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH
  }),

  clear: () => resetGenericPassword({ service })
}
