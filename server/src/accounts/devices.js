// The devices that a person is signed in on. Each holds one token.

import { MINUTE_MS } from '@khizana/common/time.js'
import { and, eq, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { devices, users } from '#server/db/schema/accounts.js'
import { ApiError } from '#server/http/api-error.js'
import { selectPage } from '#server/http/paging.js'
import { hashSecret } from './secrets.js'

// Writing the time at every request would turn each read into a commit.
const LAST_USE_PRECISION_MS = MINUTE_MS

const selectByToken = prepared('device_by_token', (db) => db
  .select({
    uid: users.uid,
    displayName: users.displayName,
    deletedAt: users.deletedAt,
    deviceId: devices.id,
    lastUsedAt: devices.lastUsedAt
  })
  .from(devices)
  .innerJoin(users, eq(users.uid, devices.uid))
  .where(eq(devices.tokenHash, sql.placeholder('tokenHash'))))

/** Finds who holds a token, and notes that their device was used. */
export async function findSignedInDevice ({ db, clock }, token) {
  const [device] = await selectByToken(db, { tokenHash: hashSecret(token) })
  const now = new Date(clock.now())

  if (device && now - device.lastUsedAt >= LAST_USE_PRECISION_MS) {
    await db.update(devices).set({ lastUsedAt: now }).where(eq(devices.id, device.deviceId))
  }

  return device
}

/** For work that can outlast its request's sign-in. With `hold`, a sign-out waits for the commit. */
export async function requireSignedIn (db, { deviceId, hold = false }) {
  const select = db.select({ id: devices.id }).from(devices).where(eq(devices.id, deviceId))

  const [device] = await (hold ? select.for('key share') : select)
  if (!device) throw new ApiError('signed_out')
}

export function listDevices ({ db }, { caller, ...page }) {
  return selectPage(db.select().from(devices), {
    ...page,
    where: eq(devices.uid, caller.uid),
    columns: [devices.createdAt, devices.id],
    order: 'desc',
    valuesOf: (device) => [device.createdAt, device.id],
    toJson: (device) => deviceJson(device, caller)
  })
}

function deviceJson ({ id, name, createdAt, lastUsedAt }, caller) {
  return { id, name, createdAt, lastUsedAt, current: id === caller.deviceId }
}

// The token, the push token and the unlock grants all go with the row.
export async function signOutDevice ({ db, events }, { caller, deviceId }) {
  const { rowCount } = await db.delete(devices)
    .where(and(eq(devices.id, deviceId), eq(devices.uid, caller.uid)))
  if (rowCount === 0) throw new ApiError('no_access')

  events.devicesSignedOut([deviceId])
}

export async function savePushToken ({ db }, { caller, token }) {
  // A phone keeps its push token when another account signs in on it, and must stop hearing of
  // the earlier one's shares.
  await db.update(devices).set({ pushToken: null }).where(eq(devices.pushToken, token))
  await db.update(devices).set({ pushToken: token }).where(eq(devices.id, caller.deviceId))
}
