// The adapter for notifications and their taps.

import { DeviceEventEmitter, Platform } from 'react-native'

import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const notifications = require('#device/notifications.js').createNotifications()
const { PRESS } = require('@notifee/react-native').EventType

const lastNotification = () => native.NotifeeApiModule.displayNotification.mock.lastCall[0]

test('a tap that comes before anyone listens is kept for the first listener', () => {
  const notification = { id: 'share', data: { itemId: 'folder' } }
  const listener = jest.fn()
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: PRESS, detail: { notification } })

  notifications.onPress(listener)

  expect(listener).toHaveBeenCalledWith(notification)
})

test('the tap that launched the app is told once, though Android repeats it', async () => {
  const notification = { id: 'share', data: { itemId: 'folder' } }
  native.NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification })

  const told = [await notifications.initialPress(), await notifications.initialPress()]

  expect(told).toEqual([notification, null])
})

test('markup in a name stays text in a notification', async () => {
  await notifications.show({ id: 'share', title: '<b>عمر</b>', body: 'ملف', data: {} })

  expect(lastNotification().title).toBe(Platform.select({ android: '&lt;b>عمر&lt;/b>', ios: '<b>عمر</b>' }))
})

test("a notification makes the system's sound", async () => {
  await notifications.show({ id: 'share', title: 'عمر', body: 'ملف', data: {} })

  const [channel] = native.NotifeeApiModule.createChannel.mock.lastCall ?? []
  expect(Platform.select({ android: channel, ios: lastNotification().ios }).sound).toBe('default')
})

test('notifications that were refused read as not allowed', async () => {
  native.NotifeeApiModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 0 })

  expect(await notifications.isAllowed()).toBe(false)
})
