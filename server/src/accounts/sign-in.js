// Signs a device in with a mailed code. The first sign-in of an address creates its account.

import { devices } from '#server/db/schema/accounts.js'
import { newDeviceMail } from './mails.js'
import { purgeDeletedAccounts } from './purge-accounts.js'
import { hashSecret, newToken } from './secrets.js'
import { spendCode } from './sign-in-codes.js'
import { findOrCreateUser, readUser } from './users.js'

export async function signIn (services, { requestId, code, deviceName }) {
  const { db, clock, mailer, log } = services
  const email = await spendCode(services, { requestId, code })

  // An account past its time for restoring is gone, even if no sweep has come for it yet.
  await purgeDeletedAccounts(services, { email })
  const { user, created } = await findOrCreateUser(services, email)

  const token = newToken()
  const now = new Date(clock.now())
  await db.insert(devices).values({
    uid: user.uid,
    name: deviceName,
    tokenHash: hashSecret(token),
    createdAt: now,
    lastUsedAt: now
  })

  // The code is spent, so a slow or failed notice must not cost the person their sign-in.
  if (!created) {
    mailer.send(newDeviceMail({ to: email, deviceName }))
      .catch((error) => log.error({ error, uid: user.uid }, 'new-device mail not sent'))
  }

  return { token, user: await readUser(services, user) }
}
