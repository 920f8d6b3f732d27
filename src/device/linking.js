// Links into the app and out of it.

import { Linking } from 'react-native'

export const linking = {
  initialUrl: () => Linking.getInitialURL(),
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  subscribe (listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))

    return () => subscription.remove()
  }
}
