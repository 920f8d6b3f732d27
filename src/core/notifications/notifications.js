// Shows each new share once in the system's notifications, and marks it read when it is tapped.

import { recordsOf } from '#core/queries/paged-query.js'
import { reportUnexpected } from '#core/report-unexpected.js'
import { createTurns } from '#core/turns.js'
import { notificationStrings, sharedItemText } from '#strings/notifications.js'

import { createTaps } from './taps.js'

export function createNotifications (account) {
  const { api, appLock, device, live, openStorage, queryClient, store } = account
  const storage = openStorage('notifications')
  const push = device.createPushService(account)
  const report = reportUnexpected(device)
  const inTurn = createTurns()
  const taps = createTaps({ onTapped: (id) => markRead([id]).catch(report) })
  let subscriptions = []

  const isStopped = () => subscriptions.length === 0

  function start () {
    subscriptions = [
      push.onMessage(() => inTurn(showNew).catch(report)),
      live.subscribe(({ kind }) => kind === 'ready' && registerOnce()),
      device.notifications.onPress(taps.take)
    ]

    device.notifications.initialPress().then(taps.take).catch(report)
    if (account.justSignedIn) askPermission().catch(report)
  }

  function stop () {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
  }

  // Asked at once, the system's question would open on top of the app lock's prompt.
  async function askPermission () {
    await appLock.firstOpening
    await device.notifications.requestPermission()
  }

  async function registerOnce () {
    if (await storage.get('registered')) return

    await api.notifications.savePushToken(await push.register())
    if (!isStopped()) await storage.set('registered', true)
  }

  // A push message says only that there is news, so no name ever passes through a push vendor.
  async function showNew () {
    const shownIds = await storage.get('shown') ?? []
    const { items } = await api.notifications.list()
    const fresh = items.filter(({ id, read, shareEnded }) => !read && !shareEnded && !shownIds.includes(id))
    if (fresh.length === 0 || isStopped()) return

    await storage.set('shown', items.map(({ id }) => id))
    await Promise.all(fresh.reverse().map(show))
  }

  function show (notification) {
    const { id, fromName, itemType, itemId } = notification
    // Notifications can be read without passing the app lock.
    const mayName = !store.getState().appLock.enabled

    return device.notifications.show({
      id,
      title: notificationStrings.newShareFrom(fromName),
      body: mayName ? sharedItemText(notification) : notificationStrings.unnamed[itemType],
      data: { itemType, itemId }
    })
  }

  /** With no ids, all of them. */
  async function markRead (ids) {
    await api.notifications.markRead(ids)
    await queryClient.invalidateQueries({ queryKey: ['notifications'] })
  }

  // For a share that was opened from somewhere other than its notification.
  function markShareRead (share) {
    const known = recordsOf(queryClient.getQueryData(['notifications']))
    const unread = known.find(({ shareId, read }) => shareId === share.id && !read)

    if (unread) markRead([unread.id]).catch(report)
  }

  const wipe = () => device.notifications.clearAll()

  return { start, stop, wipe, onOpenItem: taps.listen, markRead, markShareRead }
}
