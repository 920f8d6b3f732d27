// Links into the app and out of it.

import { Linking } from 'react-native'

import { createKeptEvents } from './kept-events.js'

export function createLinking () {
  // An app that iOS started for a wake has drawn no screen yet when a link opens it.
  const links = createKeptEvents()
  Linking.addEventListener('url', ({ url }) => links.emit(url))

  return {
    initialUrl: () => Linking.getInitialURL(),
    open: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    subscribe: links.subscribe
  }
}
