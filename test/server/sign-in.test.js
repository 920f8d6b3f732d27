// Signing in with a mailed code, and the limits that guard it.

import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'

import { HOUR_MS, MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { devices, signInCodes } from '#server/db/schema/accounts.js'
import { startTestServer } from '#test/support/server.js'

const server = await startTestServer({ env: { TRUST_PROXY: 'true' } })
after(server.stop)

const newEmail = () => `${randomUUID()}@example.com`
const signIn = (proof) => server.stranger.post('/auth/signin', { deviceName: 'iPhone', ...proof })
const times = (count, task) => Promise.all(Array.from({ length: count }, (_, index) => task(index)))

function tryAskCode (email, forwardedFor = '192.0.2.1') {
  return server.stranger.post('/auth/code', { email }, { headers: { 'X-Forwarded-For': forwardedFor } })
}

async function askCode (email = newEmail()) {
  const { body } = await tryAskCode(email)

  return { requestId: body.requestId, code: server.codeFor(email) }
}

test('the first sign-in makes an empty 50 GB account with a public ID', async () => {
  const { user } = await server.signUp()

  expect(user).toMatchObject({ usedBytes: 0, quotaBytes: 53_687_091_200 })
  expect(user.publicId).toMatch(/^[A-Z2-9]{7}$/)
})

test('the first display name gives nothing of the address away', async () => {
  const { user } = await server.signUp({ email: 'layla.haddad@example.com' })

  expect(user.displayName).toBe(`مستخدم ${user.publicId}`)
})

test('an address typed with capitals, spaces and direction marks reaches the same account', async () => {
  const first = await server.signUp({ email: 'omar7@example.com' })

  const second = await server.signUp({ email: ' \u200FOmar٧@Example.COM ' })

  expect(second.user.uid).toBe(first.user.uid)
})

test('two first sign-ins at once share one account', async () => {
  const email = newEmail()
  const proofs = [await askCode(email), await askCode(email)]

  const [first, second] = await Promise.all(proofs.map(signIn))

  expect(second.body.user.uid).toBe(first.body.user.uid)
})

test('a list of addresses is not an address', async () => {
  const response = await tryAskCode('a@example.com,b@example.com')

  expect(response.code).toBe('invalid_request')
})

test('a code typed in Arabic digits with a space is accepted', async () => {
  const { requestId, code } = await askCode()
  const arabic = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])

  const response = await signIn({ requestId, code: `${arabic.slice(0, 4)} ${arabic.slice(4)}` })

  expect(response.status).toBe(200)
})

test('a code works once, even when it is sent three times at once', async () => {
  const proof = await askCode()

  const responses = await times(3, () => signIn(proof))

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400])
})

test('a code lapses after ten minutes', async () => {
  const proof = await askCode()

  server.advanceClock(10 * MINUTE_MS)

  expect((await signIn(proof)).code).toBe('wrong_code')
})

test('a code still works on the fifth try', async () => {
  const proof = await askCode()

  await times(4, () => signIn({ ...proof, code: 'wrong' }))

  expect((await signIn(proof)).status).toBe(200)
})

test('five wrong tries sent at once use a code up', async () => {
  const proof = await askCode()

  await times(5, () => signIn({ ...proof, code: 'wrong' }))

  expect((await signIn(proof)).code).toBe('wrong_code')
})

test('asking for another code does not cancel the first', async () => {
  const email = newEmail()
  const first = await askCode(email)

  await askCode(email)

  expect((await signIn(first)).status).toBe(200)
})

test('neither a code nor a token is stored as it was given', async () => {
  const { token } = await server.signUp()
  const { code } = await askCode()

  const { db } = server.services
  const rows = [...await db.select().from(signInCodes), ...await db.select().from(devices)]

  expect(rows.flatMap(Object.values)).not.toContain(token)
  expect(rows.flatMap(Object.values)).not.toContain(code)
})

test('the sixth code in an hour for one email from one address is refused, with the wait', async () => {
  const email = newEmail()
  await times(5, () => tryAskCode(email))
  server.advanceClock(30 * MINUTE_MS)

  const response = await tryAskCode(email)

  expect(response.code).toBe('rate_limited')
  expect(Math.round(response.headers.get('Retry-After') / 60)).toBe(30)
})

test('codes can be asked for again an hour later', async () => {
  const email = newEmail()
  await times(6, () => tryAskCode(email))

  server.advanceClock(HOUR_MS)

  expect((await tryAskCode(email)).status).toBe(200)
})

test('a stranger who keeps asking does not shut the owner of the email out', async () => {
  const email = newEmail()

  await times(101, () => tryAskCode(email, '192.0.2.66'))

  expect((await tryAskCode(email)).status).toBe(200)
})

test('an email gets a hundred codes a day from all addresses together', async () => {
  const email = newEmail()

  const responses = await times(101, (index) => tryAskCode(email, `198.51.100.${index}`))

  expect(responses.filter((response) => response.code === 'rate_limited')).toHaveLength(1)
})

test('an address gets three hundred codes an hour for all emails together', async () => {
  const responses = await times(301, () => tryAskCode(newEmail(), '192.0.2.99'))

  expect(responses.filter((response) => response.code === 'rate_limited')).toHaveLength(1)
})

test('the addresses of one IPv6 network count as one', async () => {
  const email = newEmail()

  await times(5, (index) => tryAskCode(email, `2001:db8:0:7::${index + 1}`))

  expect((await tryAskCode(email, '2001:DB8:0:7:ffff::1')).code).toBe('rate_limited')
})

test('only the last forwarded address counts, as the client writes the others', async () => {
  const email = newEmail()

  await times(5, (index) => tryAskCode(email, `203.0.113.${index}, 192.0.2.7`))

  expect((await tryAskCode(email, '192.0.2.7')).code).toBe('rate_limited')
})
