// Shows each new share once in the system's notifications, and passes on the taps.

import { reportUnexpected } from '#core/report-unexpected.js'
import { createTurns } from '#core/turns.js'
import { notificationStrings } from '#strings/notifications.js'

export function createNotifications (account) {
  const { api, device, live, openStorage, queryClient, store } = account
  const storage = openStorage('notifications')
  const push = device.createPushService(account)
  const report = reportUnexpected(device)
  const inTurn = createTurns()
  const tappedIds = new Set()
  let subscriptions = []
  let tapListener = null
  let waitingTap = null

  const isStopped = () => subscriptions.length === 0

  function start () {
    subscriptions = [
      push.onMessage(() => inTurn(showNew).catch(report)),
      live.subscribe(({ kind }) => kind === 'ready' && registerOnce()),
      device.notifications.onPress(onTap)
    ]

    device.notifications.initialPress().then(onTap).catch(report)
    if (account.justSignedIn) device.notifications.requestPermission().catch(report)
  }

  function stop () {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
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
    const fresh = items.filter(({ id, read }) => !read && !shownIds.includes(id))
    if (fresh.length === 0 || isStopped()) return

    await storage.set('shown', items.map(({ id }) => id))
    await Promise.all(fresh.reverse().map(show))
  }

  function show ({ id, fromName, itemType, itemId, itemName }) {
    // Notifications can be read without passing the app lock.
    const mayName = !store.getState().appLock.enabled

    return device.notifications.show({
      id,
      title: notificationStrings.newShareFrom(fromName),
      body: notificationStrings.sharedItem({ itemType, itemName: mayName ? itemName : null }),
      data: { itemType, itemId }
    })
  }

  // iOS reports the tap that launched the app twice.
  function onTap (tap) {
    if (!tap?.data?.itemId || tappedIds.has(tap.id)) return

    tappedIds.add(tap.id)
    waitingTap = { type: tap.data.itemType, id: tap.data.itemId }
    passTapOn()
    markRead([tap.id]).catch(report)
  }

  function passTapOn () {
    if (!tapListener || !waitingTap) return

    tapListener(waitingTap)
    waitingTap = null
  }

  /** The listener gets the item's `{ type, id }`. A tap waits while no screen listens. */
  function onOpenItem (listener) {
    tapListener = listener
    passTapOn()

    return () => {
      tapListener = null
    }
  }

  /** With no ids, all of them. */
  async function markRead (ids) {
    await api.notifications.markRead(ids)
    await queryClient.invalidateQueries({ queryKey: ['notifications'] })
  }

  return { start, stop, wipe: () => device.notifications.clearAll(), onOpenItem, markRead }
}
