// The mailed codes that prove who holds an email address.

import { createHmac, randomUUID } from 'node:crypto'

import { SIGN_IN_CODE_LENGTH } from '@khizana/common/limits.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@khizana/common/time.js'
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm'

import { signInCodes, users } from '#server/db/schema/accounts.js'
import { ApiError } from '#server/http/api-error.js'
import { countAttempt, takeBackAttempt } from '#server/http/rate-limit.js'
import { codeMail } from './mails.js'
import { randomText } from './secrets.js'

const LIFETIME_MS = 10 * MINUTE_MS
const MAX_TRIES = 5

const PER_ADDRESS = { name: 'codes for a network address', max: 300, windowMs: HOUR_MS }
const PER_EMAIL_AND_ADDRESS = { name: 'codes for an email from one address', max: 5, windowMs: HOUR_MS }
const PER_EMAIL = { name: 'codes for an email', max: 100, windowMs: DAY_MS }

export async function mailCode (services, { email, address }) {
  const { db, clock, mailer, settings } = services

  // The email's own limit comes last, so that one stranger's refused requests cannot use it up.
  const limitsOfEmail = [
    { rule: PER_EMAIL_AND_ADDRESS, key: `${email} ${address}` },
    { rule: PER_EMAIL, key: email }
  ]
  await countAttempt(services, { rule: PER_ADDRESS, key: address })
  for (const limit of limitsOfEmail) await countAttempt(services, limit)

  const requestId = randomUUID()
  const code = randomText({ alphabet: '0123456789', length: SIGN_IN_CODE_LENGTH })
  await db.insert(signInCodes).values({
    id: requestId,
    email,
    codeHash: hashCode({ settings, requestId, code }),
    expiresAt: new Date(clock.now() + LIFETIME_MS)
  })

  try {
    await mailer.send(codeMail({ to: email, code }))
  } catch (cause) {
    // Or five taps during an outage would shut the person out for an hour after it.
    for (const limit of limitsOfEmail) await takeBackAttempt(services, limit)

    throw notMailed(cause)
  }

  return { requestId }
}

function notMailed (cause) {
  if (cause.badAddress) {
    return new ApiError('invalid_request', { message: 'email: no mail can reach it', reason: 'badAddress' })
  }

  return new ApiError('unavailable', { message: 'The code could not be mailed; try again later', cause })
}

/** Uses a code up, and gives the address that it was mailed to. */
export async function spendCode ({ db, clock, settings }, { requestId, code, mailedTo }) {
  const request = and(eq(signInCodes.id, requestId), mailedTo && eq(signInCodes.email, mailedTo))

  // The try is counted before it is judged, so guesses sent at once get no extra turns.
  const [tried] = await db.update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(request, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, new Date(clock.now()))))
    .returning({ id: signInCodes.id })
  if (!tried) throw new ApiError('wrong_code')

  const [spent] = await db.delete(signInCodes)
    .where(and(request, eq(signInCodes.codeHash, hashCode({ settings, requestId, code }))))
    .returning({ email: signInCodes.email })
  if (!spent) throw new ApiError('wrong_code')

  return spent.email
}

// For what a token alone must not be enough to do, such as deleting the account.
export async function spendOwnCode (services, { caller, requestId, code }) {
  const mailedTo = services.db.select({ email: users.email }).from(users).where(eq(users.uid, caller.uid))

  await spendCode(services, { requestId, code, mailedTo })
}

export async function sweepSignInCodes ({ db, clock }) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date(clock.now())))
}

// Keyed, because whoever read the database could try all codes against a plain hash in seconds.
function hashCode ({ settings, requestId, code }) {
  return createHmac('sha256', settings.masterKey).update(`sign-in code ${requestId} ${code}`).digest('hex')
}
