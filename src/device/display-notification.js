// Shows a notification, with what all of ours need on Android.

import notifee from '@notifee/react-native'
import { Platform } from 'react-native'

// With no press action, a tap would not open the app.
const ON_ANDROID = { smallIcon: 'ic_notification', pressAction: { id: 'default' } }

// Android reads a title and a body as HTML, and they hold names that other people chose.
function asText (text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text
}

export function displayNotification ({ title, body, android, ...rest }) {
  return notifee.displayNotification({
    ...rest,
    title: asText(title),
    body: asText(body),
    android: { ...ON_ANDROID, ...android }
  })
}
