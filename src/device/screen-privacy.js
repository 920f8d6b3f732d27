// Keeps the screen out of the app switcher. The native module is our own, in android/ and ios/.

import { NativeModules } from 'react-native'

export const screenPrivacy = {
  setHidden: (hidden) => NativeModules.ScreenPrivacy.setHidden(hidden)
}
