// A person's notifications: making one, pushing it to their phones, listing and marking them.

import { and, eq, inArray, isNotNull, not } from 'drizzle-orm'

import { devices } from '#server/db/schema/accounts.js'
import { items } from '#server/db/schema/items.js'
import { notifications, shares } from '#server/db/schema/shares.js'
import { withoutFolder } from '#server/files/item-json.js'
import { selectPage } from '#server/http/paging.js'

/** Runs in the transaction that makes the share, and gives the push to send after it. */
export async function recordShareReceived (tx, { caller, share, itemType }) {
  const [{ id, kind }] = await tx.insert(notifications).values({
    kind: 'shareReceived',
    toUid: share.granteeUid,
    fromUid: caller.uid,
    fromName: caller.displayName,
    shareId: share.id,
    itemId: share.itemId,
    itemType,
    createdAt: share.createdAt
  }).returning()

  const phones = await tx.select({ pushToken: devices.pushToken }).from(devices)
    .where(and(eq(devices.uid, share.granteeUid), isNotNull(devices.pushToken)))

  // It holds no names, since a vendor's sender would be able to read them.
  return {
    uid: share.granteeUid,
    tokens: phones.map(({ pushToken }) => pushToken),
    message: { kind, shareId: share.id, notificationId: id }
  }
}

// The share stands whatever becomes of its push, and the app catches up from the list.
export function sendPush ({ pushSender, log }, push) {
  pushSender.send(push).catch((error) => log.warn({ error }, 'a push could not be sent'))
}

export async function listNotifications ({ db }, { caller, ...page }) {
  // The name is read through the share, so it goes when the share ends or a lock covers the item.
  const select = db.select({ notification: notifications, share: shares, item: items }).from(notifications)
    .leftJoin(shares, eq(shares.id, notifications.shareId))
    .leftJoin(items, and(eq(items.id, shares.itemId), not(items.underLock)))

  const listed = await selectPage(select, {
    ...page,
    where: eq(notifications.toUid, caller.uid),
    columns: [notifications.arrival],
    order: 'desc',
    valuesOf: ({ notification }) => [notification.arrival],
    toJson: notificationJson
  })

  return { ...listed, unreadCount: await db.$count(notifications, isUnreadBy(caller)) }
}

/** Without `ids`, marks them all. */
export async function markRead ({ db }, { caller, ids }) {
  await db.update(notifications).set({ read: true })
    .where(and(isUnreadBy(caller), ids && inArray(notifications.id, ids)))
}

function isUnreadBy (caller) {
  return and(eq(notifications.toUid, caller.uid), not(notifications.read))
}

function notificationJson ({ notification, share, item }) {
  return {
    id: notification.id,
    toUid: notification.toUid,
    kind: notification.kind,
    shareId: notification.shareId,
    shareEnded: share === null,
    fromName: notification.fromName,
    itemType: notification.itemType,
    itemId: notification.itemId,
    itemName: item && withoutFolder(item).name,
    read: notification.read,
    createdAt: notification.createdAt
  }
}
