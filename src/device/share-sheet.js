// The system's sheet for sending something to another app.

import Share from 'react-native-share'

import { common } from '#strings/common.js'

import { uriOf } from './file-uri.js'

// Older Androids show a title, and the library's own is in English.
const open = (content) => Share.open({ ...content, title: common.share, failOnCancel: false })

export const shareSheet = {
  // The file goes out under the name in its path, which on Android must be in the cache folder.
  file: ({ path, mime }) => open({ url: uriOf(path), type: mime }),
  text: (message) => open({ message })
}
