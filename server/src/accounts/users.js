// Creates, reads and changes a person's own record.

import { ACCOUNT_RESTORE_DAYS, PUBLIC_ID_LENGTH } from '@khizana/common/limits.js'
import { PUBLIC_ID_ALPHABET } from '@khizana/common/public-id.js'
import { DAY_MS } from '@khizana/common/time.js'
import { and, eq, isNull } from 'drizzle-orm'

import { users } from '#server/db/schema/accounts.js'
import { items } from '#server/db/schema/items.js'
import { ApiError } from '#server/http/api-error.js'
import { randomText } from './secrets.js'

export const RESTORE_WINDOW_MS = ACCOUNT_RESTORE_DAYS * DAY_MS

export async function findOrCreateUser (services, email) {
  const { db, clock, settings } = services

  const [known] = await db.select().from(users).where(eq(users.email, email))
  if (known) return { user: known, created: false }

  // Strangers can look the name up, so it is made from the ID and never from the address.
  const publicId = randomText({ alphabet: PUBLIC_ID_ALPHABET, length: PUBLIC_ID_LENGTH })
  const [user] = await db.insert(users).values({
    email,
    publicId,
    displayName: `مستخدم ${publicId}`,
    quotaBytes: settings.quotaBytes,
    createdAt: new Date(clock.now())
  }).onConflictDoNothing().returning()
  if (user) return { user, created: true }

  // The ID was taken, or another device has just made this account.
  return findOrCreateUser(services, email)
}

export async function readUser ({ db }, { uid }) {
  const [found] = await db.select({ user: users, galleryFolderId: items.id }).from(users)
    .leftJoin(items, and(eq(items.id, users.galleryFolderId), isNull(items.trashId)))
    .where(eq(users.uid, uid))
  if (!found) throw new ApiError('signed_out')

  const { user, galleryFolderId } = found
  return {
    uid,
    email: user.email,
    publicId: user.publicId,
    displayName: user.displayName,
    quotaBytes: user.quotaBytes,
    usedBytes: user.usedBytes,
    biometricLock: user.biometricLock,
    galleryFolderId,
    createdAt: user.createdAt,
    restorableUntil: user.deletedAt && new Date(user.deletedAt.getTime() + RESTORE_WINDOW_MS)
  }
}

export async function changeUser (services, { caller, changes }) {
  await services.db.update(users).set(changes).where(eq(users.uid, caller.uid))

  return readUser(services, caller)
}
