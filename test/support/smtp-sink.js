// An SMTP server on loopback that delivers everything into a mailbox.

import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'

import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

import { createMailbox } from '#dev/mailbox.js'

export async function startSmtpSink () {
  const mailbox = createMailbox()

  async function deliver (stream, { envelope }) {
    const { from, subject, text, html } = await PostalMime.parse(await buffer(stream))

    await mailbox.send({ from: from.address, to: envelope.rcptTo[0].address, subject, text, html })
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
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
    stop: () => new Promise((resolve) => smtp.close(resolve))
  }
}
