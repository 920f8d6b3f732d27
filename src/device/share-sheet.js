// The system's sheet for sending something to another app.

import Share from 'react-native-share'

import { uriOf } from './file-uri.js'

export const shareSheet = {
  // The file goes out under the name in its path, which on Android must be in the cache folder.
  file: ({ path, mime }) => Share.open({ url: uriOf(path), type: mime, failOnCancel: false }),
  text: (message) => Share.open({ message, failOnCancel: false })
}
