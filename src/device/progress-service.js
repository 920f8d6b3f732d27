// Android's foreground service, which keeps a long backup going under a notification of its progress.

import notifee, { AndroidImportance } from '@notifee/react-native'
import { NativeModules, Platform } from 'react-native'

import { phoneStrings } from '#strings/phone.js'

import { appState } from './app-state.js'
import { displayNotification } from './display-notification.js'

export const PROGRESS_ID = 'backup'

const CHANNEL = { id: 'backup', name: phoneStrings.backupChannel, importance: AndroidImportance.LOW }

export function createProgressService () {
  let running = null

  // The service lives until this task ends, and JavaScript's timers run for as long. A service alone
  // does not keep the processor awake once the screen is off.
  notifee.registerForegroundService(async () => {
    NativeModules.WakeLock.acquire()
    await running?.ended
    NativeModules.WakeLock.release()
  })

  async function showProgress ({ title, body, done, total }) {
    // Android ends an app that starts the service while it is not on screen.
    if (Platform.OS !== 'android' || (!running && appState.current() !== 'active')) return

    running ??= startTask()
    const channelId = await notifee.createChannel(CHANNEL)
    if (!running) return

    const progress = total > 0 ? { max: total, current: Math.min(done, total) } : { indeterminate: true }
    const android = { channelId, progress, asForegroundService: true, ongoing: true }
    await displayNotification({ id: PROGRESS_ID, title, body, android })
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
