// A person's notifications: making one, pushing it to their phones, listing and marking them.

import { and, eq, inArray, isNotNull, not } from 'drizzle-orm'

import { devices } from '#server/db/schema/accounts.js'
import { items } from '#server/db/schema/items.js'
import { notifications, shares } from '#server/db/schema/shares.js'
import { keyset } from '#server/http/paging.js'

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

export async function listNotifications ({ db }, { caller, cursor, limit }) {
  const page = keyset({ columns: [notifications.arrival], order: 'desc', cursor, limit })

  // The name is read through the share, so it goes when the share ends or a lock covers the item.
  const rows = await db.select({ notification: notifications, itemName: items.name }).from(notifications)
    .leftJoin(shares, eq(shares.id, notifications.shareId))
    .leftJoin(items, and(eq(items.id, shares.itemId), not(items.underLock)))
    .where(and(eq(notifications.toUid, caller.uid), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit)

  const listed = page.result(rows, ({ notification }) => [notification.arrival])
  return {
    items: listed.items.map(notificationJson),
    nextCursor: listed.nextCursor,
    unreadCount: await db.$count(notifications, isUnreadBy(caller))
  }
}

/** Without `ids`, marks them all. */
export async function markRead ({ db }, { caller, ids }) {
  await db.update(notifications).set({ read: true })
    .where(and(isUnreadBy(caller), ids && inArray(notifications.id, ids)))
}

function isUnreadBy (caller) {
  return and(eq(notifications.toUid, caller.uid), not(notifications.read))
}

function notificationJson ({ notification, itemName }) {
  const { id, toUid, kind, shareId, fromName, read, createdAt, itemType, itemId } = notification

  return { id, toUid, kind, shareId, fromName, read, createdAt, itemType, itemId, itemName }
}
