// Sign-in codes through a real SMTP server, which may want a login, refuse, or be untrusted.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { codeMail } from '#server/accounts/mails.js'
import { createSmtpMailer, tlsOptions } from '#server/accounts/smtp-mailer.js'
import { startTestServer } from '#test/support/server.js'
import { startSmtpSink } from '#test/support/smtp-sink.js'

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })
after(server.stop)

const MAIL = codeMail({ to: 'huda@example.com', code: '01234567' })

const mailerAt = (smtpUrl) => createSmtpMailer({ smtpUrl, mailFrom: server.env.MAIL_FROM })
const withLogin = (url) => url.replace('//', '//mail%40example.com:p%2Fss%23@')
const askCode = (email) => server.stranger.post('/auth/code', { email })

async function sinkFor (context, options) {
  const sink = await startSmtpSink(options)
  context.after(sink.stop)

  return sink
}

/** Until the test ends or restores its mocks, the server's mail meets this refusal. */
async function refuseMail (context, refusal) {
  const { url } = await sinkFor(context, { refusal })

  context.mock.method(server.mailbox, 'send', mailerAt(url).send)
}

test('the login in SMTP_URL is sent decoded, after STARTTLS', async (context) => {
  const sink = await sinkFor(context, { tls: true })

  await mailerAt(`${withLogin(sink.url)}?tls.rejectUnauthorized=false`).send(MAIL)

  expect(sink.logins).toEqual([{ username: 'mail@example.com', password: 'p/ss#', secure: true }])
})

test('a mail server with a bad certificate gets no password, and the error says why', async (context) => {
  const sink = await sinkFor(context, { tls: true })

  await expect(mailerAt(withLogin(sink.url)).send(MAIL)).rejects.toThrow(/certificate/)

  expect(sink.logins).toEqual([])
})

test('a password leaves this machine only over TLS', () => {
  expect(tlsOptions('smtp://user:secret@mail.example:587')).toEqual({ requireTLS: true })
  expect(tlsOptions('smtp://user:secret@localhost:1025')).toEqual({})
})

test('a relay on this machine takes mail under a certificate of its own making', async (context) => {
  const sink = await sinkFor(context, { tls: true })

  await mailerAt(sink.url).send(MAIL)

  expect(sink.mailbox.codeFor(MAIL.to)).toBe('01234567')
})

test('a relay on another machine has its certificate checked', () => {
  expect(tlsOptions('smtp://mail.example')).toEqual({})
})

test('an address that the mail server does not know is refused as a bad one', async (context) => {
  await refuseMail(context, { responseCode: 550, message: '5.1.2 Domain not found' })

  const { body } = await askCode('huda@mistyped.example')

  expect(body.error).toMatchObject({ code: 'invalid_request', reason: 'badAddress' })
})

test('a mail server that will not relay for us is not blamed on the address', async (context) => {
  await refuseMail(context, { responseCode: 554, message: '5.7.1 Relay access denied' })

  expect((await askCode('huda@example.com')).code).toBe('unavailable')
})

test('codes that could not be mailed do not use up the five of that hour', async (context) => {
  await refuseMail(context, { responseCode: 451, message: '4.3.0 Try again later' })
  for (let tap = 0; tap < 5; tap++) await askCode('omar@example.com')

  context.mock.restoreAll()

  expect((await askCode('omar@example.com')).status).toBe(200)
})
