// An SMTP server on loopback that delivers everything into a mailbox.

import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'

import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

import { createMailbox } from '#dev/mailbox.js'

/**
 * With `tls` it offers STARTTLS, under a certificate that nobody trusts, and takes any login.
 * `refusal` is the `{ responseCode, message }` that every recipient gets.
 */
export async function startSmtpSink ({ tls = false, refusal } = {}) {
  const mailbox = createMailbox()
  const logins = []

  function admit ({ username, password }, { secure }, done) {
    logins.push({ username, password, secure })
    done(null, { user: username })
  }

  async function deliver (stream, { envelope }) {
    const { from, subject, text, html } = await PostalMime.parse(await buffer(stream))

    await mailbox.send({ from: from.address, to: envelope.rcptTo[0].address, subject, text, html })
  }

  const smtp = new SMTPServer({
    disabledCommands: tls ? [] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    onAuth: admit,
    onRcptTo: (address, session, done) => done(refusal),
    onData: (stream, session, done) => deliver(stream, session).then(done, done)
  })

  // A sender that is killed in the middle of a message resets its connection.
  smtp.on('error', (error) => {
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error
  })

  const server = smtp.listen(0, '127.0.0.1')
  await once(server, 'listening')

  return {
    url: `smtp://127.0.0.1:${server.address().port}`,
    mailbox,
    logins,
    stop: () => new Promise((resolve) => smtp.close(resolve))
  }
}
