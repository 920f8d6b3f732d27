// A person's own record.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { startTestServer } from '#test/support/server.js'

const server = await startTestServer()
after(server.stop)

test('a display name is stored without stray spaces or direction marks', async () => {
  const person = await server.signUp()

  const { body } = await person.patch('/me', { displayName: ' \u202Bسارة الحربي ' })

  expect(body.displayName).toBe('سارة الحربي')
})

test('a display name can have forty characters, counting an emoji as one', async () => {
  const person = await server.signUp()

  expect((await person.patch('/me', { displayName: '🌙'.repeat(40) })).status).toBe(200)
  expect((await person.patch('/me', { displayName: 'ن'.repeat(41) })).code).toBe('invalid_request')
})

test('a display name in which nothing can be seen is refused', async () => {
  const person = await server.signUp()

  expect((await person.patch('/me', { displayName: '\u200C' })).code).toBe('invalid_request')
})

test('a person cannot raise their own quota', async () => {
  const person = await server.signUp()

  const { body } = await person.patch('/me', { biometricLock: true, quotaBytes: 1e15 })

  expect(body).toMatchObject({ biometricLock: true, quotaBytes: person.user.quotaBytes })
})
