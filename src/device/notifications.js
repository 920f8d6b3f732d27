// Local notifications, and the foreground service that keeps a long backup going on Android.

import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native'
import { AppState, Platform } from 'react-native'

import { phoneStrings } from '#strings/phone.js'

const SHARES_CHANNEL = { id: 'shares', name: phoneStrings.sharesChannel, importance: AndroidImportance.HIGH }
const BACKUP_CHANNEL = { id: 'backup', name: phoneStrings.backupChannel, importance: AndroidImportance.LOW }

// With no press action, a tap on Android would not open the app.
const ON_ANDROID = { smallIcon: 'ic_notification', pressAction: { id: 'default' } }

// A tap on the backup's progress only opens the app.
function pressOf ({ id, data }) {
  return id === BACKUP_CHANNEL.id ? null : { id, data }
}

async function requestPermission () {
  const { authorizationStatus } = await notifee.requestPermission()

  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
}

async function show (notification) {
  const channelId = await notifee.createChannel(SHARES_CHANNEL)

  await notifee.displayNotification({ ...asText(notification), android: { ...ON_ANDROID, channelId } })
}

// Android reads a title and a body as HTML, and they hold names that other people chose.
function asText ({ title, body, ...rest }) {
  const escape = (text) => Platform.OS === 'android' ? text?.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text

  return { ...rest, title: escape(title), body: escape(body) }
}

async function initialPress () {
  const initial = await notifee.getInitialNotification()

  return initial ? pressOf(initial.notification) : null
}

function watchPresses () {
  const listeners = new Set()
  // The tap that launched the app can come before an account is open to hear it.
  const unheard = []

  async function onEvent ({ type, detail }) {
    const press = type === EventType.PRESS && pressOf(detail.notification)
    if (!press) return

    if (listeners.size === 0) unheard.push(press)
    listeners.forEach((listener) => listener(press))
  }
  notifee.onForegroundEvent(onEvent)
  notifee.onBackgroundEvent(onEvent)

  return (listener) => {
    listeners.add(listener)
    for (const press of unheard.splice(0)) listener(press)

    return () => { listeners.delete(listener) }
  }
}

function createProgressService () {
  let running = null

  // The service lives until its task ends, and JavaScript's timers run for as long.
  notifee.registerForegroundService(async () => running?.ended)

  async function showProgress ({ title, body, done, total }) {
    // Android ends an app that starts the service while it is not on screen.
    if (Platform.OS !== 'android' || (!running && AppState.currentState !== 'active')) return

    running ??= startTask()
    const channelId = await notifee.createChannel(BACKUP_CHANNEL)
    if (!running) return

    const progress = total > 0 ? { max: total, current: Math.min(done, total) } : { indeterminate: true }
    await notifee.displayNotification({
      ...asText({ id: BACKUP_CHANNEL.id, title, body }),
      android: { ...ON_ANDROID, channelId, progress, asForegroundService: true, ongoing: true }
    })
  }

  async function endProgress () {
    if (!running) return

    running.end()
    running = null
    await notifee.stopForegroundService()
  }

  return { showProgress, endProgress }
}

function startTask () {
  const task = {}
  task.ended = new Promise((resolve) => { task.end = resolve })

  return task
}

export function createNotifications () {
  return {
    requestPermission,
    show,
    initialPress,
    onPress: watchPresses(),
    clearAll: () => notifee.cancelAllNotifications(),
    ...createProgressService()
  }
}
