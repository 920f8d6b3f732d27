// Local notifications, and the taps on them.

import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native'

import { phoneStrings } from '#strings/phone.js'

import { displayNotification } from './display-notification.js'
import { createKeptEvents } from './kept-events.js'
import { createProgressService, PROGRESS_ID } from './progress-service.js'

// Unless it is told otherwise, the library makes no sound on either platform.
const sound = 'default'
const CHANNEL = { id: 'shares', name: phoneStrings.sharesChannel, importance: AndroidImportance.HIGH, sound }

const allows = ({ authorizationStatus }) => authorizationStatus >= AuthorizationStatus.AUTHORIZED

async function show (notification) {
  const channelId = await notifee.createChannel(CHANNEL)

  await displayNotification({ ...notification, android: { channelId, sound }, ios: { sound } })
}

// A tap on the backup's progress only opens the app.
function pressOf ({ id, data }) {
  return id === PROGRESS_ID ? null : { id, data }
}

function watchPresses () {
  const presses = createKeptEvents()
  let launchIsTold = false

  async function onEvent ({ type, detail }) {
    const press = type === EventType.PRESS && pressOf(detail.notification)
    if (press) presses.emit(press)
  }
  notifee.onForegroundEvent(onEvent)
  notifee.onBackgroundEvent(onEvent)

  // Android repeats the launching tap whenever it is asked, even to the next account that signs in.
  async function initialPress () {
    if (launchIsTold) return null
    launchIsTold = true

    const initial = await notifee.getInitialNotification()

    return initial ? pressOf(initial.notification) : null
  }

  return { onPress: presses.subscribe, initialPress }
}

export function createNotifications () {
  return {
    isAllowed: async () => allows(await notifee.getNotificationSettings()),
    requestPermission: async () => allows(await notifee.requestPermission()),
    show,
    clearAll: () => notifee.cancelAllNotifications(),
    ...watchPresses(),
    ...createProgressService()
  }
}
